import type { Direction, HandPlace } from '../../body/pose';
import { rings } from '../../gear/bands';
import { without } from '../../gear/gear';
import { rackedBar } from '../../gear/handholds';
import { bendsTo, form, getsAbove } from '../../vocabulary/form';
import { adjustArms, camera, feet, lean, legs, pin, spine } from '../../vocabulary/joints';
import { hanging } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { lasting, phases } from '../../vocabulary/timing';
import { footInBand } from './assisted-pull-up';

const JUMPING_BAR_M = 1.95;

/** The hands keep their spot, so placing them from the shoulders places the body. */
function stage(place: HandPlace, pitchDegrees: number, hip: number, knee = 4): Recipe {
  return [
    adjustArms({ out: 0.3, reachUp: undefined, stay: true, ...place }),
    lean({ pitch: pitchDegrees }),
    legs({ hip, knee, ankle: 30, spread: -2 }),
  ];
}

const ELBOWS_AHEAD = { out: 1, up: -0.2, forward: 0.6 };
const ELBOWS_DOWN = { out: 0.6, up: -1, forward: 0 };
const ELBOWS_BACK = { out: 0.45, up: -0.2, forward: -1 };

const hang = stage({ forward: 0.03, reachUp: 0.995, elbowToward: ELBOWS_AHEAD }, 0, 8);
const halfway = stage({ forward: 0.27, up: 0.3, elbowToward: ELBOWS_DOWN }, -14, 20);
const highPull = stage(
  { forward: 0.26, up: -0.1, elbowToward: { ...ELBOWS_DOWN, forward: -0.5 } },
  -12,
  30,
);
const overBar = stage({ forward: 0, up: -0.28, elbowToward: ELBOWS_BACK }, 45, 68);
const onTopOfBar = stage({ forward: -0.04, reachUp: -0.995, elbowToward: ELBOWS_BACK }, 22, 18);

const arch: Recipe = [
  stage({ forward: -0.2, reachUp: 0.995, elbowToward: ELBOWS_AHEAD }, 16, -16, 35),
  spine({ bend: -22 }),
];
const hollow: Recipe = [
  stage({ forward: 0.38, reachUp: 0.98, elbowToward: ELBOWS_DOWN }, -42, 48),
  spine({ bend: 12 }),
];
const hipsToHands = stage({ forward: 0.45, up: 0.06, elbowToward: ELBOWS_DOWN }, -52, 14);

// On rings the palms face each other, and the body passes between the hands.
const palmsIn = (thumb: Direction): Step => adjustArms({ out: 0.28, thumb });
const ringHang: Recipe = [hang, palmsIn('back')];
const ringPull: Recipe = [highPull, palmsIn({ up: 1, forward: -0.4 })];
const ringDip: Recipe = [
  stage({ forward: 0.03, up: -0.27, elbowToward: ELBOWS_BACK }, 32, 45),
  palmsIn({ up: 0.5, forward: 1 }),
];
const ringSupport: Recipe = [
  stage({ forward: 0, reachUp: -0.995, elbowToward: ELBOWS_BACK }, 4, 10),
  palmsIn('forward'),
];

const throughStages = (...stages: Recipe[]): Recipe => [
  hanging,
  phases(...stages),
  rackedBar,
  lasting(2.6),
  form(getsAbove('hands', 'head', 0.3), getsAbove('hips', 'hands'), bendsTo('elbow', 100)),
  camera(124, 6),
];

const ringsForBar: Recipe = [without('station'), rings];
const barMuscleUp = throughStages(hang, halfway, highPull, overBar, onTopOfBar);
const dipped: Recipe = [hang, feet({ forward: 0.04 })];

export const movements: Movements = {
  'muscle-up': barMuscleUp,
  'ring-muscle-up': [
    throughStages(
      ringHang,
      [halfway, palmsIn({ up: 0.3, forward: -1 })],
      ringPull,
      ringDip,
      ringSupport,
    ),
    ringsForBar,
  ],
  'band-assisted-muscle-up': [barMuscleUp, footInBand, camera(55, 4)],
  'kipping-bar-muscle-up': throughStages(arch, hollow, hipsToHands, overBar, onTopOfBar),
  'kipping-ring-muscle-up': [
    throughStages(
      [arch, palmsIn('back')],
      [hollow, palmsIn({ up: 0.5, forward: -1 })],
      [hipsToHands, palmsIn({ up: 0.7, forward: -0.7 })],
      ringDip,
      ringSupport,
    ),
    ringsForBar,
  ],
  'jumping-muscle-up': [
    throughStages(dipped, halfway, highPull, overBar, onTopOfBar),
    pin('leftHand', { up: JUMPING_BAR_M }),
  ],
};
