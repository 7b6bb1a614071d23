import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { WaitingCounts } from '../../../storage/log/coaching/waiting';
import { formatCount, formatNumber } from '../../../ui/format-number';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';

function describeOutbox({ waiting, refused }: WaitingCounts): string {
  const parts = compact([
    waiting > 0 && formatCount(waiting, 'update'),
    refused > 0 && `${formatNumber(refused)} not accepted`,
  ]);
  return parts.join(' · ') || 'Nothing';
}

export function SharingLinks({ outbox }: { outbox: WaitingCounts }): ReactNode {
  return (
    <ListGroup>
      <ListRow
        icon="eye-outline"
        title="What each switch sends"
        onPress={() => router.push('/sharing')}
      />
      <ListRow
        icon={outbox.refused > 0 ? 'alert-circle-outline' : 'paper-plane-outline'}
        title="Waiting to be sent"
        subtitle={describeOutbox(outbox)}
        onPress={() => router.push('/outbox')}
      />
    </ListGroup>
  );
}
