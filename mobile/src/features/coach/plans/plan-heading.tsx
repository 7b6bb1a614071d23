import type { ReactNode } from 'react';

import type { LocalDate } from '../../../domain/calendar';
import type { ReceivedPlan } from '../../../domain/coaching/plan';
import { formatRelativeDate } from '../../../ui/format-time';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { useToday } from '../../shell/use-today';
import { PlanBadge } from './plan-status';

export function PlanCaption({ plan, today }: { plan: ReceivedPlan; today: LocalDate }): ReactNode {
  return (
    <Row>
      <PlanBadge plan={plan} />
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        {formatRelativeDate(plan.scheduledDate, today)} · {plan.coachDisplayName}
      </Text>
    </Row>
  );
}

export function PlanHeading({ plan }: { plan: ReceivedPlan }): ReactNode {
  const today = useToday();
  return (
    <Column gap="tiny">
      <Text role="heading" variant="heading">
        {plan.title}
      </Text>
      <PlanCaption plan={plan} today={today} />
    </Column>
  );
}
