import { band, bandThrough } from '../../gear/bands';
import { flatBenchShapes } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { station } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import { chestOnBench, seated } from '../../vocabulary/bench-positions';
import { sideLying } from '../../vocabulary/floor-positions';
import {
  bendsTo,
  form,
  getsAbove,
  keeps,
  moves,
  staysStill,
  straightensTo,
} from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, arms, camera, feet, lean, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { headCushion } from './postures';

const ABOUT_A_STILL_ELBOW = form(
  keeps('elbow', 80, 100),
  staysStill('leftElbow'),
  moves('leftHand', 0.25),
);

/** The left forearm swings round an elbow that stays at the side. */
export const rotationAtSide = (from: number, to: number): Recipe => [
  left(arms({ raise: 14, plane: 35, elbow: 86, rotate: [from, to] })),
  loadIn('left'),
  ABOUT_A_STILL_ELBOW,
];

/** The same with the elbow out at shoulder height. */
const rotationAtShoulder = (from: number, to: number): Recipe => [
  left(arms({ raise: 88, plane: 86, elbow: 90, rotate: [from, to] })),
  loadIn('left'),
  ABOUT_A_STILL_ELBOW,
];

const standingRotation: Recipe = [rotationAtSide(-50, 58), otherHandOnHip, camera(160, 26)];
const raisedRotation: Recipe = [rotationAtShoulder(-5, 88), otherHandOnHip, camera(120)];

const elbowOnKnee: Recipe = [
  seated,
  lean({ pitch: 2 }),
  spine({ bend: 14, side: 6 }),
  left(feet({ out: 0.3, up: 0.45, forward: 0.36, toeOut: 35 })),
  right(feet({ out: 0.32, forward: 0.42, toeOut: 25 })),
  station('bench', () => flatBenchShapes(point(0.17, 0.45, 0.2), 1.1, point(0.62, 0, 0.78), 0.34)),
];

const wRaise: Recipe = [
  arms({
    raise: [80, 42, 42],
    plane: [0, 45, 92],
    elbow: [8, 80, 100],
    rotate: [0, 20, 82],
    protract: [10, -14],
  }),
  form(straightensTo('elbow'), bendsTo('elbow', 90), getsAbove('hands', 'elbows', 0.2)),
];

export const movements: Movements = {
  'cable-external-rotation': [standingRotation, cable('right', 'level')],
  'band-external-rotation': [standingRotation, band('right', 'level')],
  'side-lying-dumbbell-external-rotation': [
    sideLying,
    headCushion(0),
    rotationAtSide(-35, 65),
    dumbbells,
    camera(300, 38),
  ],
  'cable-90-90-external-rotation': [
    raisedRotation,
    cable('front', 1.2, 'handles', point(0, 0, 0.3)),
  ],
  'band-90-90-external-rotation': [raisedRotation, band('front', 1.35)],
  'seated-dumbbell-external-rotation': [
    elbowOnKnee,
    rotationAtShoulder(-55, 45),
    left(adjustArms({ plumb: true, raise: 92, plane: 35 })),
    dumbbells,
    camera(105, 15),
  ],
  'band-no-money': [
    arms({ raise: 12, plane: 50, elbow: 88, rotate: [-12, 58], turn: -80, protract: [0, -8] }),
    bandThrough('leftHand', 'rightHand'),
    ABOUT_A_STILL_ELBOW,
    camera(160, 28),
  ],
  'band-w-raise': [wRaise, band('front', 1.35), camera(140)],
  'prone-dumbbell-external-rotation': [
    chestOnBench(0),
    rotationAtShoulder(0, 88),
    dumbbells,
    camera(105, 26),
  ],
};
