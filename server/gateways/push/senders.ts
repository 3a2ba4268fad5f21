import { readFile } from 'node:fs/promises';
import type { PushPlatform } from '../../../src/models/push/device';
import { OperatorError } from '../../operatorError';
import type { Settings } from '../../settings';
import { createFcmSender } from './fcm';
import type { PushSender } from './outcome';
import { readServiceAccount } from './settings';

/** A platform whose credentials are not set has no sender. */
export type PushSenders = Record<PushPlatform, PushSender | undefined>;

export const APNS_SETTINGS = ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'] as const;

function openFcm({ FCM_CREDENTIALS, FCM_URL, FCM_TOKEN_URL }: Settings): PushSender | undefined {
  if (!FCM_CREDENTIALS) return undefined;
  return createFcmSender({
    account: readServiceAccount(FCM_CREDENTIALS),
    url: FCM_URL,
    tokenUrl: FCM_TOKEN_URL,
  });
}

function readAuthority(file: string): Promise<string> {
  return readFile(file, 'utf8').catch(() => {
    throw new OperatorError('The setting APNS_CA_FILE is wrong: it must name a readable certificate.');
  });
}

async function openApns(settings: Settings): Promise<PushSender | undefined> {
  const { APNS_KEY: key, APNS_KEY_ID: keyId, APNS_TEAM_ID: teamId, APNS_TOPIC: topic } = settings;
  // The key is stored by a command and the rest are settings, so either may come first.
  if (!key || !keyId || !teamId || !topic) return undefined;
  const ca = settings.APNS_CA_FILE && (await readAuthority(settings.APNS_CA_FILE));
  const { createApnsSender } = await import('./apns');
  const urls = { production: settings.APNS_URL, sandbox: settings.APNS_SANDBOX_URL };
  return createApnsSender({ key, keyId, teamId, topic, ca, urls });
}

/** Nothing is contacted until the first alert. */
export async function openPushSenders(settings: Settings): Promise<PushSenders> {
  return { android: openFcm(settings), ios: await openApns(settings) };
}

export function missingApnsSettings(settings: Settings): string[] {
  return APNS_SETTINGS.filter((name) => !settings[name]);
}

export function isPushConfigured(settings: Settings, platform: PushPlatform): boolean {
  return platform === 'ios' ? missingApnsSettings(settings).length === 0 : Boolean(settings.FCM_CREDENTIALS);
}
