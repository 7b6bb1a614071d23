import { OUTWARD, SIDES } from '../body/body';
import type { Body } from '../body/body';
import { gripOf } from '../body/hand';
import { valueAt } from '../body/keyframes';
import { landmark } from '../body/landmarks';
import type { Value } from '../body/pose';
import { lowest } from '../figure/regions';
import { rings } from '../gear/bands';
import { PAD_GIVE_M, PAD_THICKNESS_M } from '../gear/benches';
import { weightStack } from '../gear/cables';
import { load, without } from '../gear/gear';
import { beams, box, tube } from '../gear/shapes';
import { BACK, DOWN, FORWARD, LEFT, moved, point } from '../space';
import { FULL_PUSH } from './form';
import { adjustArms, lean, legs, pin } from './joints';
import { onDipBars } from './positions';
import type { Recipe } from './recipe';

export const uprightDip: Recipe = [
  onDipBars(),
  lean({ pitch: [4, 20] }),
  adjustArms({ forward: [-0.02, -0.14], reachUp: [-0.995, -0.54] }),
  FULL_PUSH,
];

/** Low enough to keep the straps short, so the knees stay bent. */
export const onRings: Recipe = [without('station'), pin('hands', { up: 0.85 }), rings];

/** A knee pad that rides up and down a weight tower. */
const assistPad = load('machine assisted dip', ({ body, start }) => {
  const kneeHeight = (posed: Body): number => lowest(posed, 'knees');
  const pad = landmark(start, 'knees').setY(kneeHeight(body) + PAD_GIVE_M - PAD_THICKNESS_M / 2);
  const carriage = moved(pad, DOWN, 0.055);
  const tower = point(0, 1.7, 0.72);
  return [
    box(moved(pad, BACK, 0.12), [0.44, PAD_THICKNESS_M, 0.46], 'pad'),
    beams(carriage, carriage.clone().setZ(tower.z - 0.08)),
    box(carriage.clone().setZ(tower.z - 0.06), [0.44, 0.14, 0.04], 'trim'),
    weightStack(tower, LEFT, kneeHeight(start) - kneeHeight(body)),
    ...SIDES.map((side) => {
      const grip = gripOf(start.arms[side]);
      const mount = point(OUTWARD[side] * 0.19, grip.y, tower.z);
      return tube([moved(grip, BACK, 0.14), moved(grip, FORWARD, 0.55), mount], 0.019, 'trim');
    }),
  ];
});

/** `hipDegrees` swings the thighs forward by as much as keeps the knees on one spot of the pad. */
export const onAssistMachine = (hipDegrees: Value): Recipe => [
  without('station'),
  legs({
    plumb: true,
    hip: hipDegrees,
    knee: [valueAt(hipDegrees, 0) + 92, valueAt(hipDegrees, 1) + 92],
    ankle: 40,
  }),
  assistPad,
];
