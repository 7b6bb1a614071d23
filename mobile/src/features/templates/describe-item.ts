import { compact, uniq } from 'es-toolkit';

import type { WeightUnit } from '../../domain/units';
import { withoutWarmUps } from '../../domain/workouts/workout';
import type { ItemWithExercise } from '../../storage/log/library/templates';
import { formatCount } from '../../ui/format-number';
import { formatRestTime, formatSetWithUnit } from '../../ui/format-set';

/** As in "2 warm-ups · 3 sets of 100 kg × 5". */
function describeSets(item: ItemWithExercise, unit: WeightUnit): string {
  const sets = withoutWarmUps(item.sets);
  const warmUpCount = item.sets.length - sets.length;
  const targets = uniq(
    sets
      .filter((set) => set.weightKg || set.reps || set.seconds || set.distanceM)
      .map((set) => formatSetWithUnit(set, item.exercise.logging, unit)),
  );
  return compact([
    warmUpCount > 0 && formatCount(warmUpCount, 'warm-up'),
    compact([formatCount(sets.length, 'set'), targets.join(', ')]).join(' of '),
  ]).join(' · ');
}

/** The sets on one line, and the rest time and superset on another. */
export function describeItem(
  item: ItemWithExercise,
  supersetLetter: string | null,
  unit: WeightUnit,
): string {
  const rest = `Rest ${formatRestTime(item.restSeconds)}`;
  const pacing = supersetLetter === null ? rest : `${rest} · Superset ${supersetLetter}`;
  return `${describeSets(item, unit)}\n${pacing}`;
}
