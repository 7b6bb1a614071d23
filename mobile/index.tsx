import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { refresh } from './src/actions/refresh';
import { openOnce, openServices } from './src/actions/services';
import { readWidgetSnapshot } from './src/actions/widgets/update-widgets';
import { runPeriodically } from './src/adapters/background-task';
import { MenuHost } from './src/adapters/dialogs';
import { phoneDevice } from './src/adapters/phone-device';
import { answerWidgetRequests } from './src/adapters/widgets';
import { Root } from './src/root';

const getServices = openOnce(() => openServices(phoneDevice));

async function refreshWithoutScreen(): Promise<void> {
  await refresh(await getServices());
}

function App(): ReactNode {
  return (
    <MenuHost>
      <Root getServices={getServices} />
    </MenuHost>
  );
}

// The system may start the app for any of these alone, so none of them waits for a screen.
runPeriodically(refreshWithoutScreen).catch(console.warn);
phoneDevice.healthStore.watch(() => refreshWithoutScreen().catch(console.warn)).catch(console.warn);
answerWidgetRequests(async () => readWidgetSnapshot(await getServices()));

registerRootComponent(App);
