import { difference } from 'es-toolkit';

/** One line for each item that is on only one of the lists. */
export function compareLists(what: string, found: unknown[], expected: unknown[]): string[] {
  return [
    ...difference(expected, found).map((item) => `Missing ${what}: ${item}`),
    ...difference(found, expected).map((item) => `Unwanted ${what}: ${item}`),
  ];
}
