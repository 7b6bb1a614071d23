import { syncHistory } from '../../../src/actions/health/sync-history';
import { refresh } from '../../../src/actions/refresh';
import { deleteWorkout } from '../../../src/actions/workouts/revise-workout';
import { MS_PER_HOUR } from '../../../src/domain/durations';
import { exportedText, restoreText } from '../../support/backup';
import {
  coachedApp,
  coachHas,
  sentItems,
  sharedWorkoutIds,
  train,
  turn,
} from '../../support/coaching';
import { ordinaryNights, scoresOn, syncedApp } from '../../support/health';
import { correct, logWorkout } from '../../support/logging';
import { HOME_ZONE, onboardedApp } from '../../support/services';
import { aSet } from '../../support/workouts';

async function restoreAndRefresh(services, backup) {
  await restoreText(services, backup);
  await refresh(services);
}

describe('the health store', () => {
  let services, workout, backup;
  beforeEach(async () => {
    services = await onboardedApp();
    workout = await logWorkout(services, [aSet(100, 5)]);
    backup = await exportedText(services);
  });

  test('of a new phone is given the logged workouts', async () => {
    const newPhone = await onboardedApp();
    await restoreAndRefresh(newPhone, backup);
    expect([...newPhone.healthStore.workouts.keys()]).toEqual([workout.id]);
  });

  test('is given the restored times of an edited workout, as a newer version', async () => {
    await correct(services, workout.id, { durationMin: 10 });
    await restoreAndRefresh(services, backup);
    expect(services.healthStore.workouts.get(workout.id)).toMatchObject({
      endMs: workout.endedAtMs,
      version: 3,
    });
  });

  test('still hears of a deletion that it had missed', async () => {
    const mistake = await logWorkout(services, [aSet(20, 5)]);
    services.healthStore.setWritesFailing(true);
    await deleteWorkout(services, mistake.id);
    services.healthStore.setWritesFailing(false);

    await restoreAndRefresh(services, backup);

    expect([...services.healthStore.workouts.keys()]).toEqual([workout.id]);
  });
});

describe('a coach', () => {
  test('loses the copy of a workout that the restore removed', async () => {
    const services = await coachedApp(['session']);
    const backup = await exportedText(services);
    await train(services);
    await restoreAndRefresh(services, backup);
    expect(sharedWorkoutIds(services)).toEqual([]);
  });

  test('is sent the restored form of a shared workout', async () => {
    const services = await coachedApp(['session']);
    const id = await train(services);
    const [backup, original] = [await exportedText(services), coachHas(services, 'session')];
    await correct(services, id, { title: 'Renamed' });
    await restoreAndRefresh(services, backup);
    expect(coachHas(services, 'session')).toEqual(original);
  });

  test('is sent no restored workout from before the switch went on', async () => {
    const services = await coachedApp();
    await train(services);
    await turn(services, 'session', true);
    await restoreAndRefresh(services, await exportedText(services));
    expect(sentItems(services)).toEqual([]);
  });
});

test('scores outlast a restore, though access to their readings was withdrawn', async () => {
  const services = await syncedApp(ordinaryNights(3));
  services.healthStore.refuseAccess();
  await restoreAndRefresh(services, await exportedText(services));
  expect((await scoresOn(services)).sleep.status).toBe('ready');
});

test('a journey made since the backup is not forgotten', async () => {
  const services = await syncedApp(ordinaryNights(3));
  const backup = await exportedText(services);
  services.clock.advance(MS_PER_HOUR);
  services.clock.travelTo('Europe/Paris');
  await refresh(services);

  await restoreText(services, backup);

  const { zoneChanges } = JSON.parse(await exportedText(services));
  expect(zoneChanges).toMatchObject([{ zone: HOME_ZONE }, { zone: 'Europe/Paris' }]);
});

test('a restore during a new phone’s first sync ends in the old phone’s scores', async () => {
  const backup = await exportedText(await syncedApp(ordinaryNights(120)));
  const newPhone = await onboardedApp({ settings: { sleepNeedMin: 600 } });
  newPhone.clock.advance(MS_PER_HOUR);
  newPhone.healthStore.add(ordinaryNights(120));
  await refresh(newPhone);

  await Promise.all([syncHistory(newPhone), restoreAndRefresh(newPhone, backup)]);
  await syncHistory(newPhone);

  expect(JSON.parse(await exportedText(newPhone)).dailyScores).toEqual(
    JSON.parse(backup).dailyScores,
  );
});
