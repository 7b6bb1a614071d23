import type * as Library from 'react-native-health-connect';

/** The part of the library that the adapter uses. Importing it needs a phone, so it is handed in. */
export type HealthConnect = Pick<
  typeof Library,
  | 'DeviceType'
  | 'ExerciseType'
  | 'RecordingMethod'
  | 'SdkAvailabilityStatus'
  | 'deleteRecordsByUuids'
  | 'getChanges'
  | 'getGrantedPermissions'
  | 'getSdkStatus'
  | 'initialize'
  | 'insertRecords'
  | 'openHealthConnectSettings'
  | 'readRecords'
  | 'requestPermission'
>;

/** The library has one code for a refused type, a read in the background and one too far back. */
export function isPermissionError(error: unknown): boolean {
  return (error as { code?: string }).code === 'PERMISSION_ERROR';
}

/** A used-up quota has no code of its own. */
export function isQuotaError(error: unknown): boolean {
  return /quota|rate limit/i.test(String(error));
}
