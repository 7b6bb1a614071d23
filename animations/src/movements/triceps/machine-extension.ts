import { backPad } from '../../gear/benches';
import { leverHandles } from '../../gear/machines';
import { limbPad } from '../../gear/supports';
import { overheadExtension, pushdown } from '../../vocabulary/arm-actions';
import { seated } from '../../vocabulary/bench-positions';
import { gripWidth } from '../../vocabulary/holds';
import { arms, camera, lean } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'machine-triceps-extension': [
    seated,
    lean({ pitch: 6 }),
    pushdown,
    arms({ plumb: true, raise: 38, elbow: [115, 10] }),
    limbPad('upperArm', 'back', 1.1),
    leverHandles('elbow'),
    camera(128, -2),
  ],
  'overhead-machine-triceps-extension': [
    seated,
    backPad,
    overheadExtension,
    gripWidth(0.36),
    leverHandles('elbow'),
    camera(42),
  ],
};
