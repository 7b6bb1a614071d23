import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import type { LocalDate } from '../../domain/calendar';
import { SCORE_KINDS, type DailyScore } from '../../domain/scores/daily-score';
import type { TodayData } from '../../storage/cache/today';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { SCORE_TITLES } from '../../ui/score-look';
import { ReconnectLink } from '../google-health/reconnect-link';
import { ScoreRing, spokenScore } from '../scores/score-ring';
import { ScoreCard } from './score-card';
import { SyncStatus } from './sync-status';

const RING_SHARE_OF_SCREEN = 0.245;
const LARGEST_RING_SIZE = 120;

function openDetail({ kind, date }: DailyScore): void {
  router.push({ pathname: '/score/[kind]', params: { kind, date } });
}

function RingButton({ score }: { score: DailyScore }): ReactNode {
  const size = Math.min(useWindowDimensions().width * RING_SHARE_OF_SCREEN, LARGEST_RING_SIZE);
  return (
    <Touchable
      aria-label={spokenScore(score)}
      onPress={() => openDetail(score)}
      style={{ flex: 1 }}
    >
      <Column align="center">
        <ScoreRing score={score} size={size} />
        <Text variant="label" numberOfLines={1} adjustsFontSizeToFit>
          {SCORE_TITLES[score.kind]}
        </Text>
      </Column>
    </Touchable>
  );
}

interface DayOverviewProps extends TodayData {
  today: LocalDate;
  isReloading: boolean;
}

export function DayOverview({
  scores,
  progress,
  recoveryAwaitsGoogle,
  today,
  isReloading,
}: DayOverviewProps): ReactNode {
  const inOrder = SCORE_KINDS.map((kind) => scores[kind]);
  // Until anything has been read, the sync status says once why the scores are missing.
  const explained = inOrder.filter(
    (score) => progress.hasSeenSamples || score.status !== 'missing_data',
  );
  const lacksLastNight = scores.sleep.date === today && scores.sleep.status === 'missing_data';
  return (
    <>
      <Card>
        <Row>
          {inOrder.map((score) => (
            <RingButton key={score.kind} score={score} />
          ))}
        </Row>
      </Card>
      <SyncStatus {...progress} lacksLastNight={lacksLastNight} isReloading={isReloading} />
      {explained.map((score) => (
        <Fragment key={score.kind}>
          <ScoreCard score={score} today={today} onPress={() => openDetail(score)} />
          {score.kind === 'recovery' && recoveryAwaitsGoogle && <ReconnectLink />}
        </Fragment>
      ))}
      <Button
        label="Trends"
        icon="trending-up"
        variant="secondary"
        onPress={() => router.push('/trends')}
      />
    </>
  );
}
