import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  discardImport,
  downloadSkipped,
  getImport,
  listImportLines,
  listImports,
  previewImport,
  startImport,
} from '../../interfaces/contract/imports';
import type { AppError } from '../../models/common/errors';
import { isBusy, type ImportLine, type ImportRun, type LineOutcome } from '../../models/imports/importRun';
import { queryClient, queryKeyOf } from '../core/queryClient';
import { useApiMutation, useDownload, type ApiMutation } from '../core/useApiMutation';
import { useApiPages, type Pages } from '../core/useApiPages';
import { useApiQuery } from '../core/useApiQuery';

export const POLL_MS = 1000;

export function useImports(): UseQueryResult<{ items: ImportRun[] }> {
  return useApiQuery(listImports, {}, { staleTime: 0 });
}

export function useImportRun(id: string): UseQueryResult<ImportRun> {
  return useApiQuery(
    getImport,
    { params: { id } },
    { staleTime: 0, refetchInterval: ({ state }) => (state.data && isBusy(state.data) ? POLL_MS : false) },
  );
}

export function useImportLines(id: string, outcome: LineOutcome, cause?: number): Pages<ImportLine> {
  return useApiPages(listImportLines, { params: { id }, query: { outcome, cause } }, ({ next }) =>
    next ? { after: next } : null,
  );
}

interface ImportActions {
  preview: ApiMutation<typeof previewImport>;
  start: ApiMutation<typeof startImport>;
  discard: ApiMutation<typeof discardImport>;
}

export function useImportActions(): ImportActions {
  return {
    preview: useApiMutation(previewImport),
    start: useApiMutation(startImport),
    discard: useApiMutation(discardImport),
  };
}

/** Shows a run's new state at once, so that its last screen does not flash back while it is fetched. */
export function showRun(run: ImportRun): void {
  queryClient.setQueryData(queryKeyOf(getImport, { params: { id: run.id } }), run);
}

export function useSkippedDownload(): UseMutationResult<void, AppError, { params: { id: string } }> {
  return useDownload(downloadSkipped);
}
