import type { UseQueryResult } from '@tanstack/react-query';
import * as api from '../../interfaces/contract/audit';
import type { ReplyOf } from '../../interfaces/contract/endpoint';
import type { AuditEntry, AuditFilter, ChartReader, ReaderFilter } from '../../models/audit/auditEvent';
import type { IncidentReport } from '../../models/audit/incidentReport';
import { useApiMutation, useDownload, type ApiMutation } from '../core/useApiMutation';
import { useApiPages, type Pages } from '../core/useApiPages';
import { useApiQuery } from '../core/useApiQuery';

export function useAuditEvents(query: AuditFilter): Pages<AuditEntry> {
  return useApiPages(api.listAuditEvents, { query }, ({ next }) => (next ? { after: next } : null));
}

export function useChartReaders(query: ReaderFilter): UseQueryResult<{ items: ChartReader[] }> {
  return useApiQuery(api.listChartReaders, { query });
}

export function useAuditExport(): ReturnType<typeof useDownload<typeof api.exportAuditEvents>> {
  return useDownload(api.exportAuditEvents);
}

export function useIncidentReports(): Pages<IncidentReport> {
  return useApiPages(api.listIncidentReports, { query: {} }, ({ next }) => (next ? { before: next } : null));
}

export function useIncidentReport(id: string): UseQueryResult<ReplyOf<typeof api.getIncidentReport>> {
  return useApiQuery(api.getIncidentReport, { params: { id } });
}

export function useReviewReport(): ApiMutation<typeof api.reviewIncidentReport> {
  return useApiMutation(api.reviewIncidentReport);
}
