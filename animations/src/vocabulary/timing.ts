import { mapKeyframes, poseAt } from '../body/keyframes';
import type { Timing } from '../body/timeline';
import { changePose, follow } from './recipe';
import type { Recipe, Step } from './recipe';

const WAVE_KEYFRAMES = 12;

function time(fields: Partial<Timing>): Step {
  return (movement) => ({ ...movement, timing: { ...movement.timing, ...fields } });
}

/** The default: start to end and back, pausing at each. */
export const outAndBack = time({ kind: 'outAndBack', isStriding: false });

/** Eases from the start into the end position and stays there. A pose with no keyframes breathes. */
export const hold = time({ kind: 'hold', isStriding: false });

/** Plays to the end and cuts to the start: for what makes no sense backwards, such as a throw. */
export const oneWay = time({ kind: 'oneWay', isStriding: false });

/** Runs round without a pause. The last keyframe or phase leads back to the first. */
export const cycle = (seconds = 1.6): Step => time({ kind: 'cycle', seconds, isStriding: false });

/** A cycle in which the right limbs run half a turn behind the left: walking, pedalling, crawling. */
export const strides = (seconds = 1.2): Step => time({ kind: 'cycle', seconds, isStriding: true });

/** Plays the movement and then its mirror image. It should start symmetric. */
export const bothSides = time({ isBothSides: true });

/** Stops everything posed so far at one instant, from 0 to 1. */
export const frozenAt = (progress: number): Step => changePose((pose) => poseAt(pose, progress));
export const atStart = frozenAt(0);
export const atEnd = frozenAt(1);

/** Swaps the start and end of everything posed so far. */
export const reversed: Step = (movement) => ({
  ...movement,
  poses: movement.poses
    .map((pose) => mapKeyframes(pose, (keyframes) => keyframes.toReversed()))
    .toReversed(),
});

/**
 * A movement through several still poses, evenly spaced in time. Each is the recipe so far plus
 * its own steps, whose equipment, timing and form rules are ignored. Repeat a phase to pause on it.
 */
export function phases(...recipes: Recipe[]): Step {
  return (movement) => {
    const base = { ...movement, poses: movement.poses.slice(0, 1) };
    const parts = recipes.map((recipe) => follow(recipe, base));
    const allowances = Object.assign({}, ...parts.map((part) => part.allowances));
    return { ...movement, poses: parts.flatMap((part) => part.poses), allowances };
  };
}

/** Keyframes for a cycle that swing about a centre, peaking at `peakAt`. Two a quarter apart make a circle. */
export function wave(centre: number, swing: number, peakAt = 0): number[] {
  return Array.from(
    { length: WAVE_KEYFRAMES },
    (_, index) => centre + swing * Math.cos(2 * Math.PI * (index / WAVE_KEYFRAMES - peakAt)),
  );
}

/** Slows a loop with several moves in it, which the usual pace would rush. */
export function lasting(seconds: number): Step {
  return (movement) => ({ ...movement, timing: { ...movement.timing, seconds } });
}
