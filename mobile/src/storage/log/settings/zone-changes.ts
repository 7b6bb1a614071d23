import type { ZoneChange, ZoneHistory } from '../../../domain/health/zone-history';
import type { Log } from '../log';

/** Adds the phone's present zone if it is a new one, and gives the whole history. */
export async function noteZone(log: Log, present: ZoneChange): Promise<ZoneHistory> {
  const changes = await log.selectFrom('zoneChanges').selectAll().orderBy('fromMs').execute();
  const latest = changes.at(-1);
  if (latest?.zone !== present.zone) {
    // A clock that was set back must not put this change before an earlier one.
    const fromMs = latest ? Math.max(present.fromMs, latest.fromMs + 1) : present.fromMs;
    const change = { fromMs, zone: present.zone };
    await log.insertInto('zoneChanges').values(change).execute();
    changes.push(change);
  }
  const [first = present, ...later] = changes;
  return [first, ...later];
}
