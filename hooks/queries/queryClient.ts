import { notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';

import type { Services } from '@/services';

// By default an answer waits for a timer, which costs a frame.
notifyManager.setScheduler(queueMicrotask);

/** Every query reads this phone's storage, so an answer holds until the services say otherwise. */
export function createQueryClient(services: Services): QueryClient {
  const client = new QueryClient({
    queryCache: new QueryCache({ onError: (error) => console.warn(error) }),
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  services.onAnswersStale(() => void client.invalidateQueries());
  return client;
}
