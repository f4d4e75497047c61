import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Services } from '@/services';

import { useAppStore } from './useAppStore';
import { useServices } from './useServices';

export interface NightsQuery<T> {
  /** Undefined until the first answer. A reload keeps the last answer on show. */
  data: T | undefined;
  failed: boolean;
  retry(): void;
}

/**
 * Reads stored nights, and again after they change, but only for the screen in view. `load` must
 * keep its identity: define it outside the component or with `useCallback`.
 */
export function useNightsQuery<T>(load: (services: Services) => Promise<T>): NightsQuery<T> {
  const services = useServices();
  const revision = useAppStore('nights', (nights) => nights.revision);
  const [retries, setRetries] = useState(0);
  const [answer, setAnswer] = useState<{
    data?: T;
    failed?: boolean;
    load?: typeof load;
    version?: number;
  }>({});
  const version = revision + retries;
  const current = answer.load === load && answer.version === version;

  useFocusEffect(
    useCallback(() => {
      if (current) return;
      let wanted = true;
      load(services).then(
        (data) => wanted && setAnswer({ data, load, version }),
        (error: unknown) => {
          console.warn(error);
          if (wanted) setAnswer(({ data }) => ({ data, failed: true, load, version }));
        },
      );
      return () => {
        wanted = false;
      };
    }, [current, load, services, version]),
  );

  return {
    data: answer.data,
    failed: answer.failed ?? false,
    retry: () => setRetries(retries + 1),
  };
}
