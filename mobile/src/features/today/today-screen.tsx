import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { LocalDate } from '../../domain/calendar';
import { readToday } from '../../storage/cache/today';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { Loaded } from '../shell/loaded';
import { useAction } from '../shell/use-action';
import { useRefresh } from '../shell/use-refresh';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { DateBar } from './date-bar';
import { DayOverview } from './day-overview';

export function TodayScreen(): ReactNode {
  const today = useToday();
  // The choice lapses overnight, so the morning's first look is always at the new day.
  const [choice, setChoice] = useState<{ date: LocalDate; madeOn: LocalDate }>();
  const date = choice?.madeOn === today ? choice.date : today;

  const { refetch } = useRefresh().recent;
  const pull = useAction('Couldn’t refresh', () => refetch());
  const day = useStored({
    key: ['today', date, today],
    topics: ['scores', 'healthSync', 'googleHealth'],
    read: ({ cache }) => readToday(cache, date, today),
  });
  const isReloading = day.isFetching && !day.isPlaceholderData;

  return (
    <Screen pullToRefresh={{ isRefreshing: pull.isRunning, onRefresh: pull.run }}>
      <Header
        title="Today"
        right={
          <IconButton
            icon="settings-outline"
            label="Settings"
            onPress={() => router.push('/settings')}
          />
        }
      />
      <DateBar
        date={date}
        today={today}
        onChange={(chosen) => setChoice({ date: chosen, madeOn: today })}
      />
      <Loaded query={day}>
        {(data) => <DayOverview {...data} today={today} isReloading={isReloading} />}
      </Loaded>
    </Screen>
  );
}
