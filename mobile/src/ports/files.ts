export interface PickedFile {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Null when the user closes the picker. */
  pick(): Promise<PickedFile | null>;
  shareJson(fileName: string, json: string): Promise<void>;
  /** Removes the copies that picking and sharing leave behind. */
  clearTemporary(): Promise<void>;
}
