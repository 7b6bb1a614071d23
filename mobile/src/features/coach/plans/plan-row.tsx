import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LocalDate } from '../../../domain/calendar';
import type { ReceivedPlan } from '../../../domain/coaching/plan';
import { Icon } from '../../../ui/icon';
import { Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { describePlan } from './plan-heading';
import { PlanBadge } from './plan-status';

export function PlanRow({ plan, today }: { plan: ReceivedPlan; today: LocalDate }): ReactNode {
  return (
    <ListRow
      title={plan.title}
      subtitle={describePlan(plan, today)}
      trailing={
        <Row>
          <PlanBadge plan={plan} />
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Row>
      }
      onPress={() => router.push(`/plans/${plan.id}`)}
    />
  );
}
