import { bandUnderFeet } from '../../gear/bands';
import { barbell, smithMachine } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { landmine } from '../../gear/landmine';
import { trapBar } from '../../gear/specialty-bars';
import { onPlatform } from '../../gear/underfoot';
import { point } from '../../space';
import { hangingKettlebell } from '../../vocabulary/carried-loads';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { armsHangingInFront, gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, feet, pin } from '../../vocabulary/joints';
import { hinge } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneLeg, right } from '../../vocabulary/sides';
import { fromBehindTheSide, handsBesideLegs, handsBetweenLegs } from './shared-setups';

export const barAlongLegs: Recipe = [armsHangingInFront(), adjustArms({ over: 0.1 }), barbell];
export const dumbbellsAlongLegs: Recipe = [
  armsHangingInFront(0.07),
  adjustArms({ over: 0.14 }),
  dumbbells,
  fromBehindTheSide,
];

/** It stops just below the knees, with the plates well clear of the floor. */
const romanianDeadlift: Recipe = [hinge(70, 26), barAlongLegs];
const onSmithRails: Recipe = [pin('hips', { forward: [-0.02, -0.2] }), smithMachine];
const kickstand: Recipe = [right(feet({ forward: -0.3, heel: 38 })), oneLeg];

/** Lower than a Romanian deadlift, on straighter knees and with the load hanging clear of the shins. */
const stiffLegged = (held: Recipe): Recipe => [
  hinge(96, 12),
  held,
  adjustArms({ over: 0.19 }),
  form(bendsTo('hip', 90), keeps('knee', 0, 15), keeps('spine', 0, 20)),
];

export const movements: Movements = {
  'barbell-romanian-deadlift': romanianDeadlift,
  'dumbbell-romanian-deadlift': [hinge(), dumbbellsAlongLegs],
  'kettlebell-romanian-deadlift': [
    hinge(),
    handsBetweenLegs(0.21),
    hangingKettlebell,
    fromBehindTheSide,
  ],
  'smith-machine-romanian-deadlift': [romanianDeadlift, onSmithRails],
  'trap-bar-romanian-deadlift': [
    hinge(76),
    handsBesideLegs,
    adjustArms({ over: [0.07, 0.14] }),
    trapBar(),
  ],
  'cable-romanian-deadlift': [
    hinge(),
    armsHangingInFront(),
    adjustArms({ forward: [0.12, 0.2] }),
    cable('front', 'low', 'bar', point(0, 0, 0.15)),
    fromBehindTheSide,
  ],
  'band-romanian-deadlift': [
    hinge(),
    handsBesideLegs,
    adjustArms({ out: 0.27, over: [0.08, 0.16] }),
    bandUnderFeet,
    fromBehindTheSide,
  ],
  'landmine-romanian-deadlift': [hinge(), handsBetweenLegs([0.25, 0.17]), landmine(), camera(126)],
  'snatch-grip-romanian-deadlift': [romanianDeadlift, gripWidth(1)],
  'sumo-romanian-deadlift': [romanianDeadlift, stance(0.78, 32), gripWidth(0.44), camera(142)],
  'deficit-romanian-deadlift': [hinge(94, 32), barAlongLegs, onPlatform()],
  'dumbbell-b-stance-romanian-deadlift': [hinge(76), kickstand, dumbbellsAlongLegs],
  'barbell-b-stance-romanian-deadlift': [hinge(76), kickstand, barAlongLegs],
  'barbell-stiff-leg-deadlift': stiffLegged(barAlongLegs),
  'dumbbell-stiff-leg-deadlift': stiffLegged(dumbbellsAlongLegs),
  'smith-machine-stiff-leg-deadlift': [stiffLegged(barAlongLegs), onPlatform(), smithMachine],
};
