export interface ProgrammeLift {
  exerciseId: string;
  /** What the lifter manages today. A timed exercise's reps are seconds. */
  weightKg: number | null;
  reps: number;
  superset?: number;
}

export interface ProgrammeDay {
  title: string;
  lifts: ProgrammeLift[];
}

/** An intermediate lifter's upper/lower split. Each day begins with its main lift. */
export const PROGRAMME: ProgrammeDay[] = [
  {
    title: 'Upper A',
    lifts: [
      { exerciseId: 'barbell-bench-press', weightKg: 95, reps: 5 },
      { exerciseId: 'bent-over-barbell-row', weightKg: 80, reps: 8 },
      { exerciseId: 'incline-dumbbell-bench-press', weightKg: 60, reps: 10 },
      { exerciseId: 'lat-pulldown', weightKg: 70, reps: 10 },
      { exerciseId: 'dumbbell-curl', weightKg: 30, reps: 12, superset: 1 },
      { exerciseId: 'cable-triceps-pushdown', weightKg: 35, reps: 12, superset: 1 },
    ],
  },
  {
    title: 'Lower A',
    lifts: [
      { exerciseId: 'barbell-squat', weightKg: 125, reps: 5 },
      { exerciseId: 'barbell-romanian-deadlift', weightKg: 100, reps: 8 },
      { exerciseId: 'machine-leg-extension', weightKg: 60, reps: 12 },
      { exerciseId: 'seated-leg-curl', weightKg: 50, reps: 12 },
      { exerciseId: 'machine-standing-calf-raise', weightKg: 70, reps: 12 },
      { exerciseId: 'plank', weightKg: null, reps: 90 },
    ],
  },
  {
    title: 'Upper B',
    lifts: [
      { exerciseId: 'barbell-overhead-press', weightKg: 60, reps: 5 },
      { exerciseId: 'pull-up', weightKg: null, reps: 11 },
      { exerciseId: 'dumbbell-bench-press', weightKg: 70, reps: 8 },
      { exerciseId: 'seated-cable-row', weightKg: 70, reps: 10 },
      { exerciseId: 'dumbbell-lateral-raise', weightKg: 20, reps: 14 },
      { exerciseId: 'cable-face-pull', weightKg: 27.5, reps: 14 },
    ],
  },
  {
    title: 'Lower B',
    lifts: [
      { exerciseId: 'barbell-deadlift', weightKg: 160, reps: 4 },
      { exerciseId: 'machine-leg-press', weightKg: 180, reps: 8 },
      { exerciseId: 'dumbbell-bulgarian-split-squat', weightKg: 40, reps: 8 },
      { exerciseId: 'barbell-hip-thrust', weightKg: 110, reps: 8 },
      { exerciseId: 'lying-leg-curl', weightKg: 45, reps: 10 },
      { exerciseId: 'cable-crunch', weightKg: 40, reps: 12 },
    ],
  },
];
