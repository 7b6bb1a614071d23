import { findTable, type Table } from '../../domain/import/find-table';
import type { WeightUnit } from '../../domain/units';
import type { PickedFile } from '../../ports/files';
import { readPickedText } from '../read-picked-text';

export interface LogFile extends Table {
  fileName: string;
}

/** Looks only as far as the headings, so that a file of another kind is refused at once. */
export async function openLogFile(file: PickedFile): Promise<LogFile> {
  return { fileName: file.name, ...findTable(await readPickedText(file)) };
}

/** Adds the user's answer to a file that names no unit. A unit that the file names stands. */
export function withUnit(file: LogFile, unit: WeightUnit): LogFile {
  return { ...file, layout: { ...file.layout, weightUnit: file.layout.weightUnit ?? unit } };
}
