import type { SampleType } from '../../domain/health/samples';
import { UserError } from '../../domain/user-error';
import { HealthStoreBusyError } from '../../ports/health-store';
import { isPermissionError, isQuotaError, type HealthConnect } from './library';
import { HEALTH_CONNECT_TYPES, recordTypeOf, WORKOUT } from './record-types';

/** Must come before any other call in a process. Without Health Connect, it tells the user why. */
export async function connect(healthConnect: HealthConnect): Promise<void> {
  const { SDK_UNAVAILABLE, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED } =
    healthConnect.SdkAvailabilityStatus;
  const status = await healthConnect.getSdkStatus();
  if (status === SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED) {
    throw new UserError(
      'Install or update Health Connect in Google Play, then try again. Logging workouts works without it.',
    );
  }
  if (status === SDK_UNAVAILABLE) {
    throw new UserError(
      'Health Connect is not available here. It needs Android 9 or later with Google Play, outside a work profile. Logging workouts works without it.',
    );
  }
  await healthConnect.initialize();
}

export async function askForAccess(healthConnect: HealthConnect): Promise<void> {
  const toRead = HEALTH_CONNECT_TYPES.map(recordTypeOf);
  await healthConnect.requestPermission([
    ...toRead.map((recordType) => ({ accessType: 'read' as const, recordType })),
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    { accessType: 'read', recordType: 'BackgroundAccessPermission' },
    { accessType: 'write', recordType: WORKOUT },
  ]);
}

async function isGranted(healthConnect: HealthConnect, type: SampleType): Promise<boolean> {
  const granted = await healthConnect.getGrantedPermissions();
  return granted.some(
    ({ accessType, recordType }) => accessType === 'read' && recordType === recordTypeOf(type),
  );
}

/**
 * No error proves a refusal, so the list of permissions decides. A type that is too new for this
 * phone's Health Connect is never on that list, and so does not stop the others.
 */
export async function readUnlessRefused<Result>(
  healthConnect: HealthConnect,
  type: SampleType,
  read: () => Promise<Result>,
  resultIfRefused: Result,
): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    if (isQuotaError(error)) {
      throw new HealthStoreBusyError('Health Connect’s quota is used up.', { cause: error });
    }
    if (!(await isGranted(healthConnect, type))) return resultIfRefused;
    if (isPermissionError(error)) {
      throw new HealthStoreBusyError('Health Connect needs the app in front.', { cause: error });
    }
    throw error;
  }
}
