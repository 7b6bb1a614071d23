import { rings, straps } from '../../gear/bands';
import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { rackedBar } from '../../gear/handholds';
import { boxUnder } from '../../gear/supports';
import { point } from '../../space';
import { feetApart } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { neutralGrip, underhand } from '../../vocabulary/holds';
import {
  adjustArms,
  arms,
  camera,
  hands,
  lean,
  legs,
  neck,
  pin,
  restOn,
  spine,
  tip,
} from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { bothSides } from '../../vocabulary/timing';

/** Straight from the heels, under hands that are `heightM` up. */
export const invertedRow = (heightM: number): Recipe => [
  lean({ pitch: -70 }),
  legs({}),
  hands({
    from: 'chest',
    out: 0.32,
    up: -0.25,
    reachForward: 0.99,
    thumb: 'in',
    flare: 45,
    stay: true,
  }),
  pin('ankles'),
  restOn('feet', ['hands', heightM]),
  tip([0, 20]),
  form(bendsTo('elbow', 90), keeps('hip', 0, 10)),
  camera(115, 4),
];

const barRow: Recipe = [invertedRow(0.95), rackedBar];
const ringRow: Recipe = [invertedRow(1), neutralGrip, rings];
const strapRow: Recipe = [invertedRow(1.2), neutralGrip, straps(0.5)];
const heelsRaised: Recipe = [restOn(['feet', BENCH_TOP_M], ['hands', 1.05]), camera(118, 0)];

const oneStrapRow: Recipe = [
  strapRow,
  feetApart,
  adjustArms({ out: 0.2, flare: 20 }),
  restOn('feet', ['leftHand', 1.32]),
  otherHandOnHip,
  straps(0.8),
];

/** The free hand sweeps from the floor behind to high on the strap. */
const powerPull: Recipe = [
  oneStrapRow,
  spine({ twist: [-50, 12] }),
  neck({ twist: [-35, 0] }),
  left(hands({ out: 0.14, up: 0.3, reachForward: 0.99, palm: 'in', flare: 30, stay: true })),
  right(arms({ raise: [85, 95], plane: [105, 0], elbow: 6, hand: 'flat' })),
  restOn('feet', ['leftHand', 1.22]),
  tip([0, 21]),
  straps(1.4),
  camera(140, 8),
];

const archerRingRow: Recipe = [
  ringRow,
  adjustArms({ out: 0.26 }),
  right(
    adjustArms({
      stay: false,
      out: [0.26, 0.66, 0.86],
      up: [-0.25, -0.1],
      palm: { out: [-1, 0], forward: [0, 1] },
    }),
  ),
  restOn('feet', ['leftHand', 1]),
  bothSides,
  camera(160, 12),
];

export const movements: Movements = {
  'inverted-row': barRow,
  'underhand-inverted-row': [barRow, underhand, adjustArms({ out: 0.25, flare: 12 })],
  'wide-grip-inverted-row': [
    barRow,
    adjustArms({ out: 0.47, up: -0.2, flare: 70 }),
    tip([0, 19]),
    camera(148, 2),
  ],
  'bent-knee-inverted-row': [
    barRow,
    restOn('feet'),
    tip(0),
    lean({ pitch: [-98, -68] }),
    legs({ knee: [98, 68] }),
  ],
  'feet-elevated-inverted-row': [barRow, heelsRaised, benchUnder('feet', 'across')],
  'ring-row': ringRow,
  'feet-elevated-ring-row': [ringRow, heelsRaised, boxUnder('feet', 'start', point(0, 0, 0.08))],
  'suspension-row': strapRow,
  'single-arm-suspension-row': oneStrapRow,
  'suspension-power-pull': powerPull,
  'archer-ring-row': archerRingRow,
};
