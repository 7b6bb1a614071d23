import { chunk } from 'es-toolkit';

import { resolveMatches } from '../../domain/import/matches';
import { carryForward, toWorkout } from '../../domain/import/to-workout';
import { insertImport } from '../../storage/log/import/imports';
import { readImportedIds } from '../../storage/log/import/known-workouts';
import { insertCustomExercises } from '../../storage/log/library/custom-exercises';
import { insertWorkouts } from '../../storage/log/workouts/insert-workouts';
import { BEFORE_ALL_DATES, requestRescore } from '../../storage/rescore-requests';
import { readBodyValues } from '../body/read-body-values';
import type { Services } from '../services';
import { todayOn } from '../today';
import type { ImportPreview } from './preview-import';

const WORKOUTS_PER_STEP = 100;

/** Stores all of the preview or none of it, and gives the number of workouts added. */
export async function storeImport(
  services: Services,
  preview: ImportPreview,
  onProgress?: (fraction: number) => void,
): Promise<number> {
  const { log, clock, newId } = services;
  const { fileName, source } = preview;
  const allDates = { from: BEFORE_ALL_DATES, to: todayOn(clock) };
  const bodyWeightsKg = carryForward(
    await readBodyValues(services, 'weight', allDates),
    preview.workouts.map(({ date }) => date),
  );

  return log.transaction().execute(async (transaction) => {
    // A second tap on Import brings the same preview again.
    const storedIds = await readImportedIds(transaction);
    const workouts = preview.workouts.filter(({ id }) => !storedIds.has(id));
    if (!workouts[0]) return 0;

    const importId = newId();
    const { exercisesByName, created } = resolveMatches(workouts, preview.matches, newId);
    const details = { id: importId, fileName, source, importedAtMs: clock.nowMs() };
    await insertImport(transaction, details, exercisesByName);
    await insertCustomExercises(transaction, created, importId);
    await requestRescore(transaction, workouts[0].date);

    const context = { importId, exercisesByName, bodyWeightsKg };
    const steps = chunk(workouts, WORKOUTS_PER_STEP);
    for (const [index, step] of steps.entries()) {
      await insertWorkouts(
        transaction,
        step.map((workout) => toWorkout(workout, context)),
      );
      onProgress?.((index + 1) / steps.length);
      await clock.pause(0);
    }
    return workouts.length;
  });
}
