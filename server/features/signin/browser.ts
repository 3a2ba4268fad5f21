import type { FastifyReply, FastifyRequest } from 'fastify';
import { API_PREFIX } from '../../../src/interfaces/contract/endpoint';
import type { SignedIn } from '../../../src/models/signin/account';
import type { Platform } from '../../platform';
import { withAccessToken, type Admission } from './account';

const COOKIE = 'sign_in';

// With no expiry the cookie ends with the browser. `auto` marks it Secure wherever TLS is in use.
const COOKIE_OPTIONS = {
  path: `${API_PREFIX}/auth`,
  httpOnly: true,
  sameSite: 'strict',
  secure: 'auto',
} as const;

export function cookieToken(request: FastifyRequest): string | undefined {
  return request.cookies[COOKIE];
}

export function forgetCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE, COOKIE_OPTIONS);
}

/** The reply to a sign-in. A browser's scripts never see its refresh token. */
export function admit(platform: Platform, reply: FastifyReply, admission: Admission): Promise<SignedIn> {
  if (admission.client !== 'browser') return withAccessToken(platform, admission);
  if (admission.refresh_token) reply.setCookie(COOKIE, admission.refresh_token, COOKIE_OPTIONS);
  return withAccessToken(platform, { ...admission, refresh_token: undefined });
}
