import type { ReactNode } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FullScreen } from './full-screen';
import { useLeaveLinkedScreen } from './use-leave-linked-screen';

export function NotFoundScreen(): ReactNode {
  const leave = useLeaveLinkedScreen();
  return (
    <FullScreen>
      <EmptyState
        icon="link-outline"
        title="That link leads nowhere"
        message="It may be mistyped, or meant for another version of Baseline."
      >
        <Button label="Continue to the app" onPress={leave} />
      </EmptyState>
    </FullScreen>
  );
}
