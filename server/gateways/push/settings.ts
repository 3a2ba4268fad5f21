import { createPrivateKey } from 'node:crypto';
import * as z from 'zod';
import { serviceUrl } from '../addresses';

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address' });

/** The fields of a Google service account file that FCM needs. */
const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  private_key_id: z.string(),
});
export type ServiceAccount = z.infer<typeof serviceAccount>;

export function readServiceAccount(json: string): ServiceAccount {
  return serviceAccount.parse(JSON.parse(json));
}

function holdsKey(type: 'rsa' | 'ec', pemOf: (text: string) => string = String): (text: string) => boolean {
  return (text) => {
    try {
      return createPrivateKey(pemOf(text)).asymmetricKeyType === type;
    } catch {
      return false;
    }
  };
}

export const pushSettings = {
  FCM_CREDENTIALS: z
    .string()
    .refine(
      holdsKey('rsa', (json) => readServiceAccount(json).private_key),
      'must be the contents of a service account’s JSON key',
    )
    .optional(),
  FCM_URL: serviceUrl.default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: serviceUrl.default('https://oauth2.googleapis.com/token'),
  APNS_KEY: z.string().refine(holdsKey('ec'), 'must be the contents of a .p8 key').optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_URL: httpsUrl.default('https://api.push.apple.com'),
  APNS_SANDBOX_URL: httpsUrl.default('https://api.sandbox.push.apple.com'),
  APNS_CA_FILE: z.string().optional(),
};
