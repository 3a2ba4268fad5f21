import { useEffect, useEffectEvent } from 'react';
import { device } from '../../interfaces/device/device';

/** Takes Android's back button while `active`. The highest priority wins; Ionic's router has 0. */
export function useBackButton(priority: number, active: boolean, handler: () => void): void {
  const onPress = useEffectEvent(handler);
  useEffect(
    () => (active ? device.backButton.handle(priority, () => onPress()) : undefined),
    [priority, active],
  );
}

export function leaveApp(): void {
  device.backButton.leaveApp();
}
