import { randomUUID } from 'node:crypto';

import { createStandInClock } from '../../dev/stand-ins/clock';
import { createHealthConnectStore } from '../../src/adapters/health-connect/health-connect-store';
import { createFakeLibrary } from './health-connect-library';
import { toRecord } from './health-connect-records';
import { HOME_ZONE, NOW } from './services';

/** The real adapter over a fake of the library, with the same controls as the stand-in store. */
export function createFakeHealthConnectStore(phoneChanges = {}, libraryOverrides = {}) {
  const phone = {
    sdkStatus: 3,
    refuses: () => false,
    /** Zero with the history permission. */
    visibleFromMs: 0,
    failsOnHiddenHistory: false,
    isBeforeAndroid14: false,
    isClosedInBackground: false,
    areWritesFailing: false,
    tokenGeneration: 0,
    beforeRequest() {},
    requests: [],
    records: new Map(),
    workouts: new Map(),
    /** Writes and deletions in order. A token is a place in this list. */
    journal: [],
    ...phoneChanges,
  };
  const samplesByRecordId = new Map();

  function noteChange(recordId, isDeletion) {
    const { recordType } = phone.records.get(recordId);
    phone.journal.push({ place: phone.journal.length, recordType, recordId, isDeletion });
  }

  /** With the id of an earlier record, it edits that one in place. */
  function write(record, recordId = randomUUID()) {
    phone.records.set(recordId, record);
    noteChange(recordId, false);
    return recordId;
  }

  return {
    ...createHealthConnectStore(
      { ...createFakeLibrary(phone), ...libraryOverrides },
      createStandInClock(NOW, HOME_ZONE),
      async () => phone.visibleFromMs === 0 && !phone.isBeforeAndroid14,
    ),
    phone,
    write,
    workouts: phone.workouts,
    requests: phone.requests,
    add(samples) {
      for (const sample of samples) samplesByRecordId.set(write(toRecord(sample)), sample);
    },
    remove(isGone) {
      for (const [recordId] of [...samplesByRecordId].filter(([, sample]) => isGone(sample))) {
        noteChange(recordId, true);
        phone.records.delete(recordId);
        samplesByRecordId.delete(recordId);
      }
    },
    refuseAccess: () => (phone.refuses = () => true),
    grantAccess: () => (phone.refuses = () => false),
    // Health Connect stays open on a locked phone, but not to an app without background access.
    setLocked: (isLocked) => (phone.isClosedInBackground = isLocked),
    setWritesFailing: (areFailing) => (phone.areWritesFailing = areFailing),
  };
}

export async function allowedHealthConnect(phoneChanges, libraryOverrides) {
  const store = createFakeHealthConnectStore(phoneChanges, libraryOverrides);
  await store.requestAccess();
  return store;
}
