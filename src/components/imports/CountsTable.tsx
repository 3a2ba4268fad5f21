import type { ReactNode } from 'react';
import { formatNumber } from '../../models/common/formats';
import {
  OUTCOME_LABELS,
  OUTCOMES,
  RECORD_LABELS,
  RECORD_TYPES,
  totalOf,
  type Counts,
  type Tally,
} from '../../models/imports/importRun';
import './imports.css';

/** Each kind of record against each outcome that occurred. A row's outcomes add up to what was read. */
export function CountsTable({ counts }: { counts: Counts }): ReactNode {
  const total = totalOf(counts);
  const outcomes = OUTCOMES.filter((outcome) => total[outcome] > 0 || outcome === 'new');

  const row = (label: string, tally: Tally): ReactNode => (
    <tr key={label}>
      <th scope="row">{label}</th>
      <td>{formatNumber(tally.read)}</td>
      {outcomes.map((outcome) => {
        const wary = outcome === 'held' || outcome === 'skipped';
        return (
          <td
            key={outcome}
            className={tally[outcome] === 0 ? 'count-none' : wary ? 'count-caution' : undefined}
          >
            {formatNumber(tally[outcome])}
          </td>
        );
      })}
    </tr>
  );

  return (
    <div className="import-counts" role="region" aria-label="Counts" tabIndex={0}>
      <table>
        <thead>
          <tr>
            <th scope="col">Records</th>
            <th scope="col">Read</th>
            {outcomes.map((outcome) => (
              <th key={outcome} scope="col">
                {OUTCOME_LABELS[outcome]}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{RECORD_TYPES.map((type) => counts[type] && row(RECORD_LABELS[type], counts[type]))}</tbody>
        <tfoot>{row('Total', total)}</tfoot>
      </table>
    </div>
  );
}
