import { useEffect, useState, type ReactNode } from 'react';

import type { Services } from '../../actions/services';
import { ErrorState } from '../../ui/error-state';
import { LoadingState } from '../../ui/loading-state';
import { AppProviders } from './app-providers';
import { messageFor } from './error-message';
import { FullScreen } from './full-screen';

interface StartUpProps {
  getServices(): Promise<Services>;
  children: ReactNode;
}

/** Shows the app once its databases are open, or says why they are not. */
export function StartUp({ getServices, children }: StartUpProps): ReactNode {
  const [services, setServices] = useState<Services | null>(null);
  const [failure, setFailure] = useState<Error | null>(null);
  useEffect(() => {
    if (!failure) getServices().then(setServices, setFailure);
  }, [getServices, failure]);

  if (services) return <AppProviders services={services}>{children}</AppProviders>;
  return (
    <FullScreen>
      {failure ? (
        <ErrorState
          title="Couldn’t open your log"
          message={`Your data has not been changed. ${messageFor(failure)}`}
          onRetry={() => setFailure(null)}
        />
      ) : (
        <LoadingState />
      )}
    </FullScreen>
  );
}
