import type { CrashReporter } from '@/lib/adapters/crashReporter';

export interface FakeCrashReporter extends CrashReporter {
  /** The message and stack of each error, which is what Crashlytics would receive. */
  reports: string[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  const reports: string[] = [];
  return { reports, recordError: (error) => void reports.push(`${error.message}\n${error.stack}`) };
}
