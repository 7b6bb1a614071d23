import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { LocalDate } from '../../../domain/calendar';
import type { ReceivedPlan } from '../../../domain/coaching/plan';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { Touchable } from '../../../ui/touchable';
import { PlanCaption } from './plan-heading';

export function PlanRow({ plan, today }: { plan: ReceivedPlan; today: LocalDate }): ReactNode {
  return (
    <Touchable onPress={() => router.push(`/plans/${plan.id}`)}>
      <Row gap="medium" style={styles.row}>
        <Column grow gap="tiny">
          <Text numberOfLines={2}>{plan.title}</Text>
          <PlanCaption plan={plan} today={today} />
        </Column>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.medium },
});
