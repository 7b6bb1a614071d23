import { recoveryBand } from '../../../src/domain/recovery/recovery-band';

test.each([
  [39, 'low'],
  [40, 'typical'],
  [59, 'typical'],
  [60, 'high'],
])('a Recovery of %d is %s', (value, band) => {
  expect(recoveryBand(value)).toBe(band);
});
