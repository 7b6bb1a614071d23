import { bandUnderFeet } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { ezBar } from '../../gear/specialty-bars';
import { curl } from '../../vocabulary/arm-actions';
import { concentrationCurl, preacherCurl } from '../../vocabulary/braced-curls';
import { gripWidth, overhand } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const reverseCurl: Recipe = [curl, overhand, adjustArms({ rotate: 0 })];

export const movements: Movements = {
  'barbell-reverse-curl': [reverseCurl, lightBarbell],
  'ez-bar-reverse-curl': [reverseCurl, gripWidth(0.42), ezBar],
  'dumbbell-reverse-curl': [reverseCurl, adjustArms({ elbow: [22, 130] }), dumbbells],
  'cable-reverse-curl': [reverseCurl, cable('front', 'low', 'bar'), camera(62)],
  'reverse-preacher-curl': [preacherCurl, overhand, ezBar],
  'band-reverse-curl': [reverseCurl, bandUnderFeet],
  'reverse-grip-concentration-curl': [
    concentrationCurl,
    dumbbells,
    overhand,
    adjustArms({ elbow: [12, 119] }),
  ],
};
