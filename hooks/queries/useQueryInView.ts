import { useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useInFront } from '../useInFront';

/** A hidden screen or a locked phone reads nothing, and catches up when it is seen again. */
export function useQueryInView<T>(options: UseQueryOptions<T>) {
  const focused = useIsFocused();
  const inFront = useInFront();
  return useQuery({ ...options, subscribed: focused && inFront });
}
