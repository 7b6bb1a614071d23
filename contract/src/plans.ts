import { z } from 'zod';
import {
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

const MAX_EXERCISES = 100;
const MAX_SETS = 100;

const planItemSchema = z.object({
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

/** A plan as its coach writes it. A misspelt field is refused, or a weight could silently go missing. */
export const planDraftSchema = z.strictObject({
  title: nameSchema,
  scheduledDate: localDateSchema,
  notes: orNull(notesSchema),
  items: z.array(planItemSchema.strict()).min(1).max(MAX_EXERCISES),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

/** Not strict, so that the app still reads the plans of a newer server. */
export const planSchema = z.object({
  ...planDraftSchema.shape,
  items: z.array(planItemSchema),
  id: idSchema,
  coachId: idSchema,
  sentAt: instantSchema,
});
export type Plan = z.infer<typeof planSchema>;

/** `GET /plans?since=` answers with this, oldest first. A cursor belongs to one account. */
export const planPageSchema = pageEndSchema.extend({ plans: z.array(planSchema) });
export type PlanPage = z.infer<typeof planPageSchema>;
