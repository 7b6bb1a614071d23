import { signInSchema, type SignIn, type VerifyRequest } from '@baseline/contract/auth';
import { errorReplySchema } from '@baseline/contract/errors';
import {
  coachLinkSchema,
  linkListSchema,
  type CoachLink,
  type LinkList,
} from '@baseline/contract/links';
import { planPageSchema, type PlanPage } from '@baseline/contract/plans';
import {
  coachCopiesSchema,
  type CoachCopies,
  type SharedItem,
} from '@baseline/contract/shared-items';
import { z } from 'zod';

import { SWITCH_FIELDS, type SwitchChoice } from '../../domain/coaching/sharing';
import { fetchJson } from '../fetch-json';
import type { Services } from '../services';
import { ApiError } from './api-error';

const noContentSchema = z.undefined();

/** Every call rejects with an `ApiError`. */
export interface CoachApi {
  requestCode(email: string): Promise<void>;
  verifyCode(request: VerifyRequest): Promise<SignIn>;
  join(code: string): Promise<CoachLink>;
  listLinks(): Promise<LinkList>;
  setSwitch(choice: SwitchChoice): Promise<CoachLink>;
  leave(coachId: string): Promise<void>;
  listCopies(coachId: string): Promise<CoachCopies>;
  listPlans(since: number): Promise<PlanPage>;
  share(item: SharedItem): Promise<void>;
  deleteAccount(): Promise<void>;
}

/** A proxy or a hotel's Wi-Fi can answer 200 or 403 too, so a status alone proves nothing. */
function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const parsed = schema.safeParse(body);
  if (!parsed.success) throw new ApiError('unavailable');
  return parsed.data;
}

export function createCoachApi({ network, coachServerUrl }: Services, token?: string): CoachApi {
  async function call<Body>(
    method: string,
    path: string,
    replySchema: z.ZodType<Body>,
    body?: object,
  ): Promise<Body> {
    if (coachServerUrl === null) throw new ApiError('unavailable');
    const headers: Record<string, string> = {};
    if (token) headers.authorization = `Bearer ${token}`;
    if (body) headers['content-type'] = 'application/json';

    const request = { method, headers, body: JSON.stringify(body) };
    const reply = await fetchJson(network, coachServerUrl + path, request).catch(() => {
      throw new ApiError('unavailable');
    });
    if (!reply.isSuccess) throw new ApiError(parseBody(errorReplySchema, reply.body).code);
    return parseBody(replySchema, reply.body);
  }

  return {
    requestCode: (email) => call('POST', '/auth/request', noContentSchema, { email }),
    verifyCode: (request) => call('POST', '/auth/verify', signInSchema, request),
    join: (code) => call('POST', '/join', coachLinkSchema, { code }),
    listLinks: () => call('GET', '/links', linkListSchema),
    setSwitch: ({ coachId, kind, isOn }) =>
      call('PATCH', `/links/${coachId}`, coachLinkSchema, { [SWITCH_FIELDS[kind]]: isOn }),
    leave: (coachId) => call('DELETE', `/links/${coachId}`, noContentSchema),
    listCopies: (coachId) => call('GET', `/links/${coachId}/copies`, coachCopiesSchema),
    listPlans: (since) => call('GET', `/plans?since=${since}`, planPageSchema),
    share: (item) => call('POST', '/shared', noContentSchema, item),
    deleteAccount: () => call('DELETE', '/account', noContentSchema),
  };
}
