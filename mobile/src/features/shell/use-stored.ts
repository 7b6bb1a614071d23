import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Topic } from '../../actions/changes';
import type { Services } from '../../actions/services';
import { useServices } from './services-context';

interface StoredRead<Data> {
  key: QueryKey;
  /** It is read again whenever an action announces one of these. */
  topics: Topic[];
  read(services: Services): Promise<Data>;
}

/** A query's `meta` that has it read again when one of the topics changes. */
export function following(topics: Topic[]): Partial<Record<Topic, true>> {
  return Object.fromEntries(topics.map((topic) => [topic, true]));
}

/** When the key changes, the earlier data stays until the new data is there, so nothing flickers. */
export function useStored<Data>({ key, topics, read }: StoredRead<Data>): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({
    queryKey: key,
    queryFn: () => read(services),
    meta: following(topics),
    placeholderData: keepPreviousData,
  });
}
