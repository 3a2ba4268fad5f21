import type { Check, Finding, SystemStatus } from '../../../src/models/operations/check';
import { checkCredentials } from '../../credentials/check';
import { probeMail } from '../../gateways/mail/probe';
import { probeNppes } from '../../gateways/nppes/probe';
import { probePharmacy } from '../../gateways/pharmacy/probe';
import { probePush } from '../../gateways/push/probe';
import { stuckJobsOf } from '../../jobs/stuckJobs';
import { OperatorError } from '../../operatorError';
import { VERSION } from '../../packageFiles';
import type { Platform } from '../../platform';
import { checkClock } from './checks/clock';
import { checkBackups, checkCertificate, checkDatabase, checkDisk, checkKeys } from './checks/installation';

type Probe = (platform: Platform) => Finding | Promise<Finding>;

const PROBES: Record<string, Probe> = {
  Database: checkDatabase,
  Keys: checkKeys,
  'Service credentials': checkCredentials,
  Certificate: checkCertificate,
  Clock: checkClock,
  Disk: checkDisk,
  Backups: checkBackups,
  Mail: probeMail,
  Push: probePush,
  'NPI registry': probeNppes,
  Pharmacy: probePharmacy,
};

async function run(platform: Platform, name: string, probe: Probe): Promise<Check> {
  try {
    return { name, ...(await probe(platform)) };
  } catch (err) {
    platform.log.warn({ err, check: name }, 'check failed');
    const remedy = err instanceof OperatorError ? err.message : "See the server's log.";
    return { name, state: 'failed', detail: 'The check could not be made', remedy };
  }
}

export async function systemStatusOf(platform: Platform): Promise<SystemStatus> {
  const [stuck_jobs, checks] = await Promise.all([
    stuckJobsOf(platform.database),
    Promise.all(Object.entries(PROBES).map(([name, probe]) => run(platform, name, probe))),
  ]);
  const jobs: Finding = stuck_jobs.length
    ? {
        state: 'warning',
        detail: `Overdue or failed: ${stuck_jobs.map(({ name }) => name).join(', ')}`,
        remedy:
          'Keep the server running, mend any service that failed above, and look for "job failed" in the log.',
      }
    : { state: 'ok', detail: 'None is overdue or has failed' };
  return { version: VERSION, checks: [...checks, { name: 'Background jobs', ...jobs }], stuck_jobs };
}
