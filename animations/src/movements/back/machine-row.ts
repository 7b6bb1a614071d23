import { chestPad } from '../../gear/benches';
import { heldAt, load } from '../../gear/gear';
import { towedSled } from '../../gear/sleds';
import { roller } from '../../gear/supports';
import { point } from '../../space';
import { seated } from '../../vocabulary/bench-positions';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, hands, lean } from '../../vocabulary/joints';
import { levelRow } from '../../vocabulary/pulls';
import { follow } from '../../vocabulary/recipe';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { loadIn, right } from '../../vocabulary/sides';
import { oneWay } from '../../vocabulary/timing';
import { pullingMachine } from './pulling-machine';
import { bracedStance, highRow, wideLevelRow } from './row-actions';

const chestOnPad: Recipe = [seated, lean({ pitch: 8 }), chestPad(), camera(128, 16)];

/** The hands stay wide enough to pass the chest pad. */
const pastThePad = gripWidth(0.52);

const machineRow: Recipe = [chestOnPad, levelRow, adjustArms({ up: [-0.12, -0.2] }), pastThePad];

/** The towed sled, drawn nearer by as much as the hands have pulled. */
const slidingSled = load('sled rowed', (view) => {
  const [sled] = follow(towedSled('front')).gear;
  const slide = point(0, 0, heldAt(view).z - heldAt(view, view.start).z);
  return sled.draw({ ...view, bounds: view.bounds.clone().translate(slide) });
});

export const movements: Movements = {
  'seated-machine-row': [machineRow, pullingMachine('stack')],
  'iso-lateral-row': [machineRow, pullingMachine('plates')],
  'wide-grip-machine-row': [
    chestOnPad,
    wideLevelRow,
    adjustArms({ out: 0.4, up: -0.08 }),
    pullingMachine('stack'),
    camera(140, 18),
  ],
  'iso-lateral-high-row': [
    chestOnPad,
    roller('thigh', 'front'),
    highRow,
    pastThePad,
    pullingMachine('plates'),
  ],
  'iso-lateral-low-row': [
    machineRow,
    adjustArms({ out: 0.29, up: [-0.34, -0.29], reachForward: [0.995, 0.08] }),
    pullingMachine('plates'),
  ],
  'single-arm-machine-row': [
    machineRow,
    right(
      hands({ from: 'chest', out: 0.1, up: -0.02, forward: 0.23, hand: 'relaxed', palm: 'back' }),
    ),
    loadIn('left'),
    pullingMachine('plates'),
  ],
  'sled-row': [
    bracedStance(65),
    levelRow,
    adjustArms({ up: [-0.3, -0.28] }),
    slidingSled,
    oneWay,
    camera(118, 14),
  ],
};
