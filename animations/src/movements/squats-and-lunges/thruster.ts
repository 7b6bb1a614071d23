import { bandUnderFeet } from '../../gear/bands';
import { dumbbells } from '../../gear/hand-weights';
import { chestRackedKettlebells, fistsAtShoulders } from '../../vocabulary/carried-loads';
import { form, getsAbove, straightensTo } from '../../vocabulary/form';
import { armsOverhead, gripWidth, neutralGrip, shoulderRack } from '../../vocabulary/holds';
import { adjustArms, hands, lean, pin } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, frozenAt, phases } from '../../vocabulary/timing';
import { frontSquat } from './front-squat';
import { landmineSquat } from './goblet-squat';

/** Starts at the bottom of `rackedSquat`, stands, and carries straight on into `lockout`. */
function thruster(rackedSquat: Recipe, lockout: Recipe): Recipe {
  return [
    rackedSquat,
    phases(
      atEnd,
      frozenAt(0.55),
      frozenAt(0.08),
      [atStart, lockout, adjustArms({ reachUp: 0.55, forward: 0.2 })],
      [atStart, lockout],
    ),
    form(
      getsAbove('knees', 'hips', -0.08),
      straightensTo('elbow'),
      getsAbove('hands', 'head', 0.1),
    ),
  ];
}

const pressedOverhead: Recipe = [
  pin('hips'),
  armsOverhead,
  adjustArms({ out: 0.29, elbowToward: { out: 0.7, up: -0.5, forward: 1 } }),
];
const pressedPalmsIn: Recipe = [pressedOverhead, neutralGrip, gripWidth(0.48)];

export const movements: Movements = {
  'barbell-thruster': thruster(frontSquat, pressedOverhead),
  'dumbbell-thruster': thruster([squat(28), shoulderRack, dumbbells], pressedPalmsIn),
  'kettlebell-thruster': thruster([squat(28), chestRackedKettlebells], pressedPalmsIn),
  'band-thruster': thruster([squat(28), fistsAtShoulders, bandUnderFeet], pressedOverhead),
  'landmine-thruster': [
    landmineSquat,
    phases(atEnd, frozenAt(0.55), frozenAt(0.1), [
      atStart,
      lean({ pitch: 20 }),
      hands({ up: 0.38, reachForward: 0.995 }),
    ]),
    form(getsAbove('knees', 'hips', -0.08), straightensTo('elbow')),
  ],
};
