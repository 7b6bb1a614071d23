// Checks all that can be known about the phone builds without Xcode or the Android SDK.
import { findAndroidProblems } from './phone-build/android-config';
import { findBundleProblems } from './phone-build/bundles';
import { findIosProblems } from './phone-build/ios-config';
import { readNativeConfig } from './phone-build/native-config';
import { findPictureProblems, readPictureNames } from './phone-build/picture-names';

async function main(): Promise<void> {
  const config = readNativeConfig();
  const problems = [
    ...findIosProblems(config),
    ...(await findAndroidProblems(config)),
    ...findPictureProblems(readPictureNames()),
  ];
  if (!process.argv.includes('--config-only')) problems.push(...findBundleProblems());

  for (const problem of problems) console.error(problem);
  if (problems.length > 0) process.exitCode = 1;
  else console.log('The phone build check found no problem.');
}

void main();
