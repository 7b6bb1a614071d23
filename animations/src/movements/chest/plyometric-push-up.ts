import type { HandPlace } from '../../body/pose';
import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { palmsDown } from '../../vocabulary/floor-positions';
import { adjustLegs, arms, camera, lean, legs, travel } from '../../vocabulary/joints';
import {
  BOTTOM_PITCH_DEGREES,
  palmsAt,
  plankAt,
  plankBottom,
  plankTop,
} from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, phases } from '../../vocabulary/timing';
import { handBlocks } from './push-up-props';

const handsInFlight = (place: HandPlace = {}): Recipe =>
  palmsDown({ out: 0.3, forward: 0.08, reachUp: -0.95, stay: false, ...place });
const airborne: Recipe = [plankAt(62), handsInFlight()];
const landing: Recipe = [plankAt(75), palmsAt()];

/** From the bottom, through the given phases in the air, to a soft landing. */
const explosivePushUp = (...flight: Recipe[]): Recipe => [
  plankTop,
  phases(plankBottom, plankTop, ...flight, landing),
  cycle(1.7),
];

const clap: Recipe = [
  plankAt(59),
  handsInFlight({
    out: 0.015,
    forward: 0.16,
    reachUp: -0.78,
    palm: 'in',
    fingers: { up: -1, forward: 1 },
  }),
];

const flying = (raise: number, heightM: number): Recipe => [
  plankAt(82),
  legs({ hip: -5, ankle: 25 }),
  arms({ raise, plane: 12, elbow: 12, turn: 80, hand: 'flat' }),
  travel({ up: heightM }),
];

const onBenchAt = (pitchDegrees: number): Recipe => [
  plankAt(pitchDegrees),
  palmsAt({ up: BENCH_TOP_M, forward: 1.18 }),
];
const betweenBlocks = (pitchDegrees: number): Recipe => [
  plankAt(pitchDegrees),
  palmsAt({ out: 0.27, flare: 30 }),
];

export const movements: Movements = {
  'plyometric-push-up': explosivePushUp(airborne),
  'clap-push-up': [explosivePushUp(clap, [airborne, lean({ pitch: 65 })]), camera(40)],
  'incline-plyometric-push-up': [
    plankTop,
    phases(
      onBenchAt(66),
      onBenchAt(48.9),
      [plankAt(42), handsInFlight({ forward: 0.28 })],
      onBenchAt(56),
    ),
    adjustLegs({ toes: 50 }),
    cycle(1.7),
    benchUnder('hands', 'across'),
  ],
  'depth-push-up': [
    plankTop,
    phases(
      [plankAt(69), palmsAt({ out: 0.48, up: 0.1 })],
      [plankAt(63), handsInFlight({ out: 0.33 })],
      betweenBlocks(73),
      betweenBlocks(BOTTOM_PITCH_DEGREES),
    ),
    handBlocks,
    camera(30, 12),
  ],
  'superman-push-up': [explosivePushUp(flying(168, 0.38), flying(115, 0.36)), camera(58, 4)],
};
