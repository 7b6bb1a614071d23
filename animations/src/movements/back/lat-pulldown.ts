import { gripOf, thumbOf } from '../../body/hand';
import type { Value } from '../../body/pose';
import type { Attachment } from '../../gear/attachments';
import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { also, loadedArms, prop } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { roller } from '../../gear/supports';
import { point } from '../../space';
import { chestOnBench, seated } from '../../vocabulary/bench-positions';
import { halfKneeling, kneeling } from '../../vocabulary/floor-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth, underhand } from '../../vocabulary/holds';
import { adjustArms, camera, lean, neck, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import { closeVerticalPull, verticalPull } from '../../vocabulary/pulls';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { right } from '../../vocabulary/sides';
import { highPulleyAhead } from './cable-row';
import { pullingMachine } from './pulling-machine';
import { bracedStance, highRow } from './row-actions';

const leaningBack: Recipe = [lean({ pitch: [-4, -14] }), spine({ bend: [0, -8] })];
const pulldownSeat: Recipe = [seated, leaningBack, roller('thigh', 'front')];
const overheadPulley = (attachment: Attachment): Step => cable('above', 'high', attachment);

const barPulldown: Recipe = [pulldownSeat, verticalPull, overheadPulley('bar')];
const closePulldown: Recipe = [pulldownSeat, closeVerticalPull];

/** The arms start up and forward, towards a pulley that is ahead. */
const reachingAhead = adjustArms({ forward: [0.36, 0.3, 0.2] });

const parallelHandles = prop('parallel handles', (view) =>
  loadedArms(view).map((arm) => disc(gripOf(arm), thumbOf(arm), 0.018, 0.2)),
);

const behindTheNeck: Recipe = [
  gripWidth(0.92),
  lean({ pitch: 4 }),
  spine({ bend: 0 }),
  neck({ bend: [4, 24] }),
  adjustArms({
    forward: [0.02, -0.04, -0.06],
    reachUp: [0.995, 0.18],
    elbowToward: { out: 1, up: [0, -1.2], forward: [0.3, 0] },
  }),
];
export const pullBehindTheNeck: Recipe = [verticalPull, behindTheNeck];

/** The elbow comes down in the plane of the back. `out` is the hand's path from the midline. */
const pullToSide = (out: number[], forward: Value): Recipe => [
  verticalPull,
  adjustArms({ out, forward, thumb: undefined, turn: 30, reachUp: [0.995, -0.05] }),
];

export const movements: Movements = {
  'lat-pulldown': barPulldown,
  'wide-grip-lat-pulldown': [barPulldown, gripWidth(1.02), camera(148)],
  'close-grip-lat-pulldown': [closePulldown, overheadPulley('v')],
  'reverse-grip-lat-pulldown': [closePulldown, underhand, overheadPulley('bar')],
  // `also` keeps the palms facing, where a bar as the load would turn them overhand.
  'neutral-grip-lat-pulldown': [
    closePulldown,
    adjustArms({ out: 0.33, elbowToward: { out: 0.5, up: [0, -1], forward: [1, 0.3] } }),
    also(overheadPulley('bar')),
    parallelHandles,
    camera(120, 18),
  ],
  'rope-lat-pulldown': [closePulldown, adjustArms({ out: [0.07, 0.2] }), overheadPulley('rope')],
  'dual-cable-lat-pulldown': [
    pulldownSeat,
    pullToSide([0.24, 0.36], [0.03, 0.14]),
    overheadPulley('handles'),
    camera(145),
  ],
  'kneeling-lat-pulldown': [kneeling, leaningBack, verticalPull, overheadPulley('bar')],
  'standing-lat-pulldown': [
    bracedStance(50),
    leaningBack,
    verticalPull,
    reachingAhead,
    cable('front', 2.3, 'bar'),
  ],
  'band-lat-pulldown': [
    kneeling,
    verticalPull,
    adjustArms({ out: [0.24, 0.4] }),
    band('above', 2.15),
  ],
  'underhand-band-lat-pulldown': [kneeling, closeVerticalPull, underhand, band('above', 2.15)],
  'behind-the-neck-lat-pulldown': [barPulldown, pullBehindTheNeck],
  'cross-cable-lat-pulldown': [
    kneeling,
    pullToSide([-0.06, 0.22, 0.38], [0.22, 0.26, 0.18]),
    right(adjustArms({ forward: [0.32, 0.28, 0.18] })),
    cable('crossed', 'high'),
    camera(168),
  ],
  'chest-supported-lat-pulldown': [
    chestOnBench(55),
    verticalPull,
    adjustArms({ from: 'chest', forward: [0.1, 0.2, 0.2], reachUp: [0.995, 0.08] }),
    highPulleyAhead('bar', 2.25),
  ],
  'single-arm-lat-pulldown': [closePulldown, overheadPulley('handles'), otherHandOnHip],
  'half-kneeling-single-arm-lat-pulldown': [
    halfKneeling,
    closeVerticalPull,
    adjustArms({ forward: [0.4, 0.34, 0.22], reachUp: [0.995, -0.15] }),
    cable('front', 2.1),
    otherHandOnHip,
    camera(120),
  ],
  'cable-lat-pull-in': [
    kneeling,
    pullToSide([0.66, 0.58, 0.42], 0.08),
    cable('left', 'high', 'handles', point(0.15, 0, 0)),
    otherHandOnHip,
    camera(170),
  ],
  'cross-body-lat-pull-around': [
    stance(0.44),
    highRow,
    adjustArms({ out: [-0.2, 0.08, 0.22], up: [0.34, -0.16], reachForward: [0.995, 0.65, 0.4] }),
    spine({ twist: [-18, 0] }),
    cable('right', 2.1, 'handles', point(0, 0, 0.2)),
    otherHandOnHip,
    camera(74),
  ],
  'single-arm-machine-lat-pulldown': [
    closePulldown,
    gripWidth(0.56),
    pullingMachine('plates'),
    otherHandOnHip,
  ],
  'machine-lat-pulldown': [pulldownSeat, verticalPull, pullingMachine('stack'), camera(140)],
  'iso-lateral-front-lat-pulldown': [
    closePulldown,
    underhand,
    gripWidth(0.54),
    pullingMachine('plates'),
  ],
  'iso-lateral-wide-pulldown': [
    pulldownSeat,
    verticalPull,
    gripWidth(0.96),
    pullingMachine('plates'),
    camera(145),
  ],
};
