import { QueryClient } from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // The ministry's firewall counts requests, so only the user starts one.
        retry: false,
        refetchOnWindowFocus: false,
        refetchOnReconnect: false,
        // A query must run offline too, to reach the saved copy.
        networkMode: 'always',
        // The report cache on disk is the only one, so that a saved report is always marked so.
        gcTime: 0,
      },
    },
  });
}
