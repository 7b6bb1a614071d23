import { findTable, type Table } from '../../domain/import/find-table';
import type { WeightUnit } from '../../domain/units';
import { UserError } from '../../domain/user-error';
import type { PickedFile } from '../../ports/files';

/** Ten years of training come to about 6 MB. */
export const MAX_FILE_MB = 50;
const BYTES_PER_MB = 1_000_000;

export interface LogFile extends Table {
  fileName: string;
}

/** Looks only as far as the headings, so that a file of another kind is refused at once. */
export async function openLogFile(file: PickedFile): Promise<LogFile> {
  if (file.sizeBytes > MAX_FILE_MB * BYTES_PER_MB) {
    throw new UserError(
      `The file is over the limit of ${MAX_FILE_MB} MB. Check that it is a workout export, or split it by year.`,
    );
  }
  return { fileName: file.name, ...findTable(await file.readText()) };
}

/** Adds the user's answer to a file that names no unit. A unit that the file names stands. */
export function withUnit(file: LogFile, unit: WeightUnit): LogFile {
  return { ...file, layout: { ...file.layout, weightUnit: file.layout.weightUnit ?? unit } };
}
