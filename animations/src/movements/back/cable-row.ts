import type { Attachment } from '../../gear/attachments';
import { cable } from '../../gear/cables';
import { footPlates } from '../../gear/supports';
import { point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { bendsTo, form, moves } from '../../vocabulary/form';
import { otherHandOnHip, otherHandOnKnee } from '../../vocabulary/free-hand';
import { underhand } from '../../vocabulary/holds';
import { adjustArms, camera, feet, hands, lean, neck, spine } from '../../vocabulary/joints';
import { bentOver, staggered, stance } from '../../vocabulary/positions';
import { hangingRow, levelRow } from '../../vocabulary/pulls';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { bothSides } from '../../vocabulary/timing';
import {
  bracedStance,
  highRow,
  neutralHangingRow,
  overhandLevelRow,
  splitHinge,
  wideLevelRow,
} from './row-actions';

const ROW_PULLEY_M = 0.66;
const STEP_BACK = point(0, 0, 0.25);

export const rowingSeat: Recipe = [
  seated,
  feet({ up: 0.28, forward: 0.82, tilt: 62 }),
  lean({ pitch: [8, -6] }),
  footPlates,
  camera(118, 14),
];

export const rowPulley = (attachment: Attachment): Step => cable('front', ROW_PULLEY_M, attachment);

export const highPulleyAhead = (attachment: Attachment, heightM = 2.15): Recipe => [
  cable('front', heightM, attachment, STEP_BACK),
  camera(120),
];

const kayakRow: Recipe = [
  bentOver(28, 26),
  stance(0.4),
  spine({ twist: [0, 48] }),
  neck({ twist: [0, -20] }),
  hands({
    out: 0.06,
    left: [0, 0.12, 0.3],
    up: [0.25, -0.2, -0.47],
    forward: [0.68, 0.46, -0.06],
    flare: 45,
  }),
  highPulleyAhead('rope'),
  bothSides,
  form(moves('hands', 0.7), bendsTo('spine', 30)),
  camera(135, 14),
];

export const movements: Movements = {
  'seated-cable-row': [rowingSeat, levelRow, rowPulley('v')],
  'straight-bar-seated-cable-row': [rowingSeat, overhandLevelRow, rowPulley('bar')],
  'wide-grip-seated-cable-row': [rowingSeat, wideLevelRow, rowPulley('bar'), camera(135, 20)],
  'underhand-seated-cable-row': [
    rowingSeat,
    levelRow,
    underhand,
    adjustArms({ out: 0.26, elbowToward: { out: 0.15, up: -0.8, forward: [0, -0.9] } }),
    rowPulley('bar'),
  ],
  'rope-seated-cable-row': [
    rowingSeat,
    levelRow,
    adjustArms({ out: [0.06, 0.19], up: [-0.14, -0.2] }),
    rowPulley('rope'),
  ],
  'standing-cable-row': [bracedStance(), levelRow, cable('front', 1.08, 'v'), camera(120)],
  'bent-over-cable-row': [
    bentOver(52, 38),
    hangingRow,
    adjustArms({ forward: [0.36, -0.1], reachUp: [-0.995, -0.42] }),
    cable('front', 'low', 'bar', STEP_BACK),
    camera(118, 20),
  ],
  'high-cable-row': [seated, lean({ pitch: [-6, -18] }), highRow, highPulleyAhead('v', 1.95)],
  'kneeling-high-cable-row': [
    kneeling,
    highRow,
    adjustArms({ out: [0.06, 0.2] }),
    highPulleyAhead('rope', 1.85),
  ],
  'cable-kayak-row': kayakRow,
  'single-arm-cable-row': [rowingSeat, levelRow, rowPulley('handles'), otherHandOnHip],
  'standing-single-arm-cable-row': [
    staggered,
    levelRow,
    cable('front', 1.08),
    otherHandOnHip,
    camera(120),
  ],
  'half-kneeling-cable-row': [
    halfKneeling,
    levelRow,
    cable('front', 0.85),
    otherHandOnHip,
    camera(120),
  ],
  'single-arm-high-cable-row': [staggered, highRow, highPulleyAhead('handles'), otherHandOnHip],
  'single-arm-bent-over-cable-row': [
    splitHinge(52),
    neutralHangingRow,
    adjustArms({ forward: [0.4, -0.12] }),
    otherHandOnKnee,
    cable('front', 'low', 'handles', STEP_BACK),
    camera(115, 20),
  ],
};
