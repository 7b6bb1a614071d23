import type { SampleTypeIdentifier } from '@kingstinct/react-native-healthkit';
import { debounce, difference } from 'es-toolkit';

import { BODY_TYPES } from '../../domain/health/samples';
import { availableTypes, wasAskedAbout } from './access';
import { identifierOf } from './identifiers';
import type { HealthKit } from './library';

/** Every type reports by itself, both at launch and when a watch syncs. */
const BURST_MS = 500;

/** Safe to repeat, because configuring drops the earlier callbacks. So it also has to come first. */
export async function deliverInBackground(
  healthKit: HealthKit,
  listener: () => void,
): Promise<void> {
  // A weigh-in changes no score, so it is not worth waking the app for.
  const scoredTypes = difference(availableTypes(healthKit), BODY_TYPES);
  const identifiers: SampleTypeIdentifier[] = [];
  for (const identifier of scoredTypes.map(identifierOf)) {
    if (await wasAskedAbout(healthKit, identifier)) identifiers.push(identifier);
  }
  if (identifiers.length === 0) return;

  await healthKit.configureBackgroundTypes(identifiers, healthKit.UpdateFrequency.hourly);
  const notifyAfterBurst = debounce(listener, BURST_MS);
  for (const identifier of identifiers) healthKit.subscribeToChanges(identifier, notifyAfterBurst);
}
