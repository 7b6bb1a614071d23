import { bandUnderFeet } from '../../gear/bands';
import { lightBarbell, smithMachine } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { heldAt, load } from '../../gear/gear';
import { dumbbells, kettlebellShapes } from '../../gear/hand-weights';
import { ezBar } from '../../gear/specialty-bars';
import { DOWN, LEFT } from '../../space';
import { allow, bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, camera, hands } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** `gap` is the room that the load needs in front of the body. */
const uprightRow = (widthM: number, gap = 0.02): Recipe => [
  hands({
    out: widthM / 2,
    up: [-0.72, -0.17],
    forward: [0.12 + gap, 0.17 + gap, 0.17 + gap],
    thumb: 'in',
    elbowToward: { out: 1, up: [0, 0.7, 0.7], forward: [-0.5, -0.5, -0.1] },
    wrist: [0, 12],
    shrug: [0, 4],
  }),
  form(straightensTo('elbow'), getsAbove('elbows', 'shoulders', -0.08)),
  camera(30, 14),
];

/** With no bar to hold them level, close hands follow the forearms. */
const handsTilting = adjustArms({ thumb: { out: -1, up: [0, 0.4] } });

const plumbKettlebell = load('kettlebell hanging', (view) =>
  kettlebellShapes(heldAt(view), LEFT, DOWN),
);

const monkeyRow: Recipe = [
  hands({
    out: [0.3, 0.31],
    up: [-0.72, -0.3],
    forward: 0.03,
    thumb: 'forward',
    elbowToward: { out: 1, forward: -0.5 },
    wrist: [0, -25],
    shrug: [0, 10],
  }),
  form(straightensTo('elbow'), bendsTo('elbow', 100)),
  camera(25, 14),
];

export const movements: Movements = {
  'barbell-upright-row': [uprightRow(0.5), lightBarbell],
  'cable-upright-row': [uprightRow(0.5), cable('front', 'low', 'bar'), camera(55, 14)],
  'dumbbell-upright-row': [uprightRow(0.46, 0.06), dumbbells],
  'ez-bar-upright-row': [
    uprightRow(0.38, 0.03),
    ezBar,
    // The bends angle the hands inward, but the check measures the wrists against a straight bar.
    allow('wrist', 70),
  ],
  'wide-grip-barbell-upright-row': [uprightRow(0.8), lightBarbell],
  'smith-machine-upright-row': [uprightRow(0.5), adjustArms({ forward: 0.18 }), smithMachine],
  'kettlebell-upright-row': [uprightRow(0.1, 0.07), handsTilting, plumbKettlebell],
  'band-upright-row': [uprightRow(0.36), handsTilting, bandUnderFeet],
  'single-arm-dumbbell-upright-row': [uprightRow(0.46, 0.06), dumbbells, otherHandOnHip],
  'dumbbell-monkey-row': [monkeyRow, dumbbells],
};
