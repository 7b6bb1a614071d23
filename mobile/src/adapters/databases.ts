import { Directory, Paths } from 'expo-file-system';

import type { Databases } from '../ports/databases';
import { openSqlite } from './sqlite-connection';

// No backup includes the cache directory, so wearable data never leaves the phone.
const cacheFolder = new Directory(Paths.cache, 'health');

export const phoneDatabases: Databases = {
  openLog: () => openSqlite('log.db'),
  openCache: () => openSqlite('cache.db', cacheFolder.uri),
  // The whole folder goes, because a write-ahead file left behind would damage the next cache.
  async deleteCache() {
    if (cacheFolder.exists) cacheFolder.delete();
  },
};
