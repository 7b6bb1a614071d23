import type * as Library from '@kingstinct/react-native-healthkit';

/** The part of the library that the adapter uses. Importing it needs a phone, so it is handed in. */
export type HealthKit = Pick<
  typeof Library,
  | 'AuthorizationRequestStatus'
  | 'UpdateFrequency'
  | 'WorkoutActivityType'
  | 'configureBackgroundTypes'
  | 'deleteObjects'
  | 'getDateOfBirthAsync'
  | 'getRequestStatusForAuthorization'
  | 'isHealthDataAvailable'
  | 'isObjectTypeAvailable'
  | 'isProtectedDataAvailableAsync'
  | 'queryCategorySamples'
  | 'queryCategorySamplesWithAnchor'
  | 'queryQuantitySamples'
  | 'queryQuantitySamplesWithAnchor'
  | 'queryStatisticsCollectionForQuantity'
  | 'queryWorkoutSamples'
  | 'requestAuthorization'
  | 'saveWorkoutSample'
  | 'subscribeToChanges'
>;

export const NO_LIMIT = 0;
