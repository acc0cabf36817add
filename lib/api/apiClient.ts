import { z } from 'zod';

import { ApiError, getErrorCode, getErrorKind } from './errors';
import type { HttpClient } from './httpClient';
import type { ApiRequest } from './types';

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });

export type TokenPair = z.infer<typeof tokenPairSchema>;
export type AccessEndReason = 'account_disabled' | 'session_revoked';

export interface ApiClient {
  request: ApiRequest;
  download: HttpClient['download'];
  /** Aborts the requests in flight, and makes later ones reject. */
  close(): void;
}

interface ApiClientOptions {
  httpClient: HttpClient;
  tokens: TokenPair;
  saveTokens(tokens: TokenPair): Promise<void>;
  onAccessEnded(reason: AccessEndReason): void;
}

/** Sends one user's requests, and refreshes their access token when it is refused. */
export function createApiClient(options: ApiClientOptions): ApiClient {
  const { httpClient } = options;
  const controller = new AbortController();
  let tokens = options.tokens;
  let pendingRefresh: Promise<void> | null = null;

  async function refreshTokens(): Promise<void> {
    const response = await httpClient.request('post', '/auth/refresh', {
      body: { refreshToken: tokens.refreshToken },
      signal: controller.signal,
    });
    const newTokens = tokenPairSchema.safeParse(response).data;
    if (!newTokens || controller.signal.aborted) {
      throw new ApiError('offline', 'Refresh response holds no usable tokens');
    }
    // The stored refresh token stays valid only while its successor is unused.
    const isSaved = await options.saveTokens(newTokens).then(
      () => true,
      () => false,
    );
    tokens = isSaved ? newTokens : { ...tokens, accessToken: newTokens.accessToken };
  }

  async function sendWithToken<Result>(send: (token: string) => Promise<Result>): Promise<Result> {
    const sentToken = tokens.accessToken;
    try {
      return await send(sentToken);
    } catch (error) {
      if (getErrorKind(error) !== 'unauthorized' || getAccessEndReason(error)) throw error;
    }
    if (tokens.accessToken === sentToken) {
      pendingRefresh ??= refreshTokens().finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return send(tokens.accessToken);
  }

  const request: ApiRequest = async (method, path, requestOptions) => {
    const signal = requestOptions.signal ?? controller.signal;
    try {
      checkOpen();
      const body = await sendWithToken((token) =>
        httpClient.request(method, path, { ...requestOptions, token, signal }),
      );
      checkOpen();
      return body;
    } catch (error) {
      const reason = getAccessEndReason(error);
      if (reason && !controller.signal.aborted) options.onAccessEnded(reason);
      throw error;
    }
  };

  function checkOpen(): void {
    if (controller.signal.aborted) throw new ApiError('offline', 'API client is closed');
  }

  return {
    request,
    download: (url, signal = controller.signal) => httpClient.download(url, signal),
    close: () => controller.abort(),
  };
}

function getAccessEndReason(error: unknown): AccessEndReason | null {
  const code = getErrorKind(error) === 'unauthorized' ? getErrorCode(error) : undefined;
  return code === 'account_disabled' || code === 'session_revoked' ? code : null;
}
