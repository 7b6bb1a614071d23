import { gripOf } from '../../body/hand';
import { soleOf } from '../../body/leg';
import { onJoint } from '../../body/trunk';
import { bandShapes } from '../../gear/bands';
import { benchUnder } from '../../gear/benches';
import { cable } from '../../gear/cables';
import { load, loadedArms } from '../../gear/gear';
import { BACK, moved, point } from '../../space';
import { overheadExtension } from '../../vocabulary/arm-actions';
import { onBench, seated } from '../../vocabulary/bench-positions';
import { kneeling } from '../../vocabulary/floor-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, adjustLegs, arms, camera, feet, lean, neck } from '../../vocabulary/joints';
import { staggered } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { deepExtension, narrowOverhand } from './overhead-extension';

const awayFromPulley: Recipe = [staggered, lean({ pitch: 14 }), deepExtension];
const ropeSpreads = adjustArms({ out: [0.08, 0.17] });

const STEP_BACK = point(0, 0, -0.2);

/** Runs up behind the back from under the rear foot. */
const bandFromBackHeel = load('band from back heel', (view) => {
  const sole = soleOf(view.body.legs.left);
  return loadedArms(view).map((arm) =>
    bandShapes(
      gripOf(arm),
      onJoint(view.body.trunk.chest, point(gripOf(arm).x, 0.2, -0.16)),
      moved(sole, BACK, 0.17),
      sole,
    ),
  );
});

export const movements: Movements = {
  'overhead-cable-triceps-extension': [
    awayFromPulley,
    ropeSpreads,
    cable('behind', 0.3, 'rope', STEP_BACK),
  ],
  'high-pulley-overhead-triceps-extension': [
    right(feet({ forward: 0.36, knee: 42 })),
    left(feet({ forward: -0.42, heel: 26, knee: 14 })),
    lean({ pitch: 52 }),
    overheadExtension,
    adjustArms({ raise: [156, 160] }),
    ropeSpreads,
    cable('behind', 'high', 'rope'),
    camera(72, 4),
  ],
  'straight-bar-overhead-cable-extension': [
    awayFromPulley,
    lean({ pitch: 22 }),
    narrowOverhand,
    cable('behind', 1, 'bar'),
  ],
  'seated-overhead-cable-triceps-extension': [
    seated,
    deepExtension,
    ropeSpreads,
    cable('behind', 'low', 'rope'),
  ],
  'incline-cable-triceps-extension': [
    onBench(45),
    overheadExtension,
    adjustArms({ raise: 158, elbow: [95, 10] }),
    narrowOverhand,
    cable('behind', 'low', 'bar', STEP_BACK),
    camera(62),
  ],
  'kneeling-cable-triceps-extension': [
    kneeling,
    adjustLegs({ hip: 12, knee: 105 }),
    lean({ pitch: 72 }),
    neck({ bend: 0 }),
    overheadExtension,
    arms({ plumb: true, raise: 80, elbow: [128, 14] }),
    narrowOverhand,
    benchUnder('forearms', 'across', point(0, -0.005, 0.1)),
    cable('behind', 1.6, 'bar', point(0, 0, 0.25)),
    camera(82, 4),
  ],
  'overhead-band-triceps-extension': [
    awayFromPulley,
    lean({ pitch: 4 }),
    gripWidth(0.14),
    bandFromBackHeel,
  ],
  'single-arm-overhead-cable-triceps-extension': [
    awayFromPulley,
    otherHandOnHip,
    cable('behind', 0.3, 'handles', STEP_BACK),
  ],
  'cable-katana-extension': [
    awayFromPulley,
    arms({ raise: 144, plane: 78, rotate: 88, elbow: [122, 10] }),
    cable('crossed', 0.9, 'handles', point(0.3, 0, -0.7)),
    camera(14),
  ],
};
