import type { UseQueryResult } from '@tanstack/react-query';
import { call } from '../../interfaces/api/client';
import {
  answerChallenge,
  getServerStatus,
  login,
  requestPasswordReset,
} from '../../interfaces/contract/signin';
import { signIn } from '../../interfaces/session/session';
import type { ServerStatus } from '../../models/signin/account';
import { useApiQuery } from '../core/useApiQuery';

export function useServerStatus(): UseQueryResult<ServerStatus> {
  return useApiQuery(getServerStatus, {}, { staleTime: 60_000 });
}

/** The first step. It returns the challenge that the code answers. */
export async function sendPassword(body: { email: string; password: string }): Promise<string> {
  return (await call(login, { body })).challenge;
}

export async function sendCode(challenge: string, code: string): Promise<void> {
  await signIn((client) => call(answerChallenge, { body: { challenge, code, client } }));
}

export function askForReset(body: { email: string }): Promise<void> {
  return call(requestPasswordReset, { body });
}
