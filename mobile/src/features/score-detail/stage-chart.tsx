import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { SleepStage } from '../../domain/health/samples';
import { minutesIn } from '../../domain/health/time-spans';
import type { Night } from '../../domain/sleep/night';
import { formatClockTime, formatDuration } from '../../ui/format-time';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { ColorRole } from '../../ui/tokens';
import { useColors } from '../../ui/use-colors';

interface Lane {
  stage: SleepStage;
  name: string;
  color: ColorRole;
}

const LANES: Lane[] = [
  { stage: 'awake', name: 'Awake', color: 'stageAwake' },
  { stage: 'rem', name: 'REM', color: 'stageRem' },
  { stage: 'light', name: 'Light', color: 'sleep' },
  { stage: 'deep', name: 'Deep', color: 'stageDeep' },
  { stage: 'asleep', name: 'Asleep, no stage given', color: 'sleep' },
];

function StageLane({ lane, night }: { lane: Lane; night: Night }): ReactNode {
  const colors = useColors();
  const segments = night.stages.filter((segment) => segment.stage === lane.stage);
  if (segments.length === 0) return null;

  const percentOfNight = (durationMs: number): `${number}%` =>
    `${(durationMs / (night.endMs - night.startMs)) * 100}%`;
  const duration = formatDuration(sumBy(segments, minutesIn));
  return (
    <Column accessible aria-label={`${lane.name}: ${duration}`} gap="hair">
      <Row justify="space-between">
        <Text variant="caption">{lane.name}</Text>
        <Text variant="caption" color="textMuted">
          {duration}
        </Text>
      </Row>
      <View style={[styles.lane, { backgroundColor: colors.background }]}>
        {segments.map(({ startMs, endMs }) => (
          <View
            key={startMs}
            style={[
              styles.lane,
              styles.segment,
              {
                left: percentOfNight(startMs),
                width: percentOfNight(endMs - startMs),
                backgroundColor: colors[lane.color],
              },
            ]}
          />
        ))}
      </View>
    </Column>
  );
}

export function StageChart({ night }: { night: Night }): ReactNode {
  return (
    <Column gap="medium">
      {LANES.map((lane) => (
        <StageLane key={lane.stage} lane={lane} night={night} />
      ))}
      <Row justify="space-between">
        <Text variant="axis" color="textMuted">
          {formatClockTime(night.onsetMinuteOfDay)}
        </Text>
        <Text variant="axis" color="textMuted">
          {formatClockTime(night.wakeMinuteOfDay)}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  lane: { height: 18, borderRadius: 4 },
  segment: { position: 'absolute', minWidth: 2 },
});
