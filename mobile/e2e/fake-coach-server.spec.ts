import { expect, test } from '@playwright/test';

import { demoPlan } from '../../server/dev/demo-plan';
import { startDevServer } from '../../server/dev/dev-server';
import { createInbox } from '../../server/dev/mailers';
import { sampleSession, sampleSummary } from '../../server/dev/samples';
import { createThrowawayDatabase } from '../../server/dev/throwaway-database';
import { createFakeCoachServer, COACH, SIGN_IN_CODE } from '../test/support/fake-coach-server';

const EMAIL = 'athlete@example.com';
const FIELDS_THAT_DIFFER = [
  'id',
  'userId',
  'coachId',
  'coachDisplayName',
  'token',
  'joinedAt',
  'sentAt',
  'message',
];

function comparable(text) {
  return text && JSON.parse(text, (key, value) => (FIELDS_THAT_DIFFER.includes(key) ? key : value));
}

function athleteCalls({ coachId, inviteCode }) {
  const link = `/links/${coachId}`;
  const session = sampleSession(coachId, 'workout-1');
  return [
    ['POST', '/join', { code: 'WRONG000' }],
    ['POST', '/join', { code: inviteCode }],
    ['POST', '/shared', session],
    ['PATCH', link, { shareSessions: true }],
    ['PATCH', link, { shareSummaries: true }],
    ['POST', '/join', { code: inviteCode }],
    ['GET', '/links'],
    ['GET', '/plans?since=0'],
    ['GET', '/plans?since=1'],
    ['POST', '/shared', session],
    ['POST', '/shared', sampleSummary(coachId)],
    ['POST', '/shared', { ...session, payload: {} }],
    ['GET', `${link}/copies`],
    ['POST', '/shared', { ...session, version: 3, payload: null }],
    ['POST', '/shared', { ...session, version: 2 }],
    ['GET', `${link}/copies`],
    ['DELETE', link],
    ['DELETE', link],
    ['GET', '/links'],
    ['GET', '/plans?since=0'],
    ['GET', `${link}/copies`],
    ['POST', '/shared', session],
    ['PATCH', link, { shareSessions: true }],
    ['DELETE', '/account'],
    ['GET', '/links'],
    ['POST', '/shared', session],
  ];
}

async function repliesOf(server) {
  const replies = [];
  async function call(method, path, body, token = 'none') {
    const headers = { authorization: `Bearer ${token}` };
    if (body) headers['content-type'] = 'application/json';
    const response = await server.fetch(path, { method, headers, body: JSON.stringify(body) });
    const text = await response.text();
    replies.push({ method, status: response.status, body: comparable(text) });
    return text && JSON.parse(text);
  }

  await call('POST', '/auth/verify', { email: EMAIL, code: '00000000' });
  await call('POST', '/auth/request', { email: EMAIL });
  const { token } = await call('POST', '/auth/verify', { email: EMAIL, code: server.mailedCode() });
  for (const [method, path, body] of athleteCalls(server)) await call(method, path, body, token);
  return replies;
}

function repliesOfFakeServer() {
  const server = createFakeCoachServer();
  server.intercept = ({ path }, answer) => {
    const response = answer();
    if (path === '/auth/verify' && response.ok) server.sendPlan(EMAIL, demoPlan());
    return response;
  };
  return repliesOf({ ...COACH, fetch: server.fetch, mailedCode: () => SIGN_IN_CODE });
}

async function repliesOfRealServer(databaseUrl) {
  const inbox = createInbox();
  const { url, coach, close } = await startDevServer({ databaseUrl, mailer: inbox });
  return repliesOf({
    coachId: coach.coachId,
    inviteCode: await coach.newInviteCode(),
    fetch: (path, request) => fetch(url + path, request),
    mailedCode: () => inbox.latestCode(EMAIL),
  }).finally(close);
}

test('the fake server of the app’s tests answers as the real one does', async () => {
  const database = await createThrowawayDatabase();
  const realReplies = await repliesOfRealServer(database.url).finally(database.drop);
  expect(await repliesOfFakeServer()).toEqual(realReplies);
});
