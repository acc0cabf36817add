import { getCrashlytics, recordError, type Crashlytics } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '@/lib/adapters/crashReporter';
import { redactError } from '@/lib/crashes/reportError';

export function createNativeCrashReporter(): CrashReporter {
  let crashlytics: Crashlytics;
  try {
    crashlytics = getCrashlytics();
  } catch {
    // The build has no Firebase configuration files.
    return { recordError: () => undefined };
  }
  // getCrashlytics() installed a handler for uncaught errors that would send their messages.
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));
  return { recordError: (error) => recordError(crashlytics, error) };
}
