import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import { behindNeckGrip, FRONT_RACK_GRIP, SNATCH_WIDTH_M } from '../../vocabulary/lift-grips';
import type { PressGrip } from '../../vocabulary/lift-grips';
import { pressPhases, pushPress } from '../../vocabulary/lift-phases';
import { fullSquat } from '../../vocabulary/lift-stages';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { phases } from '../../vocabulary/timing';

const sotsPress = (grip: PressGrip): Recipe => [
  phases(...pressPhases(grip, fullSquat)),
  grip.load,
  form(keeps('knee', 115, 140), straightensTo('elbow'), getsAbove('hands', 'head', 0.3)),
];

export const movements: Movements = {
  'sots-press': sotsPress(FRONT_RACK_GRIP),
  'snatch-grip-sots-press': sotsPress(behindNeckGrip(SNATCH_WIDTH_M)),
  'snatch-grip-push-press': pushPress(behindNeckGrip(SNATCH_WIDTH_M)),
};
