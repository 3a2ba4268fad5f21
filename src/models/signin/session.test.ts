import { expect, test } from 'vitest';
import { lockedView, type Account } from './account';
import { accountOf, nextSession, type SessionEvent, type SessionState } from './session';

function accountFor(session_id: string, full_name = 'Hannah Lee'): Account {
  return { session_id, me: { full_name }, credential_ids: [], biometric_failures: 0 } as unknown as Account;
}

const account = accountFor('first');
const opened: SessionEvent = { type: 'opened', account };
const after = (...events: SessionEvent[]): SessionState => events.reduce(nextSession, { status: 'starting' });

test('locking keeps the app mounted, but a lock found on another sign-in does not', () => {
  expect(accountOf(after(opened, { type: 'locked' }))).toBe(account);
  expect(accountOf(after(opened, { type: 'found_locked', who: lockedView(account) }))).toBe(account);
  expect(
    accountOf(after(opened, { type: 'found_locked', who: lockedView(accountFor('second')) })),
  ).toBeNull();
});

test('a sign-in that has reached its maximum age stays mounted, and expired until it is opened', () => {
  const expired: SessionEvent = { type: 'expired' };
  const later: SessionEvent[] = [{ type: 'locked' }, { type: 'account_changed', account }];
  expect(after(opened, expired, ...later)).toMatchObject({ status: 'locked', expired: true, account });
  expect(after(opened, expired, opened, { type: 'locked' })).toMatchObject({ expired: false });
  expect(after({ type: 'ended', notice: null }, expired).status).toBe('signed_out');
});

test('a late reply neither unlocks the app, revives an ended sign-in nor replaces a newer one', () => {
  const late: SessionEvent = { type: 'account_changed', account: accountFor('first', 'Hannah Lee-Park') };
  expect(after(opened, { type: 'locked' }, late)).toMatchObject({
    status: 'locked',
    who: { full_name: 'Hannah Lee-Park' },
  });
  expect(after(opened, { type: 'ended', notice: null }, late).status).toBe('signed_out');
  expect(accountOf(after({ type: 'opened', account: accountFor('second') }, late))?.session_id).toBe(
    'second',
  );
});

test('a biometric failure stays counted for the rest of the sign-in', () => {
  const failed: SessionEvent = { type: 'account_changed', account: { ...account, biometric_failures: 3 } };
  expect(accountOf(after(opened, failed, { type: 'account_changed', account }))?.biometric_failures).toBe(3);
});

test('the first reason for ending is the one shown', () => {
  const state = after(
    opened,
    { type: 'ended', notice: 'Account disabled' },
    { type: 'ended', notice: 'Signed out' },
  );
  expect(state).toEqual({ status: 'signed_out', notice: 'Account disabled' });
});

test('losing the server matters only while starting', () => {
  expect(after({ type: 'unreachable' }).status).toBe('unreachable');
  expect(after(opened, { type: 'unreachable' }).status).toBe('open');
});
