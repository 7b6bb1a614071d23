import { landmark } from '../../body/landmarks';
import { bandUnderFeet } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { benchUnder } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { also, load } from '../../gear/gear';
import { dumbbells, plateShapes } from '../../gear/hand-weights';
import { disc, rod } from '../../gear/shapes';
import { DOWN, LEFT, moved, point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { sideDumbbells } from '../../vocabulary/carried-loads';
import { kneeling } from '../../vocabulary/floor-positions';
import { form, getsAbove, moves, staysStill } from '../../vocabulary/form';
import { gripWidth, overhand, underhand } from '../../vocabulary/holds';
import {
  adjustArms,
  adjustLegs,
  arms,
  camera,
  feet,
  hands,
  lean,
  neck,
  pin,
  spine,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { atStart, lasting } from '../../vocabulary/timing';

const ONLY_THE_WRISTS_MOVE = form(staysStill('leftElbow'), moves('leftHand', 0.06));

/** Seated and leaning in, with the wrists just past the knees. */
export const forearmsOnThighs: Recipe = [
  seated,
  feet({ out: 0.17, forward: 0.42 }),
  lean({ pitch: 20 }),
  spine({ bend: 12 }),
  neck({ bend: -10 }),
  arms({ plumb: true, raise: 2, elbow: 86, out: 0.16 }),
  camera(62, 14),
];

const forearmsOnBench: Recipe = [
  kneeling,
  adjustLegs({ hip: 28, knee: 121 }),
  lean({ pitch: 38 }),
  neck({ bend: -12 }),
  arms({ plumb: true, raise: 22, elbow: 68, out: 0.18 }),
  benchUnder('forearms', 'across', point(0, 0, -0.05)),
  camera(58, 16),
];

const palmsUpCurl: Recipe = [underhand, adjustArms({ wrist: [-34, 62] }), ONLY_THE_WRISTS_MOVE];
const palmsDownCurl: Recipe = [overhand, adjustArms({ wrist: [62, -32] }), ONLY_THE_WRISTS_MOVE];
const wristCurl: Recipe = [forearmsOnThighs, palmsUpCurl];
const reverseWristCurl: Recipe = [forearmsOnThighs, palmsDownCurl];
const lowPulley: Recipe = [cable('front', 'low', 'bar'), camera(75, 14)];

/** The cord shortens as the weight is wound up. */
const wristRoller = load('wrist roller', ({ start, progress }) => {
  const centre = landmark(start, 'hands');
  const weight = moved(centre, DOWN, 0.9 - 0.6 * progress);
  return [
    disc(centre, LEFT, 0.024, 0.48, 'trim'),
    rod(centre, weight, 0.006, 'cord'),
    plateShapes(weight, LEFT, 0.12),
  ];
});

export const movements: Movements = {
  'behind-the-back-barbell-wrist-curl': [
    arms({ raise: -17, out: 0.27, elbow: 4, turn: 85, wrist: [4, 68] }),
    lightBarbell,
    ONLY_THE_WRISTS_MOVE,
    camera(128),
  ],
  'barbell-wrist-curl': [wristCurl, lightBarbell, camera(48, 18)],
  'dumbbell-wrist-curl': [wristCurl, gripWidth(0.36), dumbbells],
  'cable-wrist-curl': [wristCurl, lowPulley],
  'barbell-wrist-curl-over-bench': [forearmsOnBench, palmsUpCurl, lightBarbell],
  'standing-dumbbell-wrist-curl': [
    sideDumbbells,
    adjustArms({ raise: 18, wrist: [-10, 66] }),
    ONLY_THE_WRISTS_MOVE,
    camera(20),
  ],
  // `also` leaves the hands free to open, where a bar as the load would keep them fists.
  'barbell-finger-curl': [
    wristCurl,
    adjustArms({ thumb: 'out', wrist: [-48, -5], hand: [0.4, 1] }),
    also(lightBarbell),
    camera(48, 18),
  ],
  'band-wrist-curl': [
    wristCurl,
    right(atStart, adjustArms({ turn: 40, wrist: 0, hand: 'relaxed' })),
    loadIn('left'),
    bandUnderFeet,
  ],
  'barbell-reverse-wrist-curl': [reverseWristCurl, lightBarbell, camera(48, 18)],
  'dumbbell-reverse-wrist-curl': [reverseWristCurl, gripWidth(0.36), dumbbells],
  'cable-reverse-wrist-curl': [reverseWristCurl, lowPulley],
  'wrist-roller': [
    hands({ out: 0.15, up: -0.12, forward: 0.6, thumb: 'in', flare: 45 }),
    left(adjustArms({ wrist: [45, -20, 45, -20] })),
    right(adjustArms({ wrist: [-20, 45, -20, 45] })),
    pin('hips'),
    wristRoller,
    lasting(2.8),
    form(staysStill('hands'), getsAbove('hands', 'waist', 0.1)),
    camera(55),
  ],
};
