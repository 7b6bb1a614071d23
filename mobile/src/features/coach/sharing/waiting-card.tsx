import type { ReactNode } from 'react';

import type { Waiting } from '../../../storage/log/coaching/waiting';
import { Badge } from '../../../ui/badge';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SessionPreview } from './session-preview';
import { SummaryPreview } from './summary-preview';
import { SWITCH_WORDS } from './switch-words';

const REMOVALS = {
  session: 'Remove a workout that you deleted',
  summary: 'Remove a day that no longer has scores',
};

function Contents({ waiting }: { waiting: Waiting }): ReactNode {
  if (waiting.type === 'leave') {
    return <Text variant="strong">Leave, and erase what was shared</Text>;
  }
  if (waiting.type === 'switch') {
    return (
      <Text variant="strong">
        {SWITCH_WORDS[waiting.kind].title} turned {waiting.isOn ? 'on' : 'off'}
      </Text>
    );
  }
  const { kind, payload } = waiting;
  if (payload === null) return <Text variant="strong">{REMOVALS[kind]}</Text>;
  if ('exercises' in payload) return <SessionPreview session={payload} />;
  return <SummaryPreview summary={payload} />;
}

export function WaitingCard({ waiting }: { waiting: Waiting }): ReactNode {
  const isRefused = waiting.type === 'item' && waiting.isRefused;
  return (
    <Card>
      <Row wrap justify="space-between">
        <Text variant="label" color="textMuted">
          To {waiting.coachDisplayName}
        </Text>
        {isRefused && <Badge tone="negative" label="Not accepted" />}
      </Row>
      <Contents waiting={waiting} />
      {isRefused && (
        <Text variant="caption" color="negative">
          The service refused this, perhaps for its size. It holds up nothing else, and is tried
          again if it changes.
        </Text>
      )}
    </Card>
  );
}
