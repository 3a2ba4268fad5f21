import { useEffect, useRef } from 'react';
import { device } from '../../interfaces/device/device';
import { createStore } from '../../models/common/store';
import { alert, screenOf } from '../../models/push/alert';
import { useNavigation } from '../core/useNavigation';
import { useStore } from '../core/useStore';

const tapped = createStore<string | null>(null);

/** Opens what a tapped notification is about, once the app is unlocked. */
export function usePushTaps(locked: boolean): void {
  const screen = useStore(tapped);
  const navigation = useNavigation();
  const open = useRef(navigation.open);
  useEffect(() => void (open.current = navigation.open));

  useEffect(() => {
    const stop = device.push.onOpen((data) => {
      const { data: parsed } = alert.safeParse(data);
      if (parsed) tapped.set(screenOf(parsed));
    });
    return () => {
      stop();
      tapped.set(null);
    };
  }, []);

  useEffect(() => {
    if (locked || !screen) return;
    tapped.set(null);
    if (location.pathname !== screen) open.current(screen);
  }, [locked, screen]);
}
