import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { readPlanDetail, type PlanDetail } from '../../../actions/coaching/plans';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { ListGroup } from '../../../ui/list-group';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { Loaded } from '../../shell/loaded';
import { useStored } from '../../shell/use-stored';
import { PlanHeading } from './plan-heading';
import { PlanLineRow } from './plan-line-row';
import { usePlanStatus } from './plan-status';
import { StartPlanButton } from './start-plan-button';

function PlanOverview({ plan }: { plan: PlanDetail }): ReactNode {
  const isDone = usePlanStatus(plan) === 'done';
  return (
    <Card>
      <PlanHeading plan={plan} />
      {Boolean(plan.notes) && <Text>{plan.notes}</Text>}
      {isDone && (
        <Button
          label="See your workout"
          onPress={() => router.push(`/workout/${plan.workoutId}`)}
        />
      )}
      <StartPlanButton plan={plan} />
    </Card>
  );
}

function PlanExercises({ plan: { items } }: { plan: PlanDetail }): ReactNode {
  const unknownNames = items.filter((line) => !line.exercise).map((line) => line.name);
  const footnote =
    unknownNames.length > 0
      ? `Starting adds ${unknownNames.join(', ')} to your exercise library.`
      : undefined;
  return (
    <Section title="Exercises" footnote={footnote}>
      <ListGroup>
        {items.map((line, position) => (
          <PlanLineRow key={position} line={line} />
        ))}
      </ListGroup>
    </Section>
  );
}

export function PlanScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useStored({
    key: ['plan', id],
    topics: ['coaching', 'workouts', 'exercises'],
    read: ({ log }) => readPlanDetail(log, id),
  });
  return (
    <Screen>
      <Header title="Plan" />
      <Loaded query={query}>
        {(plan) =>
          plan ? (
            <>
              <PlanOverview plan={plan} />
              <PlanExercises plan={plan} />
            </>
          ) : (
            <EmptyState
              icon="calendar-clear-outline"
              title="Plan not found"
              message="A coach’s plans are removed when your link with them ends."
            >
              <Button label="Go to Coach" onPress={() => router.dismissTo('/coach')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}
