import { hash, verify } from '@node-rs/argon2';
import { randomToken } from '../../keys/tokens';

/** For passwords and PINs: argon2id with 19 MiB and two passes, the library's defaults and OWASP's minimum. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

let decoy: Promise<string> | undefined;

/** With no hash it checks a decoy, so the time taken does not tell whether an account exists. */
export async function passwordMatches(stored: string | null | undefined, typed: string): Promise<boolean> {
  const against = stored ?? (await (decoy ??= hashPassword(randomToken())));
  return verify(against, typed.normalize('NFKC'));
}
