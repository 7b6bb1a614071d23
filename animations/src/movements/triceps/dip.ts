import { SIDES } from '../../body/body';
import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { bandShapes } from '../../gear/bands';
import { load, station } from '../../gear/gear';
import { rackedBar } from '../../gear/handholds';
import { leverHandles } from '../../gear/machines';
import { post, tube } from '../../gear/shapes';
import { boxUnder, roller } from '../../gear/supports';
import { BACK, FORWARD, LEFT, moved, point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { onAssistMachine, onRings, uprightDip } from '../../vocabulary/dips';
import { form, FULL_PUSH, keeps } from '../../vocabulary/form';
import { adjustLegs, camera, feet, hands, lean, legs, pin } from '../../vocabulary/joints';
import { onDipBars } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, cycle, frozenAt, hold, phases } from '../../vocabulary/timing';

const longDipBars = station('long dip bars', ({ start }) =>
  SIDES.flatMap((side) => {
    const grip = gripOf(start.arms[side]);
    const ends = [moved(grip, BACK, 0.7), moved(grip, FORWARD, 0.36)];
    return [tube(ends, 0.019, 'trim'), ...ends.map((end) => post(end, 0.1))];
  }),
);

const bandUnderKnees = load('band under knees', ({ body }) => {
  const sling = moved(landmark(body, 'knees'), point(0, -0.06, -0.04));
  return bandShapes(
    landmark(body, 'leftHand'),
    moved(sling, LEFT, 0.18),
    moved(sling, LEFT, -0.18),
    landmark(body, 'rightHand'),
  );
});

const forearmsOnBars: Recipe = [
  lean({ pitch: 8 }),
  hands({
    out: 0.3,
    up: -0.35,
    forward: 0.27,
    thumb: { up: 1, forward: 0.9 },
    elbowToward: { out: 0.3, up: -1, forward: -1 },
  }),
  legs({ hip: 30, knee: 60, ankle: 25, spread: -1 }),
];

const feetOnBox = feet({ out: 0.11, up: 0.42, forward: -0.14, heel: 28 });
const loweredBy = (share: number): Recipe => [
  uprightDip,
  adjustLegs({ knee: 95 }),
  frozenAt(share),
];

const supportHold: Recipe = [
  onDipBars(1.15),
  legs({ hip: 4, ankle: 35, spread: -2 }),
  hold,
  form(keeps('elbow', 0, 15)),
];

export const movements: Movements = {
  'triceps-dip': uprightDip,
  'seated-dip-machine': [
    seated,
    lean({ pitch: 10 }),
    hands({
      out: 0.31,
      forward: [-0.02, 0.02],
      reachUp: [-0.58, -0.995],
      thumb: 'forward',
      flare: 15,
    }),
    roller('thigh', 'front', 0.82),
    leverHandles('behind'),
    FULL_PUSH,
    camera(112),
  ],
  'assisted-triceps-dip': [uprightDip, onAssistMachine([4, 5])],
  'band-assisted-dip': [
    uprightDip,
    legs({ plumb: true, hip: 32, knee: 110, ankle: 30, spread: -2 }),
    bandUnderKnees,
    camera(112),
  ],
  'negative-dip': [
    uprightDip,
    phases([loweredBy(0), feetOnBox], ...[0, 0.25, 0.5, 0.75, 1].map(loweredBy), [
      loweredBy(1),
      feetOnBox,
    ]),
    cycle(4),
    boxUnder('feet'),
    camera(115),
  ],
  'russian-dip': [
    uprightDip,
    phases(atStart, frozenAt(0.5), atEnd, forearmsOnBars),
    longDipBars,
    camera(112),
  ],
  'korean-dip': [
    uprightDip,
    lean({ pitch: [14, 32] }),
    hands({
      out: 0.3,
      forward: [-0.27, -0.37],
      reachUp: [-0.995, -0.42],
      thumb: 'in',
      elbowToward: { out: 0.3, forward: -1, up: [0, 0.6] },
    }),
    legs({ hip: [10, -6], knee: [20, 35], ankle: 30, spread: -1 }),
    rackedBar,
    camera(118),
  ],
  'dip-support-hold': supportHold,
  'ring-support-hold': [supportHold, onRings, pin('hands', { up: 1.15 })],
};
