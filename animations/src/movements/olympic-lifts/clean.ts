import { MathUtils } from 'three';
import { landmark } from '../../body/landmarks';
import { heldAt, load } from '../../gear/gear';
import { disc } from '../../gear/shapes';
import { about, DOWN, LEFT, moved, turned } from '../../space';
import { bendsTo, form, getsAbove, straightensTo } from '../../vocabulary/form';
import { armsHangingInFront, gripWidth, neutralGrip } from '../../vocabulary/holds';
import { camera, hands } from '../../vocabulary/joints';
import { CLEAN_GRIP, DUMBBELL_CLEAN_GRIP } from '../../vocabulary/lift-grips';
import type { PullGrip } from '../../vocabulary/lift-grips';
import {
  DUMBBELLS_FROM_FLOOR,
  FROM_BLOCKS,
  FROM_FLOOR,
  FROM_HANG,
  FROM_HIGH_HANG,
  FROM_LOW_HANG,
  liftingBlocks,
  liftPhases,
} from '../../vocabulary/lift-phases';
import {
  MUSCLE_CATCH,
  overWeight,
  POWER_CATCH,
  SPLIT_CATCH,
  SQUAT_CATCH,
  standingTall,
} from '../../vocabulary/lift-stages';
import type { Catch } from '../../vocabulary/lift-stages';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { oneWay, phases } from '../../vocabulary/timing';

const SANDBAG_RADIUS_M = 0.11;

const clean = (start: Recipe[], under: Catch, grip = CLEAN_GRIP): Recipe => [
  phases(...liftPhases(grip, start, under)),
  grip.load,
  oneWay,
  form(
    straightensTo('hip', 15),
    straightensTo('elbow'),
    bendsTo('elbow', 110),
    getsAbove('hands', 'shoulders', -0.13),
  ),
  camera(40),
];

/** It hangs from its handles, then rolls over the fists to rest on them against the chest. */
const sandbag = load('sandbag by its handles', (view) => {
  const rise = landmark(view.body, 'hands').y - landmark(view.body, 'chest').y;
  const roll = about(LEFT, -MathUtils.smoothstep(rise, -0.5, -0.12) * 195);
  const centre = moved(heldAt(view), turned(DOWN, roll), SANDBAG_RADIUS_M + 0.02);
  return [{ ...disc(centre, LEFT, SANDBAG_RADIUS_M, 0.66, 'pad'), rounding: 0.07 }];
});

const underSandbag = hands({
  up: -0.12,
  forward: 0.29,
  palm: 'in',
  elbowToward: { out: 0.3, up: -1 },
});
const bagAtToes = [overWeight(0.24, 62, 0.29), overWeight(0.5, 50, 0.26)];

const SANDBAG_GRIP: PullGrip = {
  ...DUMBBELL_CLEAN_GRIP,
  load: [gripWidth(0.42), sandbag],
  hanging: [armsHangingInFront(0.13), neutralGrip],
  turningOver: underSandbag,
  caught: underSandbag,
};

export const movements: Movements = {
  'barbell-clean': clean(FROM_FLOOR, SQUAT_CATCH),
  'hang-clean': clean(FROM_HANG, SQUAT_CATCH),
  'high-hang-clean': clean(FROM_HIGH_HANG, SQUAT_CATCH),
  'low-hang-clean': clean(FROM_LOW_HANG, SQUAT_CATCH),
  'block-clean': [clean(FROM_BLOCKS, SQUAT_CATCH), liftingBlocks],
  'dumbbell-squat-clean': clean(DUMBBELLS_FROM_FLOOR, SQUAT_CATCH, DUMBBELL_CLEAN_GRIP),
  'tall-clean': clean([standingTall], SQUAT_CATCH),
  'split-clean': clean(FROM_FLOOR, SPLIT_CATCH),
  'muscle-clean': clean(FROM_FLOOR, MUSCLE_CATCH),
  'power-clean': clean(FROM_FLOOR, POWER_CATCH),
  'hang-power-clean': clean(FROM_HANG, POWER_CATCH),
  'block-power-clean': [clean(FROM_BLOCKS, POWER_CATCH), liftingBlocks],
  'dumbbell-power-clean': clean(DUMBBELLS_FROM_FLOOR, POWER_CATCH, DUMBBELL_CLEAN_GRIP),
  'dumbbell-hang-clean': clean(FROM_HANG, POWER_CATCH, DUMBBELL_CLEAN_GRIP),
  'sandbag-clean': clean(bagAtToes, POWER_CATCH, SANDBAG_GRIP),
};
