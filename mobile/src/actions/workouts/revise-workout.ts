import { UserError } from '../../domain/user-error';
import { toRevised, type Revision } from '../../domain/workouts/revision';
import { readWorkout } from '../../storage/log/workouts/workouts';
import { readBodyWeightKgOn } from '../body/read-body-weight';
import type { Services } from '../services';
import { followHistoryChange, writeHistoryChange } from './history-change';

/** Saves all corrections at once, so that a half-typed number never reaches records or Strain. */
export async function reviseWorkout(
  services: Services,
  id: string,
  revision: Revision,
  onSaved?: () => void,
): Promise<void> {
  const weightOnDateKg = await readBodyWeightKgOn(services, revision.date);
  await services.log.transaction().execute(async (log) => {
    const before = await readWorkout(log, id);
    if (!before) throw new UserError('This workout has been deleted.');

    const isMoved = revision.date !== before.date;
    const bodyWeightKg = isMoved ? (weightOnDateKg ?? before.bodyWeightKg) : before.bodyWeightKg;
    const after = toRevised({ ...before, bodyWeightKg }, revision, services.clock.nowMs());
    await writeHistoryChange(log, { before, after });
  });
  onSaved?.();
  await followHistoryChange(services);
}

export async function deleteWorkout(
  services: Services,
  id: string,
  onSaved?: () => void,
): Promise<void> {
  await services.log.transaction().execute(async (log) => {
    await writeHistoryChange(log, { before: await readWorkout(log, id), after: null });
  });
  onSaved?.();
  await followHistoryChange(services);
}
