import { gobletDumbbell } from '../../gear/two-hand-weights';
import { onTwoSteps } from '../../gear/underfoot';
import { handsClasped, hangingKettlebell } from '../../vocabulary/carried-loads';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { camera, hands } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const sumoSquat = (knee = 104): Recipe => [
  squat(20, knee),
  stance(0.8, 42),
  form(bendsTo('knee', 88), straightensTo('knee'), keeps('lean', 0, 30)),
  camera(25),
];

const hangingBetweenLegs = hands({ out: 0.05, forward: [0.2, 0.1], reachUp: -1, flare: 60 });

export const movements: Movements = {
  'dumbbell-sumo-squat': [sumoSquat(), hangingBetweenLegs, gobletDumbbell],
  'kettlebell-sumo-squat': [sumoSquat(), hangingBetweenLegs, hangingKettlebell],
  'bodyweight-sumo-squat': [sumoSquat(), handsClasped],
  'deficit-dumbbell-sumo-squat': [
    sumoSquat(120),
    onTwoSteps(0.45, 0.18),
    hangingBetweenLegs,
    gobletDumbbell,
  ],
};
