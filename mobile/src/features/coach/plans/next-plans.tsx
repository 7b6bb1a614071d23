import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../../domain/calendar';
import { planToDoNext, type ReceivedPlan } from '../../../domain/coaching/plan';
import { formatNumber } from '../../../ui/format-number';
import { Column } from '../../../ui/layout';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useToday } from '../../shell/use-today';
import { PlanRow } from './plan-row';
import { StartPlanButton } from './start-plan-button';

function ReadyPlan({ plan, today }: { plan: ReceivedPlan; today: LocalDate }): ReactNode {
  return (
    <Column gap="none" style={styles.readyPlan}>
      <PlanRow plan={plan} today={today} />
      <Column gap="medium">
        <Text variant="caption" numberOfLines={2}>
          {plan.items.map((item) => item.name).join(', ')}
        </Text>
        <StartPlanButton plan={plan} />
      </Column>
    </Column>
  );
}

interface NextPlansProps {
  plans: ReceivedPlan[];
  planCount: number;
}

export function NextPlans({ plans, planCount }: NextPlansProps): ReactNode {
  const today = useToday();
  const next = planToDoNext(plans, today);
  return (
    <Section title="Plans">
      <ListGroup>
        {plans.map((plan) =>
          plan === next ? (
            <ReadyPlan key={plan.id} plan={plan} today={today} />
          ) : (
            <PlanRow key={plan.id} plan={plan} today={today} />
          ),
        )}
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

const styles = StyleSheet.create({
  readyPlan: { paddingBottom: SPACE.large },
});
