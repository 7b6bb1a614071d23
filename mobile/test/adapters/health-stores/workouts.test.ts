import { instantOf } from '../../support/health';
import { HEALTH_STORES } from '../../support/health-stores';

const WORKOUT = { id: 'push', startMs: instantOf('09:00'), endMs: instantOf('10:00'), version: 1 };

describe.each(HEALTH_STORES)('Workouts in %s', (_name, createStore) => {
  let store;

  beforeEach(async () => {
    store = createStore();
    await store.requestAccess();
  });

  test('a repeated write leaves one workout, with the same id', async () => {
    const storeId = await store.saveWorkout(WORKOUT);
    expect(await store.saveWorkout(WORKOUT)).toBe(storeId);
    expect(store.workouts.size).toBe(1);
  });

  test('an edit replaces the earlier copy', async () => {
    await store.saveWorkout(WORKOUT);
    const [earlier] = store.workouts.values();
    await store.saveWorkout({ ...WORKOUT, endMs: instantOf('10:30'), version: 2 });
    expect(store.workouts.size).toBe(1);
    expect([...store.workouts.values()]).not.toContainEqual(earlier);
  });

  test('deleting, even twice, removes only that workout', async () => {
    await store.saveWorkout(WORKOUT);
    await store.saveWorkout({ ...WORKOUT, id: 'pull' });
    await store.deleteWorkout('push');
    await store.deleteWorkout('push');
    expect(store.workouts.size).toBe(1);
  });

  test('a write that fails says so', async () => {
    store.setWritesFailing(true);
    await expect(store.saveWorkout(WORKOUT)).rejects.toThrow();
  });
});
