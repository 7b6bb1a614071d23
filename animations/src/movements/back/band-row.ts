import { band, bandUnderFeet } from '../../gear/bands';
import { sittingOnFloor } from '../../vocabulary/floor-positions';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { adjustArms, adjustLegs, camera } from '../../vocabulary/joints';
import { bentOver, staggered } from '../../vocabulary/positions';
import { levelRow } from '../../vocabulary/pulls';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { bracedStance, neutralHangingRow } from './row-actions';

const standingBandRow: Recipe = [levelRow, band('front', 1.08), camera(120)];

export const movements: Movements = {
  'seated-band-row': [
    sittingOnFloor,
    adjustLegs({ hip: 98, knee: 16, ankle: 0 }),
    levelRow,
    adjustArms({ up: [-0.24, -0.24] }),
    bandUnderFeet,
    camera(120, 16),
  ],
  'standing-band-row': [bracedStance(22), standingBandRow],
  'bent-over-band-row': [bentOver(55), neutralHangingRow, bandUnderFeet],
  'single-arm-band-row': [staggered, standingBandRow, otherHandOnHip],
};
