import type { Value } from '../../body/pose';
import { cable } from '../../gear/cables';
import { prop } from '../../gear/gear';
import { post, rod, sphere } from '../../gear/shapes';
import { FORWARD, point } from '../../space';
import { sideLying } from '../../vocabulary/floor-positions';
import { camera, feet, hands, neck, pin, spine } from '../../vocabulary/joints';
import type { Recipe, Step } from '../../vocabulary/recipe';
import { oneLeg, right } from '../../vocabulary/sides';

/** Nearly side on, which shows both the line of the back and the muscles behind. A barbell's plates would hide them. */
export const fromBehindTheSide = camera(114);

/** Straight arms with the palms facing the legs. */
export const handsBesideLegs = hands({ out: 0.32, reachUp: -1, palm: 'in' });

/** Both hands hang together, in front of the thighs when upright and between the knees when low. */
export const handsBetweenLegs = (over: Value): Step =>
  hands({ out: 0.05, reachUp: -1, over, thumb: 'in', flare: 60 });

/** The weight is over the right foot, so that the left leg is free to work. */
export const onRightLeg: Recipe = [right(feet({ out: 0.07, knee: 5 })), pin('hips'), oneLeg];

/** The hands hold the uprights of the tower whose low cable is on the left ankle. */
export const holdingAnkleCableTower: Recipe = [
  hands({ from: 'room', out: 0.19, up: 1.22, forward: 0.66, palm: 'in' }),
  cable('front', 'low', 'ankle', point(-0.11, 0, -0.42)),
];

/** Both hands on a rail that stands on the figure's right, where its post hides nothing. */
export function holdingRail(forward = 0.4, up = 1.12): Recipe {
  const corner = point(-0.42, up, forward);
  return [
    hands({ from: 'room', out: 0.24, up, forward, thumb: 'in' }),
    prop('rail', () => [
      rod(corner, point(0.34, up, forward), 0.017, 'trim'),
      post(corner, 0.2, FORWARD),
    ]),
  ];
}

const PRESSED_BALL_RADIUS_M = 0.27;

/** A stability ball under the hips, `forward` metres ahead of zero. */
export function ballAt(forward: number): Step {
  return prop('stability_ball', () => [
    sphere(point(0, PRESSED_BALL_RADIUS_M, forward), PRESSED_BALL_RADIUS_M, 'ball'),
  ]);
}

/** On the right side, with the head propped on that hand. */
export const restingOnSide: Recipe = [
  sideLying,
  spine({ side: 22 }),
  neck({ side: 4 }),
  right(
    hands({
      from: 'head',
      out: 0.09,
      up: 0.03,
      hand: 'relaxed',
      palm: 'in',
      elbowToward: { out: 0.8, up: 0.6, forward: 1 },
    }),
  ),
];
