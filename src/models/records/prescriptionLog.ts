import * as z from 'zod';
import { id, instant, plainDate } from '../common/fields';
import { period } from '../common/period';
import { prescriptionStatus } from '../prescriptions/status';
import { signedContent } from '../prescriptions/signedContent';

export const LOG_PAGE_SIZE = 100;

/** One signature, as it was archived, and what has become of the prescription since. */
export const logEntry = signedContent
  .pick({ prescription_id: true, version: true, issue_date: true, patient: true, medication: true })
  .extend({
    id,
    signed_at: instant,
    dea_number: z.string().nullable(),
    pharmacy_name: z.string(),
    /** `replaced`: sending failed, and the request was reopened for a new signature. */
    status: z.enum([...prescriptionStatus.options, 'printed', 'replaced']),
    simulated: z.boolean(),
  });
export type LogEntry = z.infer<typeof logEntry>;

export const LOG_STATUSES: Record<LogEntry['status'], string> = {
  pending: 'Pending',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
  approved: 'Approved',
  transmitted: 'Transmitted',
  failed: 'Failed',
  cancel_requested: 'Cancel requested',
  cancelled: 'Cancelled',
  printed: 'Printed for a hand signature',
  replaced: 'Failed and reopened',
};

export function describeLogStatus({ status, simulated }: Pick<LogEntry, 'status' | 'simulated'>): string {
  return simulated ? `${LOG_STATUSES[status]} (simulated)` : LOG_STATUSES[status];
}

const logSort = z.enum(['date', 'patient', 'drug']);
export type LogSort = z.infer<typeof logSort>;

export const logFilter = period.safeExtend({
  /** The caller by default. Only an administrator may name someone else. */
  provider_id: id.optional(),
  sort: logSort.default('date'),
  order: z.enum(['asc', 'desc']).default('asc'),
});
export type LogFilter = z.output<typeof logFilter>;

export const archivedLog = z.object({
  id,
  provider_id: id,
  /** The month's first day. */
  month: plainDate,
  prescription_count: z.number(),
  created_at: instant,
});
export type ArchivedLog = z.infer<typeof archivedLog>;
