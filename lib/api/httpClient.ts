import { create, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { z } from 'zod';

import { REQUEST_TIMEOUT_MS } from '@/constants/limits';
import type { Adapters } from '@/lib/adapters';

import { ApiError } from './errors';
import type { ApiRequest, HttpMethod, TransferOptions } from './types';

const DEFAULT_RETRY_AFTER_SECONDS = 30;

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.unknown().optional(),
});

interface UntypedOptions extends TransferOptions {
  path?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  token?: string;
}

export interface HttpClient {
  request: ApiRequest<{ token?: string }>;
  /** Downloads a signed URL. No token is sent. */
  download(url: string, signal?: AbortSignal): Promise<Uint8Array>;
}

export function createHttpClient(
  apiUrl: string,
  { network, clock }: Pick<Adapters, 'network' | 'clock'>,
): HttpClient {
  const axios = create({ adapter: network.sendRequest, validateStatus: null });

  /** axios's own timeout covers the whole request, which a slow upload would exceed. */
  async function send(
    config: AxiosRequestConfig,
    options: TransferOptions,
  ): Promise<AxiosResponse> {
    const { timeoutMs = REQUEST_TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    let hasTimedOut = false;
    let isSettled = false;
    let cancelTimer = (): void => undefined;
    function restartTimer(): void {
      cancelTimer();
      // axios throttles progress events, so one can follow the response.
      if (isSettled) return;
      cancelTimer = clock.setTimer(() => {
        hasTimedOut = true;
        abort();
      }, timeoutMs);
    }

    if (options.signal?.aborted) abort();
    options.signal?.addEventListener('abort', abort);
    restartTimer();
    try {
      return await axios.request({
        ...config,
        signal: controller.signal,
        onDownloadProgress: restartTimer,
        onUploadProgress(event) {
          restartTimer();
          options.onUploadProgress?.(event.progress ?? 0);
        },
      });
    } catch {
      throw hasTimedOut
        ? new ApiError('timeout', `No progress for ${timeoutMs} ms`)
        : new ApiError('offline', 'No response was received');
    } finally {
      isSettled = true;
      cancelTimer();
      options.signal?.removeEventListener('abort', abort);
    }
  }

  async function request(
    method: HttpMethod,
    pathTemplate: string,
    options: UntypedOptions,
  ): Promise<unknown> {
    const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name: string) =>
      encodeURIComponent(options.path?.[name] ?? ''),
    );
    const response = await send(
      {
        method,
        baseURL: apiUrl,
        url: path,
        params: options.query,
        paramsSerializer: { indexes: null },
        data: options.body,
        headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
      },
      options,
    );
    if (response.status === 204) return undefined;
    if (response.status < 300 && typeof response.data === 'object') return response.data;
    throw convertErrorResponse(response);
  }

  return {
    request: request as HttpClient['request'],
    async download(url, signal) {
      const response = await send({ url, responseType: 'arraybuffer' }, { signal });
      if (response.status !== 200) throw convertErrorResponse(response);
      return new Uint8Array(response.data);
    },
  };
}

function convertErrorResponse({ status, data, headers }: AxiosResponse): ApiError {
  const body = errorBodySchema.safeParse(data).data;
  const message = body?.message ?? `Response is not from the API: status=${status}`;
  const details = { status, code: body?.code, details: body?.details };
  if (status === 429) {
    const seconds = Number(headers['retry-after']) || DEFAULT_RETRY_AFTER_SECONDS;
    return new ApiError('rateLimited', message, { ...details, retryAfterMs: seconds * 1000 });
  }
  if (status === 408) return new ApiError('timeout', message, details);
  if (status >= 500) return new ApiError('unavailable', message, details);
  if (!body) return new ApiError('offline', message, details);
  return new ApiError(status === 401 ? 'unauthorized' : 'refused', message, details);
}
