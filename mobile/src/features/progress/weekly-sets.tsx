import { useState, type ReactNode } from 'react';

import { addDays, yearOf, type LocalDate } from '../../domain/calendar';
import { DAYS_PER_WEEK } from '../../domain/durations';
import { MUSCLE_LABELS } from '../../domain/exercises/labels';
import type { MuscleSets } from '../../domain/progress/weekly-sets';
import { readWeeklySets } from '../../storage/log/progress/weekly-sets';
import { Card } from '../../ui/card';
import { formatCount, formatNumber } from '../../ui/format-number';
import { formatDate } from '../../ui/format-time';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';

/** Keeps the first few sets of a week from filling a whole bar. */
const FULL_BAR_MIN_SETS = 10;

function MuscleBars({ muscles }: { muscles: MuscleSets[] }): ReactNode {
  if (muscles.length === 0) {
    return (
      <Text color="textMuted" align="center">
        No sets in this week.
      </Text>
    );
  }
  const fullBarSets = Math.max(FULL_BAR_MIN_SETS, ...muscles.map(({ sets }) => sets));
  return muscles.map(({ muscle, sets }) => (
    <Column
      key={muscle}
      accessible
      aria-label={`${MUSCLE_LABELS[muscle]}: ${formatCount(sets, 'set')}`}
      gap="tiny"
    >
      <Row justify="space-between">
        <Text variant="label">{MUSCLE_LABELS[muscle]}</Text>
        <Text variant="strong">{formatNumber(sets, 1)}</Text>
      </Row>
      <ProgressBar fraction={sets / fullBarSets} color="strain" />
    </Column>
  ));
}

function nameOfWeek(monday: LocalDate, thisMonday: LocalDate): string {
  if (monday === thisMonday) return 'This week';
  if (addDays(monday, DAYS_PER_WEEK) === thisMonday) return 'Last week';
  const sunday = addDays(monday, DAYS_PER_WEEK - 1);
  const sundayStyle = yearOf(sunday) === yearOf(thisMonday) ? 'day' : 'full';
  return `${formatDate(monday, 'day')} – ${formatDate(sunday, sundayStyle)}`;
}

interface WeeklySetsProps {
  firstMonday: LocalDate;
  thisMonday: LocalDate;
}

export function WeeklySets({ firstMonday, thisMonday }: WeeklySetsProps): ReactNode {
  const [weeksAgo, setWeeksAgo] = useState(0);
  const monday = addDays(thisMonday, -weeksAgo * DAYS_PER_WEEK);
  const query = useStored({
    key: ['weeklySets', monday],
    topics: ['workouts', 'exercises'],
    read: ({ log }) => readWeeklySets(log, monday),
  });
  return (
    <Section
      title="Sets per muscle"
      footnote="Monday to Sunday. A set counts 1 for its primary muscles and ½ for its secondary ones. Warm-ups don’t count."
    >
      <Card>
        <Row justify="space-between">
          <IconButton
            icon="chevron-back"
            label="Previous week"
            isDisabled={monday <= firstMonday}
            onPress={() => setWeeksAgo(weeksAgo + 1)}
          />
          <Text aria-live="polite" variant="strong" align="center">
            {nameOfWeek(monday, thisMonday)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next week"
            isDisabled={weeksAgo === 0}
            onPress={() => setWeeksAgo(weeksAgo - 1)}
          />
        </Row>
        <Loaded query={query}>{(muscles) => <MuscleBars muscles={muscles} />}</Loaded>
      </Card>
    </Section>
  );
}
