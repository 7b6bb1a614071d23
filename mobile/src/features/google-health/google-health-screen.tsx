import type { ReactNode } from 'react';

import { connectGoogleHealth } from '../../actions/google-health/connect-google-health';
import { disconnectGoogleHealth } from '../../actions/google-health/disconnect-google-health';
import type { GoogleStatus } from '../../actions/google-health/read-google-status';
import type { Services } from '../../actions/services';
import { needsReconnection } from '../../domain/google-health/affected-scores';
import type { GoogleSignIn } from '../../ports/google-sign-in';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Loaded } from '../shell/loaded';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { ConnectionNotice } from './connection-notice';
import { Disclosure } from './disclosure';
import { useGoogleStatus } from './use-google-status';

async function askAndDisconnect(services: Services): Promise<void> {
  const isConfirmed = await services.dialogs.confirm({
    title: 'Disconnect Google Health?',
    message:
      'Its readings are removed from this phone, and Recovery is worked out again without them. Your data at Google stays as it is.',
    confirmLabel: 'Disconnect',
    isDestructive: true,
  });
  if (!isConfirmed) return;

  const { isRevoked } = await disconnectGoogleHealth(services);
  if (isRevoked) return;
  services.dialogs.tell(
    'Disconnected on this phone',
    'Google couldn’t be reached, so your Google Account may still list Baseline. You can remove it there, under third-party connections.',
  );
}

function Connection({ signIn, status }: { signIn: GoogleSignIn; status: GoogleStatus }): ReactNode {
  const { isConnected, problem, states } = status;
  const connect = useAction('Couldn’t connect', (services) =>
    connectGoogleHealth(services, signIn),
  );
  const disconnect = useAction('Couldn’t disconnect', askAndDisconnect);
  const offersReconnection =
    isConnected && (needsReconnection(problem) || problem === 'not_granted');
  return (
    <>
      <ConnectionNotice status={status} />
      {offersReconnection && (
        <Button label="Reconnect" isBusy={connect.isRunning} onPress={connect.run} />
      )}
      <Disclosure states={states} />
      {isConnected ? (
        <Button
          label="Disconnect"
          variant="destructive"
          isBusy={disconnect.isRunning}
          isDisabled={connect.isRunning}
          onPress={disconnect.run}
        />
      ) : (
        <Button
          label="Agree and connect"
          isBusy={connect.isRunning}
          isDisabled={disconnect.isRunning}
          onPress={connect.run}
        />
      )}
    </>
  );
}

export function GoogleHealthScreen(): ReactNode {
  const { googleSignIn, healthStore } = useServices();
  const status = useGoogleStatus();
  return (
    <Screen>
      <Header title="Google Health" />
      {googleSignIn ? (
        <Loaded query={status}>
          {(data) => <Connection signIn={googleSignIn} status={data} />}
        </Loaded>
      ) : (
        <EmptyState
          icon="watch-outline"
          title="Not in this build of the app"
          message={`Baseline reads what your wearable shares with ${healthStore.name}.`}
        />
      )}
    </Screen>
  );
}
