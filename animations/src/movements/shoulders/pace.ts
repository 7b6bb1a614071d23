import type { Step } from '../../vocabulary/recipe';

/** Slows a loop with several moves in it, which the usual pace would rush. */
export function lasting(seconds: number): Step {
  return (movement) => ({ ...movement, timing: { ...movement.timing, seconds } });
}
