import { range } from 'es-toolkit';

import { retryEverything, startFlush } from '../../../src/actions/coaching/flush-outbox';
import { refresh } from '../../../src/actions/refresh';
import { waitMsAfter } from '../../../src/domain/coaching/backoff';
import { MS_PER_MINUTE } from '../../../src/domain/durations';
import {
  aPlan,
  coachedApp,
  coachTab,
  EMAIL,
  flushEnded,
  onShare,
  reconnect,
  sentItems,
  sharedWorkoutIds,
  train,
} from '../../support/coaching';
import { refusal } from '../../support/fake-coach-server';
import { logWorkout } from '../../support/logging';
import { aSet } from '../../support/workouts';

/** Offers a flush once a minute, and gives the minutes in which an item was sent. */
async function minutesWithATry(services, minutes) {
  const tried = [];
  for (const minute of range(1, minutes + 1)) {
    services.server.calls = [];
    services.clock.advance(MS_PER_MINUTE);
    startFlush(services);
    await flushEnded(services);
    if (sentItems(services).length > 0) tried.push(minute);
  }
  return tried;
}

function neverAnswer({ signal }) {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

afterEach(() => jest.useRealTimers());

test('the wait starts at a minute and doubles up to six hours', () => {
  const waitsMin = [1, 2, 3, 9, 10, 2000].map((failures) => waitMsAfter(failures) / MS_PER_MINUTE);
  expect(waitsMin).toEqual([1, 2, 4, 256, 360, 360]);
});

test('after a 5xx the item is tried again 1, 2, 4 and 8 minutes apart', async () => {
  const services = await coachedApp(['session']);
  onShare(services, () => refusal('server_error'));
  await train(services);
  expect(await minutesWithATry(services, 20)).toEqual([1, 3, 7, 15]);
});

test('after a success the waits start from a minute again', async () => {
  const services = await coachedApp(['session']);
  services.network.goOffline();
  await train(services);
  await minutesWithATry(services, 20);
  await reconnect(services);
  onShare(services, () => refusal('server_error'));
  await train(services);
  expect(await minutesWithATry(services, 3)).toEqual([1, 3]);
});

test('finishing does not wait for a silent server, which is given up on after 10 s', async () => {
  const services = await coachedApp(['session']);
  jest.useFakeTimers();
  services.server.intercept = neverAnswer;
  await logWorkout(services, [aSet(100, 5)]);
  const onFlushEnded = jest.fn();
  void flushEnded(services).then(onFlushEnded);

  await jest.advanceTimersByTimeAsync(9999);
  expect(onFlushEnded).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFlushEnded).toHaveBeenCalled();
});

test('an item whose reply was lost is sent again unchanged, so it is stored once', async () => {
  const services = await coachedApp(['session']);
  onShare(services, (_item, answer) => answer() && refusal('unavailable'));
  await train(services);
  services.server.intercept = null;
  await reconnect(services);
  const [first] = sentItems(services);
  expect(sentItems(services)).toEqual([first, first]);
});

test.each([200, 401, 403, 409])(
  'a proxy’s %i changes nothing, and the item waits',
  async (status) => {
    const services = await coachedApp(['session']);
    onShare(services, () => new Response('{"portal":"Log in to the Wi-Fi"}', { status }));
    await train(services);
    expect(await coachTab(services)).toMatchObject({
      isExpired: false,
      coaches: [{ status: 'active', shareSessions: true }],
      outbox: { waiting: 1, refused: 0 },
    });
  },
);

test.each(['too_large', 'server_error'])(
  'an item that always gets %s blocks no other',
  async (code) => {
    const services = await coachedApp(['session']);
    onShare(services, ({ payload }, answer) =>
      payload.exercises[0].sets[0].weightKg === 1 ? refusal(code) : answer(),
    );
    await train(services, 1);
    const later = await train(services, 100);
    expect(sharedWorkoutIds(services)).toEqual([later]);
  },
);

test('an item that keeps failing does not keep new plans away', async () => {
  const services = await coachedApp(['session']);
  onShare(services, () => refusal('server_error'));
  await train(services);
  services.server.sendPlan(EMAIL, aPlan());
  services.clock.advance(MS_PER_MINUTE);
  await refresh(services);
  expect((await coachTab(services)).planCount).toBe(1);
});

test('a refused item is tried again only when the user asks', async () => {
  const services = await coachedApp(['session']);
  onShare(services, () => refusal('bad_request'));
  const id = await train(services);
  services.server.intercept = null;
  expect(await minutesWithATry(services, 5)).toEqual([]);

  await retryEverything(services);
  expect(sharedWorkoutIds(services)).toEqual([id]);
});
