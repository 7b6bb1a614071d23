import { dumbbells } from '../../gear/hand-weights';
import { frontRaise, lateralRaise } from '../../vocabulary/arm-actions';
import { seated } from '../../vocabulary/bench-positions';
import { form, getsAbove, keeps } from '../../vocabulary/form';
import { adjustArms, arms, camera } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left } from '../../vocabulary/sides';
import { atEnd, bothSides, cycle, lasting, phases } from '../../vocabulary/timing';

const lowered = arms({ raise: 12, plane: 70, elbow: 12 });
const toFront: Recipe = [frontRaise, atEnd];
const toSide: Recipe = [lateralRaise, atEnd];
const overhead: Recipe = [toFront, adjustArms({ raise: 168 })];

const straightArmRaise: Recipe = [
  dumbbells,
  form(keeps('elbow', 0, 35), getsAbove('leftHand', 'leftShoulder', -0.08)),
  camera(28),
];

export const movements: Movements = {
  'dumbbell-front-to-lateral-raise': [
    phases(lowered, toFront, lowered, toSide),
    straightArmRaise,
    cycle(3.4),
  ],
  'dumbbell-l-raise': [
    phases(lowered, [toFront, left(toSide)]),
    straightArmRaise,
    bothSides,
    camera(12, 24),
  ],
  'dumbbell-six-way-raise': [
    seated,
    phases(lowered, toSide, toFront, overhead),
    straightArmRaise,
    lasting(3.6),
  ],
  'standing-dumbbell-around-the-world': [
    arms({ raise: [16, 172], plane: 76, rotate: [45, 80], turn: [-45, 0], elbow: 14 }),
    straightArmRaise,
  ],
  'dumbbell-scaption': [
    arms({ raise: [13, 90], plane: [60, 48, 48], rotate: [5, 48], elbow: 8 }),
    straightArmRaise,
  ],
};
