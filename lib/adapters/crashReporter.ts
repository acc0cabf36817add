export type CrashReporter = object;
