import { sumBy, uniq } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { ImportPreview } from '../../actions/import/preview-import';
import { Card } from '../../ui/card';
import { formatCount, formatNumber } from '../../ui/format-number';
import { formatDate } from '../../ui/format-time';
import { Column } from '../../ui/layout';
import { Stats } from '../../ui/stats';
import { Text } from '../../ui/text';

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { source, fileName, workouts, knownWorkoutCount } = preview;
  const exercises = workouts.flatMap((workout) => workout.exercises);
  const firstAndLast = [...workouts.slice(0, 1), ...workouts.slice(-1)];
  const span = uniq(firstAndLast.map(({ date }) => formatDate(date, 'full'))).join(' – ');
  const stats = [
    { label: 'Workouts', value: formatNumber(workouts.length) },
    { label: 'Sets', value: formatNumber(sumBy(exercises, ({ sets }) => sets.length)) },
    { label: 'Exercises', value: formatNumber(uniq(exercises.map(({ name }) => name)).length) },
  ];
  return (
    <Card>
      <Column gap="hair">
        <Text role="heading" variant="heading">
          {span || 'Nothing new to import'}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1} ellipsizeMode="middle">
          {source} · {fileName}
        </Text>
      </Column>
      {workouts.length > 0 && <Stats stats={stats} />}
      {knownWorkoutCount > 0 && (
        <Text color="textMuted">
          Your log already has {formatCount(knownWorkoutCount, 'workout')} from this file. None is
          added twice.
        </Text>
      )}
    </Card>
  );
}
