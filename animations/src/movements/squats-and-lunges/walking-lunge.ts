import { heldAt, load } from '../../gear/gear';
import { plateShapes } from '../../gear/hand-weights';
import { sandbagOnBack } from '../../gear/sandbags';
import { FORWARD } from '../../space';
import { backBarbell, chestRackedKettlebells, sideDumbbells } from '../../vocabulary/carried-loads';
import { bendsTo, form, moves } from '../../vocabulary/form';
import { armsOverhead, handsOnHips } from '../../vocabulary/holds';
import { camera, feet, lean, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { cycle, phases } from '../../vocabulary/timing';

/** One step, seen as if the camera kept pace with the hips. */
function lungeStep(leading: typeof left, trailing: typeof right): Recipe[] {
  return [
    [
      leading(feet({ forward: 0.46 })),
      trailing(feet({ forward: -0.58, heel: 35 })),
      pin('hips', { up: 0.8 }),
    ],
    [
      leading(feet({ forward: 0.38 })),
      trailing(feet({ forward: -0.66, heel: 70 })),
      pin('hips', { up: 0.51 }),
      lean({ pitch: 8 }),
    ],
    [
      leading(feet({ forward: 0.23 })),
      trailing(feet({ forward: -0.81, heel: 70 })),
      pin('hips', { up: 0.74 }),
      lean({ pitch: 13 }),
    ],
    [
      leading(feet({ forward: -0.06, knee: 12 })),
      trailing(feet({ up: 0.2, forward: -0.02, tilt: -25 })),
      pin('hips'),
    ],
  ];
}

const walkingLunge: Recipe = [
  lean({ pitch: 4 }),
  phases(...lungeStep(left, right), ...lungeStep(right, left)),
  cycle(3),
  form(bendsTo('knee', 85), moves('leftAnkle', 0.9), moves('rightAnkle', 0.9)),
  camera(66),
];

const overheadPlate = load('plate overhead', (view) => plateShapes(heldAt(view), FORWARD, 0.19), {
  width: 0.38,
  isClasped: true,
});

export const movements: Movements = {
  'dumbbell-walking-lunge': [walkingLunge, sideDumbbells],
  'bodyweight-walking-lunge': [walkingLunge, handsOnHips],
  'barbell-walking-lunge': [walkingLunge, backBarbell, camera(50)],
  'kettlebell-front-rack-walking-lunge': [walkingLunge, chestRackedKettlebells],
  'plate-overhead-walking-lunge': [walkingLunge, armsOverhead, overheadPlate, camera(50)],
  'sandbag-walking-lunge': [walkingLunge, sandbagOnBack, camera(50)],
};
