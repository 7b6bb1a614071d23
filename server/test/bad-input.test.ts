import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { sampleSession } from '../dev/samples';
import { BOTH_ON, newAthlete, newPair } from './support/people';
import { assertRefused, countByStatus } from './support/replies';
import { url, visitor } from './support/world';

async function postRaw(body, contentType = 'application/json') {
  const { token } = await newAthlete();
  const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };
  const response = await fetch(`${url}/shared`, { method: 'POST', headers, body });
  return { status: response.status, body: await response.json() };
}

function shareTitled({ coach, athlete }, title) {
  const item = sampleSession(coach.coachId, randomUUID());
  return athlete.post('/shared', { ...item, payload: { ...item.payload, title } });
}

const MALFORMED = {
  'broken JSON': () => postRaw('{"kind":'),
  'an empty body': () => postRaw(''),
  'a form instead of JSON': () => postRaw('kind=session', 'application/x-www-form-urlencoded'),
  'deeply nested JSON': () => postRaw('['.repeat(100_000) + ']'.repeat(100_000)),
  'a short invite code': ({ athlete }) => athlete.post('/join', { code: 'ABC' }),
  'a coach id that is no id': ({ athlete }) => athlete.delete('/links/first'),
  'a path that cannot be decoded': ({ athlete }) => athlete.delete('/links/%ff'),
  'a change of no switch': ({ coach, athlete }) => athlete.setSwitches(coach, {}),
  'a date as the cursor': ({ athlete }) => athlete.get('/plans?since=2027-01-04'),
  'a cursor past the whole numbers': ({ athlete }) => athlete.get('/plans?since=1e30'),
  'a fractional version': ({ coach, athlete }) => athlete.shareSession(coach, { version: 1.5 }),
  'a session sent as a summary': ({ coach, athlete }) =>
    athlete.shareSession(coach, { kind: 'summary' }),
  'a plan for 30 February': ({ coach, athleteId }) =>
    coach.sendPlan(athleteId, { scheduledDate: '2027-02-30' }),
  'a plan with a misspelt field': ({ coach, athleteId }) =>
    coach.sendPlan(athleteId, { items: [{ name: 'Squat', sets: 3, weight: 80 }] }),
  'an invite with a misspelt field': ({ coach }) => coach.post('/coach/invites', { lable: '17' }),
  'an email with a second recipient': () =>
    visitor.post('/auth/request', { email: 'one@example.com\r\nBcc: two@example.com' }),
};

for (const [name, send] of Object.entries(MALFORMED)) {
  test(`${name} gets 400`, async () => {
    assertRefused(await send(await newPair(BOTH_ON)), 400, 'bad_request');
  });
}

test('an oversized body gets 413', async () => {
  assertRefused(await postRaw(JSON.stringify('x'.repeat(300_000))), 413, 'too_large');
});

test('an unknown call gets 404', async () => {
  assertRefused(await visitor.get('/workouts'), 404, 'not_found');
});

test('NUL and half an emoji are replaced, and the rest of the text is kept', async () => {
  const pair = await newPair(BOTH_ON);
  await shareTitled(pair, `Legs\0 💪 \ud83d '); -- \\u0000`);
  assert.equal((await pair.coach.items())[0].payload.title, `Legs\ufffd 💪 \ufffd '); -- \\u0000`);
});

test('any text can be a title, a note or a label', async () => {
  const pair = await newPair(BOTH_ON);
  const unit = fc.oneof(
    fc.constantFrom('\0', '\ud83d', '\udcaa', '\\', '"', "'"),
    fc.nat(0xffff).map(String.fromCharCode),
  );
  const isAccepted = fc.asyncProperty(fc.string({ unit }), async (text) => {
    const replies = await Promise.all([
      shareTitled(pair, text),
      pair.coach.sendPlan(pair.athleteId, { notes: text }),
      pair.coach.post('/coach/invites', { label: `Member ${text}` }),
    ]);
    assert.deepEqual(countByStatus(replies), { 201: 2, 204: 1 });
  });
  await fc.assert(isAccepted, { seed: 5, numRuns: 60 });
});
