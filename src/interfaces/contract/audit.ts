import * as z from 'zod';
import { auditEntry, auditFilter, chartReader, readerFilter } from '../../models/audit/auditEvent';
import { incidentKind, incidentReport, reportReview } from '../../models/audit/incidentReport';
import { byId, id, listOf, plainDate } from '../../models/common/fields';
import { endpoint } from './endpoint';

export const listAuditEvents = endpoint({
  method: 'GET',
  path: '/audit-events',
  topic: 'audit',
  summary: 'Audit events, newest first, 50 at a time. Pass `next` as `after` for the following page.',
  access: 'admin',
  query: auditFilter.extend({ after: id.optional() }),
  reply: listOf(auditEntry).extend({ next: id.nullable() }),
});

export const listChartReaders = endpoint({
  method: 'GET',
  path: '/audit-events/readers',
  topic: 'audit',
  summary: 'Everyone who has opened one chart, the latest first',
  access: 'admin',
  query: readerFilter,
  reply: listOf(chartReader),
});

export const getAuditEvent = endpoint({
  method: 'GET',
  path: '/audit-events/:id',
  topic: 'audit',
  summary: 'One audit event; reading it is audited',
  access: 'admin',
  params: byId,
  reply: auditEntry,
});

export const exportAuditEvents = endpoint({
  method: 'GET',
  path: '/audit-events/export',
  topic: 'audit',
  summary: 'Every audit event that matches, as CSV',
  access: 'admin',
  query: auditFilter,
  download: 'text/csv',
});

export const listIncidentReports = endpoint({
  method: 'GET',
  path: '/incident-reports',
  topic: 'audit',
  summary: 'Daily incident reports, newest first, 60 at a time',
  access: 'admin',
  query: z.object({ before: plainDate.optional() }),
  reply: listOf(incidentReport).extend({ next: plainDate.nullable() }),
});

export const getIncidentReport = endpoint({
  method: 'GET',
  path: '/incident-reports/:id',
  topic: 'audit',
  summary: 'One day’s report, with up to 200 events of each kind',
  access: 'admin',
  params: byId,
  reply: incidentReport.extend({ events: z.array(auditEntry.extend({ kind: incidentKind })) }),
});

export const reviewIncidentReport = endpoint({
  method: 'POST',
  path: '/incident-reports/:id/review',
  topic: 'audit',
  summary: 'Record that a report was reviewed',
  access: 'admin',
  params: byId,
  body: reportReview,
  reply: incidentReport,
  errors: { 409: 'Someone has already reviewed it' },
});
