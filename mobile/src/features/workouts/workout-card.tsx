import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { volumeKgOf } from '../../domain/workouts/lifting';
import { durationMinOf } from '../../domain/workouts/workout';
import type { NamedWorkout } from '../../storage/log/workouts/workout-reports';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { formatCount, formatWeight } from '../../ui/format-number';
import { formatDuration, formatRelativeDate } from '../../ui/format-time';
import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import type { Stat } from '../../ui/stats';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useSettings } from '../shell/use-settings';

const EXERCISES_SHOWN = 3;

function Total({ icon, label, value }: Stat & { icon: IconName }): ReactNode {
  return (
    <Row accessible aria-label={`${label}: ${value}`} gap="tiny">
      <Icon name={icon} size={16} color="strain" />
      <Text variant="strong">{value}</Text>
    </Row>
  );
}

interface WorkoutCardProps {
  workout: NamedWorkout;
  today: LocalDate;
  onRepeat(): void;
}

export function WorkoutCard({ workout, today, onRepeat }: WorkoutCardProps): ReactNode {
  const { unit } = useSettings();
  const durationMin = durationMinOf(workout);
  const volumeKg = volumeKgOf(workout);
  const hiddenCount = workout.exercises.length - EXERCISES_SHOWN;
  return (
    <Card>
      <Touchable role="link" onPress={() => router.navigate(`/workout/${workout.id}`)}>
        <Row justify="space-between" align="baseline" style={styles.top}>
          <Text variant="heading">{workout.title}</Text>
          <Text variant="caption" color="textMuted" style={styles.date}>
            {formatRelativeDate(workout.date, today)}
          </Text>
        </Row>
        <View>
          {workout.exercises.slice(0, EXERCISES_SHOWN).map(({ name, sets }, position) => (
            <Text key={position} variant="caption" color="textMuted">
              {sets.length} × {name}
            </Text>
          ))}
          {hiddenCount > 0 && (
            <Text variant="caption" color="textMuted">
              and {formatCount(hiddenCount, 'more exercise')}
            </Text>
          )}
        </View>
      </Touchable>
      <Row>
        <Column grow gap="hair">
          {durationMin !== null && (
            <Total icon="time-outline" label="Duration" value={formatDuration(durationMin)} />
          )}
          {volumeKg > 0 && (
            <Total icon="barbell-outline" label="Volume" value={formatWeight(volumeKg, unit, 0)} />
          )}
        </Column>
        <Button
          label="Repeat last"
          spokenLabel={`Repeat last ${workout.title}`}
          variant="secondary"
          onPress={onRepeat}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { marginBottom: SPACE.small },
  date: { flexShrink: 0 },
});
