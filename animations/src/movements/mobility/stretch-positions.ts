import { MathUtils } from 'three';
import type { Side } from '../../body/body';
import type { Value } from '../../body/pose';
import { mat } from '../../gear/supports';
import { allFours, palmsDown } from '../../vocabulary/floor-positions';
import { holdingPole } from '../../vocabulary/free-hand';
import { adjustArms, arms, feet, legs, pin, restOn } from '../../vocabulary/joints';
import type { Recipe, Step } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { handsOn, legsPointing, onSkin } from './aimed-limbs';

const THIGH_LENGTH_M = 0.44;
/** With the thigh upright and the shin along the floor. */
const KNEELING_KNEE_DEGREES = 93;

/** Keeps a standing body from swaying to balance its arms. */
export const hipsStill = pin('hips', { forward: 0.02 });

export const onRightFoot: Recipe = [right(feet({ out: 0.06, knee: 6 })), hipsStill, oneLeg];

export const holdingPoleBeside = holdingPole(0.35, 1.25, 0.45);

/** Kneeling with the hips `degrees` behind the knees. Negative is ahead of them. */
export function kneelingBack(degrees: number[]): Step {
  return legs({
    plumb: true,
    hip: degrees,
    knee: degrees.map((hip) => KNEELING_KNEE_DEGREES + hip),
    spread: 2,
    ankle: 60,
  });
}

export function onRightKnee(degreesBack: number[]): Recipe {
  return [right(kneelingBack(degreesBack)), pin('rightKnee'), restOn('rightKnee'), oneLeg, mat];
}

/** On all fours, rocking the hips `degrees` behind the knees while the hands stay put. */
export function rockingOnAllFours(degrees: number[]): Recipe {
  const handsAhead = degrees.map((hip) => 0.1 + THIGH_LENGTH_M * Math.sin(MathUtils.degToRad(hip)));
  return [allFours, kneelingBack(degrees), adjustArms({ forward: handsAhead })];
}

/** Level forearms, with the elbows `degrees` ahead of the shoulders. */
export function forearmsLevel(degrees: number[]): Step {
  return arms({
    plumb: true,
    raise: degrees,
    elbow: degrees.map((raise) => 90 - raise),
    turn: 80,
    hand: 'flat',
  });
}

/** Flat hands that slide along the floor if `forward` has keyframes. */
export function palmsOnFloor(forward: Value, out = 0.24): Recipe {
  return palmsDown({ from: 'room', out, forward, stay: false });
}

/** Propping up a body that leans back, `forward` being negative. */
export function palmsBehind(forward: number): Recipe {
  return [
    palmsOnFloor(forward, 0.34),
    adjustArms({ fingers: { out: 1, forward: -0.3 }, elbowToward: { up: 0.5, forward: -1 } }),
  ];
}

export const armsWideOnFloor = arms({ raise: 88, plane: 98, elbow: 4, rotate: 80, hand: 'flat' });

/** The left ankle across a right thigh that is raised `degrees` from hanging straight down. */
export function figureFourLeg(degrees: number[]): Recipe {
  return [
    left(
      legs({ plumb: true, hip: degrees.map((hip) => hip + 23), spread: 30, rotate: 84, knee: 118 }),
    ),
    oneLeg,
  ];
}

/** Sitting with the knee dropped out to the side and the sole facing in. */
export const kneesDroppedOut = legsPointing(
  { out: 0.85, up: 0.12, forward: 0.5 },
  { out: -0.4, up: -0.08, forward: 0.17 },
);

/** Both hands round one shin, just below the knee. */
export function huggingKnee(side: Side): Step {
  return handsOn(onSkin(side, 'shin', 'front', 0.2), {
    out: 0.035,
    palm: 'in',
    wrist: 30,
    flare: 65,
    protract: 12,
  });
}

/** Both hands round the back of one thigh. */
export function holdingThigh(side: Side): Step {
  return handsOn(onSkin(side, 'thigh', 'back', 0.65), {
    out: 0.07,
    forward: -0.03,
    palm: 'in',
    wrist: 25,
    flare: 60,
    protract: 15,
  });
}

export const leftArmOverhead = left(
  arms({ raise: [160, 172], plane: 85, rotate: 80, elbow: [12, 30], hand: 'flat' }),
);

export const leftArmToCeiling = left(
  arms({ raise: 95, plane: 100, rotate: 60, elbow: 4, hand: 'flat' }),
);
