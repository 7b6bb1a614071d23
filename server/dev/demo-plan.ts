import { type PlanDraft, planDraftSchema } from '@baseline/contract/plans';

/** A plan for today. Its last exercise has no id, as one outside the app's library would. */
export function demoPlan(): PlanDraft {
  return planDraftSchema.parse({
    title: 'Full body strength',
    // Swedish writes a date as YYYY-MM-DD.
    scheduledDate: new Date().toLocaleDateString('sv'),
    notes: 'Leave two reps in reserve on every set.',
    items: [
      {
        exerciseId: 'barbell-squat',
        name: 'Barbell Squat',
        sets: 3,
        reps: 5,
        weightKg: 80,
        rpe: 8,
      },
      {
        exerciseId: 'barbell-bench-press',
        name: 'Barbell Bench Press',
        sets: 3,
        reps: 8,
        weightKg: 60,
        rpe: 7.5,
        notes: 'Pause for a second on the chest.',
      },
      { exerciseId: 'pull-up', name: 'Pull-Up', sets: 3, reps: 6 },
      { exerciseId: 'plank', name: 'Plank', sets: 2, seconds: 60 },
      { name: 'Keg Toss', sets: 2, reps: 6, weightKg: 15 },
    ],
  });
}
