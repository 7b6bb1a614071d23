import assert from 'node:assert/strict';
import { test } from 'node:test';
import { demoPlan } from '../dev/demo-plan';
import { newPair } from './support/people';
import { assertRefused } from './support/replies';

test('a plan arrives as it was sent, with its RPE and notes', async () => {
  const { coach, athlete, athleteId } = await newPair();
  const draft = demoPlan();
  const { id, sentAt } = (await coach.sendPlan(athleteId, draft)).body;
  assert.deepEqual(await athlete.plans(), [{ ...draft, id, sentAt, coachId: coach.coachId }]);
});

test('an item needs only a name and a number of sets', async () => {
  const { coach, athlete, athleteId } = await newPair();
  await coach.sendPlan(athleteId, { items: [{ name: 'Tyre flip', sets: 3 }] });
  const [plan] = await athlete.plans();
  const blanks = { exerciseId: null, reps: null, weightKg: null, seconds: null, rpe: null };
  assert.deepEqual(plan.items, [{ name: 'Tyre flip', sets: 3, notes: null, ...blanks }]);
});

test('an item with an id but no name is refused, and the reply names the field', async () => {
  const { coach, athleteId } = await newPair();
  const reply = await coach.sendPlan(athleteId, { items: [{ exerciseId: 'plank', sets: 3 }] });
  assertRefused(reply, 400, 'bad_request');
  assert.match(reply.body.message, /^body\/items\/0\/name: /);
});

test('`since` gives only the plans sent after that cursor', async () => {
  const { coach, athlete, athleteId } = await newPair();
  await coach.sendPlan(athleteId, { title: 'Monday' });
  const { cursor } = (await athlete.get('/plans?since=')).body;
  const later = await coach.sendPlan(athleteId, { title: 'Thursday' });
  assert.deepEqual((await athlete.get(`/plans?since=${cursor}`)).body.plans, [later.body]);
});
