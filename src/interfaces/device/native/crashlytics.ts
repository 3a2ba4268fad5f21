import { FirebaseCrashlytics } from '@capacitor-firebase/crashlytics';
import { noop } from 'es-toolkit';
import { crashReportOf } from '../../../models/common/crashReport';
import type { CrashReports } from '../capabilities';

// A report that fails must not become an unhandled rejection, which would be reported in its turn.
export const crashlytics: CrashReports = {
  setUser: (id) => void FirebaseCrashlytics.setUserId({ userId: id ?? '' }).catch(noop),
  record: (error) => void FirebaseCrashlytics.recordException(crashReportOf(error)).catch(noop),
};
