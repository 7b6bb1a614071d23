import { band } from '../../gear/bands';
import { cable } from '../../gear/cables';
import { dumbbellBetween } from '../../gear/loose-loads';
import { leverPad } from '../../gear/machines';
import { inMachineSeat, onBenchEnd } from '../../vocabulary/bench-positions';
import { bendsTo, form, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { handsBesideSeat, handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, legs, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, oneLeg, right } from '../../vocabulary/sides';
import { atStart } from '../../vocabulary/timing';

const kneeExtension: Recipe = [
  legs({ plumb: true, hip: 90, knee: [98, 5] }),
  handsBesideSeat,
  form(bendsTo('knee', 85), straightensTo('knee', 10), staysStill('knees')),
  camera(52, 14),
];

const legExtension: Recipe = [inMachineSeat, kneeExtension, leverPad('shin', 'front')];

const standingLegExtension: Recipe = [
  left(legs({ plumb: true, hip: 55, knee: [95, 6] })),
  pin('hips', { left: -0.06 }),
  handsOnHips,
  oneLeg,
  form(bendsTo('knee', 85), straightensTo('knee', 10), staysStill('leftKnee')),
  camera(62),
];

const terminalKneeExtension: Recipe = [
  left(feet({ knee: [40, 2] })),
  right(feet({ forward: -0.3, heel: 26 })),
  pin('hips', { forward: -0.03 }),
  handsOnHips,
  oneLeg,
  form(keeps('knee', 0, 45), straightensTo('knee', 5)),
  camera(65),
];

export const movements: Movements = {
  'machine-leg-extension': legExtension,
  'single-leg-extension': [legExtension, oneLeg, right(atStart)],
  'dumbbell-leg-extension': [
    kneeExtension,
    onBenchEnd,
    adjustLegs({ spread: -2, knee: [88, 5] }),
    dumbbellBetween('toes'),
  ],
  'band-leg-extension': [kneeExtension, onBenchEnd, band('behind', 'low', 'ankle')],
  'standing-cable-leg-extension': [standingLegExtension, cable('behind', 'low', 'ankle')],
  'band-terminal-knee-extension': [terminalKneeExtension, band('front', 'level', 'knee')],
};
