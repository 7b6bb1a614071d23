import { disconnectGoogleHealth } from '../../../src/actions/google-health/disconnect-google-health';
import { refresh } from '../../../src/actions/refresh';
import { MS_PER_DAY } from '../../../src/domain/durations';
import { allRows } from '../../support/backup';
import { connect } from '../../support/google';
import { connectedAppOverHttp, fitbitAppOverHttp } from '../../support/google-server';
import { heartRate, ordinaryNights } from '../../support/health';
import { TODAY } from '../../support/services';
import { aWorkout, storeWorkouts } from '../../support/workouts';

/** Every address, header and body that is sent from connecting to disconnecting. */
async function everythingSent(services) {
  await connect(services);
  services.clock.advance(MS_PER_DAY);
  await refresh(services);
  await disconnectGoogleHealth(services);
  return services.network.requests.map((request) => JSON.stringify(request)).sort();
}

test('no health data is sent: a full app and an empty one make the very same requests', async () => {
  const empty = await fitbitAppOverHttp({ samples: [], days: [] });
  const full = await fitbitAppOverHttp({
    samples: [...ordinaryNights(30), ...heartRate(150, '09:00', 30)],
  });
  await storeWorkouts(full.services, [aWorkout(TODAY)]);

  const sentByFull = await everythingSent(full.services);

  expect(sentByFull).toHaveLength(15);
  expect(sentByFull).toEqual(await everythingSent(empty.services));
});

test('nothing goes to Google until the user connects', async () => {
  const { services } = await fitbitAppOverHttp();

  await refresh(services);

  expect(services.network.requests).toEqual([]);
});

test('tokens are in the secure store and in neither database', async () => {
  const { services } = await connectedAppOverHttp();

  const { tokens } = JSON.parse(await services.secrets.read('googleTokens'));
  const rows = JSON.stringify([await allRows(services.log), await allRows(services.cache)]);

  expect(rows).not.toContain(tokens.accessToken);
  expect(rows).not.toContain(tokens.refreshToken);
});
