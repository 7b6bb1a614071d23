import { cable } from '../../gear/cables';
import { bendsTo, form, moves, staysStill } from '../../vocabulary/form';
import { adjustLegs, camera, lean, legs, spine } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { faceUp, holdingSlantBoard, onShoulderBlades, straightLegs } from './lying-parts';

const HIP_CURL_DEGREES = 52;

/** The pelvis rolls up from `pitchDegrees` while the chest stays down. */
function curlHips(pitchDegrees = -90): Recipe {
  return [
    lean({ pitch: [pitchDegrees, pitchDegrees - HIP_CURL_DEGREES] }),
    spine({ bend: [0, HIP_CURL_DEGREES] }),
    legs({ hip: [80, 98], knee: [92, 104], spread: -1, ankle: 20 }),
    form(bendsTo('spine', 35), moves('hips', 0.1), staysStill('chest')),
  ];
}

const reverseCrunch: Recipe = [faceUp, onShoulderBlades, curlHips(), camera(98, 24)];

export const movements: Movements = {
  'reverse-crunch': reverseCrunch,
  'decline-reverse-crunch': [holdingSlantBoard, curlHips(-68), camera(86, 22)],
  'cable-reverse-crunch': [reverseCrunch, cable('front', 'low', 'ankle')],
  'lying-hip-lift': [reverseCrunch, straightLegs(88, 94), adjustLegs({ ankle: 0 })],
};
