import { z } from 'zod';

export const FIRST_CURSOR = 0;
const MAX_PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  since: z.coerce
    .number()
    .int()
    .min(FIRST_CURSOR)
    .default(FIRST_CURSOR)
    .describe('The cursor of the last page read. It is not a time.'),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MAX_PAGE_SIZE),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export const pageEndSchema = z.object({
  cursor: z.int().describe('Keep it, and send it as `since` to get only what came later.'),
  hasMore: z.boolean(),
});
export type PageEnd = z.infer<typeof pageEndSchema>;
