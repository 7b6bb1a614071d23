import { z } from 'zod';
import {
  MAX_EXERCISES,
  MAX_SETS,
  idSchema,
  instantSchema,
  localDateSchema,
  nameSchema,
  notesSchema,
  orNull,
  repsSchema,
  rpeSchema,
  secondsSchema,
  weightKgSchema,
} from './fields';
import { pageEndSchema } from './paging';

export const planItemSchema = z.object({
  exerciseId: orNull(nameSchema).describe("An id from the app's library, such as `pull-up`."),
  name: nameSchema.describe('Shown when the app does not know the exercise.'),
  sets: z.int().min(1).max(MAX_SETS),
  reps: orNull(repsSchema),
  weightKg: orNull(weightKgSchema),
  seconds: orNull(secondsSchema),
  rpe: orNull(rpeSchema),
  notes: orNull(notesSchema),
});
export type PlanItem = z.infer<typeof planItemSchema>;

/** A plan as its coach writes it. */
export const planDraftSchema = z.object({
  title: nameSchema,
  scheduledDate: localDateSchema,
  notes: orNull(notesSchema),
  items: z.array(planItemSchema).min(1).max(MAX_EXERCISES),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

export const planSchema = planDraftSchema.extend({
  id: idSchema,
  coachId: idSchema,
  sentAt: instantSchema,
});
export type Plan = z.infer<typeof planSchema>;

/** `GET /plans?since=` answers with this, oldest first. A cursor belongs to one account. */
export const planPageSchema = pageEndSchema.extend({ plans: z.array(planSchema) });
export type PlanPage = z.infer<typeof planPageSchema>;
