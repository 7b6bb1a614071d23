import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { LocalDate } from '../../domain/calendar';
import type { HeartRateZone } from '../../domain/scores/daily-score';
import { liftLoadOf, volumeKgOf } from '../../domain/workouts/lifting';
import type { Workout } from '../../domain/workouts/workout';
import { readWorkoutsOn } from '../../storage/log/workouts/workouts';
import { Card } from '../../ui/card';
import { formatNumber, formatWeight } from '../../ui/format-number';
import { formatDuration } from '../../ui/format-time';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Loaded } from '../shell/loaded';
import { useSettings } from '../shell/use-settings';
import { useStored } from '../shell/use-stored';

function Zones({ zones }: { zones: HeartRateZone[] }): ReactNode {
  const longestMin = Math.max(1, ...zones.map((zone) => zone.minutes));
  return (
    <Section title="Heart-rate zones" footnote="A minute adds its zone’s number to the load.">
      <Card>
        {zones.map(({ zone, fromBpm, toBpm, minutes }) => (
          <Column
            key={zone}
            accessible
            aria-label={`Zone ${zone}: ${formatDuration(minutes)}`}
            gap="tiny"
          >
            <Row>
              <Text variant="label">Zone {zone}</Text>
              <Text variant="caption" color="textMuted" style={{ flex: 1 }}>
                {toBpm === null ? `${fromBpm}+` : `${fromBpm}–${toBpm}`} bpm
              </Text>
              <Text variant="label">{formatDuration(minutes)}</Text>
            </Row>
            <ProgressBar color="strain" fraction={minutes / longestMin} />
          </Column>
        ))}
      </Card>
    </Section>
  );
}

function Lifting({ workouts }: { workouts: Workout[] }): ReactNode {
  const { unit } = useSettings();
  return (
    <Section title="Lifting">
      <ListGroup>
        {workouts.length === 0 && <ListRow title="No workout was logged on this day" />}
        {workouts.map((workout) => (
          <ListRow
            key={workout.id}
            title={workout.title}
            subtitle={`${formatWeight(volumeKgOf(workout), unit, 0)} lifted · load ${formatNumber(liftLoadOf(workout))}`}
            onPress={() => router.push({ pathname: '/workout/[id]', params: { id: workout.id } })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function StrainDetails({
  date,
  zones,
}: {
  date: LocalDate;
  zones: HeartRateZone[];
}): ReactNode {
  const workouts = useStored({
    key: ['workoutsOn', date],
    topics: ['workouts'],
    read: ({ log }) => readWorkoutsOn(log, date),
  });
  return (
    <>
      {zones.length > 0 && <Zones zones={zones} />}
      <Loaded query={workouts}>{(data) => <Lifting workouts={data} />}</Loaded>
    </>
  );
}
