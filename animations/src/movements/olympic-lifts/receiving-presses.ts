import { form, getsAbove, keeps, straightensTo } from '../../vocabulary/form';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { phases } from '../../vocabulary/timing';
import { pushPress } from '../shoulders/push-press';
import { behindNeckGrip, FRONT_RACK_GRIP, SNATCH_WIDTH_M } from './grips';
import type { PressGrip } from './grips';
import { pressPhases } from './lift';
import { fullSquat } from './stages';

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
