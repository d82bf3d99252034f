import { ApiError, createApiClient, type ApiClient, type ApiClientOptions } from '@pov/contract';
import { QueryClient } from '@tanstack/react-query';

/** A client for the server that served this page. */
export function createWebClient(options?: Omit<ApiClientOptions, 'serverUrl'>): ApiClient {
  return createApiClient({ serverUrl: location.origin, ...options });
}

export const signedOutApi = createWebClient();

export function createQueryClient(): QueryClient {
  // The API client has already retried whatever got no response.
  return new QueryClient({
    defaultOptions: {
      queries: { retry: false, networkMode: 'always' },
      mutations: { networkMode: 'always' },
    },
  });
}

export function describeError(error: unknown): string {
  return error instanceof ApiError ? error.message : 'Something went wrong. Please try again.';
}
