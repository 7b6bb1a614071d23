import { z } from 'zod';

const errorCodeSchema = z.enum([
  'bad_request',
  'wrong_code',
  'unauthorized',
  'link_ended',
  'not_found',
  'invite_invalid',
  'sharing_off',
  'too_large',
  'too_many_tries',
  'server_error',
  'unavailable',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

export const ERROR_STATUS: Record<ErrorCode, number> = {
  bad_request: 400,
  wrong_code: 400,
  unauthorized: 401,
  link_ended: 403,
  not_found: 404,
  invite_invalid: 404,
  sharing_off: 409,
  too_large: 413,
  too_many_tries: 429,
  server_error: 500,
  unavailable: 503,
};

/** The body of every reply that is not a success. */
export const errorReplySchema = z.object({ code: errorCodeSchema, message: z.string() });
export type ErrorReply = z.infer<typeof errorReplySchema>;
