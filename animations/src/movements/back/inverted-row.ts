import { rings, straps } from '../../gear/bands';
import { rackedBar } from '../../gear/handholds';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { neutralGrip } from '../../vocabulary/holds';
import { camera, hands, lean, legs, pin, restOn, tip } from '../../vocabulary/joints';
import type { Movements, Recipe } from '../../vocabulary/recipe';

const invertedRow = (height: number): Recipe => [
  lean({ pitch: -70 }),
  legs({}),
  hands({
    from: 'chest',
    out: 0.32,
    up: -0.25,
    reachForward: 0.99,
    thumb: 'in',
    flare: 45,
    stay: true,
  }),
  pin('ankles'),
  restOn('feet', ['hands', height]),
  tip([0, 20]),
  form(bendsTo('elbow', 90), keeps('hip', 0, 10)),
  camera(115, 4),
];

export const movements: Movements = {
  'inverted-row': [invertedRow(0.95), rackedBar],
  'suspension-row': [invertedRow(1.2), neutralGrip, straps(0.5)],
  'ring-row': [invertedRow(1), neutralGrip, rings],
};
