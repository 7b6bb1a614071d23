import type { HealthStore, HealthWorkout } from '../../src/ports/health-store';

export interface StandInHealthStore extends HealthStore {
  workouts: Map<string, HealthWorkout>;
}

export function createStandInHealthStore(): StandInHealthStore {
  const workouts = new Map<string, HealthWorkout>();
  return {
    workouts,
    name: 'Apple Health',
    accessSteps: 'In Settings, open Health, then Data Access & Devices, then Baseline.',
    requestAccess: async () => {},
    openSettings: async () => {},
    readBirthYear: async () => null,
    async saveWorkout(workout) {
      workouts.set(workout.id, workout);
      return `stored-${workout.id}`;
    },
    async deleteWorkout(workoutId) {
      workouts.delete(workoutId);
    },
  };
}
