import { benchUnder } from '../../gear/benches';
import { boxUnder } from '../../gear/supports';
import { highPlank, palmsDown } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { adjustArms, adjustLegs, restOn, tip } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

/** The body tips about the toes while the hands stay put. */
const pushUp: Recipe = [
  highPlank,
  palmsDown({ out: 0.32, flare: 45, protract: [8, -10] }),
  tip([0, 15]),
  adjustLegs({ toes: [66, 80] }),
  form(bendsTo('elbow', 90), straightensTo('elbow'), keeps('hip', 0, 15)),
];

export const movements: Movements = {
  'push-up': pushUp,
  'incline-push-up': [
    pushUp,
    restOn('feet', ['hands', 0.45]),
    adjustArms({ forward: 0.2 }),
    adjustLegs({ toes: [46, 60] }),
    benchUnder('hands', 'across'),
  ],
  'decline-push-up': [
    pushUp,
    restOn(['feet', 0.4], 'hands'),
    tip([0, 12]),
    adjustLegs({ ankle: -20 }),
    boxUnder('feet'),
  ],
};
