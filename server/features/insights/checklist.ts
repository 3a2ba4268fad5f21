import { sql } from 'kysely';
import { missingCredentials } from '../../../src/models/accounts/credentials';
import { type Checklist, checklistOf } from '../../../src/models/insights/checklist';
import type { UserTx } from '../../db/database';
import type { Platform } from '../../platform';
import { readFacts } from '../accounts/standing';
import { audit } from '../audit/record';
import { countOwnAuthenticators } from './readiness';

export async function readChecklist(platform: Platform, tx: UserTx): Promise<Checklist> {
  const [users, own_authenticators, existing] = await Promise.all([
    readFacts(platform, tx),
    countOwnAuthenticators(tx),
    tx.db
      .selectNoFrom([
        sql<boolean>`exists (select from pharmacy where active)`.as('has_pharmacy'),
        sql<boolean>`exists (select from patient)`.as('has_patient'),
        sql<boolean>`exists (select from checklist_dismissal where user_id = ${tx.user_id})`.as('dismissed'),
      ])
      .executeTakeFirstOrThrow(),
  ]);
  const people = users
    .filter(({ facts }) => facts.active)
    .map(({ facts, today }) => ({
      id: facts.user_id,
      is_provider: facts.role === 'provider',
      can_sign: missingCredentials(facts, today).length === 0,
    }));
  return checklistOf({ ...existing, people, own_authenticators });
}

export async function dismissChecklist(tx: UserTx, dismissed: boolean): Promise<void> {
  const { practice_id, user_id } = tx;
  await Promise.all([
    dismissed
      ? tx.db
          .insertInto('checklist_dismissal')
          .values({ practice_id, user_id })
          .onConflict((again) => again.doNothing())
          .execute()
      : tx.db.deleteFrom('checklist_dismissal').where('user_id', '=', user_id).execute(),
    audit(tx, {
      entity: 'user',
      entity_id: user_id,
      action: dismissed ? 'dismiss_checklist' : 'restore_checklist',
    }),
  ]);
}
