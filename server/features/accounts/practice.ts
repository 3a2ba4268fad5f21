import { pickBy } from 'es-toolkit';
import type { Practice } from '../../../src/models/accounts/practice';
import type { PracticeChange } from '../../../src/models/accounts/practiceInput';
import type { Tx } from '../../db/database';
import { announce } from '../../realtime/announce';
import { audit } from '../audit/record';
import { readPractice } from './service';

export async function updatePractice(tx: Tx, change: PracticeChange): Promise<Practice> {
  const before = await readPractice(tx);
  const changed = pickBy(change, (value, field) => value !== before[field]);
  if (Object.keys(changed).length === 0) return before;

  await Promise.all([
    tx.db.updateTable('practice').set(change).where('id', '=', before.id).execute(),
    audit(tx, {
      entity: 'practice',
      entity_id: before.id,
      action: 'edit',
      detail: changed,
    }),
    announce(tx, 'accounts', 'signin', 'schedule', 'prescriptions'),
  ]);
  return { ...before, ...change };
}
