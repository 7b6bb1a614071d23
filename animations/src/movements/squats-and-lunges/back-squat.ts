import { barBands, barChains, rackPins } from '../../gear/bar-rigging';
import { smithMachine } from '../../gear/bars';
import { rackedBar } from '../../gear/handholds';
import { safetyBar, safetyBarYoke } from '../../gear/safety-bar';
import { heelsOnWedges } from '../../gear/underfoot';
import { backBarbell } from '../../vocabulary/carried-loads';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { adjustArms, camera, hands, pin } from '../../vocabulary/joints';
import { barOverMidFoot, squat } from '../../vocabulary/leg-actions';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { reversed } from '../../vocabulary/timing';

const backSquat = (pitchDegrees?: number, knee?: number): Recipe => [
  squat(pitchDegrees, knee),
  backBarbell,
  barOverMidFoot,
];

function partialSquat(pitchDegrees: number, knee: number): Recipe {
  return [
    backSquat(pitchDegrees, knee),
    form(bendsTo('knee', knee - 5), keeps('knee', 0, knee + 5)),
  ];
}

const barOnRearDelts = adjustArms({ out: 0.47, up: -0.01, forward: -0.135 });

export const movements: Movements = {
  'barbell-squat': backSquat(),
  'smith-machine-squat': [backSquat(), smithMachine],
  'low-bar-squat': [backSquat(50, 114), stance(0.5, 26), barOnRearDelts, camera(128)],
  'wide-stance-barbell-squat': [backSquat(34, 110), stance(0.76, 38), camera(28)],
  'narrow-stance-barbell-squat': [backSquat(40), stance(0.22, 8)],
  'heel-elevated-barbell-squat': [backSquat(26, 132), heelsOnWedges],
  'safety-bar-squat': [squat(32), safetyBar],
  'barbell-squat-with-chains': [backSquat(), barChains],
  'band-resisted-barbell-squat': [backSquat(), barBands],
  'barbell-pin-squat': [backSquat(38, 116), rackPins, camera(28)],
  'anderson-squat': [backSquat(), reversed, rackPins, camera(28)],
  'barbell-half-squat': partialSquat(32, 90),
  'barbell-quarter-squat': partialSquat(22, 58),
  'hatfield-squat': [
    squat(22, 126),
    pin('hips', { forward: [0, -0.17] }),
    hands({ from: 'room', out: 0.26, up: 1.08, forward: 0.5, thumb: 'in' }),
    rackedBar,
    safetyBarYoke,
  ],
};
