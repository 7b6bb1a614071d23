import { toKg, type WeightUnit } from '../units';
import { LONG_DISTANCE_UNITS } from '../workouts/distance';
import { MAX_RPE } from '../workouts/lifting';
import type { LoggedSet, SetKind } from '../workouts/workout';
import type { CellReader } from './cell-reader';
import { METRES_BY_KEYWORD, toKeyword, WEIGHT_UNIT_KEYWORDS } from './keywords';
import type { Row } from './parse-rows';
import { quote, RowProblem } from './row-problem';

function lookUpUnit<Unit>(units: Map<string, Unit>, text: string): Unit | undefined {
  if (text === '') return undefined;
  const unit = units.get(toKeyword(text));
  if (!unit) throw new RowProblem(`${quote(text)} is not a known unit.`);
  return unit;
}

function weightUnitOf(read: CellReader, row: Row): WeightUnit {
  const unit = lookUpUnit(WEIGHT_UNIT_KEYWORDS, read.weight(row).unit) ?? read.layout.weightUnit;
  if (!unit) throw new RowProblem('It names no unit.');
  return unit;
}

function metresPerDistanceOf(read: CellReader, row: Row): number {
  return (
    lookUpUnit(METRES_BY_KEYWORD, read.text(row, 'distanceUnit')) ??
    read.layout.metresPerDistance ??
    LONG_DISTANCE_UNITS[weightUnitOf(read, row)].metres
  );
}

/** The apps write 0 for what was not logged. A weight below zero is assistance. */
export function readSet(read: CellReader, row: Row, kind: SetKind): LoggedSet {
  const weight = read.weight(row).amount;
  const reps = read.number(row, 'reps') ?? 0;
  const seconds = read.number(row, 'seconds') ?? read.duration(row, 'time') ?? 0;
  const distance = read.number(row, 'distance') ?? 0;
  const rpe = read.number(row, 'rpe') ?? 0;

  if (!reps && !seconds && !distance) throw new RowProblem('It has no reps, time or distance.');
  if (reps < 0 || seconds < 0 || distance < 0) {
    throw new RowProblem('Its reps, time or distance is below zero.');
  }
  if (rpe < 0 || rpe > MAX_RPE) throw new RowProblem(`Its RPE is not from 1 to ${MAX_RPE}.`);
  return {
    kind,
    weightKg: weight ? toKg(Math.abs(weight), weightUnitOf(read, row)) : null,
    reps: reps || null,
    seconds: seconds || null,
    distanceM: distance ? distance * metresPerDistanceOf(read, row) : null,
    rpe: rpe || null,
  };
}
