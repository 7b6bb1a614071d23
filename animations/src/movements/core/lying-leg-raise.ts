import { landmark } from '../../body/landmarks';
import { barbell } from '../../gear/bars';
import { BENCH_TOP_M, flatBenchShapes } from '../../gear/benches';
import { station } from '../../gear/gear';
import { point } from '../../space';
import { palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, moves, staysStill, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, hands, lean, legs, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating } from '../../vocabulary/sides';
import { bothSides, reversed, strides, wave } from '../../vocabulary/timing';
import { hipsTurning } from './hips-turning';
import {
  faceUp,
  holdingFlatBench,
  holdingSlantBoard,
  onShoulderBlades,
  straightLegs,
} from './lying-parts';

/** From `lowestDegrees` above level until the legs point up. */
function legRaise(lowestDegrees = 4): Recipe {
  return [
    straightLegs(lowestDegrees, 90),
    form(bendsTo('hip', 80), keeps('knee', 0, 10), staysStill('hips')),
  ];
}

const hoveringKick: Recipe = [
  faceUp,
  straightLegs(16),
  neck({ bend: 22 }),
  form(keeps('hip', 0, 40), keeps('knee', 0, 10), moves('leftAnkle', 0.2)),
];

const windshieldWiper: Recipe = [
  faceUp,
  onShoulderBlades,
  lean({ pitch: [-97, -90, -97] }),
  neck({ bend: [2, -10, 2] }),
  hipsTurning(-58, 58),
  legs({ hip: 84, spread: -2, knee: 4, ankle: 20 }),
  palmsDown({ from: 'room', out: 0.85, forward: -0.42, fingers: 'out', elbowToward: 'up' }),
  form(moves('ankles', 1.2), staysStill('chest'), keeps('knee', 0, 10)),
  camera(152, 36),
];

const floorWiper: Recipe = [
  faceUp,
  onShoulderBlades,
  lean({ pitch: [-90, -110] }),
  spine({ bend: [0, 18], side: [0, 8] }),
  hipsTurning(0, 28),
  legs({ hip: [5, 94], spread: -2, knee: 3, ankle: 25 }),
  hands({ out: 0.33, reachUp: 1, thumb: 'in', flare: 60 }),
  barbell,
  bothSides,
  form(bendsTo('hip', 85), keeps('elbow', 0, 20), staysStill('hands')),
  camera(42, 32),
];

const benchUnderShoulders = station('bench', ({ start }) =>
  flatBenchShapes(point(0, BENCH_TOP_M, landmark(start, 'chest').z + 0.15), 1.25),
);

const dragonFlag: Recipe = [
  faceUp,
  pin('chest', { up: [0.585, 0.565] }),
  lean({ pitch: [-158, -108] }),
  spine({ bend: [22, 10] }),
  neck({ bend: [52, 2] }),
  legs({ hip: -2, spread: -2, ankle: 35 }),
  hands({
    from: 'room',
    out: 0.165,
    up: 0.43,
    forward: -0.34,
    palm: 'in',
    elbowToward: { out: 0.35, up: 0.4, forward: 1 },
  }),
  benchUnderShoulders,
  form(keeps('hip', 0, 10), keeps('knee', 0, 10), moves('ankles', 0.8)),
  camera(98, 22),
];

export const movements: Movements = {
  'lying-leg-raise': [faceUp, legRaise()],
  'bench-leg-raise': [holdingFlatBench, legRaise(-2)],
  'decline-leg-raise': [holdingSlantBoard, legRaise(-16)],
  'lying-knee-raise': [
    faceUp,
    legs({ plumb: true, hip: [95, 202], knee: [3, 112], spread: -1, ankle: 25 }),
    form(bendsTo('hip', 105), straightensTo('knee', 10), staysStill('hips')),
  ],
  'alternating-lying-leg-raise': [faceUp, legRaise(), reversed, alternating, camera(96, 28)],
  'flutter-kick': [hoveringKick, straightLegs(...wave(16, 10)), strides(0.8)],
  'scissor-kick': [
    hoveringKick,
    adjustLegs({ hip: [108, 115, 108, 101], spread: [18, -14, 18, -14] }),
    strides(2),
    camera(42, 36),
  ],
  'lying-windshield-wiper': windshieldWiper,
  'barbell-floor-wiper': floorWiper,
  'dragon-flag': dragonFlag,
};
