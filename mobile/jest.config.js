const android = require('jest-expo/android/jest-preset');
const ios = require('jest-expo/ios/jest-preset');

// These ship as ES modules or as untranspiled source, which Jest cannot load as they are.
const PACKAGES_TO_TRANSFORM = [
  '@?react-native',
  '@?expo',
  '@kingstinct',
  '@shopify',
  'standard-navigation',
  'd3-',
  'internmap',
  'kysely',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${PACKAGES_TO_TRANSFORM.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

function phoneProject(displayName, preset) {
  return {
    preset: `jest-expo/${displayName}`,
    displayName,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.tsx', `**/*.${displayName}-test.ts`],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/phone-setup.js'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/test'],
      testMatch: ['**/*.test.ts'],
      setupFiles: ['<rootDir>/test/support/seed-properties.js'],
      transform: { '\\.m?[jt]s$': 'babel-jest' },
      transformIgnorePatterns,
    },
    phoneProject('ios', ios),
    phoneProject('android', android),
  ],
};
