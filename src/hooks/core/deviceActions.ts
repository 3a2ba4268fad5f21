import type { HapticKind } from '../../interfaces/device/capabilities';
import { device } from '../../interfaces/device/device';
import { toast, toastError } from './toast';

export function haptic(kind: HapticKind): void {
  device.haptics.play(kind);
}

/** Saves text made in the app: a download in a browser, the share sheet on a phone. */
export function saveText(name: string, text: string, type = 'text/plain'): void {
  device.files.save(name, new Blob([text], { type })).catch(toastError);
}

/** Prints a whole HTML document. */
export function printDocument(name: string, html: string): void {
  device.files.print(name, html).catch(toastError);
}

/** Opens the share sheet on a phone, and copies the text in a browser. */
export function shareText(text: string): void {
  device.files.shareText(text).then((outcome) => outcome === 'copied' && toast('Copied'), toastError);
}

export function reportCrash(error: unknown): void {
  device.crashReports.record(error);
}
