import { SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { onJoint } from '../../body/trunk';
import { load, prop } from '../../gear/gear';
import { box, rod, tube } from '../../gear/shapes';
import { about, DOWN, LEFT, moved, point, towards, turned, UP } from '../../space';
import { arms, camera, lean, restOn } from '../../vocabulary/joints';
import { walk } from '../../vocabulary/leg-actions';
import type { Movements } from '../../vocabulary/recipe';
import { wave } from '../../vocabulary/timing';
import { walkUphill } from './gaits';
import { hill, LEVEL_DECK, slopeOf, treadmill } from './ground';

const STEEP_DECK = slopeOf(9);
const TRAIL = slopeOf(12);

const rucksack = load('rucksack', ({ body }) => {
  const { chest } = body.trunk;
  const shoulderStraps = [-1, 1].map((side) => {
    const path = [
      point(side * 0.09, 0.03, -0.14),
      point(side * 0.11, 0.105, -0.04),
      point(side * 0.12, 0.06, 0.06),
      point(side * 0.13, -0.08, 0.135),
      point(side * 0.17, -0.22, 0.06),
      point(side * 0.15, -0.32, -0.14),
    ];
    return tube(
      path.map((offset) => onJoint(chest, offset)),
      0.014,
      'cord',
    );
  });
  const pack = box(
    onJoint(chest, point(0, -0.14, -0.21)),
    [0.32, 0.46, 0.19],
    'pad',
    chest.rotation,
  );
  return [{ ...pack, rounding: 0.06 }, ...shoulderStraps];
});

const TREKKING_POLE_M = 1.18;

/** Each pole trails from the hand to where its tip meets the trail. */
const trekkingPoles = prop('trekking poles', ({ body }) =>
  SIDES.map((side) => {
    const grip = gripOf(body.arms[side]);
    const tilt = about(LEFT, -TRAIL.degrees);
    const height = moved(grip, DOWN, TRAIL.height).dot(turned(UP, tilt));
    const trailing = Math.sqrt(Math.max(0, TREKKING_POLE_M ** 2 - height ** 2));
    const spike = moved(grip, turned(point(0, -height, -trailing), tilt));
    return rod(moved(grip, towards(spike, grip), 0.07), spike, 0.01, 'trim');
  }),
);

export const movements: Movements = {
  walking: [walk, camera(62)],
  'treadmill-walking': [
    walk,
    restOn(['feet', LEVEL_DECK.height]),
    treadmill(LEVEL_DECK),
    camera(75),
  ],
  'incline-treadmill-walking': [walkUphill(STEEP_DECK), treadmill(STEEP_DECK), camera(112)],
  hiking: [
    walkUphill(TRAIL),
    arms({ raise: wave(20, 18, 0.5), out: 0.31, elbow: wave(68, 8, 0.5) }),
    trekkingPoles,
    hill(TRAIL),
    camera(76),
  ],
  rucking: [walk, lean({ pitch: 7 }), rucksack, camera(70)],
};
