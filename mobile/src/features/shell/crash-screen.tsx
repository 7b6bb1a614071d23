import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { ErrorState } from '../../ui/error-state';
import { FullScreen } from './full-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <FullScreen>
      <ErrorState
        title="This screen stopped working"
        message={`What you saved is still there. (${error.message})`}
        onRetry={retry}
      />
    </FullScreen>
  );
}
