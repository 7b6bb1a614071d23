import { createLiveRestActivity } from '../../src/adapters/live-rest-activity';

const REST = { startedAtMs: 1_000, endsAtMs: 91_000, nextUp: 'Bench Press' };

/** Behaves as expo-widgets' factory does: an activity is listed until it is ended. */
function createActivities() {
  const showing = new Set();
  return {
    getInstances: () => [...showing],
    start(props, url, staleDate) {
      const activity = {
        props,
        url,
        staleDate,
        update: async (props, staleDate) => Object.assign(activity, { props, staleDate }),
        end: async (dismissal) => dismissal === 'immediate' && showing.delete(activity),
      };
      showing.add(activity);
    },
  };
}

test('a tap on the activity leads back to the workout', async () => {
  const activities = createActivities();
  await createLiveRestActivity(activities).show(REST);
  expect(activities.getInstances()).toMatchObject([{ url: 'baseline://workout/active' }]);
});

test('a longer rest moves the activity that is showing', async () => {
  const activities = createActivities();
  const restActivity = createLiveRestActivity(activities);
  await restActivity.show(REST);
  await restActivity.show({ ...REST, endsAtMs: 106_000 });
  expect(activities.getInstances()).toMatchObject([
    { props: { endsAtMs: 106_000 }, staleDate: new Date(106_000) },
  ]);
});

test('an activity from before the app was killed can be ended', async () => {
  const activities = createActivities();
  await createLiveRestActivity(activities).show(REST);
  await createLiveRestActivity(activities).end();
  expect(activities.getInstances()).toEqual([]);
});
