import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import type { Topic } from '../../actions/changes';
import type { Services } from '../../actions/services';
import { ServicesContext } from './services-context';

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The data is on the phone: it can be read offline, and goes stale only when an action says so.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

async function readAgain(queryClient: QueryClient, topics: readonly Topic[]): Promise<void> {
  const affected = {
    predicate: ({ meta }: { meta?: Record<string, unknown> }) =>
      topics.some((topic) => meta?.[topic]),
  };
  // Invalidating alone would keep the result of a first read that began before the change.
  await queryClient.cancelQueries(affected);
  await queryClient.invalidateQueries(affected);
}

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [queryClient] = useState(createQueryClient);
  useEffect(
    () => services.changes.subscribe((topics) => void readAgain(queryClient, topics)),
    [services, queryClient],
  );
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <KeyboardProvider>{children}</KeyboardProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
