import { highPlank, palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { arms, camera, feet, lean, neck, pin, spine, travel } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, frozenAt, phases } from '../../vocabulary/timing';

const crouch: Recipe = [
  feet({ out: 0.2, toeOut: 22, heel: 48 }),
  pin('hips', { up: 0.52, forward: -0.08 }),
  lean({ pitch: 72 }),
  spine({ bend: 22 }),
  neck({ bend: -25 }),
  palmsDown({ from: 'room', out: 0.17, forward: 0.55 }),
];
const halfSquat: Recipe = [
  squat(45),
  frozenAt(0.6),
  arms({ plumb: true, raise: 25, hand: 'relaxed' }),
];
const plank: Recipe = [highPlank, gripWidth(0.34), pin('hands', { forward: 0.55 })];
const leap: Recipe = [
  feet({ out: 0.18, heel: 30 }),
  arms({ raise: 165, plane: 20, hand: 'flat' }),
  travel({ up: 0.18 }),
];

export const movements: Movements = {
  burpee: [
    phases(halfSquat, crouch, plank, plank, crouch, halfSquat, leap),
    cycle(2.6),
    form(bendsTo('lean', 65), getsAbove('hands', 'head', 0.3)),
    camera(62),
  ],
};
