import type { Services } from '../services';
import { adjustRest } from './rest-timer';

export async function allowExactAlarms(services: Services): Promise<void> {
  await services.restAlerts.openAlarmSettings();
  // The running rest's alert stays inexact until it is scheduled again, which every adjustment does.
  await adjustRest(services, 0);
}
