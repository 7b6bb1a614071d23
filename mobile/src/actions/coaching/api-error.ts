import type { ErrorCode } from '@baseline/contract/errors';

import { UserError } from '../../domain/user-error';

const TRY_LATER = 'The coaching service can’t be reached. Check your connection, or try later.';
const NOT_ACCEPTED = 'The coaching service did not accept this. Check for an update to the app.';

const MESSAGES: Record<ErrorCode, string> = {
  bad_request: NOT_ACCEPTED,
  wrong_code: 'That code is wrong or has expired.',
  unauthorized: 'Your sign-in has expired. Sign in again on the Coach tab.',
  link_ended: 'Your link with this coach has ended.',
  not_found: TRY_LATER,
  invite_invalid: 'That code is wrong, used or expired. Ask your coach for a new one.',
  sharing_off: 'Sharing with this coach is off.',
  too_large: NOT_ACCEPTED,
  too_many_tries: 'Too many tries. Wait a while, then try again.',
  server_error: TRY_LATER,
  unavailable: TRY_LATER,
};

/** `unavailable` also stands for no reply at all, and for one that is not the server's own. */
export class ApiError extends UserError {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(MESSAGES[code]);
    this.code = code;
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}
