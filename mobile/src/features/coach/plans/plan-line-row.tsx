import type { PlanItem } from '@baseline/contract/plans';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { PlanLine } from '../../../actions/coaching/plans';
import type { WeightUnit } from '../../../domain/units';
import { formatCount, formatNumber, formatWeight } from '../../../ui/format-number';
import { formatStopwatch } from '../../../ui/format-time';
import { ListRow } from '../../../ui/list-row';
import { ExerciseStill } from '../../exercises/exercise-still';
import { useSettings } from '../../shell/use-settings';

/** As in "3 sets of 5 reps · 80 kg · RPE 8". */
function describeTargets(
  { sets, reps, weightKg, seconds, rpe }: PlanItem,
  unit: WeightUnit,
): string {
  const setCount = formatCount(sets, 'set');
  return compact([
    reps ? `${setCount} of ${formatCount(reps, 'rep')}` : setCount,
    seconds && formatStopwatch(seconds),
    weightKg && formatWeight(weightKg, unit),
    rpe && `RPE\u00a0${formatNumber(rpe, 1)}`,
  ]).join(' · ');
}

export function PlanLineRow({ line }: { line: PlanLine }): ReactNode {
  const { unit } = useSettings();
  const { exercise } = line;
  return (
    <ListRow
      leading={<ExerciseStill exercise={exercise ?? { animationKey: null }} />}
      title={exercise?.name ?? line.name}
      subtitle={compact([describeTargets(line, unit), line.notes]).join('\n')}
      onPress={exercise && (() => router.push(`/exercises/${exercise.id}`))}
    />
  );
}
