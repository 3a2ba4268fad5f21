import type { Finding } from '../../../src/models/operations/check';
import type { Platform } from '../../platform';
import { lookUpProvider } from './registry';

// The example in CMS's description of the check digit. Any answer about it shows that the registry is up.
const EXAMPLE_NPI = '1234567893';

export async function probeNppes({ settings }: Pick<Platform, 'settings'>): Promise<Finding> {
  const { host } = new URL(settings.NPPES_URL);
  const { outcome } = await lookUpProvider(settings, EXAMPLE_NPI);
  if (outcome !== 'unreachable') return { state: 'ok', detail: `${host} answers` };
  return {
    state: 'warning',
    detail: `${host} does not answer, so no new NPI can be verified`,
    remedy: 'Allow outgoing HTTPS to it and check NPPES_URL. If the registry itself is down, try later.',
  };
}
