import { barbell, smithMachine } from '../../gear/bars';
import { ezBar, trapBar } from '../../gear/specialty-bars';
import { onPlatform } from '../../gear/underfoot';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera } from '../../vocabulary/joints';
import { bentOver } from '../../vocabulary/positions';
import { hangingRow } from '../../vocabulary/pulls';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { neutralHangingRow, underhandHangingRow, wideHangingRow } from './row-actions';

const bentOverRow: Recipe = [bentOver(), hangingRow];

/** The lean and knee bend together bring the plates down to the floor. */
const pendlayRow = (pitchDegrees: number, knee: number): Recipe => [
  bentOver(pitchDegrees, knee),
  hangingRow,
  adjustArms({ out: 0.31, forward: [-0.05, -0.12], reachUp: [-0.995, -0.2] }),
  barbell,
  form(keeps('lean', 78, 95), straightensTo('elbow'), bendsTo('elbow', 95)),
];

export const movements: Movements = {
  'bent-over-barbell-row': [bentOverRow, barbell],
  'pendlay-row': pendlayRow(82, 46),
  'underhand-barbell-row': [bentOver(60), underhandHangingRow, barbell],
  'yates-row': [
    bentOver(33, 24),
    underhandHangingRow,
    adjustArms({ forward: [0.02, -0.02], reachUp: [-0.995, -0.52] }),
    barbell,
  ],
  'wide-grip-barbell-row': [bentOver(70), wideHangingRow(0.92), barbell],
  'deficit-pendlay-row': [pendlayRow(86, 60), onPlatform(0.08)],
  'smith-machine-row': [bentOverRow, adjustArms({ forward: -0.11 }), smithMachine, camera(145, 20)],
  'ez-bar-row': [bentOver(60), underhandHangingRow, gripWidth(0.48), ezBar],
  'trap-bar-row': [
    bentOver(55, 35),
    neutralHangingRow,
    adjustArms({ forward: [-0.08, -0.2], reachUp: [-0.995, -0.5] }),
    trapBar(),
  ],
};
