import { z } from 'zod';
import { idSchema, instantSchema, nameSchema } from './fields';

export const INVITE_CODE_LENGTH = 8;

export const inviteCodeSchema = z
  .string()
  .trim()
  .regex(
    new RegExp(`^[A-Za-z0-9]{${INVITE_CODE_LENGTH}}$`),
    `An invite code is ${INVITE_CODE_LENGTH} letters or digits.`,
  )
  .toUpperCase();

/** `POST /join` takes this and answers with a `CoachLink`. It is safe to repeat. */
export const joinRequestSchema = z.object({ code: inviteCodeSchema });

export const coachLinkSchema = z.object({
  coachId: idSchema,
  coachDisplayName: nameSchema,
  joinedAt: instantSchema,
  shareSessions: z.boolean(),
  shareSummaries: z.boolean(),
});
export type CoachLink = z.infer<typeof coachLinkSchema>;

/** `GET /links` answers with the links that have not ended. */
export const linkListSchema = z.object({ links: z.array(coachLinkSchema) });
export type LinkList = z.infer<typeof linkListSchema>;

/** `DELETE /links/:coachId` leaves the coach and answers 204. It is safe to repeat. */
export const linkParamsSchema = z.object({ coachId: idSchema });

/** `PATCH /links/:coachId` takes this and answers with a `CoachLink`. An absent switch stays. */
export const switchChangeSchema = coachLinkSchema
  .pick({ shareSessions: true, shareSummaries: true })
  .partial()
  .refine(
    (change) => change.shareSessions !== undefined || change.shareSummaries !== undefined,
    'Name at least one switch.',
  );
export type SwitchChange = z.infer<typeof switchChangeSchema>;
