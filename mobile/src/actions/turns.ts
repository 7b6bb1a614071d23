import { memoize, Mutex } from 'es-toolkit';

/** Runs the work once all earlier work under the same name has ended, however that ended. */
export type InTurn = <Result>(name: string, work: () => Promise<Result>) => Promise<Result>;

export function createTurns(): InTurn {
  const mutexNamed = memoize<(name: string) => Mutex>(() => new Mutex());
  return async (name, work) => {
    const mutex = mutexNamed(name);
    await mutex.acquire();
    try {
      return await work();
    } finally {
      mutex.release();
    }
  };
}
