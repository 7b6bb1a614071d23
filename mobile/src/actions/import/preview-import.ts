import { sortBy } from 'es-toolkit';

import { addDays } from '../../domain/calendar';
import { siftOutKnown } from '../../domain/import/duplicates';
import { matchNames, type Matches } from '../../domain/import/matches';
import { placeWorkouts, type PlacedWorkout } from '../../domain/import/place-workouts';
import { readTable } from '../../domain/import/read-table';
import type { SkippedRow } from '../../domain/import/row-problem';
import { readSettledNames } from '../../storage/log/import/imports';
import { readWorkoutPrints } from '../../storage/log/import/known-workouts';
import type { Services } from '../services';
import { todayOn } from '../today';
import type { LogFile } from './open-log-file';

export interface ImportPreview {
  fileName: string;
  source: string;
  /** Those that are not in the log yet, oldest first. */
  workouts: PlacedWorkout[];
  knownWorkoutCount: number;
  matches: Matches;
  skippedRows: SkippedRow[];
}

/** Works out what importing the file would add. It stores nothing. */
export async function previewImport(
  { log, clock }: Services,
  file: LogFile,
  onProgress?: (fraction: number) => void,
): Promise<ImportPreview> {
  // The file may come from a zone where it is already tomorrow.
  const latestDate = addDays(todayOn(clock), 1);
  const { workouts, skippedRows } = await readTable(file, latestDate, (fraction) => {
    onProgress?.(fraction);
    return clock.pause(0);
  });

  const matches = matchNames(workouts, await readSettledNames(log));
  const placed = placeWorkouts(workouts, clock.zone(), clock.nowMs());
  const sifted = siftOutKnown(placed, matches, await readWorkoutPrints(log));
  return {
    fileName: file.fileName,
    source: file.layout.source,
    workouts: sifted.fresh,
    knownWorkoutCount: placed.length - sifted.fresh.length,
    matches,
    skippedRows: sortBy([...skippedRows, ...sifted.skippedRows], ['line']),
  };
}
