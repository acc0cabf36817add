export interface CrashReporter {
  /** Call `reportError` instead, which removes personal data first. */
  recordError(error: Error): void;
}
