import { gripWidth, neutralGrip, overhand, underhand } from '../../vocabulary/holds';
import { adjustArms, arms, feet, lean, pin } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import { hangingRow, levelRow } from '../../vocabulary/pulls';
import type { Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';

/** A hanging row with the palms facing in and the elbows brushing the ribs. */
export const neutralHangingRow: Recipe = [
  hangingRow,
  neutralGrip,
  adjustArms({ out: [0.24, 0.27], elbowToward: { out: 0.25, up: -0.5, forward: -1 } }),
];

export const underhandHangingRow: Recipe = [neutralHangingRow, underhand, gripWidth(0.54)];

/** To the lower chest with the elbows out. */
export const wideHangingRow = (widthM: number): Recipe => [
  hangingRow,
  gripWidth(widthM),
  adjustArms({
    forward: [0, -0.07],
    reachUp: [-0.995, -0.26],
    elbowToward: { out: 1, up: -0.3, forward: -0.8 },
  }),
];

export const overhandLevelRow: Recipe = [levelRow, overhand, gripWidth(0.52)];

export const wideLevelRow: Recipe = [
  overhandLevelRow,
  gripWidth(0.86),
  adjustArms({ up: -0.16, elbowToward: { out: 1, up: -0.3, forward: [0, -0.8] } }),
];

/** From high in front down to the lower ribs. */
export const highRow: Recipe = [
  levelRow,
  adjustArms({
    up: [0.42, -0.15],
    reachForward: [0.995, 0.58, 0.32],
    elbowToward: { out: 0.5, up: -1, forward: [0.3, -0.7] },
  }),
];

/** Hinged over with the right foot ahead, leaving room for the left arm to row. */
export const splitHinge = (pitchDegrees: number, knee = 40): Recipe => [
  bentOver(pitchDegrees),
  right(feet({ out: 0.14, forward: 0.28, knee })),
  left(feet({ out: 0.18, forward: -0.38, toeOut: 14, heel: 22, knee: 10 })),
  pin('hips', { forward: -0.14 }),
];

export const rightForearmOnThigh: Recipe = [
  loadIn('left'),
  right(arms({ plumb: true, raise: -14, plane: 35, elbow: 80, rotate: -55 })),
];

/** Sitting back a little on bent knees, against a pull from in front. */
export const bracedStance = (knee = 35): Recipe => [
  feet({ out: 0.18, toeOut: 12, knee }),
  lean({ pitch: knee / 4 }),
  pin('weight', { forward: -0.02 }),
];
