import { kneeRollerFrame } from '../../gear/angled-benches';
import { band } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { ezBar } from '../../gear/specialty-bars';
import { danglingDumbbell, kettlebellByHorns } from '../../gear/two-hand-weights';
import { point } from '../../space';
import { onBench } from '../../vocabulary/bench-positions';
import { onFloorKneesUp } from '../../vocabulary/floor-positions';
import { bendsTo, form, FULL_PUSH, staysStill, straightensTo } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import { tuckedPress } from '../../vocabulary/presses';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, cycle, frozenAt, phases } from '../../vocabulary/timing';

const STILL_ELBOWS = form(
  bendsTo('elbow', 90),
  straightensTo('elbow'),
  staysStill('leftElbow', 0.12),
);

/** The upper arms stand `tilt` degrees past square to the trunk, towards the head. */
const lyingExtension = (tilt: number, bend: number): Recipe => [
  arms({ raise: 86 + tilt, elbow: [8, bend], turn: 80, out: 0.17 }),
  STILL_ELBOWS,
  camera(56, 18),
];
/** The upper arms stay near upright on any bench, and the bar stops at the forehead. */
const skullCrusher = (inclineDegrees: number): Recipe => [
  onBench(inclineDegrees),
  lyingExtension(inclineDegrees * 0.8, 113 - inclineDegrees * 0.3),
];
const dumbbellsBesideHead: Recipe = [
  neutralGrip,
  adjustArms({ out: 0.2, elbow: [8, 122] }),
  dumbbells,
];

const behindHead = (raise: number, elbow: number): Recipe =>
  arms({ raise, elbow, turn: 80, out: 0.17 });
const barOnChest: Recipe = [
  tuckedPress,
  gripWidth(0.34),
  adjustArms({ forward: [0.17, 0.03], elbowToward: { out: 0.5, up: -1, forward: -0.3 } }),
];
const pulloverAndPress: Recipe = [
  skullCrusher(0),
  phases(
    behindHead(160, 85),
    behindHead(115, 95),
    behindHead(55, 118),
    [barOnChest, atStart],
    [barOnChest, frozenAt(0.5)],
    [barOnChest, atEnd],
  ),
  form(bendsTo('shoulder', 145), straightensTo('elbow')),
];
const PULLOVER_EXTENSION = form(
  bendsTo('elbow', 70),
  straightensTo('elbow'),
  bendsTo('shoulder', 125),
);

const declineSkullCrusher: Recipe = [skullCrusher(-18), kneeRollerFrame];

export const movements: Movements = {
  'barbell-skull-crusher': [skullCrusher(0), lightBarbell],
  'ez-bar-skull-crusher': [skullCrusher(0), ezBar],
  'incline-ez-bar-skull-crusher': [skullCrusher(30), ezBar],
  'decline-ez-bar-skull-crusher': [declineSkullCrusher, ezBar, camera(62, 24)],
  'cable-skull-crusher': [
    skullCrusher(0),
    cable('behind', 0.35, 'bar', point(0, 0, -0.15)),
    camera(68, 14),
  ],
  'floor-skull-crusher': [
    onFloorKneesUp,
    lyingExtension(0, 108),
    adjustArms({ raise: [100, 118] }),
    ezBar,
    camera(62, 26),
  ],
  'behind-the-head-skull-crusher': [
    skullCrusher(0),
    adjustArms({ raise: [118, 134], elbow: [8, 92] }),
    ezBar,
  ],
  'ez-bar-pullover-and-press': [pulloverAndPress, ezBar],
  'dumbbell-skull-crusher': [skullCrusher(0), dumbbellsBesideHead],
  'incline-dumbbell-skull-crusher': [skullCrusher(30), dumbbellsBesideHead],
  'decline-dumbbell-skull-crusher': [declineSkullCrusher, dumbbellsBesideHead, camera(70, 20)],
  'dumbbell-floor-skull-crusher': [
    onFloorKneesUp,
    lyingExtension(4, 122),
    dumbbellsBesideHead,
    camera(70, 20),
  ],
  'band-skull-crusher': [skullCrusher(0), neutralGrip, band('behind', 0.25), camera(68, 14)],
  'kettlebell-skull-crusher': [
    onBench(0),
    lyingExtension(14, 98),
    kettlebellByHorns,
    camera(68, 14),
  ],
  'single-arm-dumbbell-skull-crusher': [skullCrusher(0), dumbbellsBesideHead, otherHandOnHip],
  'cross-body-dumbbell-triceps-extension': [
    skullCrusher(0),
    arms({ raise: 88, rotate: -88, elbow: [8, 100] }),
    dumbbells,
    otherHandOnHip,
    camera(35, 24),
  ],
  'rolling-dumbbell-triceps-extension': [
    skullCrusher(0),
    dumbbellsBesideHead,
    adjustArms({ raise: [90, 62, 135, 108], elbow: [8, 132, 118, 70], out: 0.23 }),
    cycle(2.4),
    PULLOVER_EXTENSION,
  ],
  'tate-press': [
    skullCrusher(0),
    arms({ raise: [80, 68], plane: [0, 34, 54], rotate: [-90, -61, -46], elbow: [8, 124] }),
    dumbbells,
    FULL_PUSH,
    camera(24, 26),
  ],
  'pjr-pullover': [
    skullCrusher(0),
    adjustArms({ raise: [92, 138], elbow: [8, 76] }),
    danglingDumbbell,
    PULLOVER_EXTENSION,
    camera(72, 18),
  ],
};
