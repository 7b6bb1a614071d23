import { sumBy } from 'es-toolkit';

interface HasPoints {
  deltaPoints: number;
}

function fractionOf({ deltaPoints }: HasPoints): number {
  return deltaPoints - Math.floor(deltaPoints);
}

/**
 * Rounds the factors' points so that they add up to `total`, their rounded sum, and puts the
 * largest first. Those with the largest fractions are the ones rounded up.
 */
export function toWholePoints<Item extends HasPoints>(factors: Item[], total: number): Item[] {
  const pointsLeft = total - sumBy(factors, (factor) => Math.floor(factor.deltaPoints));
  const roundedUp = [...factors]
    .sort((first, second) => fractionOf(second) - fractionOf(first))
    .slice(0, pointsLeft);
  return factors
    .map((factor) => ({
      ...factor,
      deltaPoints: Math.floor(factor.deltaPoints) + (roundedUp.includes(factor) ? 1 : 0),
    }))
    .sort((first, second) => Math.abs(second.deltaPoints) - Math.abs(first.deltaPoints));
}
