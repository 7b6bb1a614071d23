import { benchTopUnder } from '../../gear/angled-benches';
import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { form, keeps, moves } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, pin } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import { hangingRow } from '../../vocabulary/pulls';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { neutralHangingRow } from './row-actions';

/** A bar stops at the frame under the bench, short of the chest. */
const barUnderBench = (topReach: number, forward: number[]): Recipe => [
  hangingRow,
  adjustArms({ out: 0.31, forward, reachUp: [-0.995, topReach] }),
  lightBarbell,
];

const sealRow: Recipe = [chestOnBench(0), neutralHangingRow, gripWidth(0.56), dumbbells];

export const movements: Movements = {
  'chest-supported-dumbbell-row': [chestOnBench(), neutralHangingRow, dumbbells],
  'chest-supported-barbell-row': [chestOnBench(), barUnderBench(-0.42, [0.06, 0.05])],
  'barbell-seal-row': [chestOnBench(0), barUnderBench(-0.36, [0.02, -0.05])],
  'dumbbell-seal-row': sealRow,
  'helms-row': [
    bentOver(72, 24),
    pin('hips', { forward: -0.14 }),
    neutralHangingRow,
    dumbbells,
    benchTopUnder('ribs'),
    camera(112, 22),
  ],
  'chest-supported-cable-row': [
    chestOnBench(45),
    neutralHangingRow,
    adjustArms({ forward: [0.42, -0.06] }),
    cable('front', 'low'),
    camera(115, 20),
  ],
  'dumbbell-batwing-row': [
    sealRow,
    adjustArms({ out: 0.3, forward: [-0.1, -0.16], reachUp: [-0.5, -0.12], protract: [-2, -20] }),
    form(keeps('elbow', 70, 150), moves('leftHand', 0.15)),
  ],
};
