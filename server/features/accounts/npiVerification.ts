import type { NpiLookup } from '../../../src/models/accounts/npiLookup';
import { HOUR_MS } from '../../../src/models/common/durations';
import { conflict } from '../../../src/models/common/errors';
import type { UserActor } from '../../db/actor';
import type { Tx } from '../../db/database';
import { lookUpProvider } from '../../gateways/nppes/registry';
import type { Platform } from '../../platform';
import { audit } from '../audit/record';
import { NO_GRANT, noteCredentialChange, saveCredential } from './credentialChanges';
import { lockUser } from './queries';
import { readUser } from './service';

const LOOKUP_LIFETIME_MS = HOUR_MS;

async function clearVerification(tx: Tx, user_id: string): Promise<void> {
  await Promise.all([
    tx.db.updateTable('app_user').set({ npi_verified_at: null }).where('id', '=', user_id).execute(),
    saveCredential(tx, user_id, { ...NO_GRANT, registry_name: null, looked_up_at: null }),
  ]);
}

export async function replaceNpi(tx: Tx, user_id: string, npi: string | null): Promise<void> {
  await tx.db.updateTable('app_user').set({ npi }).where('id', '=', user_id).execute();
  await clearVerification(tx, user_id);
  await noteCredentialChange(tx, user_id, 'change_npi', { npi });
}

/**
 * Asks the registry, and keeps its answer for the administrator to confirm. An answer against the
 * NPI ends an earlier verification; no answer at all leaves it as it was.
 */
export async function askRegistry(platform: Platform, actor: UserActor, user_id: string): Promise<NpiLookup> {
  const { npi } = await platform.database.withActor(actor, (tx) => readUser(tx, user_id));
  if (!npi) throw conflict('no_npi', 'Enter the NPI first');
  const answer = await lookUpProvider(platform.settings, npi);

  await platform.database.withActor(actor, async (tx) => {
    const user = await lockUser(tx, user_id);
    if (user.npi !== npi) throw conflict('npi_changed', 'The NPI was changed during the look-up. Try again.');
    if (answer.outcome === 'found') {
      await saveCredential(tx, user_id, {
        registry_name: answer.name,
        looked_up_at: new Date().toISOString(),
      });
    } else if (answer.outcome !== 'unreachable') {
      await clearVerification(tx, user_id);
      if (user.npi_verified_at) await noteCredentialChange(tx, user_id, 'end_npi_verification', { npi });
    }
    await audit(tx, {
      entity: 'npi_registry',
      entity_id: user_id,
      action: 'look_up',
      outcome: answer.outcome === 'found' ? 'success' : 'failure',
      detail: { npi, answer: answer.outcome },
    });
  });
  return answer;
}

export async function confirmRegistryName(
  tx: Tx,
  user_id: string,
  { npi, name }: { npi: string; name: string },
): Promise<void> {
  const user = await lockUser(tx, user_id);
  const lookup = await tx.db
    .selectFrom('prescriber_credential')
    .select('user_id')
    .where('user_id', '=', user_id)
    .where('registry_name', '=', name)
    .where('looked_up_at', '>', new Date(Date.now() - LOOKUP_LIFETIME_MS).toISOString())
    .executeTakeFirst();
  if (!lookup || user.npi !== npi)
    throw conflict('lookup_needed', 'Look the NPI up again before confirming it');

  const npi_verified_at = new Date().toISOString();
  await tx.db.updateTable('app_user').set({ npi_verified_at }).where('id', '=', user_id).execute();
  await noteCredentialChange(tx, user_id, 'verify_npi', { npi });
}
