import { createFakeHealthKitStore } from '../support/fake-healthkit';
import { night, sleepSample } from '../support/health';
import { TODAY } from '../support/services';

jest.useFakeTimers();

async function countWakesFor(samples) {
  const store = createFakeHealthKitStore();
  const listener = jest.fn();
  await store.watch(listener);
  await store.requestAccess();
  for (const sample of samples) store.add([sample]);
  jest.runAllTimers();
  return listener.mock.calls.length;
}

test('watching starts once access has been asked for', async () => {
  expect(await countWakesFor([sleepSample('light', '00:00', '07:00')])).toBe(1);
});

test('a night’s several types arriving together start one refresh', async () => {
  expect(await countWakesFor(night(TODAY))).toBe(1);
});
