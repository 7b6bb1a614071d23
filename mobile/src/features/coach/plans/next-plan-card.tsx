import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { findByCatalogueId, type ReceivedPlan } from '../../../domain/coaching/plan';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ExerciseStill } from '../../exercises/exercise-still';
import { PlanHeading } from './plan-heading';
import { StartPlanButton } from './start-plan-button';

/** As many as fit across the smallest phone. */
const MAX_STILLS = 4;
const STILL_SIZE = 56;

export function NextPlanCard({ plan }: { plan: ReceivedPlan }): ReactNode {
  const pictured = plan.items.flatMap((item) => findByCatalogueId(item) ?? []).slice(0, MAX_STILLS);
  return (
    <Card>
      <PlanHeading plan={plan} />
      {pictured.length > 0 && (
        <Row>
          {pictured.map((exercise, position) => (
            <ExerciseStill key={position} exercise={exercise} size={STILL_SIZE} />
          ))}
        </Row>
      )}
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {plan.items.map((item) => item.name).join(', ')}
      </Text>
      <Row wrap>
        <Button
          label="Details"
          variant="secondary"
          onPress={() => router.push(`/plans/${plan.id}`)}
        />
        <StartPlanButton plan={plan} />
      </Row>
    </Card>
  );
}
