import { SIDES } from '../../body/body';
import { landmark } from '../../body/landmarks';
import { soleOf } from '../../body/leg';
import { cable } from '../../gear/cables';
import { load, prop } from '../../gear/gear';
import { kettlebellShapes } from '../../gear/hand-weights';
import { leverPad } from '../../gear/machines';
import { post, ring, tube } from '../../gear/shapes';
import { DOWN, FORWARD, LEFT, moved, point, turned, UP } from '../../space';
import { bendsTo, form, getsAbove, keeps, staysStill, straightensTo } from '../../vocabulary/form';
import { handsOnHips } from '../../vocabulary/holds';
import { adjustLegs, camera, feet, hands, legs, pin } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating, left, oneLeg, right } from '../../vocabulary/sides';
import { faceUp } from './lying-parts';

const kneeLift: Recipe = [
  right(feet({ out: 0.07, knee: 6 })),
  left(legs({ plumb: true, hip: [2, 104], knee: [26, 100], spread: 2 })),
  pin('hips', { forward: 0.03 }),
  oneLeg,
  handsOnHips,
  form(getsAbove('leftKnee', 'hips'), keeps('lean', 0, 10)),
  camera(48, 12),
];

const bellOnFoot = load('kettlebell on foot', ({ body }) => {
  const handle = moved(soleOf(body.legs.left), turned(point(0, 0.07, 0.04), body.legs.left.tip));
  return kettlebellShapes(handle, LEFT, DOWN);
});

const handRail = prop('hand rail', ({ start }) => {
  const ends = [-0.4, 0.32].map((sideways) => landmark(start, 'hands').setX(sideways));
  return [tube(ends, 0.016, 'trim'), post(ends[0], 0.25, FORWARD)];
});

const bandRoundFeet = load('band round feet', ({ body }) => {
  const arches = SIDES.map((side) =>
    moved(soleOf(body.legs[side]), turned(UP, body.legs[side].tip), 0.03),
  );
  const loops = SIDES.map((side, index) =>
    ring(arches[index], turned(FORWARD, body.legs[side].tip), 0.048, 0.024, 'band'),
  );
  return [...loops, tube(arches, 0.014, 'band')];
});

const psoasMarch: Recipe = [
  faceUp,
  legs({ plumb: true, hip: [184, 100], knee: [92, 4], ankle: -10 }),
  alternating,
  bandRoundFeet,
  form(bendsTo('hip', 90), straightensTo('knee', 10), staysStill('hips')),
];

export const movements: Movements = {
  'cable-hip-flexion': [
    kneeLift,
    left(adjustLegs({ hip: [-10, 104] })),
    cable('behind', 'low', 'ankle'),
  ],
  'machine-hip-flexion': [
    kneeLift,
    left(adjustLegs({ hip: [10, 100], knee: [38, 100] })),
    hands({ from: 'room', out: 0.24, up: 1.34, forward: 0.52, thumb: 'in' }),
    handRail,
    leverPad('thigh', 'front', 0.75),
    camera(58, 10),
  ],
  'kettlebell-hip-flexor-raise': [
    kneeLift,
    left(adjustLegs({ hip: [54, 104], knee: [62, 104], ankle: -14 })),
    bellOnFoot,
    camera(60, 14),
  ],
  'band-psoas-march': psoasMarch,
};
