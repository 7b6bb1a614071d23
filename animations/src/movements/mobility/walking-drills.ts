import type { Side } from '../../body/body';
import { bendsTo, form, getsAbove, keeps } from '../../vocabulary/form';
import { armsForward } from '../../vocabulary/holds';
import { camera, feet, lean, legs, pin, spine, travel } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, limbsSwapped, right } from '../../vocabulary/sides';
import { oneWay, phases } from '../../vocabulary/timing';
import { hipsStill, huggingKnee } from './stretch-positions';

const STEP_LENGTH_M = 0.5;
const ON_SIDE = { left, right };

/** Two steps forward, each after `lifted` has raised that side's leg. */
function walkingDrill(lifted: (side: Side) => Recipe): Recipe {
  const stride: Recipe = [
    left(feet({ out: 0.08, forward: STEP_LENGTH_M, knee: 10 })),
    right(feet({ out: 0.08, heel: 18, knee: 8 })),
    pin('hips', { forward: STEP_LENGTH_M * 0.6 }),
  ];
  const stepsOn = (count: number): Step => travel({ forward: count * STEP_LENGTH_M });
  return [
    stance(0.16),
    hipsStill,
    phases(
      [],
      lifted('left'),
      stride,
      [lifted('right'), stepsOn(1)],
      [stride, limbsSwapped, stepsOn(1)],
      stepsOn(2),
    ),
    oneWay,
  ];
}

const kneeHugged = (side: Side): Recipe => [
  ON_SIDE[side](legs({ hip: 125, knee: 132, ankle: 15 })),
  huggingKnee(side),
];

const legKicked = (side: Side): Recipe => [
  ON_SIDE[side](legs({ plumb: true, hip: 96, knee: 4, ankle: -8 })),
  lean({ pitch: -8 }),
  spine({ bend: 10 }),
];

export const movements: Movements = {
  'walking-knee-hug': [
    walkingDrill(kneeHugged),
    form(bendsTo('hip', 120), keeps('lean', 0, 10)),
    camera(104),
  ],
  'frankenstein-walk': [
    walkingDrill(legKicked),
    armsForward,
    form(getsAbove('leftAnkle', 'hips'), keeps('lean', 0, 10)),
    camera(98),
  ],
};
