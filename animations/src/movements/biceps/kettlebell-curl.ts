import { gripOf, thumbOf } from '../../body/hand';
import { load, loadedArms } from '../../gear/gear';
import { kettlebellShapes } from '../../gear/hand-weights';
import { gobletKettlebell } from '../../gear/two-hand-weights';
import { DOWN, FORWARD, moved, squareTo } from '../../space';
import { curl } from '../../vocabulary/arm-actions';
import { adjustArms, camera } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements } from '../../vocabulary/recipe';
import { curlInFront, inDeepSquat } from './curl-parts';

/** The bells hang from the hands, swinging a little clear of the forearms as they rise. */
const hangingKettlebells = load('kettlebell hanging', (view) =>
  loadedArms(view).map((arm) => {
    const hang = squareTo(moved(DOWN, FORWARD, 0.1 + view.progress * 0.3), thumbOf(arm));
    return kettlebellShapes(gripOf(arm), thumbOf(arm), hang);
  }),
);

export const movements: Movements = {
  'kettlebell-curl': [curl, adjustArms({ elbow: [14, 118] }), hangingKettlebells, camera(52)],
  'kettlebell-goblet-curl': [curlInFront, gobletKettlebell, camera(52)],
  'kettlebell-squat-curl': [
    inDeepSquat,
    stance(0.56, 30),
    curlInFront,
    adjustArms({ raise: 16, elbow: [28, 122] }),
    gobletKettlebell,
    camera(28),
  ],
};
