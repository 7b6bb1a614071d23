import { lightBarbell } from '../../gear/bars';
import { dumbbells } from '../../gear/hand-weights';
import { bendsTo, form, getsAbove, staysStill } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { atEnd, atStart, frozenAt, lasting, phases } from '../../vocabulary/timing';

/** With the elbows out at shoulder height, the forearms turn from hanging to upright. */
const cubanRotation: Recipe = [
  arms({ raise: 86, plane: 82, elbow: 90, rotate: [-68, 80] }),
  form(staysStill('leftElbow', 0.08), getsAbove('hands', 'elbows', 0.3)),
  camera(140),
];

const atThighs = arms({ raise: 20, plane: 55, elbow: 10, rotate: -65, turn: 20 });
const overhead = arms({ raise: 160, plane: 82, elbow: 8, rotate: 82 });

const cubanPress: Recipe = [
  cubanRotation,
  phases(atThighs, atStart, frozenAt(0.5), atEnd, overhead),
  lasting(3.4),
  form(bendsTo('elbow', 85), getsAbove('hands', 'head', 0.35)),
];

const wideBar: Recipe = [gripWidth(0.94), lightBarbell];

export const movements: Movements = {
  'dumbbell-cuban-press': [cubanPress, dumbbells],
  'barbell-cuban-press': [cubanPress, wideBar],
  'dumbbell-scarecrow': [cubanRotation, dumbbells],
  'barbell-cuban-rotation': [cubanRotation, wideBar],
};
