import { device } from '../../interfaces/device/device';
import { AppError } from '../../models/common/errors';
import { createStore } from '../../models/common/store';

export interface Toast {
  message: string;
  failure?: boolean;
  undo?: () => unknown;
  /** It names no patient, and shows while nobody is signed in. Any other waits behind the lock. */
  forAnyone?: boolean;
}

export const currentToast = createStore<Toast | null>(null);

/** Confirms that something was done, offering Undo where it can be reversed. */
export function toast(message: string, options: Pick<Toast, 'undo' | 'forAnyone'> = {}): void {
  device.haptics.play('success');
  currentToast.set({ message, ...options });
}

/** What to tell the user about a failure. One that the app did not expect is also reported. */
export function explain(error: unknown): string {
  if (error instanceof AppError) return error.message;
  device.crashReports.record(error);
  return 'Something went wrong. Try again.';
}

export function toastError(error: unknown): void {
  device.haptics.play('error');
  currentToast.set({ message: explain(error), failure: true });
}

/** For a failure on the sign-in screens or the lock. */
export function toastErrorForAnyone(error: unknown): void {
  device.haptics.play('error');
  currentToast.set({ message: explain(error), failure: true, forAnyone: true });
}
