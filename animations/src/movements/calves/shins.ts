import type { Vector3 } from 'three';
import type { Body } from '../../body/body';
import { soleOf } from '../../body/leg';
import { bandShapes } from '../../gear/bands';
import { BENCH_TOP_M, flatBenchShapes } from '../../gear/benches';
import { load, station } from '../../gear/gear';
import { dumbbellShapes } from '../../gear/hand-weights';
import { box, disc, post, ring, rod, sphere, tube } from '../../gear/shapes';
import { wall } from '../../gear/supports';
import { FORWARD, LEFT, moved, point, turned, UP } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { palmsDown, sittingOnFloor } from '../../vocabulary/floor-positions';
import { form, getsAbove, moves, staysStill } from '../../vocabulary/form';
import { adjustLegs, camera, feet, hands, lean, legs, neck, pin } from '../../vocabulary/joints';
import { walk } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg } from '../../vocabulary/sides';

const toeLift: Recipe = [
  form(moves('leftToes', 0.08), staysStill('hips'), staysStill('leftKnee')),
  camera(58, 16),
];

/** A spot on the midline, measured from the middle of the left sole in the foot's own axes. */
function byFeet({ legs: { left: leg } }: Body, up: number, forward: number): Vector3 {
  return moved(soleOf(leg), turned(point(0, up, forward), leg.tip)).setX(0);
}

const legsAlongBench: Recipe = [
  pin('hips', { up: 0.52 }),
  lean({ pitch: -16 }),
  neck({ bend: 14 }),
  legs({ plumb: true, hip: 90, knee: 2, ankle: [42, -16] }),
  hands({ from: 'knee', out: 0.02, up: 0.12, forward: -0.2, hand: 'relaxed', palm: 'down' }),
  station('bench', () => flatBenchShapes(point(0, BENCH_TOP_M, 0.2), 1.05, FORWARD, 0.36)),
  toeLift,
];

/** One bar lies over the insteps and one under the soles, and the plate hangs beyond them. */
const tibBar = load('tib bar', ({ body }) => [
  disc(byFeet(body, 0.085, 0.03), LEFT, 0.026, 0.38, 'pad'),
  disc(byFeet(body, -0.022, -0.04), LEFT, 0.02, 0.38, 'trim'),
  tube(
    [
      byFeet(body, 0.085, 0.03),
      byFeet(body, -0.022, -0.04),
      byFeet(body, -0.03, 0.03),
      byFeet(body, -0.2, 0.03),
    ],
    0.018,
  ),
  disc(byFeet(body, -0.1, 0.03), turned(UP, body.legs.left.tip), 0.13, 0.04),
]);

const clampedDumbbell = load('dumbbell between feet', ({ body }) =>
  dumbbellShapes(byFeet(body, -0.02, 0.06), turned(UP, body.legs.left.tip)),
);

const tibialisMachine = load('machine tibialis', ({ body, start }) => {
  const pivot = byFeet(start, -0.03, -0.11);
  const horn = byFeet(body, 0, 0.27);
  return [
    box(byFeet(body, -0.012, 0.05), [0.46, 0.024, 0.42], 'trim', body.legs.left.tip),
    disc(byFeet(body, 0.075, 0.06), LEFT, 0.035, 0.42, 'pad'),
    rod(byFeet(body, 0, 0.06), byFeet(body, 0.075, 0.06), 0.015),
    rod(horn, byFeet(body, 0.16, 0.27), 0.022),
    rod(horn, byFeet(body, 0.05, 0.27), 0.1, 'iron'),
    disc(pivot, LEFT, 0.02, 0.56, 'steel'),
    ...[-0.27, 0.27].map((sideways) => post(moved(pivot, LEFT, sideways), 0.22, FORWARD)),
  ];
});

const bandOverFoot = load(
  'band over foot',
  ({
    body: {
      legs: { left: leg },
    },
  }) => {
    const forefoot = moved(soleOf(leg), turned(point(0, 0.022, 0.055), leg.tip));
    const anchor = point(forefoot.x, 0.14, 1.55);
    return [
      ring(forefoot, turned(FORWARD, leg.tip), 0.045, 0.022, 'band'),
      bandShapes(forefoot, anchor),
      sphere(anchor, 0.042, 'band'),
      post(moved(anchor, UP, 0.3)),
    ];
  },
);

const bandDorsiflexion: Recipe = [
  sittingOnFloor,
  lean({ pitch: -22 }),
  neck({ bend: 18 }),
  palmsDown({ from: 'room', out: 0.3, forward: -0.42, fingers: { out: 1, forward: -1 } }),
  adjustLegs({ hip: 91 }),
  left(adjustLegs({ ankle: [42, -18] })),
  oneLeg,
  bandOverFoot,
  toeLift,
  camera(72, 24),
];

const heelWalk: Recipe = [
  walk,
  legs({ plumb: true, hip: [23, 11, 0, 26], knee: [3, 3, 3, 28], ankle: [-16, -24, -28, -28] }),
  lean({ pitch: 9 }),
  form(moves('leftAnkle', 0.3), getsAbove('toes', 'ankles', -0.01)),
  camera(72, 4),
];

export const movements: Movements = {
  'tibialis-raise': [
    feet({ forward: 0.36, knee: 4, tilt: [0, 38] }),
    pin('hips'),
    lean({ pitch: 4 }),
    wall('behind', 'seat'),
    toeLift,
    camera(70, 6),
  ],
  'tib-bar-raise': [legsAlongBench, tibBar],
  'machine-tibialis-raise': [
    seated,
    feet({ out: 0.12, up: 0.2, forward: 0.62, toeOut: 3, tilt: [-16, 34] }),
    hands({ from: 'knee', up: 0.08, forward: -0.16, hand: 'relaxed', palm: 'down' }),
    tibialisMachine,
    toeLift,
    camera(66, 16),
  ],
  'dumbbell-tibialis-raise': [legsAlongBench, adjustLegs({ spread: -2.5 }), clampedDumbbell],
  'band-ankle-dorsiflexion': bandDorsiflexion,
  'heel-walk': heelWalk,
};
