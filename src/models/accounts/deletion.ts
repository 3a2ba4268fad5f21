import * as z from 'zod';
import { id, instant, optionalText } from '../common/fields';

export const ERASURE_NOTICE =
  'Deletion erases your sign-in details, devices and e-mail address, and closes your account.';

export const RETENTION_NOTICE =
  'Audit records, signed prescriptions and the identity of their signer are kept, as required by law. ' +
  'Chart entries and messages remain part of the practice’s records, under their author’s name.';

const deletionStatus = z.enum(['open', 'completed', 'refused']);
export type DeletionStatus = z.infer<typeof deletionStatus>;

export const deletionRequest = z.object({
  id,
  practice_id: id,
  user_id: id,
  status: deletionStatus,
  /** The administrator's answer. */
  note: z.string().nullable(),
  created_at: instant,
  decided_by: id.nullable(),
  decided_at: instant.nullable(),
  /** What is kept whatever the decision. */
  retention_notice: z.string(),
});
export type DeletionRequest = z.infer<typeof deletionRequest>;

export const deletionDecision = z
  .object({
    status: deletionStatus.exclude(['open'], 'Choose to complete or refuse'),
    note: optionalText('Note', 1000),
    /** The provider who takes over the person's pending prescription requests. */
    reassign_to: id.optional(),
  })
  .refine(({ status, note }) => status === 'completed' || Boolean(note), {
    path: ['note'],
    error: 'Say why the request is refused',
  });
export type DeletionDecision = z.infer<typeof deletionDecision>;
