export interface Random {
  /** From `min` up to, and not including, `max`. */
  between(min: number, max: number): number;
  /** Both ends are included. */
  wholeBetween(min: number, max: number): number;
  /** Bell-shaped, and never more than three deviations out. */
  around(mean: number, deviation: number): number;
  chance(probability: number): boolean;
}

const GOLDEN_RATIO_STEP = 0x9e3779b9;
const SCRAMBLING_FACTOR = 0x45d9f3b;

function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), SCRAMBLING_FACTOR);
  const twice = Math.imul(once ^ (once >>> 16), SCRAMBLING_FACTOR);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/** The same whole-number seeds always give the same numbers, as in `createRandom(seed, day)`. */
export function createRandom(...seeds: number[]): Random {
  let state = seeds.reduce((mixed, seed) => scramble(mixed + seed), GOLDEN_RATIO_STEP);

  function between(min: number, max: number): number {
    state = (state + GOLDEN_RATIO_STEP) >>> 0;
    return min + (scramble(state) / 2 ** 32) * (max - min);
  }

  return {
    between,
    wholeBetween: (min, max) => Math.floor(between(min, max + 1)),
    around: (mean, deviation) =>
      mean + deviation * (between(-1, 1) + between(-1, 1) + between(-1, 1)),
    chance: (probability) => between(0, 1) < probability,
  };
}
