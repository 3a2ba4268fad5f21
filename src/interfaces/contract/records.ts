import * as z from 'zod';
import { byId, id, listOf } from '../../models/common/fields';
import { archivedLog, logEntry, logFilter } from '../../models/records/prescriptionLog';
import { endpoint } from './endpoint';

const ownOrAdmin = {
  method: 'GET',
  topic: 'prescriptions',
  access: 'member',
  errors: { 403: 'The log is another prescriber’s, and the caller is not an administrator' },
} as const;

export const getPrescriptionLog = endpoint({
  ...ownOrAdmin,
  path: '/prescription-log',
  summary: 'What a prescriber signed in a period, 100 at a time. Pass `next` as `offset` for more.',
  query: logFilter.safeExtend({ offset: z.coerce.number<number>().int().min(0).max(1_000_000).default(0) }),
  reply: listOf(logEntry).extend({ total: z.number(), next: z.number().nullable() }),
});

export const exportPrescriptionLog = endpoint({
  ...ownOrAdmin,
  path: '/prescription-log/export',
  summary: 'The whole period as CSV',
  query: logFilter,
  download: 'text/csv',
});

export const listArchivedLogs = endpoint({
  ...ownOrAdmin,
  path: '/prescription-log/archives',
  summary: 'A prescriber’s archived monthly logs, newest first, up to 600',
  query: z.object({ provider_id: id.optional() }),
  reply: listOf(archivedLog),
});

export const downloadArchivedLog = endpoint({
  ...ownOrAdmin,
  path: '/prescription-log/archives/:id',
  summary: 'A month’s log exactly as it was archived, as CSV',
  params: byId,
  download: 'text/csv',
  errors: { ...ownOrAdmin.errors, 409: 'The archived log no longer matches its signature' },
});
