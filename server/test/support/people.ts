import { randomUUID } from 'node:crypto';
import { createApiClient } from '../../dev/api-client';
import { demoPlan } from '../../dev/demo-plan';
import { sampleSession, sampleSummary } from '../../dev/samples';
import { createCoach } from '../../src/storage/coaches';
import { database, inbox, url, visitor } from './world';

export const EMAIL = 'athlete@example.com';
export const BOTH_ON = { shareSessions: true, shareSummaries: true };

export async function requestCode(email = EMAIL) {
  await visitor.post('/auth/request', { email });
  return inbox.latestCode(email);
}

export const verify = (code, email = EMAIL) => visitor.post('/auth/verify', { email, code });

export const otherThan = (code) => (code === '00000000' ? '11111111' : '00000000');

export async function newAthlete(email = `${randomUUID()}@example.com`) {
  const { token, userId } = (await verify(await requestCode(email), email)).body;
  const api = createApiClient(url, token);
  return {
    ...api,
    token,
    userId,
    join: async (coach) => api.post('/join', { code: await coach.invite() }),
    leave: (coach) => api.delete(`/links/${coach.coachId}`),
    links: async () => (await api.get('/links')).body.links,
    copiesAt: async (coach) => (await api.get(`/links/${coach.coachId}/copies`)).body,
    plans: async () => (await api.get('/plans')).body.plans,
    setSwitches: (coach, change) => api.patch(`/links/${coach.coachId}`, change),
    shareSession: (coach, changes = {}) =>
      api.post('/shared', { ...sampleSession(coach.coachId, 'workout-1'), ...changes }),
    shareSummary: (coach, changes = {}) =>
      api.post('/shared', { ...sampleSummary(coach.coachId), ...changes }),
  };
}

export async function newCoach() {
  const { coachId, key } = await createCoach(database, 'Test Coach');
  const api = createApiClient(url, key);
  return {
    ...api,
    coachId,
    key,
    invite: async (request = {}) => (await api.post('/coach/invites', request)).body.code,
    athletes: async () => (await api.get('/coach/athletes')).body.athletes,
    items: async () => (await api.get('/coach/shared')).body.items,
    sendPlan: (athleteId, changes = {}) =>
      api.post(`/coach/athletes/${athleteId}/plans`, { ...demoPlan(), ...changes }),
  };
}

/** A coach, and an athlete who has joined them and has set these switches, if any. */
export async function newPair(switches?) {
  const [coach, athlete] = await Promise.all([newCoach(), newAthlete()]);
  await athlete.join(coach);
  if (switches) await athlete.setSwitches(coach, switches);
  const [{ athleteId }] = await coach.athletes();
  return { coach, athlete, athleteId };
}
