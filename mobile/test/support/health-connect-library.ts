// Answers as react-native-health-connect 4.1.3 does, going by its Kotlin and TypeScript source.
// What Health Connect itself does behind it is as its documentation and others' reports have it.
import { omit, sortBy } from 'es-toolkit';

const PAGE_SIZE = 1000;
const WORKOUT = 'ExerciseSession';

export const failure = (code, message) => Object.assign(new Error(message), { code });
const startMsOf = (record) => Date.parse(record.time ?? record.startTime);

/** `phone` is the state that a test changes: see `createFakeHealthConnectStore`. */
export function createFakeLibrary(phone) {
  let isInitialized = false;
  let asked = [];

  function grantedPermissions() {
    if (!isInitialized) throw failure('CLIENT_NOT_INITIALIZED', 'The client is not initialized');
    return asked.filter(
      ({ recordType }) => recordType !== 'ReadHealthDataHistory' && !phone.refuses(recordType),
    );
  }

  function admit(recordType) {
    phone.requests.push(recordType);
    phone.beforeRequest();
    if (!grantedPermissions().some((permission) => permission.recordType === recordType)) {
      throw failure('PERMISSION_ERROR', `Caller lacks the permission for ${recordType}`);
    }
    if (phone.isClosedInBackground) throw failure('PERMISSION_ERROR', 'Must be in foreground');
  }

  function admitWrite() {
    admit(WORKOUT);
    if (phone.areWritesFailing) throw failure('IO_EXCEPTION', 'The disk is full');
  }

  const isVisible = (record) => startMsOf(record) >= phone.visibleFromMs;

  return {
    DeviceType: { TYPE_PHONE: 2 },
    ExerciseType: { STRENGTH_TRAINING: 70 },
    RecordingMethod: { RECORDING_METHOD_ACTIVELY_RECORDED: 1 },
    SdkAvailabilityStatus: { SDK_UNAVAILABLE: 1, SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2 },
    getSdkStatus: async () => phone.sdkStatus,
    initialize: async () => (isInitialized = true),
    openHealthConnectSettings() {},
    getGrantedPermissions: async () => grantedPermissions(),
    async requestPermission(permissions) {
      asked = permissions;
      return grantedPermissions();
    },
    async readRecords(recordType, { timeRangeFilter, pageSize = PAGE_SIZE, pageToken = '0' }) {
      admit(recordType);
      const fromMs = Date.parse(timeRangeFilter.startTime);
      const toMs = Date.parse(timeRangeFilter.endTime);
      if (phone.failsOnHiddenHistory && fromMs < phone.visibleFromMs) {
        throw failure('PERMISSION_ERROR', 'Caller lacks the history permission');
      }
      const found = [...phone.records.values(), ...phone.workouts.values()]
        .filter((record) => record.recordType === recordType && isVisible(record))
        .filter((record) => startMsOf(record) >= fromMs && startMsOf(record) < toMs);
      const pageEnd = Number(pageToken) + pageSize;
      const page = sortBy(found, [startMsOf]).slice(Number(pageToken), pageEnd);
      return {
        records: page.map((record) => omit(record, ['recordType'])),
        pageToken: page.length === pageSize ? String(pageEnd) : '',
      };
    },
    async getChanges({ recordTypes, changesToken }) {
      const { journal, tokenGeneration } = phone;
      const token = changesToken
        ? JSON.parse(changesToken)
        : { recordType: recordTypes[0], place: journal.length, tokenGeneration };
      admit(token.recordType);
      const waiting = journal
        .slice(token.place)
        .filter((change) => change.recordType === token.recordType);
      const page = waiting.slice(0, PAGE_SIZE);
      const place = waiting[PAGE_SIZE]?.place ?? journal.length;
      return {
        upsertionChanges: page
          .map(({ recordId }) => ({ record: phone.records.get(recordId) }))
          .filter(({ record }) => record && isVisible(record)),
        deletionChanges: page
          .filter(({ isDeletion }) => isDeletion)
          .map(({ recordId }) => ({ recordId })),
        nextChangesToken: JSON.stringify({ ...token, place }),
        hasMore: waiting.length > PAGE_SIZE,
        changesTokenExpired: token.tokenGeneration !== tokenGeneration,
      };
    },
    async insertRecords([record]) {
      admitWrite();
      const { clientRecordId, clientRecordVersion } = record.metadata;
      const id = `record-${clientRecordId}`;
      const storedVersion = phone.workouts.get(id)?.metadata.clientRecordVersion ?? -1;
      if (clientRecordVersion > storedVersion) phone.workouts.set(id, record);
      return [id];
    },
    async deleteRecordsByUuids(_recordType, _recordIds, [clientRecordId]) {
      admitWrite();
      const wasThere = phone.workouts.delete(`record-${clientRecordId}`);
      if (!wasThere) throw failure('UNDERLYING_ERROR', 'Request contains invalid UID');
    },
  };
}
