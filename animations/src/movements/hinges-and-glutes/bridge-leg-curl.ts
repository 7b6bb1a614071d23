import { footStraps } from '../../gear/bands';
import { ballUnder } from '../../gear/supports';
import { sliderUnder } from '../../gear/underfoot';
import { bendsTo, form, keeps, straightensTo } from '../../vocabulary/form';
import { adjustLegs, camera, feet } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { left, right } from '../../vocabulary/sides';
import { phases } from '../../vocabulary/timing';
import { bridgeThrough, rightLegInAir } from './glute-bridge';

/** The trunk rises from one slope to the other as the heels come in. */
function bridgeCurl(from: number, to: number): Recipe {
  return [
    bridgeThrough(from, to),
    form(bendsTo('knee', 90), straightensTo('knee', 30), keeps('hip', 0, 35)),
    camera(60, 5),
  ];
}

const ballCurl: Recipe = [
  bridgeCurl(20, 43),
  feet({ out: 0.07, up: 0.48, forward: [0.88, 0.42], tilt: [75, 15] }),
];

const onHeel = (forward: number): Step => feet({ forward, tilt: forward * 65 });
const heelLifted = (forward: number): Recipe => [onHeel(forward), adjustLegs({ up: 0.07 })];

const walkout: Recipe = [
  bridgeCurl(27, 13),
  phases(
    onHeel(0.45),
    [left(heelLifted(0.56)), right(onHeel(0.45))],
    [left(onHeel(0.67)), right(onHeel(0.45))],
    [left(onHeel(0.67)), right(heelLifted(0.67))],
    [left(onHeel(0.67)), right(onHeel(0.93))],
    [left(heelLifted(0.8)), right(onHeel(0.93))],
    onHeel(0.93),
  ),
];

export const movements: Movements = {
  'stability-ball-leg-curl': [ballCurl, ballUnder('feet', 'rolling')],
  'single-leg-stability-ball-curl': [ballCurl, rightLegInAir, ballUnder('leftFoot', 'rolling')],
  'slider-leg-curl': [
    bridgeCurl(8, 27),
    feet({ forward: [0.95, 0.45], tilt: [60, 25] }),
    sliderUnder('leftAnkle'),
    sliderUnder('rightAnkle'),
  ],
  'suspension-leg-curl': [
    bridgeCurl(14, 32),
    feet({ from: 'hips', out: 0.1, up: [0.08, -0.02], forward: [0.94, 0.52], tilt: [75, 20] }),
    footStraps,
  ],
  'hamstring-walkout': walkout,
};
