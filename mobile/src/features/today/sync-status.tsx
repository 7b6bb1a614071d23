import type { ReactNode } from 'react';

import type { SyncProgress } from '../../storage/cache/sync-states';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { formatDate } from '../../ui/format-time';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { HealthAccessHelp } from '../scores/health-access-help';
import { messageFor } from '../shell/error-message';
import { useServices } from '../shell/services-context';
import { useRefresh } from '../shell/use-refresh';
import { AwaitedNight } from './awaited-night';

interface SyncStatusProps extends SyncProgress {
  lacksLastNight: boolean;
  /** What a refresh has just stored is still on its way to the screen. */
  isReloading: boolean;
}

/** Says what the reading of the health store is doing or needs. Mostly there is nothing to say. */
export function SyncStatus({
  history,
  hasSeenSamples,
  lacksLastNight,
  isReloading,
}: SyncStatusProps): ReactNode {
  const storeName = useServices().healthStore.name;
  const refresh = useRefresh();
  const failure = refresh.recent.error ?? refresh.history.error;

  if (failure) {
    return (
      <Notice title={`Couldn’t read ${storeName}`} message={messageFor(failure)}>
        <Button
          label="Try again"
          isBusy={refresh.recent.isFetching}
          onPress={refresh.recent.refetch}
        />
      </Notice>
    );
  }
  if (history && refresh.history.isFetching) {
    return (
      <Card>
        <Row wrap justify="space-between">
          <Text variant="label">Reading your history</Text>
          <Text variant="caption" color="textMuted">
            Back to {formatDate(history.readBackTo, 'month')}
          </Text>
        </Row>
        <ProgressBar label="Reading your history" fraction={history.shareDone} />
      </Card>
    );
  }
  if (hasSeenSamples && !lacksLastNight) return null;
  if (refresh.recent.isFetching || isReloading) {
    return (
      <Card>
        <Row gap="medium">
          <Spinner />
          <Text variant="label">Reading {storeName}</Text>
        </Row>
      </Card>
    );
  }
  return hasSeenSamples ? <AwaitedNight /> : <HealthAccessHelp />;
}
