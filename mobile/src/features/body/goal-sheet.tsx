import type { ReactNode } from 'react';

import { clearBodyGoal, setBodyGoal } from '../../actions/body/body-goals';
import type { BodyMetric } from '../../domain/body/body-metric';
import { Button } from '../../ui/button';
import { useAction } from '../shell/use-action';
import { METRIC_TITLES, metricName } from './body-labels';
import { ValueSheet } from './value-sheet';

interface GoalSheetProps {
  metric: BodyMetric;
  goal: number | null;
  onClose(): void;
}

export function GoalSheet({ metric, goal, onClose }: GoalSheetProps): ReactNode {
  const save = useAction('Couldn’t save the goal', async (services, target: number) => {
    await setBodyGoal(services, metric, target);
    onClose();
  });
  const clear = useAction('Couldn’t clear the goal', async (services) => {
    await clearBodyGoal(services, metric);
    onClose();
  });
  return (
    <ValueSheet
      title={`${METRIC_TITLES[metric]} goal`}
      fieldLabel={`Target ${metricName(metric)}`}
      metric={metric}
      storedValue={goal}
      save={save}
      removeButton={
        goal !== null && <Button label="Clear goal" variant="destructive" onPress={clear.run} />
      }
      onClose={onClose}
    />
  );
}
