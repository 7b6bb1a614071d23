/** The most that each measure may be. `allow` changes one for a single exercise. */
export const LIMITS = {
  reach: { most: 10, unit: 'mm', advice: 'Bring its target nearer, or move the body towards it' },
  floating: {
    most: 10,
    unit: 'mm',
    advice: 'Rest it on the floor or on equipment, or use travel({ up }) for a jump',
  },
  floor: { most: 25, unit: 'mm', advice: 'Raise that part, or name it in restOn' },
  metal: { most: 15, unit: 'mm', advice: 'Move the hands or that part of the body clear' },
  pad: { most: 35, unit: 'mm', advice: 'Move that part of the body, or the equipment, clear' },
  overlap: { most: 45, unit: 'mm', advice: 'Move the limbs apart' },
  knee: { most: 150, unit: '°', advice: 'Move the foot farther from the hip' },
  elbow: { most: 150, unit: '°', advice: 'Move the hand farther from the shoulder' },
  ankle: {
    most: 40,
    unit: '°',
    advice: 'Lift the heel, or move the foot forward or the hips back',
  },
  twist: {
    most: 110,
    unit: '°',
    advice: 'Flare the elbow more for overhand and less for underhand, or change thumb',
  },
  wrist: {
    most: 60,
    unit: '°',
    advice: 'Line the forearm up with the hand by flare, thumb or grip width',
  },
  flatWrist: {
    most: 100,
    unit: '°',
    advice: 'Move the hand the way its fingers point, or turn the fingers',
  },
  balance: { most: 100, unit: 'mm', advice: 'Add barOverMidFoot' },
};

export type LimitName = keyof typeof LIMITS;

export interface Measure {
  limit: LimitName;
  /** In the limit's unit. */
  value: number;
  what: string;
}

export function lengthMeasure(limit: LimitName, metres: number, what: string): Measure {
  return { limit, value: metres * 1000, what };
}
