import type { Settings } from '../../../domain/settings';
import type { Zone } from '../../../domain/zoned-time';

export interface SettingsTables {
  settings: Settings & { id: number };
  zoneChanges: { fromMs: number; zone: Zone };
}
