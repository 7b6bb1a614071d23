import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';

import { BODY_METRICS, type BodyEntry } from '../../domain/body/body-metric';
import { readNewestBodyEntries } from '../../storage/log/body/entries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Header } from '../../ui/header';
import { Separator } from '../../ui/separator';
import { SPACE } from '../../ui/tokens';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { METRIC_TITLES } from './body-labels';
import { EntryRow } from './entry-row';
import { EntrySheet } from './entry-sheet';

const ENTRIES_PER_PAGE = 100;
const linkedMetricSchema = z.enum(BODY_METRICS).catch('weight');

function NoEntries(): ReactNode {
  return (
    <EmptyState
      icon="scale-outline"
      title="No entries yet"
      message="Measurements that you type in are listed here."
    >
      <Button label="Go to Body" onPress={() => router.dismissTo('/body')} />
    </EmptyState>
  );
}

export function EntriesScreen(): ReactNode {
  const metric = linkedMetricSchema.parse(useLocalSearchParams().metric);
  const today = useToday();
  const insets = useSafeAreaInsets();
  const [wantedCount, setWantedCount] = useState(ENTRIES_PER_PAGE);
  const [edited, setEdited] = useState<BodyEntry | null>(null);
  const query = useStored({
    key: ['bodyEntries', metric, wantedCount],
    topics: ['body'],
    read: ({ log }) => readNewestBodyEntries(log, metric, wantedCount),
  });

  return (
    <>
      <Header title={`${METRIC_TITLES[metric]} entries`} />
      <Loaded query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <NoEntries />
          ) : (
            <FlashList
              data={entries}
              keyExtractor={(entry) => entry.date}
              renderItem={({ item }) => <EntryRow entry={item} today={today} onEdit={setEdited} />}
              ItemSeparatorComponent={Separator}
              onEndReached={() => {
                if (entries.length === wantedCount) setWantedCount(wantedCount + ENTRIES_PER_PAGE);
              }}
              contentContainerStyle={{
                paddingHorizontal: SPACE.large,
                paddingBottom: insets.bottom + SPACE.huge,
              }}
            />
          )
        }
      </Loaded>
      {edited && <EntrySheet metric={metric} original={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
