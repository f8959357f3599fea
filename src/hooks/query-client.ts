import { QueryClient } from '@tanstack/react-query';

/**
 * All data is local and changes only through this app's mutations, so queries ignore the network,
 * never go stale by age and are not retried. An infinite gcTime starts no timers.
 */
export function createQueryClient(): QueryClient {
  const sharedOptions = { networkMode: 'always', retry: false, gcTime: Infinity } as const;
  return new QueryClient({
    defaultOptions: {
      queries: {
        ...sharedOptions,
        staleTime: Infinity,
        // By default only properties already read are watched. A screen's deferred content reads
        // the error later, so it would miss an earlier failure and stay in its loading state.
        notifyOnChangeProps: ['data', 'error'],
      },
      mutations: sharedOptions,
    },
  });
}
