import type { Exercise } from '../../../domain/exercises/exercise';
import { NO_BESTS } from '../../../domain/workouts/records';
import type { ExercisePast } from '../../../domain/workouts/set-lines';
import { readExercisesById } from '../library/exercises';
import type { Log } from '../log';
import { readBestsBefore } from './exercise-history';
import { readLastTimes } from './last-times';

/** One of a draft's exercises. The same exercise of the library can be in it twice. */
export interface ExerciseSlot {
  id: string;
  exerciseId: string;
}

export interface ExerciseFacts {
  entry: Exercise | undefined;
  past: ExercisePast;
}

/** What the set table needs beside the draft, by slot id. */
export async function readExerciseFacts(
  log: Log,
  slots: ExerciseSlot[],
  beforeMs: number,
): Promise<Record<string, ExerciseFacts>> {
  const exerciseIds = slots.map((slot) => slot.exerciseId);
  const library = await readExercisesById(log, exerciseIds);
  const lastTimes = await readLastTimes(log, exerciseIds, beforeMs);
  const bests = await readBestsBefore(log, exerciseIds, beforeMs);

  const facts: Record<string, ExerciseFacts> = {};
  for (const slot of slots) {
    const { id, exerciseId } = slot;
    const occurrence = slots.filter((other) => other.exerciseId === exerciseId).indexOf(slot);
    const candidates = lastTimes.filter((lastTime) => lastTime.exerciseId === exerciseId);
    const last = candidates[occurrence] ?? candidates[0];
    facts[id] = {
      entry: library.get(exerciseId),
      past: {
        lastSets: last?.sets ?? [],
        lastNotes: last?.notes ?? '',
        bests: bests[exerciseId] ?? NO_BESTS,
      },
    };
  }
  return facts;
}
