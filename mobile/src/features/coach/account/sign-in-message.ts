import { hasCode } from '../../../actions/coaching/api-error';
import { messageFor } from '../../shell/error-message';

export function signInMessageFor(error: Error): string {
  const isUnavailable = hasCode(error, 'unavailable', 'server_error', 'not_found');
  return isUnavailable ? 'Sign-in unavailable, try later' : messageFor(error);
}
