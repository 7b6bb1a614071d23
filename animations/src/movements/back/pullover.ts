import type { Vector3 } from 'three';
import { OUTWARD, SIDES } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { lowest } from '../../figure/regions';
import { lightBarbell } from '../../gear/bars';
import { benchUnder, flatBenchShapes, PAD_GIVE_M } from '../../gear/benches';
import { cable, weightStack } from '../../gear/cables';
import { load, station } from '../../gear/gear';
import { offSkin } from '../../gear/segments';
import { beams, disc, post, rod, tube } from '../../gear/shapes';
import { ezBar } from '../../gear/specialty-bars';
import { danglingDumbbell, kettlebellByHorns } from '../../gear/two-hand-weights';
import { FORWARD, LEFT, point } from '../../space';
import { bridgedOnBall, onBench, onDeclineBench } from '../../vocabulary/bench-positions';
import { kneesUp, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { adjustArms, arms, camera, feet, lean, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { reversed } from '../../vocabulary/timing';

/** From over the chest to in line with the trunk. */
const pullover: Recipe = [
  arms({ raise: [78, 162], elbow: [16, 28], rotate: -20, turn: 70 }),
  form(keeps('elbow', 5, 40), bendsTo('shoulder', 145)),
  camera(78, 20),
];

const dumbbellPullover: Recipe = [pullover, danglingDumbbell];

/** For a trunk that slopes down to the hips, where the arms must go farther to come level. */
const chestHighPullover: Recipe = [dumbbellPullover, adjustArms({ raise: [88, 172] })];

/** Only the upper back is on the bench, and the hips hang below it. */
const acrossBench: Recipe = [
  lean({ pitch: -70 }),
  spine({ bend: -12 }),
  pin('chest', { up: 0.55, forward: -0.45 }),
  feet({ out: 0.2, forward: 0.48, toeOut: 12 }),
  benchUnder('ribs', 'across'),
];

/** A flat bench under a body that lies face up, ending `length` metres from the hips. */
const benchEndingAt = (length: number): Step =>
  station('bench', ({ start }) =>
    flatBenchShapes(point(0, lowest(start, 'ribs') + PAD_GIVE_M, 0.08 - length / 2), length + 0.16),
  );

/** A crank on each side turns about the shoulders, carrying the elbow pads and the bar. */
const pulloverMachine = load(
  'machine pullover',
  ({ body, start, progress }) => {
    const axle = landmark(start, 'chest');
    const bar = landmark(body, 'hands');
    const cranks = SIDES.map((side) => {
      const outside = (spot: Vector3): Vector3 => spot.clone().setX(OUTWARD[side] * 0.42);
      const pad = offSkin(body, { segment: 'upperArm', face: 'back', along: 0.9 }, side, 0.035);
      const column = outside(axle).setZ(axle.z - 0.35);
      return [
        disc(pad, LEFT, 0.05, 0.15, 'pad'),
        rod(pad, outside(pad), 0.014),
        ...tube([outside(axle), outside(pad), outside(bar), bar], 0.017, 'trim'),
        disc(outside(axle), LEFT, 0.06, 0.05, 'trim'),
        ...beams(outside(axle), column, column.clone().setX(0)),
        ...post(column, 0.25, FORWARD),
      ];
    });
    return [...cranks, weightStack(point(0, 1.4, axle.z - 0.42), LEFT, progress * 0.35)];
  },
  { isBar: true },
);

export const movements: Movements = {
  'dumbbell-pullover': [onBench(), dumbbellPullover],
  'machine-pullover': [
    onBench(78),
    arms({ raise: [152, 2], out: 0.24, elbow: [70, 66], turn: 80 }),
    pulloverMachine,
    form(bendsTo('shoulder', 140), straightensTo('shoulder'), keeps('elbow', 55, 95)),
    camera(106, 8),
  ],
  'cross-bench-dumbbell-pullover': [acrossBench, chestHighPullover],
  'decline-dumbbell-pullover': [onDeclineBench, dumbbellPullover, adjustArms({ raise: [62, 150] })],
  'stability-ball-dumbbell-pullover': [bridgedOnBall, chestHighPullover],
  'barbell-pullover': [onBench(), pullover, lightBarbell, camera(62, 20)],
  'bent-arm-ez-bar-pullover': [
    onBench(),
    benchEndingAt(0.74),
    arms({ raise: [16, 158], out: 0.17, elbow: [102, 80, 88], turn: 80 }),
    ezBar,
    form(keeps('elbow', 75, 105), bendsTo('shoulder', 145)),
    camera(66, 20),
  ],
  'kettlebell-pullover': [
    supine,
    kneesUp,
    pullover,
    adjustArms({ raise: [78, 152] }),
    kettlebellByHorns,
  ],
  'lying-cable-pullover': [
    onBench(),
    pullover,
    reversed,
    cable('behind', 0.3, 'bar'),
    camera(70, 20),
  ],
};
