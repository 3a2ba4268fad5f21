import * as z from 'zod';

export const finding = z.object({
  /** `off` is a service that has not been set up, which is no fault. */
  state: z.enum(['ok', 'off', 'warning', 'failed']),
  detail: z.string(),
  /** How to mend it. */
  remedy: z.string().optional(),
});
export type Finding = z.infer<typeof finding>;

export const check = finding.extend({ name: z.string() });
export type Check = z.infer<typeof check>;

export const STATE_LABELS: Record<Finding['state'], string> = {
  ok: 'Working',
  off: 'Not set up',
  warning: 'Needs attention',
  failed: 'Failed',
};

export const stuckJobs = z.object({ name: z.string(), overdue: z.int(), failed: z.int() });
export type StuckJobs = z.infer<typeof stuckJobs>;

export const systemStatus = z.object({
  version: z.string(),
  checks: z.array(check),
  stuck_jobs: z.array(stuckJobs),
});
export type SystemStatus = z.infer<typeof systemStatus>;
