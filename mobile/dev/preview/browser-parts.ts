import { deleteDatabaseAsync } from 'expo-sqlite';
import { getDocumentAsync } from 'expo-document-picker';

import { openSqlite } from '../../src/adapters/sqlite-connection';
import type { Databases } from '../../src/ports/databases';
import type { Files } from '../../src/ports/files';
import type { Secrets } from '../../src/ports/secrets';

const LOG_FILE = 'log.db';
const CACHE_FILE = 'cache.db';

export const browserDatabases: Databases = {
  openLog: () => openSqlite(LOG_FILE),
  openCache: () => openSqlite(CACHE_FILE),
  deleteCache: () => deleteDatabaseAsync(CACHE_FILE),
};

export const browserSecrets: Secrets = {
  read: async (name) => localStorage.getItem(name),
  write: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};

export async function eraseBrowserData(): Promise<void> {
  await deleteDatabaseAsync(LOG_FILE);
  await deleteDatabaseAsync(CACHE_FILE);
  localStorage.clear();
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
