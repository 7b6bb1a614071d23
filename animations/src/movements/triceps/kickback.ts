import { bandUnderFeet } from '../../gear/bands';
import { BENCH_TOP_M, benchUnder } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { without } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { point } from '../../space';
import { chestOnBench } from '../../vocabulary/bench-positions';
import { allFours } from '../../vocabulary/floor-positions';
import { bendsTo, form, staysStill, straightensTo } from '../../vocabulary/form';
import { otherHandOnKnee } from '../../vocabulary/free-hand';
import { adjustArms, arms, camera, feet, restOn } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, loadIn, right } from '../../vocabulary/sides';

/** The upper arms lie along the trunk, and the forearms swing back from hanging. */
const kickback: Recipe = [
  arms({ plumb: true, raise: -86, plane: -13, rotate: -8, elbow: [90, 5] }),
  form(bendsTo('elbow', 85), straightensTo('elbow', 10), staysStill('leftElbow')),
  camera(102, 18),
];

const rightSideOnBench: Recipe = [
  allFours,
  without('station'),
  right(adjustArms({ out: 0.15 })),
  restOn(['rightKnee', BENCH_TOP_M], ['rightHand', BENCH_TOP_M]),
  left(feet({ out: 0.24, forward: -0.08 })),
  benchUnder('rightKnee', 'along', point(0, 0, 0.16)),
];

export const movements: Movements = {
  'dumbbell-triceps-kickback': [
    rightSideOnBench,
    left(kickback),
    loadIn('left'),
    dumbbells,
    camera(102, 18),
  ],
  'cable-triceps-kickback': [bentOver(65), kickback, otherHandOnKnee, cable('front', 0.3)],
  'band-triceps-kickback': [bentOver(65), kickback, otherHandOnKnee, bandUnderFeet],
  'two-arm-dumbbell-triceps-kickback': [bentOver(65), kickback, dumbbells, camera(118, 20)],
  'incline-dumbbell-triceps-kickback': [chestOnBench(30), kickback, dumbbells, camera(118, 20)],
};
