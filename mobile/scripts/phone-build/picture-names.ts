import { groupBy } from 'es-toolkit';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { APP_FOLDER } from './expo-cli';

/** Each still has the name of its loop. */
export function readPictureNames(): string[] {
  return readdirSync(path.join(APP_FOLDER, 'assets/animations'));
}

function androidResourceName(fileName: string): string {
  return fileName.toLowerCase().replace(/\W/g, '');
}

/** A release build for Android drops the hyphens, and one file then silently replaces the other. */
export function findPictureProblems(fileNames: string[]): string[] {
  return Object.values(groupBy(fileNames, androidResourceName))
    .filter((namesakes) => namesakes.length > 1)
    .map((namesakes) => `Pictures that are one resource on Android: ${namesakes.join(', ')}`);
}
