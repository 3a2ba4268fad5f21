import * as api from '../../../src/interfaces/contract/security';
import { conflict, forbidden, found } from '../../../src/models/common/errors';
import { MAX_BIOMETRIC_KEYS, MAX_DEVICES_LISTED } from '../../../src/models/signin/security';
import { manualRoute, route } from '../../http/route';
import { audit } from '../audit/record';
import { readSession } from './account';
import { ceremonyOf, countBiometricFailure, issueChallenge, spendChallenge } from './biometricKeys';
import { confirmed } from './confirming';
import { auditOwn } from './people';
import { wrongBiometric } from './refusals';
import { endSession } from './sessions';
import { verifyRegistration } from './signatures';

/** Signed-in devices and their biometric keys. */
export const deviceRoutes = [
  route(api.listDevices, async ({ tx, query: { user_id = tx.user_id } }) => {
    if (user_id !== tx.user_id && !tx.actor.is_admin) throw forbidden();
    found(
      await tx.db.selectFrom('app_user').select('id').where('id', '=', user_id).executeTakeFirst(),
      'User',
    );
    const devices = await tx.db
      .selectFrom('session')
      .select(['id', 'client', 'device_name', 'created_at', 'last_seen_at'])
      .where('user_id', '=', user_id)
      .where('revoked_at', 'is', null)
      .where('expires_at', '>', new Date().toISOString())
      .orderBy('last_seen_at', 'desc')
      .limit(MAX_DEVICES_LISTED)
      .execute();
    return { items: devices.map((device) => ({ ...device, current: device.id === tx.actor.session_id })) };
  }),

  route(api.revokeDevice, async ({ tx, params: { id: session_id } }) => {
    const { user_id } = found(
      await tx.db.selectFrom('session').select('user_id').where('id', '=', session_id).executeTakeFirst(),
      'Device',
    );
    if (user_id !== tx.user_id && !tx.actor.is_admin) throw forbidden();
    await tx.db.deleteFrom('biometric_key').where('session_id', '=', session_id).execute();
    await endSession(tx, session_id);
    await audit(tx, { entity: 'user', entity_id: user_id, action: 'revoke_device', detail: { session_id } });
  }),

  route(api.getBiometricChallenge, async ({ tx }) =>
    issueChallenge(tx, await readSession(tx, tx.actor.session_id)),
  ),

  manualRoute(api.enrolBiometricKey, async ({ platform, actor, body }) => {
    const session = await platform.database.withActor(actor, (tx) => readSession(tx, actor.session_id));
    const key = await verifyRegistration(body.registration, ceremonyOf(platform, session));
    if (!key) throw wrongBiometric();
    const { id: session_id, user_id, practice_id, device_name: label } = session;

    return confirmed(platform, actor, 'enrol_biometric_key', body, async (tx) => {
      await spendChallenge(tx, session);
      // A device has one key: enrolling again replaces it.
      await tx.db
        .deleteFrom('biometric_key')
        .where('user_id', '=', user_id)
        .where((or) => or('session_id', '=', session_id).or('credential_id', '=', key.credential_id))
        .execute();
      const others = await tx.db
        .selectFrom('biometric_key')
        .select('id')
        .where('user_id', '=', user_id)
        .execute();
      if (others.length >= MAX_BIOMETRIC_KEYS)
        throw conflict('too_many', `You can have ${MAX_BIOMETRIC_KEYS} biometric keys. Remove one first.`);
      return tx.db
        .insertInto('biometric_key')
        .values({ ...key, kind: body.registration.kind, session_id, user_id, practice_id, label })
        .returning(['id', 'kind', 'label', 'last_used_at', 'created_at'])
        .executeTakeFirstOrThrow();
    });
  }),

  route(api.removeBiometricKey, async ({ tx, params }) => {
    const removed = await tx.db
      .deleteFrom('biometric_key')
      .where('id', '=', params.id)
      .where('user_id', '=', tx.user_id)
      .returning('id')
      .executeTakeFirst();
    await auditOwn(tx, tx.user_id, 'remove_biometric_key', { biometric_key_id: found(removed, 'Key').id });
  }),

  route(api.reportBiometricFailure, async ({ tx }) => ({
    biometric_failures: await countBiometricFailure(tx, tx.actor.session_id),
  })),
];
