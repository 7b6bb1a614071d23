import { bandRoundBack, footStraps, rings, straps } from '../../gear/bands';
import { parallettes } from '../../gear/handholds';
import { ballUnder, wall } from '../../gear/supports';
import { palmsDown } from '../../vocabulary/floor-positions';
import { FULL_PUSH } from '../../vocabulary/form';
import { gripWidth, overhand } from '../../vocabulary/holds';
import { adjustArms, camera, legs, neck, tip } from '../../vocabulary/joints';
import {
  BOTTOM_PITCH_DEGREES,
  declinePushUp,
  feetRaised,
  handsRaised,
  inclinePushUp,
  kneePushUp,
  onFists,
  palmOnMedicineBall,
  palmsAt,
  plankAt,
  plankTop,
  pushUp,
  TOP_PITCH_DEGREES,
} from '../../vocabulary/push-ups';
import type { Movements } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { hold, phases } from '../../vocabulary/timing';
import {
  bandUnderHips,
  handBlocks,
  medicineBallUnderHand,
  upturnedBalanceTrainer,
} from './push-up-props';

const pointedFeet = legs({ ankle: 45 });

export const movements: Movements = {
  'push-up': pushUp,
  'decline-push-up': declinePushUp,
  'knee-push-up': kneePushUp,
  'incline-push-up': inclinePushUp,
  'wall-push-up': [
    plankAt([15, 27]),
    legs({ ankle: [-15, -25] }),
    neck({ bend: [-4, -18] }),
    palmsDown({
      out: 0.4,
      up: -0.08,
      reachForward: 0.995,
      palm: 'forward',
      fingers: { out: 1, up: 0.45 },
      flare: 25,
    }),
    wall('front', 'hands'),
    camera(80, 2),
  ],
  'wide-push-up': [
    pushUp,
    adjustArms({ out: 0.5, forward: 0.1, flare: 65 }),
    tip([0, 12.5]),
    camera(38, 14),
  ],
  'deficit-push-up': [pushUp, handsRaised(0.12), gripWidth(0.74), tip([0, 17.5]), handBlocks],
  'parallette-push-up': [pushUp, onFists(0.29), handsRaised(0.1), tip([0, 16.5]), parallettes],
  'knuckle-push-up': [pushUp, onFists(0.27)],
  'fingertip-push-up': [
    pushUp,
    adjustArms({ hand: 0.2, palm: { up: -1, forward: -0.8 }, fingers: 'forward' }),
  ],
  'staggered-push-up': [
    plankAt([71.7, BOTTOM_PITCH_DEGREES]),
    left(palmsAt({ forward: 1.18, out: 0.36, fingers: { out: 1, forward: 0.5 }, flare: 15 })),
    right(palmsAt({ forward: 1.58 })),
  ],
  'reverse-grip-push-up': [
    pushUp,
    adjustArms({ out: 0.33, forward: -0.25, fingers: { out: 0.7, forward: -1 }, flare: 10 }),
    tip([0, 13]),
  ],
  'single-leg-push-up': [pushUp, left(legs({ hip: -22, ankle: 25 })), FULL_PUSH],
  'banded-push-up': [pushUp, bandRoundBack, camera(62, 14)],
  'band-assisted-push-up': [pushUp, bandUnderHips],
  'ring-push-up': [pushUp, onFists(0.3), handsRaised(0.15), rings],
  'suspension-chest-press': [
    pushUp,
    onFists(0.44),
    handsRaised(0.62),
    overhand,
    adjustArms({ forward: 0.33, flare: 35 }),
    tip([0, 17]),
    straps(-0.2),
    camera(58),
  ],
  'suspension-push-up': [pushUp, feetRaised(0.3), pointedFeet, footStraps],
  'stability-ball-push-up': [
    pushUp,
    handsRaised(0.46),
    adjustArms({ out: 0.21, palm: { out: -0.8, up: -1 }, fingers: { out: 0.5, forward: 1 } }),
    tip([0, 13]),
    ballUnder('hands'),
  ],
  'stability-ball-decline-push-up': [
    pushUp,
    feetRaised(0.52),
    legs({ ankle: 60 }),
    ballUnder('feet'),
  ],
  'balance-trainer-push-up': [pushUp, onFists(0.3), handsRaised(0.19), upturnedBalanceTrainer],
  'uneven-push-up': [
    plankAt([TOP_PITCH_DEGREES, 81]),
    palmsAt(),
    right(palmOnMedicineBall),
    medicineBallUnderHand,
    camera(30),
  ],
  'hand-release-push-up': [
    plankTop,
    phases(
      palmsAt({ out: 0.34 }),
      [plankAt(79), palmsAt({ out: 0.34 })],
      [plankAt(87.5), palmsAt({ out: 0.34, protract: -8 })],
      [plankAt(87.5), palmsAt({ out: 0.38, up: 0.11, hand: 0.05, protract: -18 })],
    ),
  ],
  'push-up-hold': [pushUp, adjustArms({ out: 0.27, flare: 25 }), tip([0, 14]), hold],
};
