import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { todayOn } from '../../actions/today';
import type { LocalDate } from '../../domain/calendar';
import { MS_PER_SECOND } from '../../domain/durations';
import { useServices } from './services-context';

const CHECK_INTERVAL_MS = 20 * MS_PER_SECOND;

/** Today's date, kept right when midnight passes or the zone changes while the app is open. */
export function useToday(): LocalDate {
  const { clock } = useServices();
  const [today, setToday] = useState(() => todayOn(clock));
  useEffect(() => {
    const check = (): void => setToday(todayOn(clock));
    const timer = setInterval(check, CHECK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', check);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [clock]);
  return today;
}
