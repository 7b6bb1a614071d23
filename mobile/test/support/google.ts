import { createStandInClock } from '../../dev/stand-ins/clock';
import {
  createStandInGoogle,
  HEALTH_ORIGIN,
  OAUTH_ORIGIN,
} from '../../dev/stand-ins/google/google';
import { connectGoogleHealth } from '../../src/actions/google-health/connect-google-health';
import { readGoogleStatus } from '../../src/actions/google-health/read-google-status';
import { datesIn, daysEndingOn } from '../../src/domain/calendar';
import { readSecondServiceVitals } from '../../src/storage/cache/second-service-values';
import { ordinaryNights, syncedApp } from './health';
import { HOME_ZONE, NOW, TODAY } from './services';

export function trackerDay(date, changed = {}) {
  return {
    date,
    hrvMs: 40,
    oxygenPercent: 97,
    skinCelsius: { nightly: 33, baseline: 33 },
    zoneMinutes: { fatBurn: 10, cardio: 8, peak: 2 },
    ...changed,
  };
}

/** Identical days, but for today. As given, today's HRV is 2 SD up and makes Recovery 62. */
export function ordinaryTrackerDays(count, today = { hrvMs: 42 }) {
  return datesIn(daysEndingOn(TODAY, count)).map((date) =>
    trackerDay(date, date === TODAY ? today : {}),
  );
}

/**
 * A Fitbit owner's app: its health store has no HRV, so Recovery is 50 until Google is connected.
 * A test can replace `google.answer`. `reach` puts something between the app and that answer.
 */
export async function fitbitApp({
  days = ordinaryTrackerDays(20),
  samples = ordinaryNights(20, { hrvMs: null }),
  pageSize,
  reach = (answer) => answer,
  ...givenParts
} = {}) {
  const clock = createStandInClock(NOW, HOME_ZONE);
  const google = createStandInGoogle({ clock, days, pageSize });
  const googleSignIn = google.oauth.signIn;
  const services = await syncedApp(samples, { clock, googleSignIn, ...givenParts });
  const fetchFromGoogle = await reach((url, request) => google.answer(url, request));
  services.network.serve(OAUTH_ORIGIN, fetchFromGoogle);
  services.network.serve(HEALTH_ORIGIN, fetchFromGoogle);
  return { services, google };
}

export function connect(services) {
  return connectGoogleHealth(services, services.googleSignIn);
}

/** The same app once it is connected. The requests made so far are forgotten. */
export async function connectedApp(options = {}) {
  const app = await fitbitApp(options);
  await connect(app.services);
  app.services.network.requests.length = 0;
  return app;
}

/** Answers the requests whose address holds that text, until the function it gives back is called. */
export function intercept(google, urlPart, reply) {
  const { answer } = google;
  google.answer = async (url, request) => {
    const answerAsUsual = () => answer(url, request);
    return url.includes(urlPart) ? reply(answerAsUsual) : answerAsUsual();
  };
  return () => (google.answer = answer);
}

/** Holds back the replies to those requests. `arrived` resolves when the first one is held. */
export function holdReplies(google, urlPart) {
  const hold = {};
  const released = new Promise((resolve) => (hold.release = resolve));
  hold.arrived = new Promise((arrive) => {
    intercept(google, urlPart, async (answerAsUsual) => {
      const reply = await answerAsUsual();
      arrive();
      await released;
      return reply;
    });
  });
  return hold;
}

export function requestsTo(services, urlPart) {
  return services.network.requests.filter(({ url }) => url.includes(urlPart));
}

export function storedValues(services) {
  return readSecondServiceVitals(services.cache, { from: '1970-01-01', to: '2100-01-01' });
}

export async function valuesOn(services, date = TODAY) {
  const vitals = await readSecondServiceVitals(services.cache, { from: date, to: date });
  return Object.fromEntries(vitals.map(({ kind, value }) => [kind, value]));
}

export async function problemOf(services) {
  return (await readGoogleStatus(services)).problem;
}
