import type { ArmAngles } from '../../body/pose';
import { prone } from '../../vocabulary/floor-positions';
import { form, getsAbove, moves, staysStill } from '../../vocabulary/form';
import { arms, camera, neck } from '../../vocabulary/joints';
import type { Movements, Recipe, Step } from '../../vocabulary/recipe';
import { atEnd, atStart, cycle, lasting, phases } from '../../vocabulary/timing';

const faceDown: Recipe = [
  prone,
  neck({ bend: -8 }),
  form(getsAbove('hands', 'shoulders', 0.03), staysStill('chest'), moves('leftHand', 0.12)),
  camera(38, 34),
];

const lift = (angles: ArmAngles): Step => arms({ elbow: 5, protract: [4, -14], ...angles });

const yLift = lift({ raise: 142, plane: [76, 108], rotate: [85, 125], turn: -65 });
const tLift = lift({ raise: 90, plane: [82, 104], rotate: [105, 125], turn: -65 });
const wLift = lift({ raise: 52, plane: [76, 112], rotate: [78, 112], elbow: 100, hand: 'flat' });
const iLift = lift({ raise: [168, 190], out: 0.24 });

const upAndDown = (letter: Recipe): Recipe[] =>
  [atStart, atEnd, atStart].map((moment) => [letter, moment]);

export const movements: Movements = {
  'prone-y-raise': [faceDown, yLift],
  'prone-t-raise': [faceDown, tLift, camera(25, 28)],
  'prone-w-raise': [faceDown, wLift],
  'prone-i-raise': [faceDown, iLift, camera(55, 26)],
  'prone-y-t-w-raise': [faceDown, phases(...[yLift, tLift, wLift].flatMap(upAndDown)), cycle(4.5)],
  'reverse-snow-angel': [
    faceDown,
    arms({
      raise: [16, 90, 165],
      plane: [112, 96, 104],
      rotate: [30, 90],
      turn: [-55, 0],
      elbow: 5,
      hand: 'flat',
      protract: -8,
    }),
    lasting(3),
  ],
};
