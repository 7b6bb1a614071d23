import type { Equipment, LoggingKind, Muscle } from './exercise';

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  serratus: 'Serratus',
  front_delts: 'Front delts',
  side_delts: 'Side delts',
  rear_delts: 'Rear delts',
  rotator_cuff: 'Rotator cuff',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  neck: 'Neck',
  traps: 'Traps',
  upper_back: 'Upper back',
  lats: 'Lats',
  lower_back: 'Lower back',
  abs: 'Abs',
  obliques: 'Obliques',
  hip_flexors: 'Hip flexors',
  glutes: 'Glutes',
  abductors: 'Abductors',
  adductors: 'Adductors',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  calves: 'Calves',
  shins: 'Shins',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  ez_bar: 'EZ bar',
  trap_bar: 'Trap bar',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  plate: 'Plate',
  cable: 'Cable',
  machine: 'Machine',
  smith_machine: 'Smith machine',
  landmine: 'Landmine',
  band: 'Band',
  suspension: 'Suspension',
  medicine_ball: 'Medicine ball',
  stability_ball: 'Stability ball',
  sled: 'Sled',
  body_weight: 'Body weight',
  cardio_machine: 'Cardio machine',
  other: 'Other',
};

export const LOGGING_LABELS: Record<LoggingKind, string> = {
  weight_reps: 'Weight and reps',
  body_weight: 'Body-weight reps',
  assisted: 'Assisted reps',
  time: 'Time',
  distance: 'Distance',
};

export function listMuscles(muscles: Muscle[]): string {
  return muscles.map((muscle) => MUSCLE_LABELS[muscle]).join(', ');
}
