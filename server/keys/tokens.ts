import { hash, randomBytes } from 'node:crypto';

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** In base64url. It also stores tokens, which are too random to guess and so need no slow hash. */
export function sha256(text: string): string {
  return hash('sha256', text, 'base64url');
}
