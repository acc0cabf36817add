import type { CrashReporter } from '@/lib/adapters/crashReporter';

export function createNativeCrashReporter(): CrashReporter {
  return {};
}
