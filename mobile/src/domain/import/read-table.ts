import { chunk } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { UserError } from '../user-error';
import { createCellReader } from './cell-reader';
import type { FileWorkout } from './file-workout';
import type { Table } from './find-table';
import { parseRows, type AfterStep, type Row } from './parse-rows';
import { RowProblem, type SkippedRow } from './row-problem';
import { createWorkoutCollector } from './workout-collector';

const ROWS_PER_STEP = 2500;
const TOO_MANY_CELLS = 'It has more cells than there are columns, as a stray separator causes.';

export interface FileLog {
  workouts: FileWorkout[];
  skippedRows: SkippedRow[];
}

function isBlank({ cells }: Row): boolean {
  return cells.every((cell) => cell.trim() === '');
}

function keepWhatHasSets(workouts: FileWorkout[]): FileWorkout[] {
  return workouts
    .map((workout) => ({
      ...workout,
      exercises: workout.exercises.filter((exercise) => exercise.sets.length > 0),
    }))
    .filter((workout) => workout.exercises.length > 0);
}

function noSetsError([first]: SkippedRow[]): UserError {
  if (!first) return new UserError('The file has headings but no sets. Export it again.');
  return new UserError(`None of its rows can be imported. Line ${first.line}: ${first.reason}`);
}

export async function readTable(
  table: Table,
  latestDate: LocalDate,
  afterStep: AfterStep,
): Promise<FileLog> {
  const rows = await parseRows(table, (fraction) => afterStep(fraction / 2));
  const collector = createWorkoutCollector(createCellReader(table, rows), latestDate);
  const skippedRows: SkippedRow[] = [];

  function take(row: Row): void {
    if (isBlank(row)) return;
    // Two exports in one file may overlap, which would double their shared workouts' sets.
    if (row.cells.every((cell, place) => cell.trim() === table.headings[place]?.trim())) {
      throw new UserError(
        `The headings come again on line ${row.line}, as if two exports were joined. Import them one by one.`,
      );
    }
    try {
      if (row.cells.length > table.headings.length) throw new RowProblem(TOO_MANY_CELLS);
      collector.add(row);
    } catch (error) {
      if (!(error instanceof RowProblem)) throw error;
      skippedRows.push({ line: row.line, reason: error.message });
    }
  }

  const steps = chunk(rows, ROWS_PER_STEP);
  for (const [index, step] of steps.entries()) {
    step.forEach(take);
    await afterStep((1 + (index + 1) / steps.length) / 2);
  }

  const workouts = keepWhatHasSets(collector.workouts());
  if (workouts.length === 0) throw noSetsError(skippedRows);
  return { workouts, skippedRows };
}
