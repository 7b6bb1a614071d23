import { HealthStoreBusyError } from '../../../src/ports/health-store';
import { heartRate, instantOf, reading, RING, sleepSample } from '../../support/health';
import { HEALTH_STORES } from '../../support/health-stores';

const MORNING = { startMs: instantOf('00:00'), endMs: instantOf('12:00') };
const A_WEEK_AGO_MS = instantOf('2026-12-31T12:00Z');

describe.each(HEALTH_STORES)('Reading from %s', (_name, createStore) => {
  let store;

  beforeEach(async () => {
    store = createStore();
    await store.requestAccess();
  });

  test.each(['asleep', 'awake', 'light', 'deep', 'rem'])('gives the stage %s', async (stage) => {
    store.add([sleepSample(stage, '01:00', '02:00', { source: RING })]);
    expect(await store.readSamples('sleep', MORNING)).toContainEqual(
      expect.objectContaining({ stage, startMs: instantOf('01:00'), endMs: instantOf('02:00') }),
    );
  });

  test.each([
    ['hrv_rmssd', 62],
    ['resting_hr', 54],
    ['resp_rate', 14.5],
    ['weight', 80.5],
    ['body_fat', 18],
    ['lean_mass', 66],
  ])('gives %s in the app’s unit', async (type, value) => {
    store.add([reading(type, value, '07:00', { source: RING })]);
    expect(await store.readSamples(type, MORNING)).toMatchObject([
      { type, value: expect.closeTo(value), source: { id: RING.id } },
    ]);
  });

  test('gives heart rate in beats a minute', async () => {
    store.add(heartRate(150, '09:00', 1));
    expect(await store.readSamples('heart_rate', MORNING)).toEqual(heartRate(150, '09:00', 1));
  });

  test('finds the oldest sample of a type', async () => {
    store.add([reading('weight', 80, '07:00'), reading('weight', 85, '2019-03-01T07:00Z')]);
    expect(await store.readEarliestMs('weight')).toBe(instantOf('2019-03-01T07:00Z'));
  });

  test('refused access looks like an empty store', async () => {
    store.add([reading('weight', 80, '07:00')]);
    store.refuseAccess();
    expect(await store.readEarliestMs('weight')).toBeNull();
    expect(await store.readSamples('weight', MORNING)).toEqual([]);
  });

  test('a locked phone is busy, not empty', async () => {
    store.setLocked(true);
    await expect(store.readSamples('sleep', MORNING)).rejects.toThrow(HealthStoreBusyError);
  });

  test('a change is reported once, and only if it came after the token', async () => {
    store.add([reading('weight', 80, '07:00')]);
    const token = await store.takeChangeToken('weight', A_WEEK_AGO_MS);
    store.add([reading('weight', 81, '06:00')]);

    const changes = await store.readChanges('weight', token);
    expect(changes.changedAtMs).toContain(instantOf('06:00'));
    expect(changes.changedAtMs).not.toContain(instantOf('07:00'));
    expect(await store.readChanges('weight', changes.nextToken)).toMatchObject({ changedAtMs: [] });
  });

  test('new heart rate does not count as a deletion', async () => {
    const token = await store.takeChangeToken('heart_rate', A_WEEK_AGO_MS);
    store.add(heartRate(60, '06:00', 1));
    expect(await store.readChanges('heart_rate', token)).toMatchObject({ hasDeletions: false });
  });

  test('a deletion is reported without a date', async () => {
    store.add([reading('weight', 80, '07:00')]);
    const token = await store.takeChangeToken('weight', A_WEEK_AGO_MS);
    store.remove(() => true);
    expect(await store.readChanges('weight', token)).toMatchObject({
      changedAtMs: [],
      hasDeletions: true,
    });
  });

  test('changes that fill several pages are all reported', async () => {
    const token = await store.takeChangeToken('heart_rate', A_WEEK_AGO_MS);
    store.add(heartRate(120, '06:00', 200, { everySeconds: 5 }));
    store.add(heartRate(60, '2027-01-03T06:00Z', 1));
    const { changedAtMs } = await store.readChanges('heart_rate', token);
    expect(changedAtMs).toContain(instantOf('2027-01-03T06:00Z'));
  });
});
