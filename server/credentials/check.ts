import type { Finding } from '../../src/models/operations/check';
import type { Platform } from '../platform';
import { CREDENTIAL_NAMES, type CredentialName } from './names';
import { readCredentials } from './store';

/** Whether this process uses the stored credentials, and no others. It names them and never shows one. */
export async function checkCredentials(platform: Platform): Promise<Finding> {
  const { settings } = platform;
  const stored = new Map((await readCredentials(platform)).map(({ name, value }) => [name, value]));
  const those = (match: (name: CredentialName) => unknown): string =>
    CREDENTIAL_NAMES.filter(match).join(', ');

  const damaged = those((name) => stored.has(name) && !stored.get(name));
  if (damaged) {
    return {
      state: 'failed',
      detail: `Stored, but damaged: ${damaged}`,
      remedy: 'Run "practice-platform credential set NAME" again, and restart the server.',
    };
  }
  const unused = those((name) => stored.has(name) && stored.get(name) !== settings[name]);
  if (unused) {
    return {
      state: 'warning',
      detail: `Stored, but not in use: ${unused}`,
      remedy: 'Take it out of the environment if it is set there too, and restart the server.',
    };
  }
  const plain = those((name) => settings[name] && !stored.has(name));
  if (plain) {
    return {
      state: 'warning',
      detail: `In use, but not stored encrypted: ${plain}`,
      remedy:
        'Unless a secret manager supplies it, run "practice-platform credential set NAME", take it out of the environment and restart the server.',
    };
  }
  if (stored.size === 0) return { state: 'off', detail: 'No outside service has one' };
  return { state: 'ok', detail: `Stored encrypted: ${those((name) => stored.has(name))}` };
}
