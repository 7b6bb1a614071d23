import { volumeKgOf } from '../../../src/domain/workouts/lifting';
import { readLiftingLoads } from '../../../src/storage/log/workouts/lifting-loads';
import { reading, scoresOn, syncedApp, YESTERDAY } from '../../support/health';
import { correct, history, logWorkout } from '../../support/logging';
import { onboardedApp, TODAY } from '../../support/services';
import { aSet, PLANK, PULL_UP } from '../../support/workouts';

const FIVE_BY_FIVE = Array(5).fill(aSet(100, 5));

const loads = ({ log }) => readLiftingLoads(log, { from: '2027-01-01', to: '2027-01-31' });
const strainOn = async (services, date) => (await scoresOn(services, date)).strain.value;

test('5 × 5 at 100 kg with no RPE and no heart rate is load 20 and Strain 12', async () => {
  const services = await onboardedApp();
  await logWorkout(services, FIVE_BY_FIVE);
  expect(await loads(services)).toEqual([{ date: TODAY, liftLoad: 20 }]);
  expect(await strainOn(services, TODAY)).toBe(12);
});

test('an 80 kg lifter’s pull-up with 20 kg added × 5 is 500 kg of volume', async () => {
  const services = await syncedApp([reading('weight', 80, '07:00')]);
  expect(volumeKgOf(await logWorkout(services, [aSet(20, 5)], PULL_UP))).toBe(500);
});

test('a day with only a plank has a Strain', async () => {
  const services = await onboardedApp();
  await logWorkout(services, [aSet(null, null, { seconds: 60 })], PLANK);
  expect(await strainOn(services, TODAY)).toBe(0);
});

test('a workout across midnight counts on the local date on which it began', async () => {
  const services = await onboardedApp();
  services.clock.travelTo('America/Los_Angeles');
  services.clock.setTo('2027-01-07T23:45:00-08:00');
  await logWorkout(services, FIVE_BY_FIVE);
  expect(await loads(services)).toEqual([{ date: '2027-01-07', liftLoad: 20 }]);
});

test('back-dating moves the Strain', async () => {
  const services = await onboardedApp();
  const { id } = await logWorkout(services, FIVE_BY_FIVE);
  await correct(services, id, { date: YESTERDAY });
  expect([await strainOn(services, YESTERDAY), await strainOn(services, TODAY)]).toEqual([
    12,
    null,
  ]);
});

test('back-dating takes the body weight of the new date', async () => {
  const services = await syncedApp([
    reading('weight', 82, '07:00', { date: YESTERDAY }),
    reading('weight', 80, '07:00'),
  ]);
  const { id } = await logWorkout(services, [aSet(null, 5)], PULL_UP);
  await correct(services, id, { date: YESTERDAY });
  expect(await history(services)).toMatchObject([{ bodyWeightKg: 82 }]);
});

test('a workout cannot be moved into the future', async () => {
  const services = await onboardedApp();
  const { id } = await logWorkout(services, FIVE_BY_FIVE);
  await expect(correct(services, id, { startMinuteOfDay: 20 * 60 })).rejects.toThrow(
    'in the future',
  );
});
