import { ERROR_STATUS, type ErrorCode, type ErrorReply } from '@baseline/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

const MESSAGES: Record<ErrorCode, string> = {
  bad_request: 'The request could not be read. A body must be JSON, sent as application/json.',
  wrong_code: 'That code is wrong or has expired.',
  unauthorized: 'The token or key is missing, has expired or is not valid.',
  link_ended: 'The link with this coach has ended.',
  not_found: 'There is no such call.',
  invite_invalid: 'That invite code is wrong, used or expired.',
  sharing_off: 'Sharing this kind of item with this coach is off.',
  too_large: 'The body is too large.',
  too_many_tries: 'Too many tries. Try again later.',
  server_error: 'Something went wrong. Try again later.',
  unavailable: 'The service is unavailable. Try again later.',
};

interface Details {
  message?: string;
  cause?: unknown;
  retryAfterSeconds?: number;
}

/** A refusal that the caller is told about. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, { message, cause, retryAfterSeconds }: Details = {}) {
    super(message ?? MESSAGES[code], { cause });
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

function toApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const problem = error.validation?.[0];
  if (problem) {
    const message = `${error.validationContext}${problem.instancePath}: ${problem.message}`;
    return new ApiError('bad_request', { message });
  }
  const status = error.statusCode ?? ERROR_STATUS.server_error;
  if (status === ERROR_STATUS.too_large) return new ApiError('too_large');
  if (status < ERROR_STATUS.server_error) return new ApiError('bad_request');
  return new ApiError('server_error', { cause: error });
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, cause, retryAfterSeconds } = toApiError(error);
  if (cause) request.log.error({ err: cause }, 'request failed');
  if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
  reply.status(ERROR_STATUS[code]).send({ code, message } satisfies ErrorReply);
}
