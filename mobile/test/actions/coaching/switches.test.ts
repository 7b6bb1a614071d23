import { joinCoach, leaveCoach, setSharing } from '../../../src/actions/coaching/coaches';
import { refresh } from '../../../src/actions/refresh';
import {
  coachedApp,
  coachTab,
  flushEnded,
  linkOnServer,
  onShare,
  reconnect,
  sentItems,
  signedInApp,
  train,
  turn,
} from '../../support/coaching';
import { OTHER_COACH, COACH } from '../../support/fake-coach-server';

const BOTH_OFF = { shareSessions: false, shareSummaries: false };
const SESSIONS_OFF = { coachId: COACH.coachId, kind: 'session', isOn: false };

test('both switches start off', async () => {
  const services = await coachedApp();
  expect((await coachTab(services)).coaches).toMatchObject([BOTH_OFF]);
});

test('Off drops the queued items of its kind, and no others', async () => {
  const services = await coachedApp(['session', 'summary']);
  services.network.goOffline();
  await train(services);
  await turn(services, 'session', false);
  await reconnect(services);
  expect(sentItems(services).map((item) => item.kind)).toEqual(['summary']);
});

test('Off during a flush stops the next item', async () => {
  const services = await coachedApp(['session']);
  services.network.goOffline();
  await train(services);
  await train(services);
  onShare(services, (_item, answer) => setSharing(services, SESSIONS_OFF).then(answer));
  await reconnect(services);
  expect(sentItems(services)).toHaveLength(1);
});

test('Off while On is still on its way reaches the server too', async () => {
  const services = await coachedApp();
  services.server.intercept = async ({ body }, answer) => {
    if (body?.shareSessions) await setSharing(services, SESSIONS_OFF);
    return answer();
  };
  await turn(services, 'session', true);
  expect(linkOnServer(services)).toMatchObject(BOTH_OFF);
});

test('an Off made offline reaches the server at the next refresh, even during a backoff', async () => {
  const services = await coachedApp(['session']);
  services.network.goOffline();
  await turn(services, 'session', false);
  services.network.reconnect();
  await refresh(services);
  expect(linkOnServer(services)).toMatchObject(BOTH_OFF);
});

test('a Leave and a switch change are sent before an item that was queued earlier', async () => {
  const services = await coachedApp(['session']);
  await joinCoach(services, OTHER_COACH.inviteCode);
  services.network.goOffline();
  await train(services);
  await turn(services, 'summary', false);
  await leaveCoach(services, OTHER_COACH.coachId);
  await flushEnded(services);
  services.server.calls = [];
  await reconnect(services);
  expect(services.server.calls.map((call) => call.method)).toEqual(['DELETE', 'PATCH', 'POST']);
});

test('the server never turns a phone’s switch on', async () => {
  const services = await coachedApp();
  linkOnServer(services).shareSessions = true;
  await refresh(services);
  expect((await coachTab(services)).coaches).toMatchObject([BOTH_OFF]);
});

test('a new phone lists the link with its switches off, and makes that true on the server', async () => {
  const { server } = await coachedApp(['session', 'summary']);
  const newPhone = await signedInApp({ server });
  await refresh(newPhone);
  expect((await coachTab(newPhone)).coaches).toMatchObject([
    { coachDisplayName: 'Test Coach', ...BOTH_OFF },
  ]);
  expect(linkOnServer(newPhone)).toMatchObject(BOTH_OFF);
});

test('a 409 turns the phone’s switch off and empties its queue', async () => {
  const services = await coachedApp(['session']);
  linkOnServer(services).shareSessions = false;
  await train(services);
  expect(await coachTab(services)).toMatchObject({
    coaches: [{ status: 'active', ...BOTH_OFF }],
    outbox: { waiting: 0 },
  });
});
