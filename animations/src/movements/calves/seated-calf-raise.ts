import { lightBarbell, smithMachine } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import type { Material } from '../../gear/shapes';
import { seated } from '../../vocabulary/bench-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { camera, feet, hands, lean, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { MACHINE_STEP_M, seatedCalfMachine } from './calf-machines';
import { heelsOffBlock } from './calf-parts';

function seatedRaise(heightM = 0.07, material?: Material): Recipe {
  return [
    seated,
    feet({ out: 0.15, forward: 0.42, toeOut: 4 }),
    heelsOffBlock(heightM, material),
    form(moves('leftAnkle', 0.08), keeps('knee', 70, 115), staysStill('hips')),
    camera(98, 8),
  ];
}

const barOnThighs: Recipe = [
  seatedRaise(),
  lean({ pitch: 6 }),
  hands({ from: 'knee', out: 0.17, up: 0.085, forward: -0.09, thumb: 'in' }),
  camera(128, 12),
];

/** Round an upright handle that stands `up` metres over each knee. */
const handsOverKnees = (up: number): Recipe =>
  hands({ from: 'knee', up, forward: -0.08, thumb: 'up' });

export const movements: Movements = {
  'machine-seated-calf-raise': [
    seatedRaise(MACHINE_STEP_M, 'trim'),
    pin('hips', { up: 0.68 }),
    handsOverKnees(0.24),
    seatedCalfMachine,
  ],
  'dumbbell-seated-calf-raise': [seatedRaise(), handsOverKnees(0.228), dumbbells],
  'barbell-seated-calf-raise': [barOnThighs, lightBarbell],
  'smith-machine-seated-calf-raise': [barOnThighs, smithMachine],
};
