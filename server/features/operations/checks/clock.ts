import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Finding } from '../../../../src/models/operations/check';
import { SYSTEM } from '../../../db/actor';
import { clockDrift } from '../../../db/practiceClock';
import type { Platform } from '../../../platform';

// One-time codes last 30 seconds, so they fail long before the DEA's five minutes are reached.
const MAX_DRIFT_SECONDS = 15;
const remedy = 'Turn on time synchronization on the server and the database host: timedatectl set-ntp true';

export async function checkClock({ database }: Platform): Promise<Finding> {
  const drift = await database.withActor(SYSTEM, clockDrift);
  if (drift > MAX_DRIFT_SECONDS) {
    return { state: 'failed', detail: `The server and the database differ by ${drift} seconds`, remedy };
  }

  const asked = promisify(execFile)('timedatectl', ['show', '--property=NTPSynchronized', '--value'], {
    timeout: 2000,
  });
  const synchronized = await asked.then(
    ({ stdout }) => stdout.trim() === 'yes',
    () => undefined,
  );
  if (synchronized) return { state: 'ok', detail: 'Synchronized, and in step with the database' };
  const doubt =
    synchronized === false ? 'it is not synchronized' : 'the system does not say whether it is synchronized';
  return { state: 'warning', detail: `In step with the database, but ${doubt}`, remedy };
}
