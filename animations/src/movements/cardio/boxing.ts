import { SIDES } from '../../body/body';
import { gripOf, knucklesOf } from '../../body/hand';
import { load, prop } from '../../gear/gear';
import { disc, rod, sphere } from '../../gear/shapes';
import { between, moved, point, UP } from '../../space';
import { bendsTo, form, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, feet, hands, lean, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { cycle, phases } from '../../vocabulary/timing';

const BAG_RADIUS_M = 0.18;
const GLOVE_RADIUS_M = 0.075;

const fistsByChin = hands({
  from: 'chest',
  out: 0.12,
  up: 0.1,
  forward: 0.27,
  turn: -15,
  elbowToward: { out: 0.25, up: -1 },
});
const punch = hands({
  from: 'room',
  up: 1.46,
  forward: 0.985,
  turn: 45,
  protract: 14,
  elbowToward: { out: 1, up: -1 },
});

/** Turns the hips and then the chest to the left, with the eyes staying on the target. */
function bodyTurn(hips: number, chest: number): Recipe {
  return [
    lean({ pitch: 7, spin: hips }),
    spine({ bend: 6, twist: chest - hips }),
    neck({ twist: -chest }),
  ];
}

const guard: Recipe = [
  left(feet({ out: 0.13, forward: 0.26, toeOut: -15, knee: 26 })),
  right(feet({ out: 0.17, forward: -0.28, toeOut: 35, heel: 14, knee: 26 })),
  pin('hips', { forward: 0.02 }),
  bodyTurn(-28, -22),
  fistsByChin,
];
const jab: Recipe = [guard, bodyTurn(-35, -52), left(punch)];
const cross: Recipe = [
  guard,
  bodyTurn(8, 42),
  pin('hips', { forward: 0.07 }),
  right(punch, adjustLegs({ out: 0.24, forward: -0.31, toeOut: 5, heel: 38 })),
];

const jabAndCross: Recipe = [
  phases(guard, jab, guard, cross, guard),
  cycle(1.4),
  form(straightensTo('elbow', 35), bendsTo('elbow', 120), bendsTo('spine', 25)),
];

const gloves = load('gloves', ({ body }) =>
  SIDES.map((side) => {
    const arm = body.arms[side];
    return [
      sphere(between(arm.end, gripOf(arm), 0.85), GLOVE_RADIUS_M, 'band'),
      disc(arm.end, knucklesOf(arm), 0.048, 0.09, 'band'),
    ];
  }),
);

const heavyBag = prop('heavy bag', ({ bounds }) => {
  const centre = point(0, 1.25, bounds.max.z + BAG_RADIUS_M);
  const hook = moved(centre, UP, 0.85);
  const chains = [-0.15, 0.15].map((offset) => rod(point(0, 0.5, offset).add(centre), hook, 0.007));
  return [
    { ...disc(centre, UP, BAG_RADIUS_M, 1.05, 'pad'), rounding: 0.05 },
    chains,
    disc(hook, UP, 0.07, 0.03, 'trim'),
  ];
});

export const movements: Movements = {
  'shadow-boxing': [jabAndCross, camera(-48)],
  'heavy-bag-boxing': [jabAndCross, gloves, heavyBag, camera(-68)],
};
