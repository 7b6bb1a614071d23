import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_FOLDER = /(^|\/)(dev|test|e2e|bench)\//;
/** If this is not among a bundle's sources, the router has not found the screens. */
const ROOT_ROUTE = 'src/app/_layout.tsx';
/** Hermes's compiler has no build for Linux on Arm, so there the bundles stay JavaScript. */
const LACKS_COMPILER = process.platform === 'linux' && process.arch === 'arm64';

export function findSourceProblems(platform: string, sources: string[]): string[] {
  const ownSources = sources.filter((source) => !source.includes('node_modules/'));
  const problems = ownSources
    .filter((source) => DEVELOPMENT_FOLDER.test(source))
    .map((source) => `Development code in the ${platform} bundle: ${source}`);
  if (!ownSources.some((source) => source.endsWith(ROOT_ROUTE))) {
    problems.push(`The ${platform} bundle lacks ${ROOT_ROUTE}`);
  }
  return problems;
}

function findProblemsInExport(folder: string, platform: string): string[] {
  const { fileMetadata } = JSON.parse(readFileSync(path.join(folder, 'metadata.json'), 'utf8'));
  const bundle: string = fileMetadata[platform].bundle;
  if (!LACKS_COMPILER && !bundle.endsWith('.hbc')) {
    return [`The ${platform} bundle is not Hermes bytecode`];
  }

  const { sources } = JSON.parse(readFileSync(path.join(folder, `${bundle}.map`), 'utf8'));
  return findSourceProblems(platform, sources);
}

export function findBundleProblems(): string[] {
  const folder = mkdtempSync(path.join(tmpdir(), 'baseline-export-'));
  try {
    const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
    runExpo(
      'export',
      ...platformOptions,
      ...(LACKS_COMPILER ? ['--no-bytecode'] : []),
      '--source-maps',
      '--max-workers',
      '2',
      '--output-dir',
      folder,
    );
    return PLATFORMS.flatMap((platform) => findProblemsInExport(folder, platform));
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
