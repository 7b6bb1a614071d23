import { z } from 'zod';
import { idSchema, instantSchema, nameSchema, orNull } from './fields';
import { coachLinkSchema, inviteCodeSchema } from './links';
import { pageEndSchema } from './paging';
import { sessionItemSchema, summaryItemSchema } from './shared-items';

const DEFAULT_INVITE_DAYS = 7;
const MAX_INVITE_DAYS = 30;

const labelSchema = orNull(nameSchema).describe(
  "The coach's own name or reference for whoever uses the invite. The athlete never sees it.",
);

export const inviteRequestSchema = z.strictObject({
  label: labelSchema,
  expiresInDays: z.int().min(1).max(MAX_INVITE_DAYS).default(DEFAULT_INVITE_DAYS),
});
export type InviteRequest = z.infer<typeof inviteRequestSchema>;

export const inviteSchema = z.object({ code: inviteCodeSchema, expiresAt: instantSchema });
export type Invite = z.infer<typeof inviteSchema>;

const athleteSchema = z.object({
  athleteId: idSchema.describe('Known to this coach alone, and new each time the athlete joins.'),
  label: labelSchema,
  ...coachLinkSchema.pick({ joinedAt: true, shareSessions: true, shareSummaries: true }).shape,
});
export type Athlete = z.infer<typeof athleteSchema>;

export const athleteListSchema = z.object({ athletes: z.array(athleteSchema) });

export const athleteParamsSchema = athleteSchema.pick({ athleteId: true });

const receipt = { athleteId: idSchema, receivedAt: instantSchema };

export const receivedItemSchema = z.discriminatedUnion('kind', [
  sessionItemSchema.extend(receipt),
  summaryItemSchema.extend(receipt),
]);
export type ReceivedItem = z.infer<typeof receivedItemSchema>;

export const receivedPageSchema = pageEndSchema.extend({ items: z.array(receivedItemSchema) });
export type ReceivedPage = z.infer<typeof receivedPageSchema>;
