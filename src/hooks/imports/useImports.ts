import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { call } from '../../interfaces/api/client';
import {
  createImport,
  discardImport,
  downloadSkipped,
  getImport,
  listImportLines,
  listImports,
  previewImport,
  startImport,
  uploadImportFile,
} from '../../interfaces/contract/imports';
import type { AppError } from '../../models/common/errors';
import { isBusy, type ImportLine, type ImportRun, type LineOutcome } from '../../models/imports/importRun';
import { invalidate, queryClient, queryKeyOf } from '../core/queryClient';
import { toastError } from '../core/toast';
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

interface Upload {
  /** The file being sent, and the share of all the bytes that has arrived. */
  progress: { name: string; fraction: number } | null;
  /** Sends the files and asks for their preview. Resolves to the import's id, or null if it failed. */
  send: (files: File[], source: string) => Promise<string | null>;
}

export function useUpload(): Upload {
  const [progress, setProgress] = useState<Upload['progress']>(null);
  const sending = useRef<AbortController>(null);
  useEffect(() => () => sending.current?.abort(), []);

  async function send(files: File[], source: string): Promise<string | null> {
    const { signal } = (sending.current = new AbortController());
    const params = { id: crypto.randomUUID() };
    const total = files.reduce((sum, { size }) => sum + size, 1);
    let sent = 0;
    try {
      setProgress({ name: '', fraction: 0 });
      await call(createImport, { body: params }, { signal });
      for (const file of files) {
        const name = file.webkitRelativePath || file.name;
        setProgress({ name, fraction: sent / total });
        await call(uploadImportFile, { params, query: { name } }, { file, signal });
        sent += file.size;
      }
      showRun(await call(previewImport, { params, body: { source } }, { signal }));
      void invalidate('imports');
      return params.id;
    } catch (error) {
      if (!signal.aborted) toastError(error);
      // If this fails too, the server removes the files by itself in a few minutes.
      call(discardImport, { params }).catch(() => undefined);
      return null;
    } finally {
      setProgress(null);
    }
  }
  return { progress, send };
}
