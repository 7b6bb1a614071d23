import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { point } from '../../space';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { adjustArms, adjustLegs, camera, hands, lean } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';

const squareToFront = [keeps('spine', 0, 5), staysStill('chest')];

const braced: Recipe = [stance(0.46), adjustLegs({ knee: 22 }), lean({ pitch: 6 })];

const pressOut: Recipe = [
  hands({ up: [-0.14, -0.08], forward: [0.24, 0.68], elbowToward: { out: 0.6, up: -1 } }),
  form(bendsTo('elbow', 100), straightensTo('elbow', 15), ...squareToFront),
  camera(42, 12),
];

const pressOverhead: Recipe = [
  pressOut,
  adjustArms({
    up: [-0.1, 0.32, 0.75],
    forward: [0.25, 0.3, 0.12],
    elbowToward: { out: 0.6, up: [-1, 0], forward: [0, 1] },
  }),
  camera(24, 8),
];

const sidePulley = cable('right', 'level', 'clasped', point(-0.25, 0, 0.15));

export const movements: Movements = {
  'cable-pallof-press': [braced, pressOut, sidePulley],
  'band-pallof-press': [braced, pressOut, band('right', 'level', 'clasped')],
  'half-kneeling-pallof-press': [halfKneeling, pressOut, sidePulley],
  'tall-kneeling-pallof-press': [kneeling, pressOut, sidePulley],
  'overhead-pallof-press': [
    braced,
    lean({ pitch: 2 }),
    pressOverhead,
    cable('right', 1.45, 'clasped', point(-0.25, 0, 0)),
  ],
  'pallof-hold': [
    braced,
    pressOut,
    adjustArms({ forward: [0.52, 0.68] }),
    sidePulley,
    hold,
    form(straightensTo('elbow', 15), ...squareToFront),
  ],
};
