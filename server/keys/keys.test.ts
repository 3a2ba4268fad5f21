import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { migrate } from '../db/migrate';
import { issueAccessToken, verifyAccessToken } from '../http/accessTokens';
import { readSettings } from '../settings';
import { openTestEngine } from '../testing/testDatabase';
import { addGeneration, ensureKeyFile, readKeyFile } from './keyFile';
import { Keyring } from './keyring';
import { openKeyring } from './openKeyring';

const folder = mkdtempSync(join(tmpdir(), 'practice-keys-'));
afterAll(() => rmSync(folder, { recursive: true }));

function keyring(name: string) {
  const path = join(folder, name);
  ensureKeyFile(path);
  return { path, keys: new Keyring(() => readKeyFile(path)) };
}

test('what was written before a rotation still opens and verifies, in every process', () => {
  const { path, keys } = keyring('rotated');
  const { keys: otherProcess } = keyring('rotated');
  const written = {
    sealed: keys.encrypt('secret'),
    signature: keys.sign('rx'),
    mac: keys.mac('audit', 'event'),
  };
  const newId = addGeneration(path);
  keys.reload();

  expect(keys.sign('rx').startsWith(`${newId}.`)).toBe(true);
  expect(otherProcess.decrypt(keys.encrypt('new'))).toBe('new');
  expect([
    keys.decrypt(written.sealed),
    keys.verify('rx', written.signature),
    keys.verifyMac('audit', 'event', written.mac),
  ]).toEqual(['secret', true, true]);
  expect(statSync(path).mode & 0o777).toBe(0o600);
});

test('a signature or MAC fits only its own text and installation', () => {
  const [{ keys }, { keys: stranger }] = [keyring('one'), keyring('another')];
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(keys.decrypt(keys.encrypt(text))).toBe(text);
    expect([
      keys.verify(`${text}.`, keys.sign(text)),
      stranger.verify(text, keys.sign(text)),
      keys.verifyMac('a', text, keys.mac('b', text)),
      keys.verifyMac('a', text, text),
    ]).not.toContain(true);
  });
  fc.assert(property, { seed: 11, numRuns: 40 });
});

test('a key that was rotated out stops vouching for access tokens', async () => {
  const { path, keys } = keyring('leaked');
  const forged = await issueAccessToken(
    keys,
    { sub: 'u', sid: 's', practice_id: 'p', role: 'staff', is_admin: true },
    86_400,
  );
  addGeneration(path);
  keys.reload();
  vi.setSystemTime(Date.now() + 11 * 60_000);
  onTestFinished(() => void vi.useRealTimers());
  await expect(verifyAccessToken(keys, forged)).rejects.toMatchObject({ status: 401 });
});

test('a database refuses other keys, and a program older than itself', async () => {
  const engine = await openTestEngine();
  onTestFinished(() => engine.close());
  await migrate(engine);
  const open = (name) => openKeyring(engine, readSettings({ KEYS_FILE: join(folder, name) }));
  const { currentId } = await open('first');

  await expect(open('lost')).rejects.toThrow(/written with keys that .* lacks/);
  keyring('foreign');
  await expect(open('foreign')).rejects.toThrow(/written with keys that .* lacks/);
  expect((await open('first')).currentId).toBe(currentId);

  await engine.transaction((owner) =>
    owner.script("insert into platform.migration (name) values ('999-future.sql')"),
  );
  await expect(migrate(engine)).rejects.toThrow(/newer than this program/);
});
