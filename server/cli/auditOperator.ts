import { platformActor } from '../db/actor';
import { audit } from '../features/audit/record';
import { forEachPractice } from '../jobs/eachPractice';
import type { Platform } from '../platform';

/** Puts what an operator did to the whole installation on each practice's trail and daily incident report. */
export function auditOperator(platform: Platform, action: string, detail: object = {}): Promise<void> {
  return forEachPractice(platform, (id) =>
    platform.database.withActor(platformActor(id), (tx) =>
      audit(tx, { entity: 'practice', entity_id: id, action, detail: { ...detail, via: 'cli' } }),
    ),
  );
}
