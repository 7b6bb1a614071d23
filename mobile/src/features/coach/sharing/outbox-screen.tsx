import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { retryEverything } from '../../../actions/coaching/flush-outbox';
import { ITEMS_PER_PAGE, readWaiting } from '../../../storage/log/coaching/waiting';
import { Button } from '../../../ui/button';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { Loaded } from '../../shell/loaded';
import { useAction } from '../../shell/use-action';
import { useStored } from '../../shell/use-stored';
import { WaitingCard } from './waiting-card';

function SendNow(): ReactNode {
  const send = useAction('Couldn’t send', retryEverything);
  return (
    <Column gap="medium" style={styles.block}>
      <Text color="textMuted">
        These are sent as soon as the service can be reached. Turning a switch off drops its items.
      </Text>
      <Button icon="paper-plane" label="Send now" isBusy={send.isRunning} onPress={send.run} />
    </Column>
  );
}

export function OutboxScreen(): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.huge;
  const [wantedCount, setWantedCount] = useState(ITEMS_PER_PAGE);
  const query = useStored({
    key: ['waiting', wantedCount],
    topics: ['coaching', 'workouts'],
    read: ({ log }) => readWaiting(log, wantedCount),
  });
  return (
    <>
      <Header title="Waiting to be sent" />
      <Loaded query={query}>
        {(allWaiting) =>
          allWaiting.length === 0 ? (
            <EmptyState
              icon="checkmark-done-outline"
              title="Nothing is waiting"
              message="What you share while offline waits here until it can be sent."
            />
          ) : (
            <FlashList
              data={allWaiting}
              renderItem={({ item }) => (
                <Column style={styles.block}>
                  <WaitingCard waiting={item} />
                </Column>
              )}
              ListHeaderComponent={SendNow}
              onEndReached={() => {
                if (allWaiting.length >= wantedCount) setWantedCount(wantedCount + ITEMS_PER_PAGE);
              }}
              contentContainerStyle={{ paddingHorizontal: SPACE.large, paddingBottom }}
            />
          )
        }
      </Loaded>
    </>
  );
}

const styles = StyleSheet.create({
  block: { paddingTop: SPACE.medium },
});
