import { round } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import type { BodyOverview } from '../../actions/body/read-body-overview';
import { toShownValue, type BodyUnit } from '../../domain/body/body-value';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { formatBodyValue, formatShownValue } from './body-labels';
import { GoalSheet } from './goal-sheet';
import { useBodyUnit } from './use-body-unit';

// The app cannot tell gaining from losing, so it names the side and never says "to go".
function describeDistance({ goal, latest }: BodyOverview, unit: BodyUnit): string | undefined {
  if (goal === null || !latest) return undefined;
  const distance = round(toShownValue(latest.value - goal, unit), 1);
  if (distance === 0) return 'You are at your goal';
  return `You are ${formatShownValue(Math.abs(distance), unit)} ${distance > 0 ? 'above' : 'below'} it`;
}

export function GoalRow({ overview }: { overview: BodyOverview }): ReactNode {
  const { metric, goal } = overview;
  const unit = useBodyUnit(metric);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListGroup>
        <ListRow
          icon="flag-outline"
          title={goal === null ? 'Set a goal' : 'Goal'}
          subtitle={describeDistance(overview, unit)}
          value={goal === null ? undefined : formatBodyValue(goal, unit)}
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      {isEditing && <GoalSheet metric={metric} goal={goal} onClose={() => setIsEditing(false)} />}
    </>
  );
}
