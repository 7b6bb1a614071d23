import { kneeling, prone, sideLying, supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, getsAbove, moves, staysStill } from '../../vocabulary/form';
import { handsBehindHead } from '../../vocabulary/holds';
import {
  adjustLegs,
  arms,
  camera,
  hands,
  lean,
  legs,
  neck,
  restOn,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides, phases } from '../../vocabulary/timing';
import { armsWideOnFloor, leftArmToCeiling, palmsOnFloor } from './stretch-positions';

const onKneesAndRightHand: Recipe = [kneeling, palmsOnFloor(0.54, 0.2)];

/** The back of the left hand on the floor, `metres` past the midline. */
function leftHandThreaded(metres: number): Step {
  return left(
    hands({
      from: 'room',
      out: -metres,
      up: 0.07,
      forward: 0.34,
      palm: 'up',
      hand: 'relaxed',
      flare: 10,
    }),
  );
}

const threadTheNeedle: Recipe = [
  onKneesAndRightHand,
  phases(
    [lean({ pitch: 62 }), spine({ twist: 62 }), neck({ twist: 25 }), leftArmToCeiling],
    [
      lean({ pitch: 78 }),
      spine({ twist: 10 }),
      left(hands({ from: 'chest', out: 0.34, forward: 0.36, hand: 'flat', flare: 80 })),
    ],
    [lean({ pitch: 96 }), spine({ twist: -32 }), leftHandThreaded(0.18)],
    [
      lean({ pitch: 115 }),
      spine({ twist: -68 }),
      neck({ twist: -20, side: -12 }),
      leftHandThreaded(0.62),
    ],
  ),
  form(
    getsAbove('leftHand', 'chest', 0.6),
    getsAbove('knees', 'leftShoulder', -0.08),
    staysStill('hips'),
  ),
];

const openBook: Recipe = [
  sideLying,
  adjustLegs({ hip: 80, knee: 90 }),
  lean({ pitch: [86, 88] }),
  spine({ twist: [0, 72], side: [14, 0] }),
  neck({ twist: [0, 45], side: [-14, 0], bend: [0, -14] }),
  left(arms({ raise: 90, plane: [-34, 118], rotate: [0, 80], elbow: 4, hand: 'flat' })),
  right(arms({ raise: 90, plane: [-3, 74], rotate: [0, 70], elbow: 4, hand: 'flat' })),
  form(bendsTo('spine', 65), staysStill('knees'), moves('leftHand', 1.1)),
];

/** The pelvis rolls `degrees` to the left while the shoulders stay flat on the floor. */
function pelvisRolled(degrees: number[]): Recipe {
  return [lean({ spin: degrees }), spine({ twist: degrees.map((spin) => -spin) })];
}

/** On the back, where the pelvis rides up onto its side as it rolls. */
export function lyingTwist(degrees: number[]): Recipe {
  return [
    supine,
    armsWideOnFloor,
    pelvisRolled(degrees),
    restOn(['seat', -0.01], ['ribs', -0.01]),
    form(bendsTo('spine', 45), staysStill('shoulders', 0.07)),
  ];
}

const scorpion: Recipe = [
  prone,
  arms({ raise: 90, plane: 82, elbow: 4, hand: 'flat', palm: 'forward' }),
  pelvisRolled([0, 70]),
  lean({ pitch: [88, 97] }),
  neck({ bend: [-22, -32] }),
  left(legs({ hip: [0, -38], knee: [6, 95], spread: [0, -26], ankle: 50 })),
  right(adjustLegs({ hip: [-84, -85], rotate: [0, -45] })),
  bothSides,
  form(bendsTo('spine', 55), staysStill('shoulders', 0.08), moves('leftAnkle', 0.6)),
];

export const movements: Movements = {
  'thread-the-needle': [threadTheNeedle, camera(42, 20)],
  'open-book': [openBook, camera(-18, 30)],
  'quadruped-thoracic-rotation': [
    onKneesAndRightHand,
    lean({ pitch: [90, 78, 64] }),
    spine({ twist: [-38, 55] }),
    left(handsBehindHead),
    form(bendsTo('spine', 50), staysStill('hips'), getsAbove('leftElbow', 'head', 0.15)),
    camera(62, 22),
  ],
  'lower-trunk-rotation': [
    lyingTwist([-52, 52]),
    legs({ hip: 54, knee: 108, spread: -2, ankle: 42 }),
    camera(28, 30),
  ],
  'scorpion-stretch': [scorpion, camera(140, 32)],
};
