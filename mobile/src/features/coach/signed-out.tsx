import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';

export function SignedOut({ onSignIn }: { onSignIn(): void }): ReactNode {
  return (
    <>
      <Card>
        <EmptyState
          icon="people-outline"
          title="Train with a coach"
          message="Join with an invite code and get their plans here. Only coaching needs an account."
        >
          <Button label="Sign in with email" onPress={onSignIn} />
        </EmptyState>
      </Card>
      <ListGroup>
        <ListRow
          icon="toggle-outline"
          title="You choose what to share"
          subtitle="Workouts and daily scores each have a switch, off until you turn it on."
        />
        <ListRow
          icon="exit-outline"
          title="Leave at any time"
          subtitle="Leaving erases what that coach was sent."
        />
        <ListRow
          icon="eye-outline"
          title="What each switch sends"
          onPress={() => router.push('/sharing')}
        />
      </ListGroup>
    </>
  );
}
