import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { syncCoaching } from '../../actions/coaching/sync-coaching';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';

interface CoachingSync {
  start(): void;
  hasFailed: boolean;
  pullToRefresh: { isRefreshing: boolean; onRefresh(): void };
}

/** Looks for new plans whenever the screen comes into view, or gets back online while in view. */
export function useCoachingSync(): CoachingSync {
  const services = useServices();
  const { mutate, mutateAsync, isError } = useMutation({
    mutationFn: () => syncCoaching(services),
  });
  const pull = useAction('Couldn’t refresh', () => mutateAsync());
  useFocusEffect(
    useCallback(() => {
      mutate();
      return services.network.onReconnect(mutate);
    }, [services, mutate]),
  );
  return {
    start: mutate,
    hasFailed: isError,
    pullToRefresh: { isRefreshing: pull.isRunning, onRefresh: pull.run },
  };
}
