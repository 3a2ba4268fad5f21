import { useState } from 'react';
import { listClinicalItems } from '../../interfaces/contract/chart';
import type { Chart } from '../../models/chart/chart';
import type { ClinicalItem, ItemKind } from '../../models/chart/clinicalItem';
import { mentions, searchWords } from '../../models/chart/itemText';
import { useApiPages } from '../core/useApiPages';
import { useDebounced } from '../core/useDebounced';

const ROWS_AT_A_TIME = 25;

export interface ChartItems {
  items: ClinicalItem[];
  /** Older items exist, and the server has not answered for them. */
  incomplete: boolean;
  /** Set when that is because it could not. */
  retry: (() => unknown) | undefined;
  more: { hasNextPage: boolean; isFetchingNextPage: boolean; fetchNextPage: () => unknown };
}

/** One kind of a chart's items. What came with the chart shows at once, and the server supplies the rest. */
export function useChartItems(chart: Chart, kind: ItemKind, typed = ''): ChartItems {
  const q = useDebounced(typed.trim());
  const truncated = chart.truncated.includes(kind);
  const pages = useApiPages(
    listClinicalItems,
    { query: { patient_id: chart.patient.id, kind, q: q || undefined } },
    ({ next }) => (next === null ? null : { offset: next }),
    { enabled: truncated },
  );
  // Every vital sign feeds a trend, whereas each item of another kind is a row to draw.
  const step = kind === 'vital' ? Infinity : ROWS_AT_A_TIME;
  const [rows, setRows] = useState(step);

  const words = searchWords(q);
  const fetched = truncated ? pages.data?.items : undefined;
  const all = fetched ?? chart.clinical_items.filter((item) => item.kind === kind && mentions(item, words));
  const incomplete = truncated && !fetched;
  return {
    items: all.slice(0, rows),
    incomplete,
    retry: truncated && (pages.isError || (incomplete && pages.isPaused)) ? pages.refetch : undefined,
    more: {
      hasNextPage: all.length > rows || (truncated && pages.hasNextPage),
      isFetchingNextPage: pages.isFetchingNextPage,
      fetchNextPage() {
        setRows(rows + step);
        if (truncated && all.length < rows + step) void pages.fetchNextPage();
      },
    },
  };
}
