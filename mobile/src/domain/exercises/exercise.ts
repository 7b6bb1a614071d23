export const MUSCLES = [
  'chest',
  'serratus',
  'front_delts',
  'side_delts',
  'rear_delts',
  'rotator_cuff',
  'biceps',
  'triceps',
  'forearms',
  'neck',
  'traps',
  'upper_back',
  'lats',
  'lower_back',
  'abs',
  'obliques',
  'hip_flexors',
  'glutes',
  'abductors',
  'adductors',
  'quads',
  'hamstrings',
  'calves',
  'shins',
] as const;
export type Muscle = (typeof MUSCLES)[number];

export const EQUIPMENT = [
  'barbell',
  'ez_bar',
  'trap_bar',
  'dumbbell',
  'kettlebell',
  'plate',
  'cable',
  'machine',
  'smith_machine',
  'landmine',
  'band',
  'suspension',
  'medicine_ball',
  'stability_ball',
  'sled',
  'body_weight',
  'cardio_machine',
  'other',
] as const;
export type Equipment = (typeof EQUIPMENT)[number];

export const LOGGING_KINDS = [
  'weight_reps',
  'body_weight',
  'assisted',
  'time',
  'distance',
] as const;
export type LoggingKind = (typeof LOGGING_KINDS)[number];

export interface Exercise {
  id: string;
  name: string;
  aliases: string[];
  primaryMuscles: Muscle[];
  secondaryMuscles: Muscle[];
  equipment: Equipment;
  logging: LoggingKind;
  /** How much of the lifter's own weight is lifted, from 0 to 1. */
  bodyWeightShare: number;
  steps: string[];
  /** 1 for the commonest lift, and null for one that is not among the common ones. */
  commonRank: number | null;
  animationKey: string | null;
  isCustom: boolean;
}
