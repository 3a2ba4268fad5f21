import { onlineManager } from '@tanstack/react-query';
import { online, watchConnection } from '../../interfaces/api/connection';
import { device, startDevice } from '../../interfaces/device/device';
import { reportCrash } from './deviceActions';
import { applyAppearance } from './useAppearance';
import { inForeground } from './usePageVisible';
import { everyScreen, losesTyping, whenFreeToLeave } from './useUnsavedChanges';

/** Wires the device and the browser to the app's stores. Runs once, before the router starts listening. */
export async function startApp(): Promise<void> {
  applyAppearance();
  await startDevice();
  watchConnection();
  onlineManager.setEventListener((setOnline) => {
    setOnline(online.get());
    return online.subscribe(() => setOnline(online.get()));
  });
  device.appState.onChange(inForeground.set);
  addEventListener('error', ({ error }) => reportCrash(error));
  addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
  guardBrowserNavigation();
}

// React Router can block navigation only in its data routers, which Ionic does not use.
function guardBrowserNavigation(): void {
  addEventListener('beforeunload', (event) => {
    if (losesTyping(everyScreen)) event.preventDefault();
  });

  let returning = false;
  addEventListener('popstate', (event) => {
    if (!returning && !losesTyping()) return;
    event.stopImmediatePropagation();
    returning = !returning;
    if (returning) history.forward();
    else whenFreeToLeave(() => history.back());
  });
}
