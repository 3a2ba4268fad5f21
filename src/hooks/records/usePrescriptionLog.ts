import type { UseQueryResult } from '@tanstack/react-query';
import { verifySignatures } from '../../interfaces/contract/prescriptions';
import * as api from '../../interfaces/contract/records';
import type { ArchivedLog, LogEntry, LogFilter } from '../../models/records/prescriptionLog';
import { useApiMutation, useDownload, type ApiMutation } from '../core/useApiMutation';
import { useApiPages, type Pages } from '../core/useApiPages';
import { useApiQuery } from '../core/useApiQuery';

export function usePrescriptionLog(query: LogFilter): Pages<LogEntry> {
  return useApiPages(api.getPrescriptionLog, { query }, ({ next }) => (next ? { offset: next } : null));
}

export function useLogExport(): ReturnType<typeof useDownload<typeof api.exportPrescriptionLog>> {
  return useDownload(api.exportPrescriptionLog);
}

export function useArchivedLogs(provider_id: string | undefined): UseQueryResult<{ items: ArchivedLog[] }> {
  return useApiQuery(api.listArchivedLogs, { query: { provider_id } });
}

export function useArchivedLogDownload(): ReturnType<typeof useDownload<typeof api.downloadArchivedLog>> {
  return useDownload(api.downloadArchivedLog);
}

/** Run on request and never cached: the answer is only worth having fresh. */
export function useVerifySignatures(): ApiMutation<typeof verifySignatures> {
  return useApiMutation(verifySignatures);
}
