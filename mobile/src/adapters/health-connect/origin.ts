import type { Metadata } from 'react-native-health-connect';

import type { Source } from '../../domain/health/samples';
import type { Zone } from '../../domain/zoned-time';

/** Health Connect gives only the package of the app that wrote a record. */
const NAME_BY_PACKAGE: Record<string, string> = {
  'com.fitbit.FitbitMobile': 'Fitbit',
  'com.garmin.android.apps.connectmobile': 'Garmin Connect',
  'com.google.android.apps.fitness': 'Google Fit',
  'com.huami.watch.hmwatchmanager': 'Zepp',
  'com.ouraring.oura': 'Oura',
  'com.sec.android.app.shealth': 'Samsung Health',
  'com.urbandroid.sleep': 'Sleep as Android',
  'com.whoop.android': 'WHOOP',
  'com.withings.wiscale2': 'Withings',
  'com.xiaomi.wearable': 'Mi Fitness',
  'fi.polar.polarflow': 'Polar Flow',
};

export type ZoneOffset = { id: string } | null;

export function sourceOf({ dataOrigin = 'Unknown app', device }: Metadata = {}): Source {
  const name = NAME_BY_PACKAGE[dataOrigin] || device?.manufacturer || dataOrigin;
  return { id: dataOrigin, familyId: dataOrigin, name };
}

/** Java writes an offset as `-05:00`, but zero as `Z`. */
export function zoneOf(offset?: ZoneOffset): Zone | null {
  return offset?.id.replace('Z', '+00:00') ?? null;
}
