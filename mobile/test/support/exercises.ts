import { saveCustomExercise } from '../../src/actions/exercises/custom-exercises';
import { BLANK_EXERCISE } from '../../src/domain/exercises/custom-exercise';

export function createExercise(services, facts = {}) {
  return saveCustomExercise(services, {
    ...BLANK_EXERCISE,
    name: 'Garage Press',
    primaryMuscles: ['chest'],
    ...facts,
  });
}
