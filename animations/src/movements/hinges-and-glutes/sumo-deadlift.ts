import { barbell, smithMachine } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { onTwoSteps } from '../../gear/underfoot';
import { hangingKettlebell } from '../../vocabulary/carried-loads';
import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { gripWidth, neutralGrip } from '../../vocabulary/holds';
import { camera, pin } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { deadliftFrom } from './deadlift';
import { handsBetweenLegs } from './shared-setups';

export function sumoDeadlift(pitchDegrees = 52, knee = 77): Recipe {
  return [
    deadliftFrom(pitchDegrees, knee),
    stance(0.84, 40),
    gripWidth(0.4),
    pin('hips', { forward: [-0.23, -0.17, 0.01] }),
    form(getsAbove('knees', 'hands', 0.1), straightensTo('lean', 8), keeps('spine', 0, 15)),
    camera(32),
  ];
}

export const movements: Movements = {
  'barbell-sumo-deadlift': [sumoDeadlift(), barbell],
  'dumbbell-sumo-deadlift': [
    sumoDeadlift(),
    handsBetweenLegs([0.12, 0.17, 0.29]),
    gripWidth(0.2),
    neutralGrip,
    dumbbells,
  ],
  'kettlebell-sumo-deadlift': [
    sumoDeadlift(52, 79),
    handsBetweenLegs([0.1, 0.13, 0.2]),
    hangingKettlebell,
  ],
  'smith-machine-sumo-deadlift': [
    sumoDeadlift(),
    pin('hips', { forward: [-0.23, -0.17, -0.04] }),
    smithMachine,
  ],
  'deficit-sumo-deadlift': [sumoDeadlift(55, 84), onTwoSteps(0.45, 0.06), barbell],
};
