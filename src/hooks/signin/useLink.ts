import type { UseQueryResult } from '@tanstack/react-query';
import type * as z from 'zod';
import { call } from '../../interfaces/api/client';
import { completeSetUp, inspectLink, redeemLink } from '../../interfaces/contract/recovery';
import { signIn } from '../../interfaces/session/session';
import type { LinkDetails, setUp } from '../../models/signin/links';
import { useApiQuery } from '../core/useApiQuery';

export function useLink(token: string): UseQueryResult<LinkDetails> {
  return useApiQuery(inspectLink, { body: { token } }, { gcTime: 0, staleTime: Infinity });
}

/** Uses the link and signs in. It returns the new recovery codes, if there are any. */
export async function redeem(token: string, answer: { password: string; code: string }): Promise<string[]> {
  const reply = await signIn((client) => call(redeemLink, { body: { ...answer, token, client } }));
  return reply.recovery_codes;
}

export async function setUpPractice(token: string, answers: z.input<typeof setUp>): Promise<string[]> {
  const reply = await signIn((client) => call(completeSetUp, { body: { ...answers, token, client } }));
  return reply.recovery_codes;
}
