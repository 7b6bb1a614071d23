import { bandUnderFeet } from '../../gear/bands';
import { lightBarbell } from '../../gear/bars';
import { cable } from '../../gear/cables';
import { dumbbells } from '../../gear/hand-weights';
import { gobletDumbbell, gobletKettlebell, plate, uprightPlate } from '../../gear/two-hand-weights';
import { point } from '../../space';
import { frontRaise } from '../../vocabulary/arm-actions';
import { chestOnBench, onBench, seated } from '../../vocabulary/bench-positions';
import { form, keeps, moves, staysStill } from '../../vocabulary/form';
import { otherHandOnHip } from '../../vocabulary/free-hand';
import { gripWidth } from '../../vocabulary/holds';
import { adjustArms, camera, hands, lean } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { alternating, left, right } from '../../vocabulary/sides';
import { cycle, wave } from '../../vocabulary/timing';

const dumbbellRaise: Recipe = [frontRaise, dumbbells];
/** A weight in both hands starts farther out, to clear the thighs. */
const twoHandRaise = (top = 90): Recipe => [frontRaise, adjustArms({ raise: [24, top] })];
/** From hanging beside the body, with the forearms turned so far. */
const raiseFromSides = (turn: number): Recipe => [
  dumbbellRaise,
  adjustArms({ plumb: true, raise: [0, 88], out: [0.35, 0.34, 0.27], turn }),
];

/** The hands go round the rim's circle, one up as the other goes down. */
const steering = (peakAt: number): Recipe =>
  hands({
    out: wave(0, 1).map((share) => 0.16 * Math.cos(share)),
    up: wave(0, 1, peakAt).map((share) => 0.16 * Math.sin(share)),
    forward: 0.66,
    thumb: { up: 1, out: wave(0, -1.3, peakAt) },
    flare: wave(35, 25, peakAt),
  });

export const movements: Movements = {
  'dumbbell-front-raise': dumbbellRaise,
  'barbell-front-raise': [frontRaise, lightBarbell],
  'cable-front-raise': [
    stance(0.42),
    lean({ pitch: 6 }),
    frontRaise,
    adjustArms({ plumb: true }),
    gripWidth(0.36),
    cable('behind', 'low', 'bar', point(0, 0, 0.25)),
    camera(55),
  ],
  'plate-front-raise': [twoHandRaise(), plate],
  'band-front-raise': [frontRaise, bandUnderFeet],
  'kettlebell-front-raise': [twoHandRaise(), gobletKettlebell],
  'seated-dumbbell-front-raise': [seated, stance(0.2, 0), raiseFromSides(80)],
  'dumbbell-hammer-front-raise': raiseFromSides(0),
  'two-hand-dumbbell-front-raise': [twoHandRaise(), gobletDumbbell],
  'underhand-dumbbell-front-raise': raiseFromSides(-80),
  'incline-dumbbell-front-raise': [onBench(55), stance(0.2, 0), raiseFromSides(80)],
  'chest-supported-front-raise': [chestOnBench(45), raiseFromSides(80), camera(55)],
  'alternating-dumbbell-front-raise': [dumbbellRaise, alternating],
  'single-arm-cable-front-raise': [
    raiseFromSides(80),
    cable('behind', 'low'),
    otherHandOnHip,
    camera(50),
  ],
  'overhead-plate-raise': [twoHandRaise(168), plate, camera(50, 24)],
  'plate-bus-driver': [
    left(steering(0)),
    right(steering(0.5)),
    uprightPlate,
    cycle(2),
    form(staysStill('hands'), moves('leftHand', 0.2), keeps('elbow', 0, 50)),
    camera(40, 20),
  ],
};
