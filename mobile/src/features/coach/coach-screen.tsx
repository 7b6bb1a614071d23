import { useState, type ReactNode } from 'react';

import { readCoaching } from '../../actions/coaching/read-coaching';
import { Badge } from '../../ui/badge';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { Loaded } from '../shell/loaded';
import { useServices } from '../shell/services-context';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { SignInSheet } from './account/sign-in-sheet';
import { SignedIn } from './signed-in';
import { SignedOut } from './signed-out';
import { useCoachingSync } from './use-coaching-sync';

function WithoutCoaching(): ReactNode {
  return (
    <Screen>
      <Header title="Coach" />
      <EmptyState
        icon="people-outline"
        title="Coaching isn’t available"
        message="This build of the app has no coaching service. Everything else works without one."
      />
    </Screen>
  );
}

/** It stands in the header, because a notice that came late would move a switch under a finger. */
function OfflineBadge(): ReactNode {
  return <Badge tone="warning" icon="cloud-offline-outline" label="Offline" />;
}

function WithCoaching(): ReactNode {
  const today = useToday();
  const sync = useCoachingSync();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const query = useStored({
    key: ['coaching', today],
    topics: ['coaching', 'workouts'],
    read: (services) => readCoaching(services, today),
  });
  const isSignedIn = query.data?.isExpired === false;
  const openSignIn = (): void => setIsSigningIn(true);

  function closeAndSync(): void {
    setIsSigningIn(false);
    sync.start();
  }

  return (
    <Screen pullToRefresh={sync.pullToRefresh}>
      <Header title="Coach" right={sync.hasFailed && isSignedIn && <OfflineBadge />} />
      <Loaded query={query}>
        {(coaching) =>
          coaching ? (
            <SignedIn coaching={coaching} onJoined={sync.start} onSignIn={openSignIn} />
          ) : (
            <SignedOut onSignIn={openSignIn} />
          )
        }
      </Loaded>
      {isSigningIn && (
        <SignInSheet
          expiredEmail={query.data?.email}
          onSignedIn={closeAndSync}
          onClose={() => setIsSigningIn(false)}
        />
      )}
    </Screen>
  );
}

export function CoachScreen(): ReactNode {
  const { coachServerUrl } = useServices();
  return coachServerUrl === null ? <WithoutCoaching /> : <WithCoaching />;
}
