import * as z from 'zod';
import { id, instant } from '../common/fields';

const pushPlatform = z.enum(['android', 'ios']);
export type PushPlatform = z.infer<typeof pushPlatform>;

/** Which of Apple's two services issued an iOS token. Development builds get `sandbox` tokens. */
const environment = z.enum(['production', 'sandbox']);

const pushFault = z.enum(['not_configured', 'misconfigured', 'unreachable', 'refused']);
export type PushFault = z.infer<typeof pushFault>;

export const pushDevice = z.object({
  id,
  user_id: id,
  platform: pushPlatform,
  environment,
  /** Why the last alert did not go, or null while alerts work. */
  fault: pushFault.nullable(),
  registered_at: instant,
});
export type PushDevice = z.infer<typeof pushDevice>;

export const pushDeviceInput = z
  .object({
    id: id.optional(),
    // An APNs token becomes part of a path, so only the characters that either service issues are taken.
    token: z.string().regex(/^[\w:-][\w:.-]{0,1023}$/, 'Not a device token'),
    /** When it is left out, the token's form decides: only Apple's are all hexadecimal. */
    platform: pushPlatform.optional(),
    environment: environment.default('production'),
  })
  .transform(({ platform, ...device }) => ({
    ...device,
    platform: platform ?? (/^[\da-f]{64,}$/i.test(device.token) ? 'ios' : 'android'),
  }));
export type PushDeviceInput = z.output<typeof pushDeviceInput>;
