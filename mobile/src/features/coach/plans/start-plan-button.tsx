import type { ReactNode } from 'react';

import { preparePlan } from '../../../actions/coaching/plans';
import type { ReceivedPlan } from '../../../domain/coaching/plan';
import { Button } from '../../../ui/button';
import { useAction } from '../../shell/use-action';
import { openActiveWorkout, useStartWorkout } from '../../workout/use-start-workout';
import { usePlanStatus } from './plan-status';

export function StartPlanButton({ plan }: { plan: ReceivedPlan }): ReactNode {
  const status = usePlanStatus(plan);
  const startWorkout = useStartWorkout();
  const startPlan = useAction('Couldn’t start the plan', async (services) =>
    startWorkout.run(await preparePlan(services, plan)),
  );
  if (status === 'started') {
    return <Button grow icon="play" label="Continue" onPress={openActiveWorkout} />;
  }
  return (
    <Button
      grow
      icon="play"
      label={status === 'done' ? 'Start again' : 'Start'}
      variant={status === 'done' ? 'secondary' : 'primary'}
      isBusy={startPlan.isRunning || startWorkout.isRunning}
      onPress={startPlan.run}
    />
  );
}
