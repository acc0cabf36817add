/**
 * - `offline`: no answer came from the API. A Wi-Fi login page counts.
 * - `timeout`: the request made no progress for too long.
 * - `unavailable`: the server or its proxy failed; the request can be repeated.
 * - `rateLimited`: the request can be repeated after `retryAfterMs`.
 * - `unauthorized`: the API refused the credentials or token.
 * - `refused`: the API refused the request itself, so repeating it will not help.
 */
export type ApiErrorKind =
  'offline' | 'timeout' | 'unavailable' | 'rateLimited' | 'unauthorized' | 'refused';

interface ApiErrorDetails {
  status?: number;
  code?: string;
  details?: unknown;
  retryAfterMs?: number;
}

/** Unlike an axios error, it holds no token or request body. */
export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  /** The API's stable error code. */
  readonly code?: string;
  readonly details?: unknown;
  readonly retryAfterMs?: number;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.details = details.details;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function getErrorKind(error: unknown): ApiErrorKind | undefined {
  return error instanceof ApiError ? error.kind : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
