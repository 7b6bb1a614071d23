import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncHistory } from '../../actions/health/sync-history';
import { refreshOnline, refreshOnPhone } from '../../actions/refresh';
import type { Services } from '../../actions/services';
import { useServices } from './services-context';
import { useToday } from './use-today';

interface Refresh {
  recent: UseQueryResult;
  history: UseQueryResult;
}

/** The same steps as in the background, but no screen waits for a slow server. */
async function refreshForScreens(services: Services): Promise<'done'> {
  await refreshOnPhone(services).finally(() => void refreshOnline(services));
  return 'done';
}

/**
 * The refresh runs when the app opens and on each new day, and the history is read after each one.
 * They are queries so that every screen that asks shares the same run and sees how it went.
 */
export function useRefresh(): Refresh {
  const services = useServices();
  const recent = useQuery({
    queryKey: ['refresh', useToday()],
    queryFn: () => refreshForScreens(services),
    gcTime: 0,
  });
  const history = useQuery({
    queryKey: ['history', recent.dataUpdatedAt],
    queryFn: () => syncHistory(services),
    // The screens can be mounted while the app is awake in the background for a few seconds.
    enabled: recent.isSuccess && AppState.currentState !== 'background',
    gcTime: 0,
  });
  return { recent, history };
}

/** Also refreshes whenever the app comes to the front or the phone gets back online. */
export function useAutomaticRefresh(): void {
  const { network } = useServices();
  const { refetch } = useRefresh().recent;
  useEffect(() => network.onReconnect(() => void refetch()), [network, refetch]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);
}
