import { Capacitor, SystemBars, SystemBarsStyle, SystemBarType } from '@capacitor/core';
import { Haptics as HapticsPlugin, ImpactStyle, NotificationType } from '@capacitor/haptics';
import { Keyboard } from '@capacitor/keyboard';
import type { Haptics } from '../capabilities';

const NOTIFICATIONS = {
  success: NotificationType.Success,
  warning: NotificationType.Warning,
  error: NotificationType.Error,
};

export const nativeHaptics: Haptics = {
  play: (kind) =>
    void (kind === 'selection'
      ? HapticsPlugin.impact({ style: ImpactStyle.Light })
      : HapticsPlugin.notification({ type: NOTIFICATIONS[kind] })),
};

/** The web view shrinks to the room above the keyboard; this keeps the field being typed in within it. */
export async function fitAroundSystemUi(): Promise<void> {
  const { classList } = document.documentElement;
  await Keyboard.addListener('keyboardWillShow', () => classList.add('keyboard-open'));
  await Keyboard.addListener('keyboardWillHide', () => classList.remove('keyboard-open'));
  // The web view is resized a moment after the keyboard's own events.
  addEventListener('resize', () =>
    requestAnimationFrame(() =>
      document.querySelector('input:focus, textarea:focus')?.scrollIntoView({ block: 'nearest' }),
    ),
  );
  // An iPhone's number pad has no other way to close.
  if (Capacitor.getPlatform() === 'ios') await Keyboard.setAccessoryBarVisible({ isVisible: true });
  // "Dark" names the bar's background: the header is deep teal in both themes.
  await SystemBars.setStyle({ style: SystemBarsStyle.Dark, bar: SystemBarType.StatusBar });
}
