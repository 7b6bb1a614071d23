import type { Files, PickedFile } from '../../src/ports/files';

export interface StandInFiles extends Files {
  /** The temporary files that were handed to the share sheet, by name. */
  shared: Map<string, string>;
  /** Sets what the user will choose in the file picker. */
  offer(name: string, text: string): void;
}

export function textFile(name: string, text: string): PickedFile {
  const bytes = new TextEncoder().encode(text);
  return { name, sizeBytes: bytes.length, readBytes: async () => bytes };
}

export function createStandInFiles(): StandInFiles {
  const shared = new Map<string, string>();
  let offered: PickedFile | null = null;
  return {
    shared,
    offer(name, text) {
      offered = textFile(name, text);
    },
    pick: async () => offered,
    async shareJson(fileName, json) {
      shared.set(fileName, json);
    },
    clearTemporary: async () => shared.clear(),
  };
}
