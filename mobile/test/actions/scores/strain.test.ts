import { heartRate, night, scoresFrom, YESTERDAY } from '../../support/health';
import { TODAY } from '../../support/services';

const minutesByZone = (strain) => strain.zones.map((zone) => zone.minutes);

test.each([5, 300])(
  'with a maximum of 190, 30 minutes at 150 bpm read every %d s give load 90 and Strain 45',
  async (everySeconds) => {
    const { strain } = await scoresFrom([
      ...heartRate(150, '09:00', 30, { everySeconds }),
      ...heartRate(70, '09:30', 60, { everySeconds }),
    ]);
    expect(strain).toMatchObject({ heartRateLoad: 90, value: 45 });
  },
);

test('one reading of 150 and then nothing for 3 hours is 10 minutes in zone 3', async () => {
  const { strain } = await scoresFrom([
    ...heartRate(150, '08:00', 1),
    ...heartRate(70, '11:00', 1),
  ]);
  expect(minutesByZone(strain)).toEqual([0, 0, 10, 0, 0]);
});

test('a minute counts at the mean of its readings', async () => {
  const { strain } = await scoresFrom([
    ...heartRate(100, '09:00', 1),
    ...heartRate(180, '09:00:30', 1),
    ...heartRate(70, '09:01', 1),
  ]);
  expect(minutesByZone(strain)).toEqual([0, 1, 0, 0, 0]);
});

test('a reading holds across midnight', async () => {
  const { strain } = await scoresFrom([
    ...heartRate(150, `${YESTERDAY}T23:56Z`, 1),
    ...heartRate(70, '09:00', 1),
  ]);
  expect(minutesByZone(strain)).toEqual([0, 0, 6, 0, 0]);
});

test('a watch taken off just before midnight gives the next day no Strain', async () => {
  const { strain } = await scoresFrom(heartRate(60, `${YESTERDAY}T23:56Z`, 1));
  expect(strain.status).toBe('missing_data');
});

test('zones start at 55, 65, 75, 82 and 89% of the maximum that the user entered', async () => {
  const settings = { maxHeartRateBpm: 200 };
  const { strain } = await scoresFrom(heartRate(110, '09:00', 1), { settings });
  expect(strain.zones.map((zone) => zone.fromBpm)).toEqual([110, 130, 150, 164, 178]);
  expect(minutesByZone(strain)).toEqual([10, 0, 0, 0, 0]);
});

test('a quiet day has a Strain of 0', async () => {
  expect((await scoresFrom(heartRate(60, '09:00', 60))).strain.value).toBe(0);
});

test('a day with neither heart rate nor a workout is missing data', async () => {
  const { strain } = await scoresFrom(night(TODAY));
  expect(strain).toMatchObject({ status: 'missing_data', reason: 'no_activity' });
});

test('without an age or a maximum, heart rate is not guessed at', async () => {
  const settings = { birthYear: null };
  const { strain } = await scoresFrom(heartRate(150, '09:00', 30), { settings });
  expect(strain.reason).toBe('no_max_heart_rate');
});
