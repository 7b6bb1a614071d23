import { plainName } from '../exercises/words';

/** The catalogue has a usual tool for each of these, but too many lifters use another. */
const DONE_WITH_SEVERAL_TOOLS = new Set(
  [
    'Biceps Curl',
    'Chest Press',
    'Chest-Supported Row',
    'Floor Press',
    'French Press',
    'Glute Kickback',
    'Incline Chest Press',
    'Lying Triceps Extension',
    'Overhead Triceps Extension',
    'Preacher Curl',
    'Pullover',
    'Reverse Curl',
    'Reverse Fly',
    'Reverse Wrist Curl',
    'Shoulder Press',
    'Shrug',
    'Skull Crusher',
    'Sumo Squat',
    'Upright Row',
    'Wrist Curl',
  ].map(plainName),
);

/** This is more often the barbell lift with bands added than the lift with a band alone. */
const LIFT_WITH_BANDS = /\b(squat|dead lift) with band$/;

/** Whether the name's words fit a built-in exercise that may not be the one that was done. */
export function isUnsureName(name: string): boolean {
  const plain = plainName(name);
  return DONE_WITH_SEVERAL_TOOLS.has(plain) || LIFT_WITH_BANDS.test(plain);
}
