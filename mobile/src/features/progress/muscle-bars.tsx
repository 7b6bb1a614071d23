import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MUSCLE_LABELS } from '../../domain/exercises/labels';
import type { WeekOfSets } from '../../domain/progress/weekly-sets';
import { formatCount, formatNumber } from '../../ui/format-number';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';

/** Keeps the first few sets of a week from filling a whole bar. */
const FULL_BAR_MIN_SETS = 10;
const NAME_WIDTH = 88;
const COUNT_WIDTH = 38;

export function MuscleBars({ week: { muscles, withoutMuscles } }: { week: WeekOfSets }): ReactNode {
  const { fontScale } = useWindowDimensions();
  if (muscles.length === 0 && withoutMuscles.length === 0) {
    return (
      <Text color="textMuted" align="center">
        No sets in this week.
      </Text>
    );
  }
  const fullBarSets = Math.max(FULL_BAR_MIN_SETS, ...muscles.map(({ sets }) => sets));
  return (
    <Column>
      {muscles.map(({ muscle, sets }) => (
        <Row
          key={muscle}
          accessible
          aria-label={`${MUSCLE_LABELS[muscle]}: ${formatCount(sets, 'set')}`}
        >
          <Text variant="label" style={{ width: NAME_WIDTH * fontScale }}>
            {MUSCLE_LABELS[muscle]}
          </Text>
          <Column grow>
            <ProgressBar fraction={sets / fullBarSets} color="strain" />
          </Column>
          <Text variant="strong" align="right" style={{ minWidth: COUNT_WIDTH * fontScale }}>
            {formatNumber(sets, 1)}
          </Text>
        </Row>
      ))}
      {withoutMuscles.map(({ id, name }) => (
        <ListRow
          key={id}
          title={name}
          subtitle="Not counted until you give it muscles."
          onPress={() => router.navigate(`/exercises/${id}`)}
        />
      ))}
    </Column>
  );
}
