import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { GoogleStatus } from '../../actions/google-health/read-google-status';
import { needsReconnection } from '../../domain/google-health/affected-scores';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useServices } from '../shell/services-context';
import { useGoogleStatus } from './use-google-status';

function summaryOf(status: GoogleStatus | undefined): string {
  if (!status?.isConnected) return 'Add HRV from a Fitbit or Pixel Watch';
  return needsReconnection(status.problem) ? 'Needs reconnecting' : 'Connected';
}

export function GoogleHealthRow(): ReactNode {
  const { googleSignIn } = useServices();
  const status = useGoogleStatus().data;
  if (!googleSignIn) {
    return (
      <ListRow icon="watch-outline" title="Google Health" subtitle="Not in this build of the app" />
    );
  }
  const hasWarning = needsReconnection(status?.problem ?? null);
  return (
    <ListRow
      icon="watch-outline"
      title="Google Health"
      subtitle={summaryOf(status)}
      trailing={hasWarning ? <Icon name="alert-circle" color="warning" /> : undefined}
      onPress={() => router.push('/google-health')}
    />
  );
}
