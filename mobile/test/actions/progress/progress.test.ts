import { range } from 'es-toolkit';

import { addDays } from '../../../src/domain/calendar';
import { readMilestonesEarnedBy } from '../../../src/storage/log/progress/milestones';
import { readProgress } from '../../../src/storage/log/progress/progress';
import { readWeeklySets } from '../../../src/storage/log/progress/weekly-sets';
import { removeWorkout } from '../../../src/storage/log/workouts/workouts';
import { onboardedApp, TODAY } from '../../support/services';
import { aBenchWorkout, aSet, aWorkout, storeWorkouts } from '../../support/workouts';

const THIS_MONDAY = '2027-01-04';
const weeksAgo = (weeks) => aWorkout(addDays(THIS_MONDAY, -7 * weeks));

async function logWith(workouts) {
  const services = await onboardedApp();
  await storeWorkouts(services, workouts);
  return services.log;
}

async function streakOf(workouts) {
  return (await readProgress(await logWith(workouts), TODAY)).streak;
}

async function earnedIn(log) {
  const { milestones } = await readProgress(log, TODAY);
  return milestones.filter(({ earnedBy }) => earnedBy).map(({ title }) => title);
}

describe('weekly sets', () => {
  test('3 warm-ups and 3 working sets of bench press are 3 chest sets and 1.5 for triceps', async () => {
    const warmUps = Array(3).fill(aSet(60, 5, { kind: 'warmup' }));
    const log = await logWith([aBenchWorkout(TODAY, ...warmUps, ...Array(3).fill(aSet(100, 5)))]);

    expect((await readWeeklySets(log, THIS_MONDAY)).muscles).toEqual([
      { muscle: 'chest', sets: 3 },
      { muscle: 'front_delts', sets: 1.5 },
      { muscle: 'triceps', sets: 1.5 },
    ]);
  });

  test('a week runs from Monday to Sunday', async () => {
    const dates = ['2026-12-27', '2026-12-28', '2027-01-03', '2027-01-04'];
    const log = await logWith(dates.map((date) => aWorkout(date)));

    expect((await readWeeklySets(log, '2026-12-28')).muscles).toContainEqual({
      muscle: 'chest',
      sets: 2,
    });
  });
});

describe('the streak', () => {
  test('counts weeks in a row with a workout, across the new year', async () => {
    expect((await streakOf([0, 1, 1, 2].map(weeksAgo))).weeks).toBe(3);
  });

  test('is not broken by the week in progress', async () => {
    expect((await streakOf([1, 2].map(weeksAgo))).weeks).toBe(2);
  });

  test('ends with a whole week off, while the longest one is remembered', async () => {
    expect(await streakOf([2, 3, 4].map(weeksAgo))).toEqual({ weeks: 0, longestWeeks: 3 });
  });

  test('takes a Sunday and the Monday after it as two weeks', async () => {
    expect((await streakOf([aWorkout('2027-01-03'), aWorkout('2027-01-04')])).weeks).toBe(2);
  });
});

describe('milestones', () => {
  test.each([1, 10, 50, 100])('workout number %s earns one', async (count) => {
    const workouts = range(101).map((index) => aWorkout(addDays('2026-01-01', index)));
    const earned = await readMilestonesEarnedBy(await logWith(workouts), workouts[count - 1].id);

    expect(earned).toMatchObject([{ key: `workouts-${count}` }]);
  });

  test.each([4, 12])('the first workout of week %s in a row earns one', async (count) => {
    const [opener, ...earlier] = range(count).map(weeksAgo);
    const second = aWorkout(TODAY);
    const log = await logWith([second, opener, ...earlier]);

    expect(await readMilestonesEarnedBy(log, opener.id)).toMatchObject([
      { key: `streak-${count}` },
    ]);
    expect(await readMilestonesEarnedBy(log, second.id)).toEqual([]);
  });

  test('one stays earned after its streak has ended', async () => {
    expect(await earnedIn(await logWith([5, 6, 7, 8].map(weeksAgo)))).toContain('4-week streak');
  });

  test('deleting a workout takes back what depended on it', async () => {
    const workouts = [0, 1, 2, 3].map(weeksAgo);
    const log = await logWith(workouts);
    await removeWorkout(log, workouts[1].id);

    expect(await earnedIn(log)).toEqual(['First workout']);
  });
});
