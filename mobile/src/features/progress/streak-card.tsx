import { rangeRight } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type LocalDate } from '../../domain/calendar';
import { DAYS_PER_WEEK } from '../../domain/durations';
import type { Progress } from '../../storage/log/progress/progress';
import { Card } from '../../ui/card';
import { AxisLabel } from '../../ui/chart/chart-axes';
import { formatCount, formatNumber } from '../../ui/format-number';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Separator } from '../../ui/separator';
import { Stats } from '../../ui/stats';
import { Text } from '../../ui/text';
import { RADIUS, SPACE } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

const WEEKS_SHOWN = 12;
const TALLEST_BAR = 44;

function WeekBars({ counts }: { counts: number[] }): ReactNode {
  const colors = useColors();
  const most = Math.max(1, ...counts);
  const spoken = `Workouts in each of the last ${WEEKS_SHOWN} weeks: ${counts.join(', ')}`;
  return (
    <Column accessible role="img" aria-label={spoken} gap="tiny">
      <Row gap="tiny" align="flex-end">
        {counts.map((count, index) => (
          <Column key={index} grow gap="hair" align="center">
            {count > 0 && <AxisLabel>{formatNumber(count)}</AxisLabel>}
            <View
              style={[
                styles.bar,
                {
                  height: (TALLEST_BAR * count) / most,
                  backgroundColor: count > 0 ? colors.strain : colors.field,
                },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row justify="space-between">
        <AxisLabel>Workouts a week</AxisLabel>
        <AxisLabel>This week</AxisLabel>
      </Row>
    </Column>
  );
}

function adviceFor(streakWeeks: number, hasTrainedThisWeek: boolean): string {
  if (hasTrainedThisWeek) return 'This week already counts.';
  return `Train this week to ${streakWeeks > 0 ? 'keep it going' : 'start one'}.`;
}

interface StreakCardProps {
  progress: Progress;
  thisMonday: LocalDate;
}

export function StreakCard({ progress, thisMonday }: StreakCardProps): ReactNode {
  const { streak, weeks, workoutCount } = progress;
  const countsByMonday = new Map(weeks.map((week) => [week.monday, week.workoutCount]));
  const counts = rangeRight(WEEKS_SHOWN).map(
    (weeksAgo) => countsByMonday.get(addDays(thisMonday, -weeksAgo * DAYS_PER_WEEK)) ?? 0,
  );
  const hasStreak = streak.weeks > 0;
  return (
    <Card>
      <Row accessible gap="medium">
        <Icon name="flame" size={38} color={hasStreak ? 'strain' : 'textMuted'} />
        <Column grow gap="none">
          <Text variant="title">
            {hasStreak ? `${formatNumber(streak.weeks)}-week streak` : 'No streak'}
          </Text>
          <Text variant="caption" color="textMuted">
            {adviceFor(streak.weeks, countsByMonday.has(thisMonday))}
          </Text>
        </Column>
      </Row>
      <WeekBars counts={counts} />
      <Separator />
      <Stats
        stats={[
          { label: 'Longest streak', value: formatCount(streak.longestWeeks, 'week') },
          { label: 'Total workouts', value: formatNumber(workoutCount) },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'stretch', minHeight: SPACE.tiny, borderRadius: RADIUS.small },
});
