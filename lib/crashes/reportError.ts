import type { CrashReporter } from '@/lib/adapters/crashReporter';

const IDENTIFIER = /^\w{1,60}$/;
const STACK_FRAME = /^\s+at /;

/** Keeps the type, code and stack. A message can quote a record, and reports leave Australia. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error('NonErrorThrown');
  const code = 'code' in error ? error.code : undefined;
  const identifiers = [error.name, code].filter(
    (value) => typeof value === 'string' && IDENTIFIER.test(value),
  );
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));
  const redactedError = new Error(identifiers.join(' '));
  redactedError.stack = [String(redactedError), ...frames].join('\n');
  return redactedError;
}

export function reportError(crashReporter: CrashReporter, error: unknown): void {
  try {
    crashReporter.recordError(redactError(error));
  } catch {
    // A failure to report must not become a second error.
  }
}
