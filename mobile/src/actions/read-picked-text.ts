import { UserError } from '../domain/user-error';
import type { PickedFile } from '../ports/files';

/** Ten years of hard training come to about 7 MB, as another app's export or as a backup. */
const MAX_FILE_MB = 50;
const BYTES_PER_MB = 1_000_000;

export async function readPickedText(file: PickedFile): Promise<string> {
  if (file.sizeBytes > MAX_FILE_MB * BYTES_PER_MB) {
    throw new UserError(
      `The file is over ${MAX_FILE_MB} MB, the most that can be read. Check that it is the right one.`,
    );
  }
  const bytes = await file.readBytes();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new UserError(
      'The file is not UTF-8 text. Choose the file as it was exported, or save it again as UTF-8.',
    );
  }
}
