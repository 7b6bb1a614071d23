import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { planToDoNext, type ReceivedPlan } from '../../../domain/coaching/plan';
import { formatNumber } from '../../../ui/format-number';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { useToday } from '../../shell/use-today';
import { NextPlanCard } from './next-plan-card';
import { PlanRow } from './plan-row';

interface NextPlansProps {
  plans: ReceivedPlan[];
  planCount: number;
}

export function NextPlans({ plans, planCount }: NextPlansProps): ReactNode {
  const today = useToday();
  const next = planToDoNext(plans, today);
  const others = plans.filter((plan) => plan !== next);
  return (
    <Section title="Plans">
      {next && <NextPlanCard plan={next} />}
      <ListGroup>
        {others.map((plan) => (
          <PlanRow key={plan.id} plan={plan} today={today} />
        ))}
        {plans.length === 0 && (
          <ListRow
            icon="calendar-clear-outline"
            title="Nothing planned"
            subtitle="Plans appear here when your coach sends them."
          />
        )}
        {planCount > plans.length && (
          <ListRow
            title="All plans"
            value={formatNumber(planCount)}
            onPress={() => router.push('/plans')}
          />
        )}
      </ListGroup>
    </Section>
  );
}
