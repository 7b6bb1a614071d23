import type { ObjectTypeIdentifier } from '@kingstinct/react-native-healthkit';

import type { SampleType } from '../../domain/health/samples';
import { HealthStoreBusyError } from '../../ports/health-store';
import { DATE_OF_BIRTH, HEALTHKIT_TYPES, identifierOf, WORKOUT } from './identifiers';
import type { HealthKit } from './library';

// The library passes on HealthKit's error codes only inside the message.
const AUTHORIZATION_NOT_DETERMINED = /\bCode=5\b/;
const DATABASE_INACCESSIBLE = /\bCode=6\b/;

/** Leaves out a type that is too new for this iOS, because querying it would throw. */
export function availableTypes(healthKit: HealthKit): SampleType[] {
  if (!healthKit.isHealthDataAvailable()) return [];
  return HEALTHKIT_TYPES.filter((type) => healthKit.isObjectTypeAvailable(identifierOf(type)));
}

export async function askForAccess(healthKit: HealthKit): Promise<void> {
  if (!healthKit.isHealthDataAvailable()) return;
  await healthKit.requestAuthorization({
    // Workouts are read only to find the app's own again.
    toRead: [...availableTypes(healthKit).map(identifierOf), DATE_OF_BIRTH, WORKOUT],
    toShare: [WORKOUT],
  });
}

/** HealthKit tells whether the user was asked about reading a type, but never what they said. */
export async function wasAskedAbout(
  healthKit: HealthKit,
  identifier: ObjectTypeIdentifier,
): Promise<boolean> {
  if (!healthKit.isHealthDataAvailable()) return false;
  const status = await healthKit.getRequestStatusForAuthorization({ toRead: [identifier] });
  return status === healthKit.AuthorizationRequestStatus.unnecessary;
}

/**
 * Runs a query, unless the user was never asked about its type, when it could crash the app.
 * Each type is checked by itself, so one that a new iOS brings does not stop the others.
 */
export async function queryIfAsked<Result>(
  healthKit: HealthKit,
  identifier: ObjectTypeIdentifier,
  query: () => Promise<Result>,
  resultIfNeverAsked: Result,
): Promise<Result> {
  try {
    return (await wasAskedAbout(healthKit, identifier)) ? await query() : resultIfNeverAsked;
  } catch (error) {
    const message = String(error);
    if (AUTHORIZATION_NOT_DETERMINED.test(message)) return resultIfNeverAsked;
    if (DATABASE_INACCESSIBLE.test(message) || !(await healthKit.isProtectedDataAvailableAsync())) {
      throw new HealthStoreBusyError('Apple Health is closed on a locked phone.', { cause: error });
    }
    throw error;
  }
}
