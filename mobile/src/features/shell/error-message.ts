import { UserError } from '../../domain/user-error';

export function messageFor(error: Error): string {
  if (error instanceof UserError) return error.message;
  return `Try again. If it keeps happening, check that the phone has free storage.\n\nDetails: ${error.message}`;
}
