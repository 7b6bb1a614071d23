import { footStraps } from '../../gear/bands';
import { bendsTo, form, moves } from '../../vocabulary/form';
import { arms, camera, feet, hands, lean, legs, pin, spine, tip } from '../../vocabulary/joints';
import {
  palmOnMedicineBall,
  palmsAt,
  plankAt,
  plankBottom,
  plankTop,
  pushUp,
} from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, cycle, phases } from '../../vocabulary/timing';
import { medicineBallUnderHand } from './push-up-props';

const spidermanPushUp: Recipe = [
  pushUp,
  tip([0, 14]),
  left(
    legs({
      spread: [0, 108],
      rotate: [0, 75, 85],
      knee: [0, 125],
      ankle: [-4, 10],
      toes: [66, 0, 0],
    }),
  ),
  form(bendsTo('elbow', 90), bendsTo('knee', 90)),
  camera(42, 18),
];

/** The hips roll to let the right leg through, while the shoulders stay level. */
const grasshopperPushUp: Recipe = [
  plankTop,
  pin('hips', { up: [0.47, 0.46, 0.3], forward: [0.82, 0.8, 0.86] }),
  lean({ pitch: [72, 84, 91], spin: [0, 40, 55] }),
  spine({ twist: [0, -36, -50] }),
  left(feet({ out: 0.11, forward: -0.15, heel: 70 })),
  right(
    legs({
      hip: [0, 85, 88],
      spread: [0, -6, -26],
      rotate: [0, 14, 0],
      knee: [0, 100, 4],
      toes: [70, 0, 0],
    }),
  ),
  form(bendsTo('elbow', 90), moves('rightAnkle', 0.8)),
  camera(48, 20),
];

/** A push-up followed by another move at the top, to each side in turn. */
const pushUpThen = (finish: Recipe): Recipe => [
  plankTop,
  phases([], plankBottom, [], finish),
  cycle(2.2),
  bothSides,
];

const reachToCeiling: Recipe = [
  lean({ pitch: 62, spin: 86, yaw: -8 }),
  legs({ spread: -2, toes: 10 }),
  left(arms({ raise: 100, plane: 90, elbow: 5, hand: 'flat' })),
];

const tapShoulder = left(
  hands({
    from: 'chest',
    out: -0.15,
    forward: 0.1,
    hand: 'relaxed',
    palm: 'back',
    elbowToward: { out: 0.3, up: -0.7, forward: 1 },
  }),
);

const overBall = (pitchDegrees: number, side: typeof left): Recipe => [
  plankAt(pitchDegrees),
  side(palmOnMedicineBall),
];

const inStraps = (chestHeight: number, pitchDegrees: number): Recipe => [
  pin('chest', { up: chestHeight, forward: 1.3 }),
  lean({ pitch: pitchDegrees }),
  legs({ ankle: 45 }),
];

export const movements: Movements = {
  'spiderman-push-up': [spidermanPushUp, bothSides],
  'grasshopper-push-up': [grasshopperPushUp, bothSides],
  't-push-up': [pushUpThen(reachToCeiling), camera(40)],
  'shoulder-tap-push-up': [pushUpThen(tapShoulder), camera(30)],
  'side-to-side-push-up': [
    plankAt([74, 84, 84, 84]),
    lean({ yaw: [0, 7, 0, -7] }),
    pin('toes', { left: 0 }),
    palmsAt({ out: 0.52, fingers: { out: 0.5, forward: 1 }, flare: 55 }),
    cycle(2.8),
    camera(22, 12),
  ],
  'medicine-ball-crossover-push-up': [
    plankAt(71.7),
    palmsAt({ out: 0.38 }),
    phases(
      overBall(81, left),
      overBall(71.7, left),
      [],
      overBall(71.7, right),
      overBall(81, right),
    ),
    medicineBallUnderHand,
    camera(22, 12),
  ],
  'atomic-push-up': [
    plankTop,
    phases(inStraps(0.595, 81), inStraps(0.24, 95), inStraps(0.595, 81), [
      inStraps(0.595, 100),
      legs({ plumb: true, hip: 28, knee: 130, ankle: 45 }),
    ]),
    cycle(2.6),
    footStraps,
    form(bendsTo('elbow', 90), bendsTo('hip', 100)),
    camera(58, 6),
  ],
};
