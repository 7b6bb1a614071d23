export interface Start {
  description: string;
  healthDays: number;
  isAccessRefused?: boolean;
  /** With training, onboarding is already done. */
  trainingDays?: number;
}

/** The situations that the preview can start in, by the name that follows `?start=`. */
export const STARTS: Record<string, Start> = {
  year: { description: 'a new install on a phone with a year of health data', healthDays: 365 },
  filled: {
    description: 'the same year, with four months of training',
    healthDays: 365,
    trainingDays: 120,
  },
  'three-nights': { description: 'a new install and a new wearable', healthDays: 3 },
  refused: {
    description: 'a new install whose user refuses health access',
    healthDays: 365,
    isAccessRefused: true,
  },
};
