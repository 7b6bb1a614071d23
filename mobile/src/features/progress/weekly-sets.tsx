import { useState, type ReactNode } from 'react';

import { addDays, yearOf, type LocalDate } from '../../domain/calendar';
import { DAYS_PER_WEEK } from '../../domain/durations';
import { readWeeklySets } from '../../storage/log/progress/weekly-sets';
import { Card } from '../../ui/card';
import { formatDate } from '../../ui/format-time';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { MuscleBars } from './muscle-bars';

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
          <Text variant="strong" align="center">
            {nameOfWeek(monday, thisMonday)}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next week"
            isDisabled={weeksAgo === 0}
            onPress={() => setWeeksAgo(weeksAgo - 1)}
          />
        </Row>
        <Loaded query={query}>{(week) => <MuscleBars week={week} />}</Loaded>
      </Card>
    </Section>
  );
}
