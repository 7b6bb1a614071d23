import type { ReactNode } from 'react';

import { statusOf, type PlanStatus, type ReceivedPlan } from '../../../domain/coaching/plan';
import { Badge } from '../../../ui/badge';
import { useActiveWorkout } from '../../workout/use-active-workout';

const BADGES = {
  new: { label: 'New' },
  started: { label: 'Started', tone: 'warning' },
  done: { label: 'Done', tone: 'positive', icon: 'checkmark' },
} as const;

export function usePlanStatus(plan: ReceivedPlan): PlanStatus {
  return useActiveWorkout(({ workout }) => statusOf(plan, workout?.planId ?? null));
}

export function PlanBadge({ plan }: { plan: ReceivedPlan }): ReactNode {
  return <Badge {...BADGES[usePlanStatus(plan)]} />;
}
