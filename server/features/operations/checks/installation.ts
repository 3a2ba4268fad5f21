import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { stat, statfs } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { DAY_MS, HOUR_MS } from '../../../../src/models/common/durations';
import { formatCount } from '../../../../src/models/common/formats';
import type { Finding } from '../../../../src/models/operations/check';
import { backupDirOf, listBackups } from '../../../backup/backup';
import { backsUpDaily } from '../../../backup/dailyBackup';
import { SYSTEM } from '../../../db/actor';
import { readCertificate } from '../../../http/certificate';
import { keyFileOf } from '../../../keys/openKeyring';
import type { Platform } from '../../../platform';

const LOW_DISK_BYTES = 2e9;
const CERTIFICATE_WARNING_DAYS = 14;

export async function checkDatabase({ database }: Platform): Promise<Finding> {
  const {
    rows: [facts],
  } = await database.withActor(SYSTEM, (tx) =>
    sql<{ version: string; durable: boolean }>`
      select split_part(current_setting('server_version'), ' ', 1) as version,
        current_setting('fsync') = 'on' and current_setting('synchronous_commit') <> 'off' as durable
    `.execute(tx.db),
  );
  if (facts?.durable) return { state: 'ok', detail: `PostgreSQL ${facts.version}, with durable commits` };
  return {
    state: 'warning',
    detail: 'Commits are not flushed to disk, so a power cut can lose them',
    remedy: 'Use PostgreSQL with fsync and synchronous_commit on.',
  };
}

export async function checkKeys({ settings, keys }: Platform): Promise<Finding> {
  const path = keyFileOf(settings);
  if (((await stat(path)).mode & 0o077) !== 0) {
    return {
      state: 'failed',
      detail: 'Other users of the server can read the key file',
      remedy: `Run: chmod 600 ${path}`,
    };
  }
  return { state: 'ok', detail: `Key ${keys.currentId} is in use and matches the database` };
}

export function checkCertificate({ settings, publicUrl }: Platform, now = Date.now()): Finding {
  const files = readCertificate(settings);
  if (!files && settings.TLS_PROXY)
    return { state: 'ok', detail: 'The declared proxy holds the certificate' };
  if (!files) {
    return {
      state: 'off',
      detail: 'Only this machine can connect',
      remedy: 'Set TLS_CERT_FILE and TLS_KEY_FILE, or TLS_PROXY.',
    };
  }
  const certificate = new X509Certificate(files.cert);
  const { hostname } = new URL(publicUrl);
  const days = Math.floor((Date.parse(certificate.validTo) - now) / DAY_MS);
  const remedy = 'Replace the two files with a current certificate for PUBLIC_URL. No restart is needed.';
  if (!certificate.checkHost(hostname))
    return { state: 'failed', detail: `It is not valid for ${hostname}`, remedy };
  if (days < 0) return { state: 'failed', detail: 'It has expired', remedy };
  const detail = `It expires in ${formatCount(days, 'day')}`;
  return days < CERTIFICATE_WARNING_DAYS ? { state: 'warning', detail, remedy } : { state: 'ok', detail };
}

export function checkBackups({ settings }: Platform, now = Date.now()): Finding {
  const [latest] = listBackups(settings);
  const hours = latest && Math.floor((now - latest.madeAt) / HOUR_MS);
  const detail =
    hours === undefined
      ? 'None has been made yet'
      : `The latest is ${hours > 0 ? formatCount(hours, 'hour') : 'under an hour'} old`;
  if (hours !== undefined && hours < 48) return { state: 'ok', detail };
  if (backsUpDaily(settings))
    return {
      state: 'warning',
      detail,
      remedy:
        'The server tries every 10 minutes. If this stays, run "practice-platform backup", which shows any fault.',
    };
  return {
    state: 'off',
    detail,
    remedy: "Set BACKUP_DIR for daily backups, or rely on the database service's own.",
  };
}

/** A folder is made only when it is first written to, so this takes the disk that it would be on. */
async function freeBytes(folder: string): Promise<number> {
  if (!existsSync(folder)) return freeBytes(dirname(folder));
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize;
}

export async function checkDisk({ settings }: Platform): Promise<Finding> {
  const [data, backups] = await Promise.all([freeBytes(settings.DATA_DIR), freeBytes(backupDirOf(settings))]);
  const gigabytes = (bytes: number): string => `${(bytes / 1e9).toFixed(1)} GB`;
  const detail = `${gigabytes(data)} free for ${settings.DATA_DIR}, and ${gigabytes(backups)} for backups`;
  if (Math.min(data, backups) > LOW_DISK_BYTES) return { state: 'ok', detail };
  return { state: 'warning', detail, remedy: 'Free some space, or move BACKUP_DIR to another disk.' };
}
