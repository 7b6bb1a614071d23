import { MathUtils } from 'three';
import { OUTWARD } from '../../body/body';
import { load } from '../../gear/gear';
import { dumbbellShapes } from '../../gear/hand-weights';
import { FORWARD, point } from '../../space';
import { feetApart, palmsDown } from '../../vocabulary/floor-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { camera, hands, lean, restOn, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';
import { bothSides, cycle, phases } from '../../vocabulary/timing';
import { onHands } from './plank-parts';

const DRAG = { outM: 0.24, upM: 0.064, forwardM: 1.06 };

/** It lies on the floor, and slides only while a hand is on it. */
const draggedDumbbell = load('dumbbell dragged', ({ body, bodies, progress }) => {
  // The second half of the loop is the first in mirror image.
  const side = bodies.indexOf(body) < bodies.length / 2 ? 'left' : 'right';
  const dragged = MathUtils.clamp(MathUtils.inverseLerp(1 / 3, 2 / 3, progress), 0, 1);
  const out = MathUtils.lerp(-DRAG.outM, DRAG.outM, dragged);
  return dumbbellShapes(point(OUTWARD[side] * out, DRAG.upM, DRAG.forwardM), FORWARD);
});

const onDumbbellAt = (out: number): Recipe =>
  left(
    hands({
      from: 'room',
      out,
      up: DRAG.upM,
      forward: DRAG.forwardM,
      thumb: 'forward',
      protract: 16,
    }),
  );

const pullThrough: Recipe = [
  onHands,
  feetApart,
  restOn('feet'),
  lean({ pitch: 72.5 }),
  spine({ bend: 0 }),
  palmsDown({ from: 'room', out: 0.2, forward: 1.38, stay: false }),
  phases(
    [],
    [onDumbbellAt(-DRAG.outM), lean({ pitch: 75 }), spine({ twist: -18 })],
    onDumbbellAt(DRAG.outM),
  ),
  cycle(1.6),
  bothSides,
  draggedDumbbell,
  form(moves('leftHand', 0.4), staysStill('hips'), keeps('hip', 0, 15)),
  camera(58, 2),
];

export const movements: Movements = {
  'dumbbell-plank-pull-through': pullThrough,
};
