import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;

const MAX_NOTES_LENGTH = 2000;
const SECONDS_PER_DAY = 86_400;
const REPLACEMENT_CHARACTER = '\ufffd';
const SURROGATE_PAIR_OR_UNSTORABLE = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** PostgreSQL stores neither NUL nor half an emoji, and one of those must not cost a workout. */
function replaceUnstorable(text: string): string {
  return text.replace(SURROGATE_PAIR_OR_UNSTORABLE, (match) =>
    match.length === 2 ? match : REPLACEMENT_CHARACTER,
  );
}

const textSchema = z.string().trim().overwrite(replaceUnstorable);

export const shortTextSchema = textSchema.max(MAX_NAME_LENGTH);
export const nameSchema = shortTextSchema.min(1);
export const notesSchema = textSchema.max(MAX_NOTES_LENGTH);

export const idSchema = z.uuid();
export const localDateSchema = z.iso.date();
export const instantSchema = z.iso.datetime({ offset: true });

export const weightKgSchema = z.number().min(0).max(1000);
export const repsSchema = z.int().min(1).max(100);
export const secondsSchema = z.number().min(0).max(SECONDS_PER_DAY);
export const distanceMSchema = z.number().min(0).max(1_000_000);
export const rpeSchema = z.number().min(6).max(10).multipleOf(0.5);

/** A field that a sender may leave out, and that a reader then gets as null. */
export function orNull<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}
