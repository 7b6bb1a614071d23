import type { ReactNode } from 'react';

import type { LocalDate } from '../../../domain/calendar';
import type { ReceivedPlan } from '../../../domain/coaching/plan';
import { formatRelativeDate } from '../../../ui/format-time';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useToday } from '../../shell/use-today';
import { PlanBadge } from './plan-status';

export function describePlan(plan: ReceivedPlan, today: LocalDate): string {
  return `${formatRelativeDate(plan.scheduledDate, today)} · ${plan.coachDisplayName}`;
}

export function PlanHeading({ plan }: { plan: ReceivedPlan }): ReactNode {
  const today = useToday();
  return (
    <Row align="flex-start">
      <Column grow gap="hair">
        <Text role="heading" variant="heading">
          {plan.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {describePlan(plan, today)}
        </Text>
      </Column>
      <PlanBadge plan={plan} />
    </Row>
  );
}
