import { createMemoryDatabases } from '../../dev/stand-ins/node-databases';

const WRITE = /^\s*(insert|replace|update|delete|commit)/i;

/** Real SQLite whose disk can fill up or become unreadable. Both databases share it. */
export function createFaultyDatabases() {
  const databases = createMemoryDatabases();
  let writesLeft = Infinity;
  let areReadsFailing = false;

  const faulty = (connection) => ({
    ...connection,
    async run(sql, parameters) {
      if (areReadsFailing && !WRITE.test(sql)) throw new Error('disk I/O error');
      if (WRITE.test(sql)) {
        writesLeft -= 1;
        if (writesLeft < 0) throw new Error('database or disk is full');
      }
      return connection.run(sql, parameters);
    },
  });

  return {
    ...databases,
    openLog: async () => faulty(await databases.openLog()),
    openCache: async () => faulty(await databases.openCache()),
    /** That many more writes succeed, and every later one fails. */
    failAfter(writes) {
      writesLeft = writes;
    },
    failReads() {
      areReadsFailing = true;
    },
    hasFailed: () => writesLeft < 0,
    recover() {
      areReadsFailing = false;
      writesLeft = Infinity;
    },
  };
}
