import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BOTH_ON, newAthlete, newCoach, newPair } from './support/people';
import { assertRefused, countByStatus, inParallel } from './support/replies';
import { expire, rowsOf } from './support/world';

async function invited(request = {}) {
  const coach = await newCoach();
  return { coach, athlete: await newAthlete(), code: await coach.invite(request) };
}

test('a new link is listed with both switches off', async () => {
  const { coach, athlete, code } = await invited();
  const { joinedAt } = (await athlete.post('/join', { code })).body;
  assert.deepEqual(await athlete.links(), [
    {
      coachId: coach.coachId,
      coachDisplayName: 'Test Coach',
      joinedAt,
      shareSessions: false,
      shareSummaries: false,
    },
  ]);
});

test("an invite code's case and stray spaces do not matter", async () => {
  const { athlete, code } = await invited();
  assert.equal((await athlete.post('/join', { code: ` ${code.toLowerCase()} ` })).status, 200);
});

test('of several athletes who try one invite at once, one joins', async () => {
  const { code } = await invited();
  const athletes = await inParallel(5, () => newAthlete());
  const replies = await Promise.all(athletes.map((athlete) => athlete.post('/join', { code })));
  assert.deepEqual(countByStatus(replies), { 200: 1, 404: 4 });
});

test('a join is safe to repeat', async () => {
  const { athlete, code } = await invited();
  const replies = await inParallel(3, () => athlete.post('/join', { code }));
  assert.deepEqual(countByStatus(replies), { 200: 3 });
  assert.equal((await athlete.links()).length, 1);
});

test('a used invite does not undo a Leave', async () => {
  const { coach, athlete, code } = await invited();
  await athlete.post('/join', { code });
  await athlete.leave(coach);
  assertRefused(await athlete.post('/join', { code }), 404, 'invite_invalid');
});

test('an invite lasts as long as the coach asks', async () => {
  const coach = await newCoach();
  const { body } = await coach.post('/coach/invites', { expiresInDays: 2 });
  assert.equal(Math.round((Date.parse(body.expiresAt) - Date.now()) / 3_600_000), 48);
});

test('an expired invite is refused', async () => {
  const { athlete, code } = await invited();
  await expire('invites');
  assertRefused(await athlete.post('/join', { code }), 404, 'invite_invalid');
});

test('a second invite from the same coach leaves the link as it is', async () => {
  const { coach, athlete } = await newPair(BOTH_ON);
  const [before] = await athlete.links();
  assert.deepEqual((await athlete.join(coach)).body, before);
});

test("a coach knows an athlete by the invite's label, not by email or account", async () => {
  const { coach, athlete, code } = await invited({ label: 'Member 17' });
  await athlete.post('/join', { code });
  const [listed] = await coach.athletes();
  assert.equal(listed.label, 'Member 17');
  assert.doesNotMatch(JSON.stringify(listed), new RegExp(`@|${athlete.userId}`));
});

test("neither an invite code nor a coach's key is stored", async () => {
  const { coach, code } = await invited();
  const stored = JSON.stringify([await rowsOf('invites'), await rowsOf('coaches')]);
  assert.ok(!stored.includes(code) && !stored.includes(coach.key));
});
