import type { BodyMetric } from '../../domain/body/body-metric';
import { checkBodyValue } from '../../domain/body/body-value';
import { removeBodyGoal, writeBodyGoal } from '../../storage/log/body/goals';
import type { Services } from '../services';

export async function setBodyGoal(
  services: Services,
  metric: BodyMetric,
  target: number,
): Promise<void> {
  checkBodyValue(metric, target, services.settings.getState().unit);
  await writeBodyGoal(services.log, { metric, target, createdAtMs: services.clock.nowMs() });
  services.changes.announce('body');
}

export async function clearBodyGoal(services: Services, metric: BodyMetric): Promise<void> {
  await removeBodyGoal(services.log, metric);
  services.changes.announce('body');
}
