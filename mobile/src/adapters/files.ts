import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../ports/files';

const sharedFolder = new Directory(Paths.cache, 'shared');
/** Where expo-document-picker puts its copy of each picked file. */
const pickedFolder = new Directory(Paths.cache, 'DocumentPicker');

export const phoneFiles: Files = {
  // Any type can be picked: apps label CSV and JSON files too loosely to filter by it.
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, sizeBytes: file.size, readBytes: () => file.bytes() };
  },

  // The file has to outlast the share sheet, as the receiving app may read it later.
  async shareJson(fileName, json) {
    sharedFolder.create({ idempotent: true });
    const file = new File(sharedFolder, fileName);
    file.write(json);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async clearTemporary() {
    for (const folder of [sharedFolder, pickedFolder]) {
      if (folder.exists) folder.delete();
    }
  },
};
