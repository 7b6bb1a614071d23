import { lean, spine } from '../../vocabulary/joints';
import type { Recipe } from '../../vocabulary/recipe';

/** The pelvis turns with the legs while the shoulders stay square. */
export function hipsTurning(...degrees: number[]): Recipe {
  return [lean({ spin: degrees }), spine({ twist: degrees.map((each) => -each) })];
}
