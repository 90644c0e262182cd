import { QueryClient } from '@tanstack/react-query';

export const queryClient = new QueryClient({
  defaultOptions: {
    // The API client retries by itself, and the stored copy must be read with no network too.
    queries: {
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: 'always',
      staleTime: 60_000,
      gcTime: Infinity,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});
