import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { openServices, type Services } from '../../src/actions/services';
import { phoneClock } from '../../src/adapters/clock';
import { bundledExerciseMedia } from '../../src/adapters/exercise-media';
import { openSqlite } from '../../src/adapters/sqlite-connection';
import type { Dialogs } from '../../src/ports/dialogs';
import { createStandInDevice } from '../stand-ins/device';

export async function openPreviewServices(dialogs: Dialogs): Promise<Services> {
  const services = await openServices(
    createStandInDevice({
      clock: phoneClock,
      databases: {
        openLog: () => openSqlite('log.db'),
        openCache: () => openSqlite('cache.db'),
        deleteCache: () => deleteDatabaseAsync('cache.db'),
      },
      dialogs,
      exerciseMedia: bundledExerciseMedia,
      newId: randomUUID,
    }),
  );
  services.settings.setState({ birthYear: 1992, disclaimerAcceptedAtMs: 0 });
  return services;
}
