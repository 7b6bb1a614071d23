import { benchTopUnder } from '../../gear/angled-benches';
import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { adjustArms, arms, camera, hands } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { leaningOnStraps } from './postures';

const INTO_A_Y = form(keeps('elbow', 0, 30), bendsTo('shoulder', 135));

/** From arms `raise` degrees in front of the trunk, with the thumbs leading. */
const yRaise = (raise: number): Recipe => [
  arms({
    raise: [raise, (raise + 150) / 2, 148],
    plane: [4, 30, 72],
    rotate: [0, 30, 90],
    turn: [0, -25],
    elbow: 10,
  }),
  INTO_A_Y,
  camera(145),
];

const headOnForearm = right(
  hands({
    from: 'head',
    out: -0.1,
    up: 0.05,
    forward: 0.14,
    hand: 'relaxed',
    palm: 'forward',
    elbowToward: { out: 1, up: 0.6, forward: 0.6 },
  }),
);

export const movements: Movements = {
  'incline-dumbbell-y-raise': [chestOnBench(), yRaise(55), dumbbells, camera(135, 24)],
  'standing-dumbbell-y-raise': [yRaise(22), dumbbells],
  'cable-y-raise': [
    yRaise(26),
    cable('crossed', 'low', 'handles', point(0.45, 0, 0.7)),
    camera(160),
  ],
  'band-y-raise': [yRaise(42), band('front', 0.5), camera(130)],
  'suspension-y-fly': [yRaise(88), leaningOnStraps(-14)],
  'trap-3-raise': [
    bentOver(66, 25),
    yRaise(62),
    adjustArms({ protract: [10, -10, -10] }),
    headOnForearm,
    benchTopUnder('rightForearm'),
    dumbbells,
    loadIn('left'),
    camera(110, 25),
  ],
};
