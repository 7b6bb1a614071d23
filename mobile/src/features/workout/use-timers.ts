import { useEffect, useState } from 'react';

import { MS_PER_SECOND } from '../../domain/durations';
import type { Rest } from '../../domain/workouts/draft';
import { formatStopwatch } from '../../ui/format-time';
import { useServices } from '../shell/services-context';

/** Draws its component again every second, so keep that component small. */
function useElapsedMs(startedAtMs: number): number {
  const { clock } = useServices();
  const [nowMs, setNowMs] = useState(() => clock.nowMs());
  // A new start restarts the ticks, so that they fall on its whole seconds.
  useEffect(() => {
    const timer = setInterval(() => setNowMs(clock.nowMs()), MS_PER_SECOND);
    return () => clearInterval(timer);
  }, [clock, startedAtMs]);
  return Math.max(0, nowMs - startedAtMs);
}

export function useStopwatch(startedAtMs: number): string {
  return formatStopwatch(useElapsedMs(startedAtMs) / MS_PER_SECOND);
}

export function useCountdown({ startedAtMs, endsAtMs }: Rest): {
  timeLeft: string;
  fractionLeft: number;
} {
  const lengthMs = endsAtMs - startedAtMs;
  const leftMs = Math.max(0, lengthMs - useElapsedMs(startedAtMs));
  return { timeLeft: formatStopwatch(leftMs / MS_PER_SECOND), fractionLeft: leftMs / lengthMs };
}
