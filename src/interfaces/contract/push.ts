import { byId, listOf } from '../../models/common/fields';
import { pushDevice, pushDeviceInput } from '../../models/push/device';
import { endpoint } from './endpoint';

const common = { topic: 'push', access: 'member' } as const;

export const registerDevice = endpoint({
  ...common,
  method: 'POST',
  path: '/devices',
  summary: 'Send notifications to this device for as long as this sign-in lasts',
  body: pushDeviceInput,
  reply: pushDevice,
  status: 201,
  errors: { 409: 'The id belongs to a different device' },
});

export const listDevices = endpoint({
  ...common,
  method: 'GET',
  path: '/devices',
  summary: "The devices that get the caller's notifications, at most 20",
  reply: listOf(pushDevice),
});

export const removeDevice = endpoint({
  ...common,
  method: 'DELETE',
  path: '/devices/:id',
  summary: "Stop notifications on one of the caller's devices",
  params: byId,
});
