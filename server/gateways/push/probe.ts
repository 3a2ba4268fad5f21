import type { Finding } from '../../../src/models/operations/check';
import { SYSTEM } from '../../db/actor';
import { OperatorError } from '../../operatorError';
import type { Platform } from '../../platform';
import { APNS_SETTINGS, missingApnsSettings, openPushSenders } from './senders';

const SERVICES = { android: 'FCM', ios: 'APNs' };

/** Checks the credentials and how the latest alerts fared. Neither service can be asked without sending one. */
export async function probePush({
  settings,
  database,
}: Pick<Platform, 'settings' | 'database'>): Promise<Finding> {
  const missing = missingApnsSettings(settings);
  if (missing.length > 0 && missing.length < APNS_SETTINGS.length) {
    return {
      state: 'failed',
      detail: `iPhones get no notifications without ${missing.join(', ')}`,
      remedy: 'Store APNS_KEY with "practice-platform credential set", and set the other three.',
    };
  }
  try {
    const { android, ios } = await openPushSenders(settings);
    await Promise.all([android?.close(), ios?.close()]);
    const ready = [android && SERVICES.android, ios && SERVICES.ios].filter(Boolean).join(' and ');
    if (!ready) {
      return {
        state: 'off',
        detail: 'Phones get no notifications',
        remedy: 'Store FCM_CREDENTIALS or APNS_KEY with "practice-platform credential set".',
      };
    }

    const failing = await database.withActor(SYSTEM, (tx) =>
      tx.db
        .selectFrom('push_device')
        .select(['platform', 'fault'])
        .distinct()
        .where('fault', 'is not', null)
        .execute(),
    );
    if (failing.length === 0)
      return {
        state: 'ok',
        detail: `The ${ready} credentials are readable, and no phone’s last alert failed`,
      };
    return {
      state: 'warning',
      detail: `Some phones cannot be alerted (${failing.map(({ platform, fault }) => `${SERVICES[platform]}: ${fault?.replace('_', ' ')}`).join('; ')})`,
      remedy: 'Look for "push not accepted" in the log, which gives the service’s reason.',
    };
  } catch (error) {
    const detail =
      error instanceof OperatorError ? error.message : 'The state of the phones could not be read';
    return { state: 'failed', detail, remedy: 'Mend that setting, or the database, and restart the server.' };
  }
}
