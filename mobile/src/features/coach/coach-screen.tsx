import { useState, type ReactNode } from 'react';

import { readCoaching } from '../../actions/coaching/read-coaching';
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
      <EmptyState
        icon="people-outline"
        title="Coaching isn’t available"
        message="This build of the app has no coaching service. Everything else works without one."
      />
    </Screen>
  );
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
  const openSignIn = (): void => setIsSigningIn(true);

  function closeAndSync(): void {
    setIsSigningIn(false);
    sync.start();
  }

  return (
    <Screen pullToRefresh={sync.pullToRefresh}>
      <Loaded query={query}>
        {(coaching) =>
          coaching ? (
            <SignedIn coaching={coaching} sync={sync} onSignIn={openSignIn} />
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
  return (
    <>
      <Header title="Coach" />
      {coachServerUrl === null ? <WithoutCoaching /> : <WithCoaching />}
    </>
  );
}
