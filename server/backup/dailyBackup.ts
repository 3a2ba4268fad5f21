import { rm } from 'node:fs/promises';
import { DAY_MS, MINUTE_MS } from '../../src/models/common/durations';
import type { Platform } from '../platform';
import type { Settings } from '../settings';
import { backUp, listBackups, newBackupPath } from './backup';

/** On for the private PostgreSQL; for another database, once the operator names a folder. */
export function backsUpDaily({ BACKUP_DAYS, BACKUP_DIR, DATABASE_URL }: Settings): boolean {
  return BACKUP_DAYS > 0 && (!DATABASE_URL || BACKUP_DIR !== undefined);
}

/** Goes by the newest file's age and not the time of day, since an office's computer may be off at night. */
export async function backUpIfDue(platform: Platform, now = Date.now()): Promise<void> {
  const { settings } = platform;
  if (!backsUpDaily(settings) || !platform.databaseUrl) return;
  const [latest] = listBackups(settings);
  if (latest && now - latest.madeAt < DAY_MS - 30 * MINUTE_MS) return;

  await backUp(platform, newBackupPath(settings));
  // The newest few stay whatever their age, so a long stop does not leave a single copy.
  for (const { path, madeAt } of listBackups(settings).slice(settings.BACKUP_DAYS)) {
    if (now - madeAt > settings.BACKUP_DAYS * DAY_MS) await rm(path);
  }
}
