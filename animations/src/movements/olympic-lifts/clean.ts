import { barbell } from '../../gear/bars';
import { form, getsAbove } from '../../vocabulary/form';
import { armsHangingInFront, frontRack, gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, feet, hands, lean } from '../../vocabulary/joints';
import { squat } from '../../vocabulary/leg-actions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, frozenAt, oneWay, phases } from '../../vocabulary/timing';
import { deadlift } from '../hinges-and-glutes/deadlift';

const extended: Recipe = [
  feet({ heel: 28, knee: 8 }),
  lean({ pitch: -6 }),
  armsHangingInFront(),
  adjustArms({ shrug: 16 }),
];
const highPull: Recipe = [
  feet({ out: 0.16, toeOut: 14, heel: 15, knee: 35 }),
  hands({
    out: 0.31,
    up: -0.2,
    forward: 0.2,
    thumb: 'in',
    elbowToward: { out: 1, up: 0.6 },
    shrug: 10,
  }),
];
const caught: Recipe = [squat(24), frontRack];

export const movements: Movements = {
  'barbell-clean': [
    phases(
      [deadlift, atStart],
      [deadlift, frozenAt(0.55)],
      extended,
      highPull,
      [caught, frozenAt(0.55)],
      [caught, atEnd],
      [caught, frozenAt(0.5)],
      [caught, atStart],
    ),
    gripWidth(0.62),
    barbell,
    oneWay,
    form(
      getsAbove('knees', 'hands', 0.2),
      getsAbove('knees', 'hips', -0.08),
      getsAbove('hands', 'shoulders'),
    ),
    camera(40),
  ],
};
