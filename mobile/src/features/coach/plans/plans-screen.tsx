import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PLANS_PER_PAGE, readPlans } from '../../../storage/log/coaching/plans';
import { EmptyState } from '../../../ui/empty-state';
import { Header } from '../../../ui/header';
import { Separator } from '../../../ui/separator';
import { SPACE } from '../../../ui/tokens';
import { Loaded } from '../../shell/loaded';
import { useStored } from '../../shell/use-stored';
import { useToday } from '../../shell/use-today';
import { PlanRow } from './plan-row';

function NoPlans(): ReactNode {
  return (
    <EmptyState
      icon="calendar-clear-outline"
      title="No plans yet"
      message="Plans appear here when your coach sends them."
    />
  );
}

export function PlansScreen(): ReactNode {
  const today = useToday();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.huge;
  const [wantedCount, setWantedCount] = useState(PLANS_PER_PAGE);
  const query = useStored({
    key: ['plans', wantedCount],
    topics: ['coaching', 'workouts'],
    read: ({ log }) => readPlans(log, wantedCount),
  });
  return (
    <>
      <Header title="All plans" />
      <Loaded query={query}>
        {(plans) =>
          plans.length === 0 ? (
            <NoPlans />
          ) : (
            <FlashList
              data={plans}
              keyExtractor={(plan) => plan.id}
              renderItem={({ item }) => <PlanRow plan={item} today={today} />}
              ItemSeparatorComponent={Separator}
              onEndReached={() => {
                if (plans.length === wantedCount) setWantedCount(wantedCount + PLANS_PER_PAGE);
              }}
              contentContainerStyle={{ paddingHorizontal: SPACE.large, paddingBottom }}
            />
          )
        }
      </Loaded>
    </>
  );
}
