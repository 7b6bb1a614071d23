import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { BENCH_TOP_M, flatBenchShapes } from '../../gear/benches';
import { load, loadedArms, station } from '../../gear/gear';
import { dumbbells, kettlebellShapes } from '../../gear/hand-weights';
import { post, tube } from '../../gear/shapes';
import { DOWN, FORWARD, LEFT, moved, point } from '../../space';
import { allFours, feetApart, highPlank, palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, staysStill } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import { bentOver, onOneLeg, stance } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { alternating, left, loadIn, right } from '../../vocabulary/sides';
import {
  neutralHangingRow,
  rightForearmOnThigh,
  splitHinge,
  underhandHangingRow,
} from './row-actions';

/** The height of the knuckles round the handle of a weight that stands on the floor. */
const KNUCKLES_UP_M = { dumbbell: 0.028, kettlebell: 0.21 };

const leftArmRow: Recipe = [left(neutralHangingRow), loadIn('left'), dumbbells, camera(112, 22)];
const twoArmRow: Recipe = [bentOver(60), neutralHangingRow];

/** The bells hang straight down however the forearms slope. */
const danglingKettlebells: Recipe = [
  adjustArms({ thumb: 'forward' }),
  load('kettlebell dangling', (view) =>
    loadedArms(view).map((arm) => kettlebellShapes(gripOf(arm), FORWARD, DOWN)),
  ),
];

const benchAt = (sideways: number, forward: number): Step =>
  station('bench', () => flatBenchShapes(point(sideways, BENCH_TOP_M + 0.005, forward), 1.25));

const kneelingOnBench = (knee: 'leftKnee' | 'rightKnee'): Recipe => [
  allFours,
  spine({ bend: -6 }),
  pin('hips'),
  restOn([knee, BENCH_TOP_M], ['rightHand', BENCH_TOP_M]),
];

const handOnBench = (pitchDegrees: number, knee: number): Recipe => [
  bentOver(pitchDegrees, knee),
  stance(0.32),
  pin('hips', { forward: -0.18 }),
  right(palmsDown({ from: 'room', out: 0.2, up: BENCH_TOP_M, forward: 0.5 })),
  station('bench across', () => flatBenchShapes(point(-0.55, BENCH_TOP_M, 0.52), 1.1, LEFT)),
];

const krocRow: Recipe = [
  splitHinge(56),
  lean({ pitch: [64, 52] }),
  spine({ twist: [-12, 16] }),
  right(hands({ from: 'room', out: 0.24, up: 0.86, forward: 0.64, thumb: 'in' })),
  station('rack rail', ({ start }) => {
    const ends = [-0.3, 0.2].map((along) => moved(landmark(start, 'rightHand'), LEFT, along));
    return [tube(ends, 0.018, 'trim'), ...ends.map((end) => post(end, 0.2, FORWARD))];
  }),
  leftArmRow,
  left(adjustArms({ out: 0.31, forward: [0.04, -0.13] })),
];

const renegadeRow = (knucklesUp: number): Recipe => [
  highPlank,
  feetApart,
  neutralHangingRow,
  adjustArms({ thumb: 'forward', wrist: 12 }),
  restOn('rightFoot', ['rightHand', knucklesUp]),
  alternating,
  form(bendsTo('elbow', 85), staysStill('hips'), keeps('hip', 0, 15)),
  camera(68, 26),
];

export const movements: Movements = {
  'single-arm-dumbbell-row': [
    kneelingOnBench('rightKnee'),
    left(feet({ out: 0.24, forward: -0.08, toeOut: 14 })),
    benchAt(-0.17, 0.12),
    leftArmRow,
  ],
  'three-point-dumbbell-row': [handOnBench(76, 34), leftArmRow, left(gripWidth(0.58))],
  'kroc-row': krocRow,
  'dead-stop-dumbbell-row': [
    handOnBench(86, 63),
    spine({ twist: [-10, 0] }),
    leftArmRow,
    left(adjustArms({ out: 0.31, thumb: 'forward', forward: [0.04, -0.1] })),
  ],
  'single-arm-kettlebell-row': [
    splitHinge(66, 48),
    leftArmRow,
    danglingKettlebells,
    gripWidth(0.58),
    rightForearmOnThigh,
  ],
  'bird-dog-row': [
    kneelingOnBench('leftKnee'),
    left(adjustLegs({ spread: -7 })),
    right(legs({ plumb: true, hip: -88, ankle: 10 }), adjustArms({ out: 0.08 })),
    benchAt(0, 0.12),
    leftArmRow,
  ],
  'single-leg-dumbbell-row': [
    bentOver(78),
    onOneLeg(20),
    right(legs({ hip: 0, knee: 5 }), arms({ raise: 65, plane: 90, elbow: 10, hand: 'relaxed' })),
    leftArmRow,
  ],
  'bent-over-dumbbell-row': [twoArmRow, dumbbells],
  'underhand-dumbbell-row': [bentOver(60), underhandHangingRow, dumbbells],
  'double-kettlebell-row': [twoArmRow, gripWidth(0.6), danglingKettlebells],
  'alternating-dumbbell-row': [twoArmRow, dumbbells, alternating],
  'kettlebell-gorilla-row': [
    bentOver(68, 52),
    stance(0.8, 26),
    pin('hips', { forward: -0.24 }),
    neutralHangingRow,
    adjustArms({
      out: [0.12, 0.15, 0.24],
      forward: [0.04, 0.03, -0.02],
      reachUp: [-0.995, -0.28],
      wrist: 12,
    }),
    danglingKettlebells,
    alternating,
    camera(66, 28),
  ],
  'dumbbell-renegade-row': [renegadeRow(KNUCKLES_UP_M.dumbbell), dumbbells],
  'kettlebell-renegade-row': [renegadeRow(KNUCKLES_UP_M.kettlebell), danglingKettlebells],
};
