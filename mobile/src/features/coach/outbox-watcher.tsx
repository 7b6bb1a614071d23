import { noop } from 'es-toolkit';
import { useEffect, type ReactNode } from 'react';

import { flushAtOnce, startFlush } from '../../actions/coaching/flush-outbox';
import { MS_PER_SECOND } from '../../domain/durations';
import { readWaitingCounts } from '../../storage/log/coaching/waiting';
import { useServices } from '../shell/services-context';
import { useStored } from '../shell/use-stored';

const CHECK_INTERVAL_MS = 15 * MS_PER_SECOND;

/** While the app is open, it sends when a backoff runs out or the phone gets back online. */
export function OutboxWatcher(): ReactNode {
  const services = useServices();
  const counts = useStored({
    key: ['waitingCounts'],
    topics: ['coaching', 'workouts'],
    read: ({ log }) => readWaitingCounts(log),
  });
  const isAnythingWaiting = Boolean(counts.data?.waiting);

  useEffect(
    () => services.network.onReconnect(() => void flushAtOnce(services).catch(noop)),
    [services],
  );
  useEffect(() => {
    if (!isAnythingWaiting) return;
    const timer = setInterval(() => startFlush(services), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [services, isAnythingWaiting]);
  return null;
}
