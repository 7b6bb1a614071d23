import { ballUnder } from '../../gear/supports';
import { forearmPlank, highPlank } from '../../vocabulary/floor-positions';
import { form, keeps } from '../../vocabulary/form';
import { camera, restOn } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { hold } from '../../vocabulary/timing';

const straightBodyHold: Recipe = [
  hold,
  form(keeps('hip', 0, 12), keeps('knee', 0, 10)),
  camera(70, 2),
];

export const movements: Movements = {
  plank: [forearmPlank, straightBodyHold],
  'high-plank': [highPlank, straightBodyHold],
  'stability-ball-plank': [
    forearmPlank,
    restOn('feet', ['forearms', 0.55]),
    ballUnder('forearms'),
    straightBodyHold,
  ],
};
