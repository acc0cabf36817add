import type { CrashReporter } from '@/lib/adapters/crashReporter';

import type { DeviceMemory } from './memory';

export interface FakeCrashReporter extends CrashReporter {
  /** The message and stack of each error, which is what Crashlytics would receive. */
  reports: string[];
}

export function createFakeCrashReporter(_memory: DeviceMemory): FakeCrashReporter {
  const reports: string[] = [];
  return { reports, recordError: (error) => void reports.push(`${error.message}\n${error.stack}`) };
}
