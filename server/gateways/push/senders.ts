import { createPrivateKey } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { PushPlatform } from '../../../src/models/push/device';
import { OperatorError } from '../../operatorError';
import type { Settings } from '../../settings';
import { createFcmSender } from './fcm';
import type { PushSender } from './outcome';
import { serviceAccount } from './settings';

/** A platform whose credentials are not set has no sender. */
export type PushSenders = Record<PushPlatform, PushSender | undefined>;

async function readSetting<T>(
  name: string,
  file: string,
  expected: string,
  parse: (text: string) => T,
): Promise<T> {
  try {
    return parse(await readFile(file, 'utf8'));
  } catch {
    throw new OperatorError(`The setting ${name} is wrong: it must name a readable ${expected}.`);
  }
}

function checkedKey(pem: string, type: 'rsa' | 'ec'): string {
  if (createPrivateKey(pem).asymmetricKeyType !== type) throw new Error('Another type of key');
  return pem;
}

async function openFcm({
  FCM_CREDENTIALS_FILE,
  FCM_URL,
  FCM_TOKEN_URL,
}: Settings): Promise<PushSender | undefined> {
  if (!FCM_CREDENTIALS_FILE) return undefined;
  const account = await readSetting(
    'FCM_CREDENTIALS_FILE',
    FCM_CREDENTIALS_FILE,
    'service account file',
    (text) => {
      const parsed = serviceAccount.parse(JSON.parse(text));
      checkedKey(parsed.private_key, 'rsa');
      return parsed;
    },
  );
  return createFcmSender({ account, url: FCM_URL, tokenUrl: FCM_TOKEN_URL });
}

async function openApns(settings: Settings): Promise<PushSender | undefined> {
  const {
    APNS_KEY_FILE: file,
    APNS_KEY_ID: keyId,
    APNS_TEAM_ID: teamId,
    APNS_TOPIC: topic,
    APNS_CA_FILE,
  } = settings;
  if (!file && !keyId && !teamId && !topic) return undefined;
  if (!file || !keyId || !teamId || !topic) {
    throw new OperatorError('Set APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC together.');
  }
  const key = await readSetting('APNS_KEY_FILE', file, '.p8 key', (pem) => checkedKey(pem, 'ec'));
  const ca = APNS_CA_FILE && (await readSetting('APNS_CA_FILE', APNS_CA_FILE, 'certificate', String));
  const { createApnsSender } = await import('./apns');
  const urls = { production: settings.APNS_URL, sandbox: settings.APNS_SANDBOX_URL };
  return createApnsSender({ key, keyId, teamId, topic, ca, urls });
}

/** Reads and checks the credentials. Nothing is contacted until the first alert. */
export async function openPushSenders(settings: Settings): Promise<PushSenders> {
  return { android: await openFcm(settings), ios: await openApns(settings) };
}

export function isPushConfigured(settings: Settings, platform: PushPlatform): boolean {
  return Boolean(platform === 'ios' ? settings.APNS_KEY_FILE : settings.FCM_CREDENTIALS_FILE);
}
