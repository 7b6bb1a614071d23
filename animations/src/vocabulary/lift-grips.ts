import { barbell } from '../gear/bars';
import { dumbbells, kettlebells } from '../gear/hand-weights';
import { landmine } from '../gear/landmine';
import { armsHangingInFront, barOnBack, frontRack, gripWidth } from './holds';
import { adjustArms, camera, hands, lean, neck } from './joints';
import { landminePress, neutralPress, pressFromRack } from './presses';
import type { Recipe } from './recipe';
import { oneArm } from './sides';
import { atEnd, atStart, frozenAt } from './timing';

// What the arms do at each stage of a lift, for each kind of weight.

const CLEAN_WIDTH_M = 0.62;
export const SNATCH_WIDTH_M = 1.04;

export interface PullGrip {
  load: Recipe;
  hanging: Recipe;
  pulledHigh: Recipe;
  turningOver: Recipe;
  caught: Recipe;
}

export interface PressGrip {
  load: Recipe;
  racked: Recipe;
  /** Passing the head. */
  driven: Recipe;
  lockedOut: Recipe;
}

const elbowsHigh = (forwardM: number): Recipe =>
  hands({
    out: 0.32,
    up: -0.2,
    forward: forwardM,
    thumb: 'in',
    elbowToward: { out: 1, up: 0.7, forward: -0.25 },
    shrug: 5,
  });

const barPassingHead = (forwardM: number): Recipe =>
  hands({ up: 0.4, forward: forwardM, elbowToward: { out: 0.8, up: -0.8, forward: forwardM * 4 } });

/** Over the middle of the feet, or the middle of a split, however the trunk leans. */
const barOverhead = hands({
  forward: -0.04,
  reachUp: 1,
  elbowToward: { out: 1, up: -0.4, forward: 0.4 },
});

const barAt = (widthM: number): Recipe => [gripWidth(widthM), barbell];

export const CLEAN_GRIP: PullGrip = {
  load: barAt(CLEAN_WIDTH_M),
  hanging: [armsHangingInFront(), adjustArms({ forward: -0.03 })],
  pulledHigh: elbowsHigh(0.19),
  turningOver: frontRack,
  caught: frontRack,
};

export const SNATCH_GRIP: PullGrip = {
  ...CLEAN_GRIP,
  load: barAt(SNATCH_WIDTH_M),
  pulledHigh: [elbowsHigh(0.18), adjustArms({ elbowToward: { out: 1, up: 0.3, forward: -0.6 } })],
  turningOver: hands({ up: 0.36, forward: 0.17, elbowToward: { out: 1, up: -0.4, forward: -0.4 } }),
  caught: barOverhead,
};

export const FRONT_RACK_GRIP: PressGrip = {
  load: CLEAN_GRIP.load,
  racked: frontRack,
  driven: barPassingHead(0.13),
  lockedOut: barOverhead,
};

export const behindNeckGrip = (widthM: number): PressGrip => ({
  load: barAt(widthM),
  racked: [barOnBack, neck({ bend: 8 })],
  driven: [barPassingHead(-0.12), neck({ bend: 14 })],
  lockedOut: barOverhead,
});

export const DUMBBELL_PRESS_GRIP: PressGrip = {
  load: dumbbells,
  racked: [neutralPress, atStart],
  driven: [neutralPress, frozenAt(0.5)],
  lockedOut: [neutralPress, atEnd],
};

export const DUMBBELL_CLEAN_GRIP: PullGrip = {
  load: dumbbells,
  hanging: hands({ out: 0.35, reachUp: -1, thumb: 'forward', flare: 15 }),
  pulledHigh: hands({
    out: 0.33,
    up: -0.3,
    forward: 0.24,
    palm: 'in',
    elbowToward: { out: 0.5, up: -0.4, forward: -1 },
    shrug: 10,
  }),
  turningOver: DUMBBELL_PRESS_GRIP.racked,
  caught: DUMBBELL_PRESS_GRIP.racked,
};

/** Crosswise in front of the body, each hanging `outM` from the midline. */
export const dumbbellSnatchGrip = (outM: number): PullGrip => ({
  load: dumbbells,
  hanging: [armsHangingInFront(0.08), adjustArms({ out: outM })],
  pulledHigh: elbowsHigh(0.25),
  turningOver: hands({
    out: 0.27,
    up: 0.32,
    forward: 0.27,
    thumb: 'in',
    elbowToward: { out: 1, up: -0.4 },
  }),
  caught: [barOverhead, adjustArms({ out: 0.22, thumb: 'in' })],
});

export const LANDMINE_PRESS_GRIP: PressGrip = {
  load: [landmine(), oneArm, camera(65)],
  racked: [landminePress, atStart],
  driven: [landminePress, frozenAt(0.5), lean({ pitch: 4 })],
  lockedOut: [landminePress, atEnd, lean({ pitch: 10 })],
};

export const KETTLEBELL_PRESS_GRIP: PressGrip = {
  load: kettlebells,
  racked: [pressFromRack, atStart],
  driven: [pressFromRack, frozenAt(0.5)],
  lockedOut: [pressFromRack, atEnd, adjustArms({ plumb: true })],
};
