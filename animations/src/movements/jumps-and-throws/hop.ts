import { form, getsAbove, keeps, moves } from '../../vocabulary/form';
import { arms, camera, feet, legs, pin, travel } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, strides, wave } from '../../vocabulary/timing';
import { onLeftLeg } from './jump-phases';

function bounce(heightM: number): Recipe {
  return [
    feet({ out: 0.11, knee: [26, 8, 6, 6, 8], heel: [8, 34, 30, 30, 30] }),
    travel({ up: [0, 0, heightM * 0.8, heightM, heightM * 0.8, 0] }),
    arms({ raise: wave(2, 14, 0.45), elbow: 85, out: 0.27 }),
    cycle(0.66),
    form(keeps('knee', 0, 35), moves('leftAnkle', heightM)),
    camera(112),
  ];
}

const powerSkip: Recipe = [
  legs({
    plumb: true,
    hip: [-8, -4, 6, -10, 55, 98, 75, 22, 22, -4],
    knee: [6, 8, 24, 35, 95, 100, 75, 22, 40, 8],
    ankle: [36, 24, -14, 10, 0, -5, 0, 0, -18, 26],
  }),
  arms({ raise: wave(25, 75), elbow: 80, out: 0.27 }),
  pin('hips'),
  travel({ up: [0.26, 0.14, 0, 0, 0.12, 0.26, 0.14, 0, 0, 0.12] }),
  strides(1.7),
  form(getsAbove('leftKnee', 'hips'), getsAbove('leftHand', 'head')),
];

export const movements: Movements = {
  'pogo-jump': bounce(0.13),
  'single-leg-hop': [bounce(0.1), onLeftLeg],
  'power-skip': [powerSkip, camera(68)],
};
