import type { Vector3 } from 'three';
import { gripOf, thumbOf } from '../../body/hand';
import { heldAt, load, loadedArms, prop } from '../../gear/gear';
import { landmine, landmineShapes } from '../../gear/landmine';
import { beams, crossFoot, disc, onFloor, rod, tube } from '../../gear/shapes';
import type { Shape } from '../../gear/shapes';
import { footPlates } from '../../gear/supports';
import { DOWN, LEFT, moved, point, towards } from '../../space';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { otherHandOnKnee } from '../../vocabulary/free-hand';
import { neutralGrip } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, camera } from '../../vocabulary/joints';
import { bentOver, stance } from '../../vocabulary/positions';
import { hangingRow } from '../../vocabulary/pulls';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { neutralHangingRow, rightForearmOnThigh, splitHinge, wideHangingRow } from './row-actions';

const PIVOT_BEHIND_M = 1.35;
const HANDLE_RISE_M = 0.11;
const PLATFORM_M = 0.1;

/** A bar hinged on the floor that passes through `held`, with its plates just beyond. */
function loadedBarShapes(held: Vector3, pivot: Vector3): Shape[] {
  const along = towards(pivot, held);
  return [
    ...landmineShapes(moved(held, along, 0.42), pivot, 0.15),
    disc(moved(held, along, 0.22), along, 0.17, 0.05),
  ];
}

/** Straddled, with a handle that rises from the bar to each hand. */
const tBar = (name: string): Step =>
  load(name, (view) => {
    const hook = moved(heldAt(view), DOWN, HANDLE_RISE_M);
    const handles = loadedArms(view).map((arm) => {
      const ends = [-0.07, 0.07].map((along) => moved(gripOf(arm), thumbOf(arm), along));
      return tube([...ends, hook], 0.014, 'trim');
    });
    return [loadedBarShapes(hook, point(0, 0.06, -PIVOT_BEHIND_M)), ...handles];
  });

const landmineBeside = load('landmine beside', (view) =>
  loadedBarShapes(heldAt(view), point(heldAt(view, view.start).x, 0.06, -PIVOT_BEHIND_M)),
);

/** The lever forks round the pad's post. */
const chestSupportedLever = load('machine chest-supported t-bar', (view) => {
  const pivot = point(0, 0.08, -0.25);
  const along = towards(pivot, heldAt(view));
  const crossing = moved(heldAt(view), along.clone().cross(LEFT), -0.16);
  const nose = moved(crossing, along, 0.3);
  const forks = [-0.07, 0.07].map((across) =>
    beams(moved(pivot, LEFT, across), moved(crossing, LEFT, across)),
  );
  const handles = loadedArms(view).map((arm) => {
    const ends = [-0.07, 0.07].map((offset) => moved(gripOf(arm), thumbOf(arm), offset));
    return tube([...ends, crossing.clone().setX(ends[1].x), crossing], 0.015, 'trim');
  });
  return [
    ...forks,
    ...handles,
    rod(crossing, moved(nose, along, 0.14), 0.024),
    disc(nose, along, 0.17, 0.07),
    disc(pivot, LEFT, 0.05, 0.22, 'trim'),
    beams(onFloor(pivot), onFloor(point(0, 0, 0.35))),
  ];
});

const overTBar: Recipe = [bentOver(54, 40), stance(0.5, 14), camera(116, 20)];
const closeTBarRow: Recipe = [
  overTBar,
  hangingRow,
  neutralGrip,
  adjustArms({ out: 0.08, forward: [0.06, -0.06], reachUp: [-0.995, -0.42] }),
];

export const movements: Movements = {
  't-bar-row': [closeTBarRow, tBar('landmine t-bar')],
  'chest-supported-t-bar-row': [
    chestOnBench(42),
    hangingRow,
    adjustArms({ out: 0.32, forward: [0.2, 0], reachUp: [-0.995, -0.44] }),
    chestSupportedLever,
    camera(108, 20),
  ],
  'machine-t-bar-row': [
    closeTBarRow,
    adjustLegs({ up: PLATFORM_M }),
    footPlates,
    tBar('machine t-bar'),
    prop('machine base', () => [
      beams(onFloor(point(0, 0, -PIVOT_BEHIND_M)), onFloor(point(0, 0, 0.07))),
      crossFoot(point(0, 0, 0.07), 0.3),
    ]),
  ],
  'wide-grip-t-bar-row': [
    overTBar,
    wideHangingRow(0.74),
    adjustArms({ forward: [0.08, -0.04], reachUp: [-0.995, -0.36] }),
    tBar('landmine t-bar'),
  ],
  'meadows-row': [
    splitHinge(66, 48),
    wideHangingRow(0.62),
    rightForearmOnThigh,
    landmine('left'),
    camera(128, 24),
  ],
  'single-arm-landmine-row': [
    bentOver(58, 40),
    neutralHangingRow,
    adjustArms({ out: 0.32, reachUp: [-0.995, -0.44] }),
    otherHandOnKnee,
    landmineBeside,
    camera(116, 20),
  ],
};
