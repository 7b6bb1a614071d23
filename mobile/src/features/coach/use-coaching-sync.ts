import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { syncCoaching } from '../../actions/coaching/sync-coaching';
import { useServices } from '../shell/services-context';

type Cause = 'automatic' | 'pull';

export interface CoachingSync {
  start(): void;
  hasFailed: boolean;
  pullToRefresh: { isRefreshing: boolean; onRefresh(): void };
}

/** Looks for new plans whenever the screen comes into view, or gets back online while in view. */
export function useCoachingSync(): CoachingSync {
  const services = useServices();
  const { mutate, variables, isPending, isError } = useMutation<unknown, Error, Cause>({
    mutationFn: () => syncCoaching(services),
  });
  const start = useCallback(() => mutate('automatic'), [mutate]);
  useFocusEffect(
    useCallback(() => {
      start();
      return services.network.onReconnect(start);
    }, [services, start]),
  );
  return {
    start,
    hasFailed: isError,
    pullToRefresh: {
      isRefreshing: isPending && variables === 'pull',
      onRefresh: () => mutate('pull'),
    },
  };
}
