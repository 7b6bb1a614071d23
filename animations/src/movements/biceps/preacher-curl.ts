import { lightBarbell } from '../../gear/bars';
import { leverHandles } from '../../gear/machines';
import { limbPad } from '../../gear/supports';
import { curl } from '../../vocabulary/arm-actions';
import { adjustArms, lean } from '../../vocabulary/joints';
import { seated } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const preacherCurl: Recipe = [
  seated,
  lean({ pitch: 12 }),
  curl,
  adjustArms({ raise: 48, plane: 0, rotate: 0, elbow: [18, 118] }),
  limbPad('upperArm', 'back', 0.7),
];

export const movements: Movements = {
  'barbell-preacher-curl': [preacherCurl, lightBarbell],
  'machine-preacher-curl': [preacherCurl, leverHandles('elbow')],
};
