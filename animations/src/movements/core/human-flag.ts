import { station } from '../../gear/gear';
import { disc, rod } from '../../gear/shapes';
import { point, UP } from '../../space';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { camera, hands, lean, legs, pin, spine } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { hold } from '../../vocabulary/timing';

const POLE_FORWARD_M = 1.1;

const tallPole = station('pole', () => [
  rod(point(0, 0, POLE_FORWARD_M), point(0, 2.05, POLE_FORWARD_M), 0.02, 'frame'),
  disc(point(0, 0.012, POLE_FORWARD_M), UP, 0.2, 0.024),
]);

export const movements: Movements = {
  'human-flag': [
    lean({ pitch: [66, 88], spin: 90 }),
    spine({ side: [-22, 0] }),
    pin('chest', { left: 0, up: 1.2, forward: 0.45 }),
    legs({ spread: -2, ankle: 40 }),
    left(
      hands({ from: 'room', up: 1.72, forward: POLE_FORWARD_M, thumb: 'down', elbowToward: 'out' }),
    ),
    right(
      hands({ from: 'room', up: 0.68, forward: POLE_FORWARD_M, thumb: 'up', elbowToward: 'out' }),
    ),
    tallPole,
    hold,
    form(bendsTo('lean', 85), keeps('elbow', 0, 30), keeps('hip', 0, 10)),
    camera(80, 8),
  ],
};
