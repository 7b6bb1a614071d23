import { randomUUID } from 'node:crypto';

import { syncHistory } from '../../src/actions/health/sync-history';
import { syncRecent } from '../../src/actions/health/sync-recent';
import { openServices } from '../../src/actions/services';
import { todayOn } from '../../src/actions/today';
import { datesIn } from '../../src/domain/calendar';
import type { DayScores } from '../../src/domain/scores/daily-score';
import { readDatesToScore, readDayScores } from '../../src/storage/cache/scores';
import { noteZone } from '../../src/storage/log/settings/zone-changes';
import { BEFORE_ALL_DATES } from '../../src/storage/rescore-requests';
import { createStandInClock } from '../stand-ins/clock';
import { createStandInDevice } from '../stand-ins/device';
import { createStandInHealthStore } from '../stand-ins/health-store';
import { createMemoryDatabases } from '../stand-ins/node-databases';
import type { HealthExport } from './read-export';

/** Runs a first sync at the moment of the export. Gives every date from the first with data on. */
export async function replay(
  { exportedAtMs, zone, printedOffsets, birthYear, samples }: HealthExport,
  maxHeartRateBpm: number | null,
): Promise<DayScores[]> {
  const services = await openServices(
    createStandInDevice({
      clock: createStandInClock(new Date(exportedAtMs).toISOString(), zone),
      databases: createMemoryDatabases(),
      healthStore: createStandInHealthStore({ samples }),
      newId: randomUUID,
    }),
  );
  services.settings.setState({ birthYear, maxHeartRateBpm, disclaimerAcceptedAtMs: exportedAtMs });
  for (const offset of printedOffsets) await noteZone(services.log, offset);
  await syncRecent(services);
  await syncHistory(services);

  const [firstDate] = (await readDatesToScore(services.cache, BEFORE_ALL_DATES)).sort();
  const dates = firstDate ? datesIn({ from: firstDate, to: todayOn(services.clock) }) : [];
  return Promise.all(dates.map((date) => readDayScores(services.cache, date)));
}
