import { OUTWARD, SIDES } from '../../body/body';
import type { Body, Side } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { extent } from '../../figure/regions';
import { station } from '../../gear/gear';
import { box } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { wall } from '../../gear/supports';
import { FORWARD, point } from '../../space';
import { form, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import { arms, camera, hands, lean, neck, pin, spine } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';
import { hipsStill } from './stretch-positions';

const DOOR_HEIGHT_M = 2.05;
const JAMB_DEPTH_M = 0.06;

/** The end of a wall, `widthM` across, that the front of a raised forearm presses on. */
function jambShape(body: Body, side: Side, widthM: number): Shape {
  const centre = point(
    landmark(body, `${side}Elbow`).x + OUTWARD[side] * (widthM / 2 - 0.02),
    DOOR_HEIGHT_M / 2,
    extent(body, `${side}Forearm`, FORWARD) + JAMB_DEPTH_M / 2,
  );
  return box(centre, [widthM, DOOR_HEIGHT_M, JAMB_DEPTH_M], 'wall');
}

const wallEnd = station('wall end', ({ start }) => [jambShape(start, 'right', 0.4)]);

const doorway = station('doorway', ({ start }) => {
  const jambs = SIDES.map((side) => jambShape(start, side, 0.09));
  const { centre, halfSize } = jambs[0];
  return [
    jambs,
    box(
      point(0, DOOR_HEIGHT_M + 0.04, centre.z),
      [2 * (centre.x + halfSize.x), 0.09, JAMB_DEPTH_M],
      'wall',
    ),
  ];
});

const forearmsOnJambs = arms({
  raise: 90,
  plane: [86, 112],
  rotate: [86, 110],
  elbow: 90,
  palm: 'forward',
  hand: 'flat',
  protract: [0, -12],
});

export const movements: Movements = {
  'wall-chest-stretch': [
    right(forearmsOnJambs),
    left(handsOnHips),
    lean({ yaw: [0, 14] }),
    spine({ twist: [0, 14] }),
    neck({ twist: [0, 20] }),
    pin('rightElbow', { left: -0.5, forward: 0.04 }),
    wallEnd,
    loadIn('right'),
    hold,
    form(staysStill('rightHand', 0.03), moves('leftShoulder', 0.06)),
    camera(48),
  ],
  'wall-biceps-stretch': [
    right(
      arms({
        plumb: true,
        raise: 84,
        plane: 122,
        rotate: 60,
        palm: 'out',
        fingers: 'back',
        hand: 'flat',
      }),
    ),
    lean({ spin: [-8, 10] }),
    spine({ twist: [-6, 12] }),
    neck({ twist: [0, 25] }),
    pin('rightHand', { left: -0.74, forward: -0.36 }),
    wall('right', 'rightHand'),
    loadIn('right'),
    hold,
    form(staysStill('rightHand', 0.01), moves('leftShoulder', 0.1)),
    camera(6),
  ],
  'doorway-chest-stretch': [
    staggered,
    lean({ pitch: 0 }),
    forearmsOnJambs,
    pin('elbows', { up: 1.41 }),
    doorway,
    hold,
    form(staysStill('hands', 0.03), moves('chest', 0.12)),
    camera(26),
  ],
  'standing-chest-opener': [
    hipsStill,
    spine({ bend: [0, -12] }),
    hands({
      from: 'chest',
      out: 0.025,
      up: [-0.54, -0.52],
      forward: [-0.2, -0.5],
      palm: 'in',
      hand: 0.7,
      protract: [-6, -20],
      elbowToward: { out: 1, forward: -0.6 },
    }),
    hold,
    form(straightensTo('elbow'), moves('hands', 0.12)),
    camera(66),
  ],
};
