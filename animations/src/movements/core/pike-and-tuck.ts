import { footStraps } from '../../gear/bands';
import { highPlank } from '../../vocabulary/floor-positions';
import { bendsTo, form, keeps } from '../../vocabulary/form';
import { camera, lean, legs, pin, restOn } from '../../vocabulary/joints';
import type { Movements } from '../../vocabulary/recipe';

export const movements: Movements = {
  'suspension-pike': [
    highPlank,
    lean({ pitch: [85, 150] }),
    legs({ hip: [0, 95], ankle: 30 }),
    pin('hands'),
    restOn('hands', ['feet', [0.25, 0.4]]),
    footStraps,
    form(bendsTo('hip', 80), keeps('knee', 0, 10)),
    camera(110, 2),
  ],
};
