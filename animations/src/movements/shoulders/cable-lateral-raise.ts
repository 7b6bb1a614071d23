import { cable } from '../../gear/cables';
import { point } from '../../space';
import { lateralRaise } from '../../vocabulary/arm-actions';
import { supine } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { raiseFromAcross } from './lateral-raise';
import { leaningAway } from './postures';

const fromLowPulley: Recipe = [cable('right', 'low'), otherHandOnHip];

export const movements: Movements = {
  'cable-lateral-raise': [raiseFromAcross, fromLowPulley],
  'behind-the-back-cable-lateral-raise': [
    lateralRaise,
    adjustArms({ raise: [26, 34, 58, 88], plane: [185, 135, 112, 102], elbow: 10 }),
    fromLowPulley,
    camera(155),
  ],
  'lean-away-cable-lateral-raise': [
    raiseFromAcross,
    adjustArms({ raise: [16, 36, 70, 104], plane: [20, 60, 72, 76] }),
    leaningAway,
    cable('right', 'low', 'handles', point(0.4, 0, 0)),
  ],
  'cuffed-cable-lateral-raise': [
    raiseFromAcross,
    adjustArms({ hand: 'relaxed' }),
    cable('right', 0.9, 'wrist'),
    otherHandOnHip,
  ],
  'double-cable-lateral-raise': [raiseFromAcross, cable('crossed', 'low'), camera(14)],
  'lying-cable-lateral-raise': [
    supine,
    arms({ raise: [16, 90], plane: [35, 74, 80], elbow: 12 }),
    cable('crossed', 'low', 'handles', point(0.65, 0.1, 1.1)),
    form(bendsTo('shoulder', 80), keeps('elbow', 0, 35)),
    camera(140, 38),
  ],
};
