import type { AppError } from '../../models/common/errors';

/** How the client gets and renews its access token. The session supplies it. */
export interface TokenSource {
  accessToken(): string | null;
  /** Gets a new access token; false when the sign-in has ended. It throws when the server is unreachable. */
  refresh(): Promise<boolean>;
  /** The server refused the sign-in: a 401 that a refresh did not cure, or a 423. */
  refused(error: AppError): void;
}

let source: TokenSource | undefined;
let refreshing: Promise<boolean> | undefined;

export function setTokenSource(next: TokenSource): void {
  source = next;
}

export function accessToken(): string | null {
  return source?.accessToken() ?? null;
}

/** Renews a token that the server refused. Refresh tokens rotate, so simultaneous callers share one renewal. */
export async function renewToken(refusedToken: string | null): Promise<boolean> {
  const current = accessToken();
  if (current !== null && current !== refusedToken) return true;
  refreshing ??= source?.refresh().finally(() => (refreshing = undefined));
  return refreshing ?? false;
}

export function reportRefusal(error: AppError): void {
  source?.refused(error);
}
