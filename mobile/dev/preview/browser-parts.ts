import { deleteDatabaseAsync } from 'expo-sqlite';
import { getDocumentAsync } from 'expo-document-picker';

import { openSqlite } from '../../src/adapters/sqlite-connection';
import type { Databases } from '../../src/ports/databases';
import type { Files } from '../../src/ports/files';
import type { Secrets } from '../../src/ports/secrets';

/** Each start keeps its own data, as if it were another phone. */
export function createBrowserDatabases(startName: string): Databases {
  return {
    openLog: () => openSqlite(`${startName}-log.db`),
    openCache: () => openSqlite(`${startName}-cache.db`),
    deleteCache: () => deleteDatabaseAsync(`${startName}-cache.db`),
  };
}

export function createBrowserSecrets(startName: string): Secrets {
  return {
    read: async (name) => localStorage.getItem(`${startName}-${name}`),
    write: async (name, value) => localStorage.setItem(`${startName}-${name}`, value),
    remove: async (name) => localStorage.removeItem(`${startName}-${name}`),
  };
}

export const browserFiles: Files = {
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() } : null;
  },
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },
  clearTemporary: async () => {},
};
