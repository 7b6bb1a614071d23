import { settingsSchema, type Settings } from '../../domain/settings';
import { writeSettings } from '../../storage/log/settings/settings';
import { BEFORE_ALL_DATES, requestRescore } from '../../storage/rescore-requests';
import { rescore } from '../scores/rescore';
import type { Services } from '../services';

const SCORING_SETTINGS = ['sleepNeedMin', 'birthYear', 'maxHeartRateBpm'] as const;

async function save({ log, settings }: Services, changed: Partial<Settings>): Promise<void> {
  const before = settings.getState();
  const after = settingsSchema.parse({ ...before, ...changed });
  await log.transaction().execute(async (transaction) => {
    await writeSettings(transaction, after);
    if (SCORING_SETTINGS.some((name) => after[name] !== before[name])) {
      await requestRescore(transaction, BEFORE_ALL_DATES);
    }
  });
  settings.setState(after);
}

export async function changeSettings(
  services: Services,
  changed: Partial<Settings>,
): Promise<void> {
  await services.inTurn('settings', () => save(services, changed));
  await rescore(services);
}
