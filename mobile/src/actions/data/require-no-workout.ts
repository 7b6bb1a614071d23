import { UserError } from '../../domain/user-error';
import type { Services } from '../services';

/** A running workout is in no backup, so exporting or restoring around it could lose its sets. */
export function requireNoRunningWorkout({ activeWorkout }: Services): void {
  if (activeWorkout.getState().workout) {
    throw new UserError('Finish or discard your running workout first.');
  }
}
