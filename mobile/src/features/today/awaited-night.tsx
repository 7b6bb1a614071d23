import { useState, type ReactNode } from 'react';

import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { HealthAccessHelp } from '../scores/health-access-help';

/** Every day starts without its night, so the help for withdrawn access stays a tap away. */
export function AwaitedNight(): ReactNode {
  const [showsHelp, setShowsHelp] = useState(false);
  if (showsHelp) return <HealthAccessHelp />;
  return (
    <ListGroup>
      <ListRow
        icon="time-outline"
        title="Waiting for your wearable"
        subtitle="Already synced? Check access"
        onPress={() => setShowsHelp(true)}
      />
    </ListGroup>
  );
}
