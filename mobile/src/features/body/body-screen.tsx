import { useState, type ReactNode } from 'react';

import { readBodyOverview } from '../../actions/body/read-body-overview';
import { BODY_METRICS, type BodyMetric } from '../../domain/body/body-metric';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { METRIC_TITLES, metricName } from './body-labels';
import { DEFAULT_RANGE_DAYS } from './body-ranges';
import { EntrySheet } from './entry-sheet';
import { GoalRow } from './goal-row';
import { RecentEntries } from './recent-entries';
import { TrendCard } from './trend-card';

const METRIC_OPTIONS = BODY_METRICS.map((metric) => ({
  value: metric,
  label: METRIC_TITLES[metric],
}));

export function BodyScreen(): ReactNode {
  const today = useToday();
  const [metric, setMetric] = useState<BodyMetric>('weight');
  const [rangeDays, setRangeDays] = useState(DEFAULT_RANGE_DAYS);
  const [isAdding, setIsAdding] = useState(false);
  const query = useStored({
    key: ['bodyOverview', metric, today, rangeDays],
    topics: ['body'],
    read: (services) => readBodyOverview(services, metric, today, rangeDays),
  });

  return (
    <Screen>
      <Header
        title="Body"
        right={<IconButton icon="add" label="Add an entry" onPress={() => setIsAdding(true)} />}
      />
      <SegmentedControl
        label="Measurement"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <Loaded query={query}>
        {(overview) => (
          <>
            <TrendCard overview={overview} onChooseRange={setRangeDays} />
            <Button
              icon="add"
              label={`Add ${metricName(metric)}`}
              onPress={() => setIsAdding(true)}
            />
            <GoalRow overview={overview} />
            <RecentEntries overview={overview} today={today} />
          </>
        )}
      </Loaded>
      {isAdding && <EntrySheet metric={metric} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
