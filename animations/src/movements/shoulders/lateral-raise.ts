import { lowest } from '../../figure/regions';
import { bandUnderFeet } from '../../gear/bands';
import { chestPad, flatBenchShapes, trunkPadShape } from '../../gear/benches';
import { station } from '../../gear/gear';
import { danglingKettlebells, dumbbells, pinchedPlates } from '../../gear/hand-weights';
import { supportPole } from '../../gear/handholds';
import { landmine } from '../../gear/landmine';
import { leverHandles, leverPad } from '../../gear/machines';
import { post } from '../../gear/shapes';
import { about, DOWN, LEFT, moved, point } from '../../space';
import { lateralRaise } from '../../vocabulary/arm-actions';
import { onBench, onSideOnBench, seated } from '../../vocabulary/bench-positions';
import { bendsTo, form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, adjustLegs, arms, camera, lean, legs, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { cycle, hold } from '../../vocabulary/timing';
import { leaningAway } from './postures';

const sideRaise: Recipe = [lateralRaise, camera(28, 20)];
const dumbbellRaise: Recipe = [sideRaise, dumbbells];
const UP_TO_LEVEL = form(bendsTo('shoulder', 80));
const bentArms: Recipe = [adjustArms({ elbow: 90 }), UP_TO_LEVEL];

const luRaise: Recipe = [
  sideRaise,
  arms({ raise: [13, 96, 185], plane: 82, rotate: [0, 45, 100], turn: [0, -20, -60], elbow: 10 }),
  pinchedPlates,
  form(keeps('elbow', 0, 30), getsAbove('hands', 'head', 0.4)),
];

const poliquinRaise: Recipe = [
  dumbbellRaise,
  adjustArms({ raise: [13, 13, 88, 88], elbow: [14, 90, 90, 14] }),
  cycle(3.2),
  form(bendsTo('shoulder', 80), bendsTo('elbow', 85), straightensTo('elbow')),
];

/** For a body on its right side. */
const topArmRaise: Recipe = [
  left(lateralRaise),
  loadIn('left'),
  dumbbells,
  UP_TO_LEVEL,
  camera(70, 30),
];

const INCLINE_PITCH_DEGREES = 48;

const onSideOnIncline: Recipe = [
  lean({ pitch: INCLINE_PITCH_DEGREES, spin: 90 }),
  pin('hips', { up: 0.64 }),
  left(legs({ hip: 8, knee: 10, spread: -7 })),
  right(
    legs({ hip: 45, knee: 75, spread: -8 }),
    arms({ raise: 48, plane: -15, elbow: 90, rotate: -80, hand: 'relaxed' }),
  ),
  station('incline bench', ({ start }) => {
    const slope = about(LEFT, INCLINE_PITCH_DEGREES);
    const pad = trunkPadShape(start, 'front', [0.05, 0.85], slope);
    return [
      pad,
      post(moved(pad.centre, DOWN, 0.07)),
      flatBenchShapes(point(0, lowest(start, 'seat'), 0.05), 0.3),
    ];
  }),
];

/** From in front of the hips, so that a cable or bar clears the body. */
export const raiseFromAcross: Recipe = [
  sideRaise,
  adjustArms({ raise: [22, 28, 56, 88], plane: [-35, 42, 68, 76], rotate: [-45, -10] }),
];

export const movements: Movements = {
  'dumbbell-lateral-raise': dumbbellRaise,
  'machine-lateral-raise': [onBench(88), lateralRaise, bentArms, leverPad('upperArm', 'outer')],
  'seated-dumbbell-lateral-raise': [seated, dumbbellRaise],
  'chest-supported-lateral-raise': [
    seated,
    lean({ pitch: 20 }),
    adjustLegs({ out: 0.26, forward: 0.35, toeOut: 20 }),
    chestPad(0.1, 0.52),
    dumbbellRaise,
    adjustArms({ plumb: true, raise: [17, 88], plane: 86 }),
    camera(140),
  ],
  'bent-arm-lateral-raise': [dumbbellRaise, bentArms],
  'kettlebell-lateral-raise': [sideRaise, danglingKettlebells],
  'band-lateral-raise': [sideRaise, bandUnderFeet],
  'standing-machine-lateral-raise': [sideRaise, leverHandles('shoulder')],
  'lu-raise': luRaise,
  'dumbbell-crucifix-hold': [dumbbellRaise, adjustArms({ plane: 88, elbow: 8 }), hold],
  'dumbbell-poliquin-raise': poliquinRaise,
  'single-arm-dumbbell-lateral-raise': [dumbbellRaise, otherHandOnHip],
  'lean-away-dumbbell-lateral-raise': [
    dumbbellRaise,
    adjustArms({ raise: [18, 104] }),
    leaningAway,
    supportPole,
  ],
  'side-lying-dumbbell-lateral-raise': [onSideOnBench, topArmRaise],
  'incline-dumbbell-lateral-raise': [onSideOnIncline, topArmRaise],
  'landmine-lateral-raise': [
    raiseFromAcross,
    adjustArms({ raise: [26, 42, 76, 108], plane: [-40, 10, 42, 62], turn: 30 }),
    landmine('left'),
    otherHandOnHip,
    camera(22, 16),
  ],
};
