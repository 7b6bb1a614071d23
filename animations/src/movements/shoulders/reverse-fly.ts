import { gripOf } from '../../body/hand';
import { landmark } from '../../body/landmarks';
import { benchTopUnder } from '../../gear/angled-benches';
import { band } from '../../gear/bands';
import { benchUnder, chestPad } from '../../gear/benches';
import { cable, weightStack } from '../../gear/cables';
import { load, loadedArms } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { beams, disc, rod } from '../../gear/shapes';
import { DOWN, LEFT, moved, point, UP } from '../../space';
import { reverseFly } from '../../vocabulary/arm-actions';
import { chestOnBench, onBench, onSideOnBench, seated } from '../../vocabulary/bench-positions';
import { palmsDown } from '../../vocabulary/floor-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, adjustLegs, arms, camera, lean, neck, spine } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';
import { cycle } from '../../vocabulary/timing';
import { leaningOnStraps } from './postures';

const palmsFacing = adjustArms({ turn: -80 });
const dumbbellFly: Recipe = [reverseFly, palmsFacing, dumbbells];
/** At shoulder height all the way, for an upright body. */
const levelReverseFly: Recipe = [
  reverseFly,
  adjustArms({ raise: 86, plane: [0, 92] }),
  camera(150, 16),
];
const fromAcrossChest = left(adjustArms({ plane: [-28, 90], rotate: [-105, 0] }));

/** The lifter faces the column, and each handle swings from a hub above its shoulder. */
const reversePecDeck = load('machine reverse pec deck', (view) => {
  const top = point(0, view.bounds.max.y + 0.16, view.bounds.max.z + 0.16);
  const levers = loadedArms(view).flatMap((arm) => {
    const hub = view.start.arms[arm.side].root.clone().setY(top.y);
    const corner = gripOf(arm).setY(top.y - 0.06);
    return [
      disc(hub, UP, 0.07, 0.12, 'trim'),
      beams(hub, hub.clone().setZ(top.z)),
      beams(moved(hub, DOWN, 0.06), corner),
      rod(corner, moved(gripOf(arm), DOWN, 0.08), 0.016),
    ];
  });
  const drawn = landmark(view.body, 'leftHand').distanceTo(landmark(view.start, 'leftHand'));
  return [...levers, weightStack(top, LEFT, drawn / 3)];
});

const machineFly: Recipe = [
  seated,
  levelReverseFly,
  palmsFacing,
  reversePecDeck,
  chestPad(),
  camera(140, 12),
];

const foldedOverKnees: Recipe = [
  seated,
  adjustLegs({ out: 0.11, forward: 0.6, toeOut: 2 }),
  lean({ pitch: 46 }),
  spine({ bend: 14 }),
  neck({ bend: -10 }),
];

const rightHandOnBench: Recipe = [
  bentOver(76, 35),
  right(palmsDown({ forward: 0.08 })),
  benchUnder('rightHand', 'along', point(-0.05, 0, 0.35)),
];

export const movements: Movements = {
  'dumbbell-reverse-fly': [bentOver(75), dumbbellFly],
  'machine-reverse-fly': machineFly,
  'cable-reverse-fly': [
    levelReverseFly,
    cable('crossed', 1.5, 'handles', point(0.55, 0, 0.35)),
    camera(165, 16),
  ],
  'seated-dumbbell-reverse-fly': [
    foldedOverKnees,
    dumbbellFly,
    arms({
      plumb: true,
      raise: [12, 86],
      plane: 88,
      rotate: -30,
      turn: -30,
      elbow: 16,
      protract: [8, -14],
    }),
  ],
  'chest-supported-dumbbell-reverse-fly': [
    chestOnBench(),
    dumbbellFly,
    adjustArms({ raise: [58, 86], plane: [14, 96] }),
  ],
  'lying-dumbbell-rear-delt-raise': [
    chestOnBench(0),
    dumbbellFly,
    adjustArms({ raise: 88, plane: [12, 96] }),
  ],
  'head-supported-dumbbell-reverse-fly': [
    bentOver(78),
    neck({ bend: 0 }),
    dumbbellFly,
    benchTopUnder('head'),
    camera(115, 20),
  ],
  'bent-over-cable-reverse-fly': [
    bentOver(75),
    reverseFly,
    cable('crossed', 'low'),
    camera(20, 36),
  ],
  'lying-cable-reverse-fly': [onBench(0), levelReverseFly, cable('crossed', 1.8), camera(160, 10)],
  'band-reverse-fly': [levelReverseFly, band('front', 1.35)],
  'suspension-reverse-fly': [levelReverseFly, palmsFacing, leaningOnStraps(-4)],
  'dumbbell-rear-delt-swing': [
    chestOnBench(),
    arms({ plumb: true, raise: [6, 40], plane: 90, elbow: 10, rotate: -45, turn: 30 }),
    dumbbells,
    cycle(1.3),
    camera(142, 16),
    form(keeps('elbow', 0, 30), moves('leftHand', 0.3)),
  ],
  'single-arm-cable-reverse-fly': [
    levelReverseFly,
    fromAcrossChest,
    cable('right', 'level'),
    otherHandOnHip,
  ],
  'single-arm-bent-over-cable-reverse-fly': [
    bentOver(75),
    reverseFly,
    fromAcrossChest,
    cable('right', 'low'),
    otherHandOnHip,
    camera(35, 25),
  ],
  'single-arm-dumbbell-reverse-fly': [
    rightHandOnBench,
    left(reverseFly, palmsFacing),
    dumbbells,
    loadIn('left'),
  ],
  'powell-raise': [
    onSideOnBench,
    left(levelReverseFly, adjustArms({ plane: [-12, 86], rotate: [-95, 0] })),
    dumbbells,
    loadIn('left'),
    camera(35, 35),
  ],
};
