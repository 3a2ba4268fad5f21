import * as z from 'zod';
import type { Outcome } from '../../../src/models/prescriptions/delivery';
import { readMessage } from './envelope';

const coded = z.object({ Code: z.string() });
// An element with no children is read as an empty string.
const element = <S extends z.ZodRawShape>(shape: S) =>
  z.preprocess((value) => (value === '' ? {} : value), z.object(shape));

const reply = z.object({
  Header: z.object({
    To: z.string().default(''),
    From: z.string().default(''),
    MessageID: z.string().default(''),
    RelatesToMessageID: z.string().min(1).max(100),
  }),
  Body: z.object({
    Status: coded.optional(),
    Verify: element({ VerifyStatus: coded.optional(), Code: z.string().optional() }).optional(),
    Error: coded
      .extend({
        DescriptionCode: z.union([z.string(), z.array(z.string())]).optional(),
        Description: z.string().optional(),
      })
      .optional(),
    CancelRxResponse: z
      .object({
        Response: z.object({
          Approved: z.unknown().optional(),
          Denied: element({ DenialReason: z.string().optional() }).optional(),
        }),
      })
      .optional(),
  }),
});
type Body = z.infer<typeof reply>['Body'];

const DUPLICATE = '220';

function sentence(text: string | undefined, otherwise: string): string {
  const said = text?.replace(/[\p{Cc}\p{Surrogate}]/gu, ' ').trim() || otherwise;
  return /[.!?]$/.test(said) ? said : `${said}.`;
}

function errorOutcome({ Code, DescriptionCode, Description }: NonNullable<Body['Error']>): Outcome {
  // The receiver already has this message: an earlier attempt arrived.
  if ([DescriptionCode].flat().includes(DUPLICATE)) return { kind: 'relayed' };
  const reason = sentence(Description, `The pharmacy network answered with error ${Code}`);
  if (Code === '600') return { kind: 'missed', reason };
  return { kind: Code === '900' ? 'rejected' : 'fault', reason };
}

function outcomeOf({ Status, Verify, Error, CancelRxResponse }: Body): Outcome | undefined {
  if (Error) return errorOutcome(Error);
  const { Approved, Denied } = CancelRxResponse?.Response ?? {};
  if (Denied) return { kind: 'cancel_denied', reason: sentence(Denied.DenialReason, 'It gave no reason') };
  if (Approved !== undefined) return { kind: 'cancel_approved' };
  const code = Status?.Code ?? Verify?.VerifyStatus?.Code ?? Verify?.Code;
  if (code === '010') return { kind: 'delivered' };
  return code === '000' ? { kind: 'relayed' } : undefined;
}

export interface Reply {
  header: z.infer<typeof reply>['Header'];
  outcome: Outcome;
}

/** Reads a Status, Verify, Error or CancelRxResponse. Anything else is undefined. */
export function readReply(xml: string): Reply | undefined {
  const { data } = reply.safeParse(readMessage(xml));
  const outcome = data && outcomeOf(data.Body);
  return outcome && { header: data.Header, outcome };
}
