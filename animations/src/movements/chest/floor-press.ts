import { bandRoundBack } from '../../gear/bands';
import { barbell } from '../../gear/bars';
import { dumbbells, kettlebells } from '../../gear/hand-weights';
import { onFloorKneesUp } from '../../vocabulary/floor-positions';
import { adjustArms, adjustLegs, camera, lean, neck, pin, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating, loadIn, right } from '../../vocabulary/sides';
import { floorPress } from './press-parts';

const kettlebellFloorPress: Recipe = [
  floorPress,
  adjustArms({ thumb: { out: -1, forward: -0.8 } }),
  kettlebells,
];
const hipsBridged: Recipe = [
  lean({ pitch: -118 }),
  spine({ bend: 6 }),
  neck({ bend: 26 }),
  pin('hips', { up: 0.36 }),
  adjustLegs({ forward: 0.46 }),
];

export const movements: Movements = {
  'barbell-floor-press': [floorPress, barbell, camera(48, 36)],
  'dumbbell-floor-press': [floorPress, dumbbells],
  'double-kettlebell-floor-press': kettlebellFloorPress,
  'dumbbell-bridge-press': [floorPress, hipsBridged, dumbbells, camera(105, 28)],
  'band-floor-press': [floorPress, bandRoundBack],
  'alternating-kettlebell-floor-press': [kettlebellFloorPress, alternating],
  'single-arm-dumbbell-floor-press': [floorPress, dumbbells, loadIn('left'), right(onFloorKneesUp)],
  'kettlebell-floor-press': [kettlebellFloorPress, loadIn('left'), right(onFloorKneesUp)],
};
