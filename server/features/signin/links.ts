import { accountDisabled, validated, type AppError } from '../../../src/models/common/errors';
import { linkAnswer, type LinkDetails, type LinkPurpose } from '../../../src/models/signin/links';
import type { Tx } from '../../db/database';
import type { Platform } from '../../platform';
import { announce } from '../../realtime/announce';
import { readUser } from '../accounts/service';
import type { Admission } from './account';
import { clearLockOuts, limited } from './attempts';
import {
  enrolAuthenticator,
  issueRecoveryCodes,
  readAuthenticators,
  spendSignInCode,
  stepOf,
} from './authenticators';
import type { Client } from './deviceName';
import { hashPassword, passwordMatches } from './hashing';
import { findToken, holderOf, spendToken } from './oneTimeTokens';
import { auditOwn, onBehalfOf, readHashes, storePassword, type Person } from './people';
import { linkExpired, wrongCode, wrongPassword } from './refusals';
import { endUserSessions } from './service';
import { openSession } from './sessions';
import type { OneTimeTokenRow } from './tables';

export interface Link extends OneTimeTokenRow {
  purpose: LinkPurpose;
  /** The authenticator key that this link offers. */
  secret: string;
}

export interface Redemption extends Admission {
  recovery_codes: string[];
}

const ACTIONS = {
  invitation: 'accept_invitation',
  reset: 'reset_password',
  second_factor: 'enrol_second_factor',
};

export async function findLink(platform: Platform, token: string): Promise<Link> {
  const row = await findToken(platform, token);
  if (!row?.encrypted_secret || row.purpose === 'challenge') throw linkExpired();
  return { ...row, purpose: row.purpose, secret: platform.keys.decrypt(row.encrypted_secret) };
}

export async function describeLink(platform: Platform, token: string): Promise<LinkDetails> {
  const link = await findLink(platform, token);
  const { purpose, secret } = link;
  const person = holderOf(link);
  if (!person) return { purpose, person: null, secret };
  return onBehalfOf(platform, person, async (tx) => {
    const [{ full_name, email }, { name }, enrolled] = await Promise.all([
      readUser(tx, person.id),
      tx.db.selectFrom('practice').select('name').executeTakeFirstOrThrow(),
      readAuthenticators(platform, tx, person.id),
    ]);
    return {
      purpose,
      person: { full_name, email, practice_name: name },
      secret: enrolled.length ? null : secret,
    };
  });
}

/** Gives a person their first authenticator, and the recovery codes that go with it. */
export async function enrolFirst(
  platform: Platform,
  tx: Tx,
  person: Person,
  key: { secret: string; step: number },
): Promise<string[]> {
  await enrolAuthenticator(platform, tx, person, { ...key, label: 'Authenticator app' });
  return issueRecoveryCodes(tx, person);
}

/** Whoever has an authenticator must give its code, whatever the link; whoever has none enrols one. */
async function proveCode(platform: Platform, tx: Tx, person: Person, { secret }: Link, code: string) {
  if ((await readAuthenticators(platform, tx, person.id)).length > 0)
    return (await spendSignInCode(platform, tx, person.id, code)) ? [] : null;
  const step = stepOf(secret, code);
  return step === undefined ? null : enrolFirst(platform, tx, person, { secret, step });
}

export async function redeem(
  platform: Platform,
  { token, ...given }: { token: string; password: string; code: string },
  client: Client,
): Promise<Redemption> {
  const link = await findLink(platform, token);
  const person = holderOf(link);
  if (!person || link.purpose === 'setup') throw linkExpired();
  const { password, code } = validated(linkAnswer(link.purpose), given);
  const action = ACTIONS[link.purpose];

  const keepsPassword = link.purpose === 'second_factor';
  const hashes = keepsPassword
    ? await onBehalfOf(platform, person, (tx) => readHashes(tx, person.id))
    : undefined;
  const right = !keepsPassword || (await passwordMatches(hashes?.password_hash, password));
  const newHash = keepsPassword ? null : await hashPassword(password);

  return limited(
    platform,
    { by: person, scope: 'link', action },
    async (tx): Promise<Redemption | AppError> => {
      if (!right) return wrongPassword();
      if (!(await readUser(tx, person.id)).active) throw accountDisabled();
      const recovery_codes = await proveCode(platform, tx, person, link, code);
      if (!recovery_codes) return wrongCode();
      if (!(await spendToken(tx, link))) throw linkExpired();
      if (newHash) await storePassword(tx, person, newHash);
      await endUserSessions(tx, person.id);
      await clearLockOuts(tx, person.id);
      const admission = await openSession(tx, person, client);
      await auditOwn(tx, person.id, action, { session_id: admission.account.session_id });
      await announce(tx, 'accounts');
      return { ...admission, recovery_codes };
    },
  );
}
