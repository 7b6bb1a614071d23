import { preparePlan } from '../../../src/actions/coaching/plans';
import { refresh } from '../../../src/actions/refresh';
import { addDays } from '../../../src/domain/calendar';
import { planToDoNext } from '../../../src/domain/coaching/plan';
import { readCustomExercises } from '../../../src/storage/log/library/exercises';
import { aPlan, coachedApp, coachTab, EMAIL } from '../../support/coaching';
import { TODAY } from '../../support/services';
import { SQUAT } from '../../support/workouts';

async function appWithPlans(dayOffsets) {
  const services = await coachedApp();
  for (const days of dayOffsets) {
    services.server.sendPlan(
      EMAIL,
      aPlan({ title: `Day ${days}`, scheduledDate: addDays(TODAY, days) }),
    );
  }
  await refresh(services);
  return services;
}

function prepare(services, ...items) {
  return preparePlan(services, services.server.sendPlan(EMAIL, aPlan({ items })));
}

test('one refresh fetches every page of plans', async () => {
  const services = await appWithPlans([0, 1, 2, 3, 4]);
  expect((await coachTab(services)).planCount).toBe(5);
});

test('a later refresh asks only for what came since', async () => {
  const services = await appWithPlans([0, 1, 2]);
  services.server.calls = [];
  await refresh(services);
  expect(services.server.calls.map((call) => call.path)).toEqual(['/links', '/plans?since=3']);
});

test('the Coach tab lists the latest missed plan and the next three', async () => {
  const { nextPlans } = await coachTab(await appWithPlans([6, 4, 2, 0, -2, -4, -30]));
  expect(nextPlans.map((plan) => plan.title)).toEqual(['Day -2', 'Day 0', 'Day 2', 'Day 4']);
});

test('today’s plan is offered before one that was missed', async () => {
  const { nextPlans } = await coachTab(await appWithPlans([-2, 0, 2]));
  expect(planToDoNext(nextPlans, TODAY).title).toBe('Day 0');
});

test('an exercise with an unknown id is found by its name', async () => {
  const item = { exerciseId: 'theirs-17', name: 'Squat (Barbell)', sets: 3 };
  const outline = await prepare(await coachedApp(), item);
  expect(outline.exercises).toMatchObject([{ exerciseId: SQUAT }]);
});

test('an exercise that the library lacks is added once, however often it is planned', async () => {
  const services = await coachedApp();
  await prepare(services, { name: 'Cheese Roll', sets: 1 }, { name: 'cheese roll', sets: 2 });
  await prepare(services, { name: 'Cheese Roll', sets: 3 });
  expect(await readCustomExercises(services.log)).toMatchObject([{ name: 'Cheese Roll' }]);
});

test('an unknown exercise with seconds and no reps is logged as time', async () => {
  const services = await coachedApp();
  await prepare(services, { name: 'Cheese Hold', sets: 1, seconds: 45 });
  expect(await readCustomExercises(services.log)).toMatchObject([{ logging: 'time' }]);
});
