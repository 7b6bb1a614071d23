import type { BodyMetric } from '../../domain/body/body-metric';
import { bodyUnitOf, type BodyUnit } from '../../domain/body/body-value';
import { useSettings } from '../shell/use-settings';

export function useBodyUnit(metric: BodyMetric): BodyUnit {
  return bodyUnitOf(metric, useSettings().unit);
}
