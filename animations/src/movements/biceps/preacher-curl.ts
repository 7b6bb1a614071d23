import { lightBarbell } from '../../gear/bars';
import { flatBenchShapes, PAD_THICKNESS_M } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { station } from '../../gear/gear';
import { dumbbells } from '../../gear/hand-weights';
import { leverHandles } from '../../gear/machines';
import { offSkin } from '../../gear/segments';
import { box, post } from '../../gear/shapes';
import { ezBar } from '../../gear/specialty-bars';
import { aimed, DOWN, FORWARD, LEFT, moved, towards } from '../../space';
import { curlWithArmsAt, preacherCurl } from '../../vocabulary/braced-curls';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { adjustArms, camera, lean } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';

/** The right arm rests over the pad. */
const oneArmPreacherCurl: Recipe = [
  preacherCurl,
  loadIn('left'),
  right(adjustArms({ elbow: 75, rotate: -75, turn: 20, hand: 'relaxed' })),
];

/** The top of an incline bench's backrest, under the left upper arm. */
const backrestUnderArm = station('incline bench under arm', ({ start }) => {
  const { root, middle } = start.arms.left;
  const slope = towards(root, middle);
  const top = offSkin(start, { segment: 'upperArm', face: 'back', along: 0.35 }, 'left', 0.025);
  const [centre, bottom] = [0.4, 0.8].map((distance) => moved(top, slope, distance));
  return [
    box(centre, [0.27, 0.8, PAD_THICKNESS_M], 'pad', aimed(slope, LEFT)),
    post(moved(centre, DOWN, 0.07)),
    flatBenchShapes(moved(bottom, FORWARD, 0.18), 0.34),
  ];
});

export const movements: Movements = {
  'barbell-preacher-curl': [preacherCurl, lightBarbell],
  'machine-preacher-curl': [preacherCurl, leverHandles('elbow')],
  'ez-bar-preacher-curl': [preacherCurl, gripWidth(0.4), ezBar],
  'cable-preacher-curl': [preacherCurl, cable('front', 'low', 'bar'), camera(64, 16)],
  'two-arm-dumbbell-preacher-curl': [preacherCurl, dumbbells],
  'dumbbell-preacher-curl': [oneArmPreacherCurl, dumbbells, camera(52, 14)],
  'preacher-hammer-curl': [oneArmPreacherCurl, neutralGrip, dumbbells, camera(52, 14)],
  'single-arm-machine-preacher-curl': [oneArmPreacherCurl, leverHandles('elbow')],
  'single-arm-cable-preacher-curl': [oneArmPreacherCurl, cable('front', 'low'), camera(64, 16)],
  'incline-bench-preacher-curl': [
    staggered,
    lean({ pitch: 26 }),
    curlWithArmsAt(40),
    adjustArms({ elbow: [18, 122] }),
    otherHandOnHip,
    backrestUnderArm,
    dumbbells,
    camera(58, 14),
  ],
};
