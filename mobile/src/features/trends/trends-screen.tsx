import { mean } from 'es-toolkit';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { daysEndingOn } from '../../domain/calendar';
import { MAX_SCORE, SCORE_KINDS } from '../../domain/scores/daily-score';
import { TREND_DAYS } from '../../domain/scores/trend-ranges';
import { readScoreTrend, type ScoreTrend } from '../../storage/cache/score-trend';
import { Card } from '../../ui/card';
import { LineChart } from '../../ui/chart/line-chart';
import { EmptyState } from '../../ui/empty-state';
import { formatNumber } from '../../ui/format-number';
import { Header } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stats } from '../../ui/stats';
import { SCORE_TITLES } from '../../ui/score-look';
import { SCORE_ICONS, colorOfScore } from '../scores/score-look';
import { useScoreParams } from '../scores/use-score-params';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';

const KINDS = SCORE_KINDS.map((kind) => ({ value: kind, label: SCORE_TITLES[kind] }));
const RANGES = [
  { value: TREND_DAYS.fourWeeks, label: '4 weeks' },
  { value: TREND_DAYS.threeMonths, label: '3 months' },
  { value: TREND_DAYS.twelveMonths, label: '12 months' },
];

function TrendChart({ kind, range, points, sevenDayAverage }: ScoreTrend): ReactNode {
  if (points.length === 0) {
    return (
      <EmptyState
        icon={SCORE_ICONS[kind]}
        title={`No ${SCORE_TITLES[kind]} scores in this range`}
        message="Choose a longer range, or check back when your wearable has recorded more."
      />
    );
  }
  return (
    <LineChart
      title={SCORE_TITLES[kind]}
      unit="score"
      range={range}
      points={points}
      sevenDayAverage={sevenDayAverage}
      extent={[0, MAX_SCORE]}
      color={colorOfScore(kind, mean(points.map((point) => point.value)))}
      pointColor={(value) => colorOfScore(kind, value)}
      formatValue={(value) => formatNumber(value)}
    />
  );
}

function TrendStats({ points }: Pick<ScoreTrend, 'points'>): ReactNode {
  const values = points.map((point) => point.value);
  return (
    <Stats
      stats={[
        { label: 'Average', value: formatNumber(mean(values)) },
        { label: 'Lowest', value: formatNumber(Math.min(...values)) },
        { label: 'Highest', value: formatNumber(Math.max(...values)) },
        { label: 'Days', value: formatNumber(values.length) },
      ]}
    />
  );
}

export function TrendsScreen(): ReactNode {
  const { kind } = useScoreParams();
  const [days, setDays] = useState(TREND_DAYS.fourWeeks);
  const range = daysEndingOn(useToday(), days);
  const trend = useStored({
    key: ['trend', kind, range],
    topics: ['scores'],
    read: ({ cache }) => readScoreTrend(cache, kind, range),
  });
  return (
    <Screen>
      <Header title="Trends" />
      <SegmentedControl
        label="Score"
        options={KINDS}
        value={kind}
        onChange={(chosen) => router.setParams({ kind: chosen })}
      />
      <Loaded query={trend}>
        {(data) => (
          <Card>
            <TrendChart {...data} />
            <SegmentedControl label="Range" options={RANGES} value={days} onChange={setDays} />
            {data.points.length > 0 && <TrendStats points={data.points} />}
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
