import { UnsecuredJWT } from 'jose';
import { expect, it } from 'vitest';
import type { Account } from '../../models/signin/account';
import { accountOf } from '../../models/signin/session';
import { currentToken, dispatch, sessionState } from './state';

it("takes the role and practice from the access token, and without one from the phone's kept account", () => {
  const kept = { session_id: 's', me: { role: 'provider', is_admin: true, practice_id: 'p' } } as Account;
  dispatch({ type: 'opened', account: kept });
  expect(accountOf(sessionState.get())?.me).toEqual(kept.me);

  const claims = { role: 'staff', is_admin: false, practice_id: 'q' };
  currentToken.set(new UnsecuredJWT(claims).encode());
  dispatch({ type: 'opened', account: kept });
  expect(accountOf(sessionState.get())?.me).toEqual(claims);
});
