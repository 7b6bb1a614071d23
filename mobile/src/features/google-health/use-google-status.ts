import type { UseQueryResult } from '@tanstack/react-query';

import {
  readGoogleStatus,
  type GoogleStatus,
} from '../../actions/google-health/read-google-status';
import { useStored } from '../shell/use-stored';

export function useGoogleStatus(): UseQueryResult<GoogleStatus> {
  return useStored({ key: ['googleStatus'], topics: ['googleHealth'], read: readGoogleStatus });
}
