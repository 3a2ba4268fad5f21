import * as z from 'zod';
import { serviceUrl } from '../addresses';

const httpsUrl = z.url({ protocol: /^https$/, error: 'must be an https:// address' });

export const pushSettings = {
  FCM_CREDENTIALS_FILE: z.string().optional(),
  FCM_URL: serviceUrl.default('https://fcm.googleapis.com'),
  FCM_TOKEN_URL: serviceUrl.default('https://oauth2.googleapis.com/token'),
  APNS_KEY_FILE: z.string().optional(),
  APNS_KEY_ID: z.string().optional(),
  APNS_TEAM_ID: z.string().optional(),
  APNS_TOPIC: z.string().optional(),
  APNS_URL: httpsUrl.default('https://api.push.apple.com'),
  APNS_SANDBOX_URL: httpsUrl.default('https://api.sandbox.push.apple.com'),
  APNS_CA_FILE: z.string().optional(),
};

/** The fields of a Google service account file that FCM needs. */
export const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  private_key_id: z.string(),
});
export type ServiceAccount = z.infer<typeof serviceAccount>;
