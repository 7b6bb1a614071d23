import { landmark } from '../../body/landmarks';
import { extent } from '../../figure/regions';
import { prop } from '../../gear/gear';
import { sphere } from '../../gear/shapes';
import { wall } from '../../gear/supports';
import { BACK, between, point } from '../../space';
import { form, getsAbove, keeps } from '../../vocabulary/form';
import { armsCrossed, armsForward } from '../../vocabulary/holds';
import { arms, camera, feet, lean, legs, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneLeg, right } from '../../vocabulary/sides';
import { atEnd, hold } from '../../vocabulary/timing';

const holdsParallel: Recipe = [hold, form(getsAbove('knees', 'hips', -0.08))];

const wallSit: Recipe = [
  feet({ out: 0.14, forward: 0.44 }),
  pin('hips', { up: [0.76, 0.53] }),
  lean({ pitch: -3 }),
  armsCrossed,
  wall('behind', 'trunk'),
  holdsParallel,
  camera(58),
];

const WALL_BALL_RADIUS_M = 0.27;

/** The ball rolls between the back and the wall, so it drops half as far as the hips. */
const ballOnWall: Recipe = [
  prop('stability_ball on a wall', ({ body, start }) => {
    const height = between(landmark(start, 'hips'), landmark(body, 'hips')).y + 0.1;
    const behind = extent(start, 'trunk', BACK) + WALL_BALL_RADIUS_M - 0.03;
    return [sphere(point(0, height, -behind), WALL_BALL_RADIUS_M, 'ball')];
  }),
  wall('behind', 'trunk', WALL_BALL_RADIUS_M * 2 - 0.03),
];

export const movements: Movements = {
  'wall-sit': wallSit,
  'single-leg-wall-sit': [
    wallSit,
    atEnd,
    right(legs({ plumb: true, hip: 91, knee: [88, 4] })),
    oneLeg,
  ],
  'squat-hold': [squat(36, 116), armsForward, holdsParallel],
  'horse-stance': [
    squat(10, 100),
    stance(0.9, 36),
    arms({ raise: -35, elbow: 105, turn: -80, out: 0.25 }),
    holdsParallel,
    camera(25),
  ],
  'stability-ball-wall-squat': [
    feet({ out: 0.17, forward: 0.36, toeOut: 12, knee: [10, 100] }),
    pin('hips'),
    lean({ pitch: -3 }),
    armsCrossed,
    ballOnWall,
    form(getsAbove('knees', 'hips', -0.08), keeps('lean', 0, 10)),
    camera(68),
  ],
};
