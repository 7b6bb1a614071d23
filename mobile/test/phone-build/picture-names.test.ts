import { findPictureProblems } from '../../scripts/phone-build/picture-names';

test('two pictures whose names differ only by a hyphen are a problem', () => {
  expect(findPictureProblems(['pull-up.webp', 'pullup.webp', 'push-up.webp'])).toEqual([
    'Pictures that are one resource on Android: pull-up.webp, pullup.webp',
  ]);
});
