import type { ReactNode } from 'react';

import { PROBLEM_MESSAGES } from '../../actions/google-health/google-error';
import type { GoogleStatus } from '../../actions/google-health/read-google-status';
import { needsReconnection } from '../../domain/google-health/affected-scores';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

function connectedMessage({ problem, states }: GoogleStatus): string {
  if (states.length === 0) return 'Reading your history…';
  if (problem === 'not_granted') {
    return 'Some readings aren’t allowed. To add them, reconnect and tick them on Google’s page.';
  }
  if (problem === 'unavailable') {
    return 'Google couldn’t be reached last time. Baseline tries again at the next refresh.';
  }
  return 'New readings arrive whenever your scores refresh.';
}

export function ConnectionNotice({ status }: { status: GoogleStatus }): ReactNode {
  const { isConnected, problem } = status;
  if (!isConnected) {
    return (
      <Card>
        <Text role="heading" variant="heading">
          For Fitbit and Pixel Watch
        </Text>
        <Text>They don’t share HRV with Apple Health. Connect to add it to your Recovery.</Text>
      </Card>
    );
  }
  if (problem && needsReconnection(problem)) {
    return <Notice title="Needs reconnecting" message={PROBLEM_MESSAGES[problem]} />;
  }
  return (
    <Notice
      title="Connected"
      message={connectedMessage(status)}
      tone={problem ? 'neutral' : 'positive'}
      icon="checkmark-circle"
    />
  );
}
