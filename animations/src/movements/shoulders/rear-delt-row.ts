import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, hands } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atRowStation, leaningOnStraps } from './postures';

/** Elbows out wide. `startUp` is how far up the trunk the straight arms start, from the shoulders. */
const wideRow = (startUp: number): Recipe => [
  hands({
    from: 'chest',
    out: [0.22, 0.42],
    up: [startUp, -0.08],
    reachForward: [0.995, 0.25],
    thumb: 'in',
    elbowToward: { out: 1, up: -0.05, forward: -0.5 },
    protract: [12, -16],
  }),
  form(straightensTo('elbow'), bendsTo('elbow', 90), keeps('shoulder', 55, 110)),
];

export const movements: Movements = {
  'dumbbell-rear-delt-row': [bentOver(72), wideRow(-0.22), dumbbells],
  'barbell-rear-delt-row': [
    bentOver(80),
    wideRow(-0.14),
    gripWidth(0.86),
    lightBarbell,
    camera(140, 28),
  ],
  'cable-rear-delt-row': [
    atRowStation,
    wideRow(-0.24),
    adjustArms({ out: [0.08, 0.27], up: [-0.24, 0], reachForward: [0.995, 0.32] }),
    cable('front', 0.62, 'rope'),
  ],
  'chest-supported-rear-delt-row': [chestOnBench(30), wideRow(-0.3), dumbbells],
  'suspension-high-row': [wideRow(0), leaningOnStraps(-18)],
};
