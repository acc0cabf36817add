import { QueryCache, QueryClient } from '@tanstack/react-query';

import { ApiError } from './errors';

function isAccessRefused(error: unknown): boolean {
  return (
    error instanceof ApiError &&
    error.kind === 'refused' &&
    (error.status === 403 || error.status === 404)
  );
}

/** Holds, in memory, what one user's screens read over REST. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // A failed query keeps its earlier data, which must not stay on screen once access has ended.
      onError(error, query) {
        if (isAccessRefused(error)) query.setState({ data: undefined });
      },
    }),
    defaultOptions: {
      // The screens offer a retry, and the cache lasts until sign-out.
      queries: { retry: false, networkMode: 'always', gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
}
