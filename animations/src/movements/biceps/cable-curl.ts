import { cable } from '../../gear/cables';
import { leverHandles } from '../../gear/machines';
import { roller } from '../../gear/supports';
import { point } from '../../space';
import { curl } from '../../vocabulary/arm-actions';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { curlWithArmsAt } from '../../vocabulary/braced-curls';
import { supine } from '../../vocabulary/floor-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, arms, camera, lean } from '../../vocabulary/joints';
import { staggered, stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { curlBesideSeat, inDeepSquat } from './curl-parts';

const lowPulleyBar: Recipe = [cable('front', 'low', 'bar'), camera(62)];
const armsDrawnBack: Recipe = [
  staggered,
  curlWithArmsAt(-26),
  adjustArms({ raise: [-28, -14], elbow: [12, 136] }),
  cable('behind', 'low'),
  camera(58),
];

const crucifixCurl: Recipe = [
  stance(0.4),
  curl,
  arms({ raise: 94, plane: 82, rotate: 82, elbow: [12, 128], turn: -80 }),
  cable('sides', 1.8),
  camera(12),
];

export const movements: Movements = {
  'cable-curl': [curl, lowPulleyBar],
  'machine-biceps-curl': [
    onBench(78),
    curlBesideSeat,
    adjustArms({ plane: 75, rotate: 6 }),
    leverHandles('elbow'),
    camera(30),
  ],
  'ez-bar-cable-curl': [curl, cable('front', 'low', 'ez-bar'), camera(56)],
  'dual-cable-curl': [curl, cable('front', 'low'), camera(62)],
  'seated-cable-curl': [
    seated,
    stance(0.66, 24),
    lean({ pitch: 14 }),
    curlWithArmsAt(24),
    gripWidth(0.26),
    lowPulleyBar,
    camera(52, 16),
  ],
  'incline-cable-curl': [
    onBench(55),
    curlWithArmsAt(-14),
    adjustArms({ plane: -55, elbow: [12, 136] }),
    cable('behind', 'low'),
    camera(55),
  ],
  'lying-cable-curl': [
    supine,
    curl,
    adjustArms({ plumb: false }),
    cable('front', 0.3, 'bar'),
    camera(75, 26),
  ],
  'squatting-cable-curl': [inDeepSquat, curlWithArmsAt(50), lowPulleyBar, camera(64, 16)],
  'face-away-cable-curl': armsDrawnBack,
  'high-cable-curl': crucifixCurl,
  'lying-high-cable-curl': [
    onBench(0),
    curlWithArmsAt(172),
    adjustArms({ elbow: [10, 116] }),
    cable('behind', 1.9, 'bar', point(0, 0, 0.1)),
    camera(112, 16),
  ],
  'behind-the-head-cable-curl': [
    seated,
    roller('thigh', 'front'),
    curlWithArmsAt(170),
    cable('above', 'high', 'bar'),
    camera(140),
  ],
  'single-arm-cable-curl': [curl, otherHandOnHip, cable('front', 'low'), camera(66)],
  'bayesian-cable-curl': [armsDrawnBack, otherHandOnHip],
  'single-arm-high-cable-curl': [crucifixCurl, otherHandOnHip],
};
