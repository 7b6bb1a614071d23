import { bendsTo, form, getsAbove } from '../../vocabulary/form';
import { camera, feet, lean, neck, pin, spine } from '../../vocabulary/joints';
import { stance } from '../../vocabulary/positions';
import { palmsAt } from '../../vocabulary/push-ups';
import type { Movements, Recipe } from '../../vocabulary/recipe';
import { cycle, phases } from '../../vocabulary/timing';

/** Hips high, head diving, chest low, chest up. A Hindu push-up adds a plank on the way back. */
const SWOOP = [
  { up: 0.83, forward: 0.44, pitch: 134, arch: 0, heel: 35 },
  { up: 0.6, forward: 0.71, pitch: 122, arch: -10, heel: 58 },
  { up: 0.3, forward: 0.87, pitch: 100, arch: -14, heel: 74 },
  { up: 0.21, forward: 0.9, pitch: 60, arch: -45, heel: 80 },
  { up: 0.56, forward: 0.77, pitch: 83, arch: 0, heel: 64 },
].map(({ up, forward, pitch, arch, heel }): Recipe => [
  pin('hips', { up, forward }),
  lean({ pitch }),
  spine({ bend: arch }),
  neck({ bend: -14 }),
  feet({ out: 0.14, forward: -0.15, heel }),
  palmsAt({ forward: 1.27, flare: 30 }),
]);
const swooping: Recipe = [form(bendsTo('elbow', 90), getsAbove('hips', 'head', 0.3)), camera(62)];

export const movements: Movements = {
  'hindu-push-up': [phases(...SWOOP), cycle(2.6), swooping],
  'dive-bomber-push-up': [phases(...SWOOP.slice(0, -1)), stance(0.56, 0), swooping],
};
