import { landmark } from '../../body/landmarks';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { load } from '../../gear/gear';
import { plateShapes } from '../../gear/hand-weights';
import { tube } from '../../gear/shapes';
import { DOWN, LEFT, moved, point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { palmsDown, prone, supine } from '../../vocabulary/floor-positions';
import { form, getsAbove } from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import {
  arms,
  camera,
  feet,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
} from '../../vocabulary/joints';
import { staggered, stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';
import {
  bandRoundHead,
  benchToShoulders,
  headbandShapes,
  holdingPlateOnHead,
  inNeckMachine,
  ONLY_THE_HEAD_MOVES,
} from './neck-setups';

const neckExtension: Recipe = [neck({ bend: [38, -22] }), ONLY_THE_HEAD_MOVES, camera(105, 12)];

const faceDownOnBench: Recipe = [
  prone,
  restOn(['trunk', 0.425]),
  legs({ plumb: true, hip: -87, knee: 6, ankle: 40 }),
  benchToShoulders(1.25),
  neckExtension,
  camera(72, 28),
];

const neckHarness = load('neck harness', ({ body }) => {
  const temples = [-0.1, 0.1].map((across) => onJoint(body.trunk.head, point(across, 0.035, 0)));
  const overCrown = [-0.06, 0.06].map((across) =>
    onJoint(body.trunk.head, point(across, 0.105, 0)),
  );
  const weight = moved(landmark(body, 'head'), DOWN, 0.52);
  return [
    headbandShapes(body),
    bandShapes(temples[0], ...overCrown, temples[1]),
    tube([temples[0], weight, temples[1]], 0.006, 'cord'),
    plateShapes(weight, LEFT, 0.13),
  ];
});

const neckBridge: Recipe = [
  supine,
  lean({ pitch: -96 }),
  spine({ bend: -34 }),
  neck({ bend: -42 }),
  pin('head', { forward: -0.62 }),
  restOn('head'),
  feet({ out: 0.17, forward: 0.42 }),
  palmsDown({
    from: 'room',
    out: 0.33,
    forward: -0.62,
    fingers: 'forward',
    elbowToward: { out: 0.3, up: 0.5, forward: 1 },
  }),
  hold,
  form(getsAbove('hips', 'head', 0.25), getsAbove('chest', 'head', 0.1)),
  camera(132, 24),
];

export const movements: Movements = {
  'plate-neck-extension': [faceDownOnBench, holdingPlateOnHead('back'), camera(38, 34)],
  'lying-neck-extension': [
    faceDownOnBench,
    arms({ raise: 12, plane: 90, elbow: 8, hand: 'relaxed' }),
  ],
  'neck-harness-extension': [
    seated,
    stance(0.56, 18),
    lean({ pitch: 36 }),
    hands({ from: 'knee', up: 0.08, forward: -0.02, hand: 'relaxed', palm: 'down', flare: 60 }),
    neckExtension,
    neckHarness,
    camera(72, 14),
  ],
  'machine-neck-extension': [inNeckMachine('back'), neckExtension],
  'band-neck-extension': [staggered, handsOnHips, neckExtension, bandRoundHead(0.9)],
  'neck-bridge': neckBridge,
};
