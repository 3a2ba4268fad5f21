import { Capacitor, type PermissionState } from '@capacitor/core';
import { PushNotifications } from '@capacitor/push-notifications';
import type { Push, PushPermission } from '../capabilities';
import { subscription } from './subscription';

/** AndroidManifest.xml names this as the default channel. */
const CHANNEL = { id: 'alerts', name: 'Messages and approvals', importance: 4, vibration: true } as const;

function permissionOf({ receive }: { receive: PermissionState }): PushPermission {
  return receive === 'prompt-with-rationale' ? 'prompt' : receive;
}

export const nativePush: Push = {
  permission: async () => permissionOf(await PushNotifications.checkPermissions()),
  requestPermission: async () => permissionOf(await PushNotifications.requestPermissions()),
  async register() {
    if (Capacitor.getPlatform() === 'android') await PushNotifications.createChannel(CHANNEL);
    await PushNotifications.register();
  },
  async unregister() {
    // iOS refuses this until a registration has succeeded, and then there is nothing to remove.
    await Promise.allSettled([PushNotifications.removeAllDeliveredNotifications()]);
    await PushNotifications.unregister();
  },
  onToken: (listener) =>
    subscription(PushNotifications.addListener('registration', ({ value }) => listener(value))),
  onOpen: (listener) =>
    subscription(
      PushNotifications.addListener('pushNotificationActionPerformed', ({ notification }) =>
        listener({ ...(notification.data as object) }),
      ),
    ),
};
