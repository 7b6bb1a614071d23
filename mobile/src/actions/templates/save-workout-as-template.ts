import { templateFrom, type Template } from '../../domain/templates/template';
import { UserError } from '../../domain/user-error';
import { readWorkout } from '../../storage/log/workouts/workouts';
import type { Services } from '../services';
import { saveTemplate } from './templates';

export async function saveWorkoutAsTemplate(
  services: Services,
  workoutId: string,
): Promise<Template> {
  const workout = await readWorkout(services.log, workoutId);
  if (!workout) throw new UserError('That workout has been deleted.');
  return saveTemplate(services, templateFrom(workout));
}
