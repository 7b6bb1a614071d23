import { randomUUID } from 'node:crypto';
import { codeRequestSchema, verifyRequestSchema } from '@baseline/contract/auth';
import { ERROR_STATUS } from '@baseline/contract/errors';
import { joinRequestSchema, switchChangeSchema } from '@baseline/contract/links';
import { planDraftSchema } from '@baseline/contract/plans';
import { sharedItemSchema } from '@baseline/contract/shared-items';
import { omit } from 'es-toolkit';

export const SERVER_URL = 'https://coaching.test';
export const SIGN_IN_CODE = '12345678';
export const COACH = {
  coachId: randomUUID(),
  coachDisplayName: 'Test Coach',
  inviteCode: 'TEST1234',
};
export const OTHER_COACH = {
  coachId: randomUUID(),
  coachDisplayName: 'Other Coach',
  inviteCode: 'OTHER123',
};

const PLANS_PER_PAGE = 2;

export function refusal(code) {
  return new Response(JSON.stringify({ code, message: code }), { status: ERROR_STATUS[code] });
}

function success(body?) {
  return new Response(JSON.stringify(body), { status: body ? 200 : 204 });
}

function describeLink(link) {
  return omit(link, ['inviteCode', 'items']);
}

function join(account, body) {
  const coach = [COACH, OTHER_COACH].find(
    ({ inviteCode }) => inviteCode === joinRequestSchema.parse(body).code,
  );
  if (!coach) return refusal('invite_invalid');
  account.joinCount += 1;
  account.links[coach.coachId] ??= {
    ...coach,
    joinedAt: new Date(Date.parse('2027-01-07') + account.joinCount).toISOString(),
    shareSessions: false,
    shareSummaries: false,
    items: {},
  };
  return success(describeLink(account.links[coach.coachId]));
}

function share(account, body) {
  if (!sharedItemSchema.safeParse(body).success) return refusal('bad_request');
  const link = account.links[body.coachId];
  if (!link) return refusal('link_ended');
  if (!(body.kind === 'session' ? link.shareSessions : link.shareSummaries)) {
    return refusal('sharing_off');
  }
  if (body.version > (link.items[body.key]?.version ?? -1)) link.items[body.key] = body;
  return success();
}

function changeSwitches(link, body) {
  return link
    ? success(describeLink(Object.assign(link, switchChangeSchema.parse(body))))
    : refusal('link_ended');
}

function listCopies(link) {
  const items = Object.values(link?.items ?? {});
  const kept = (kind) => items.filter((item) => item.kind === kind && item.payload);
  return success({
    sessionKeys: kept('session').map((item) => item.key),
    summaries: kept('summary').map((item) => item.payload),
    lastVersion: Math.max(0, ...items.map((item) => item.version)),
  });
}

function pageOfPlans({ plans }, since) {
  const later = plans.filter(({ position }) => position > since);
  const page = later.slice(0, PLANS_PER_PAGE);
  return success({
    plans: page.map(({ plan }) => plan),
    cursor: page.at(-1)?.position ?? since,
    hasMore: later.length > page.length,
  });
}

function leave(account, coachId) {
  account.links = omit(account.links, [coachId]);
  account.plans = account.plans.filter(({ plan }) => plan.coachId !== coachId);
  return success();
}

function answerAthlete(account, { method, path, body }) {
  const [, resource, argument] = path.split(/\/|\?since=/);
  if (resource === 'join') return join(account, body);
  if (resource === 'shared') return share(account, body);
  if (resource === 'plans') return pageOfPlans(account, Number(argument));
  if (path.endsWith('/copies')) return listCopies(account.links[argument]);
  if (method === 'GET') return success({ links: Object.values(account.links).map(describeLink) });
  if (method === 'PATCH') return changeSwitches(account.links[argument], body);
  return leave(account, argument);
}

/**
 * The app's half of the API in memory, which `e2e/fake-coach-server.spec.ts` holds to the real one.
 * Unlike that, it has no limits, and its codes work any number of times.
 */
export function createFakeCoachServer() {
  const accounts = new Map();
  const emailsByToken = new Map();
  let planCount = 0;

  function verify({ email, code }) {
    if (code !== SIGN_IN_CODE) return refusal('wrong_code');
    if (!accounts.has(email)) {
      accounts.set(email, { userId: randomUUID(), joinCount: 0, links: {}, plans: [] });
    }
    const token = randomUUID();
    emailsByToken.set(`Bearer ${token}`, email);
    return success({ token, email, userId: accounts.get(email).userId });
  }

  function answer(call, authorization) {
    if (call.path === '/auth/request') return codeRequestSchema.parse(call.body) && success();
    if (call.path === '/auth/verify') return verify(verifyRequestSchema.parse(call.body));
    const email = emailsByToken.get(authorization);
    if (!accounts.has(email)) return refusal('unauthorized');
    if (call.path === '/account') return accounts.delete(email) && success();
    return answerAthlete(accounts.get(email), call);
  }

  const server = {
    accounts,
    /** Every call that reached it. */
    calls: [],
    /** A test sets this to `(call, answer) => Response`, to delay, lose or replace a reply. */
    intercept: null,
    expireTokens: () => emailsByToken.clear(),
    sendPlan(email, draft, { coachId } = COACH) {
      const plan = {
        ...planDraftSchema.parse(draft),
        id: randomUUID(),
        coachId,
        sentAt: '2027-01-07T08:00:00Z',
      };
      planCount += 1;
      accounts.get(email).plans.push({ plan, position: planCount });
      return plan;
    },
    async fetch(url, { method, headers, body, signal }) {
      const call = { method, path: url.replace(SERVER_URL, ''), body: body && JSON.parse(body) };
      server.calls.push(call);
      const answerCall = () => answer(call, headers.authorization);
      return server.intercept ? server.intercept({ ...call, signal }, answerCall) : answerCall();
    },
  };
  return server;
}
