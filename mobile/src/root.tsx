import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from './actions/services';
import { StartUp } from './features/shell/start-up';
import { SystemColors } from './ui/system-colors';

const routes = require.context('./app');

/** The whole app. An entry point hands in the services that it runs on. */
export function Root({ getServices }: { getServices(): Promise<Services> }): ReactNode {
  return (
    <SystemColors>
      <StartUp getServices={getServices}>
        <ExpoRoot context={routes} />
      </StartUp>
    </SystemColors>
  );
}
