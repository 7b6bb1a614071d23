import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { CALIBRATION_NIGHTS, type DailyScore } from '../../domain/scores/daily-score';
import { readScoreDetail } from '../../storage/cache/score-detail';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { formatRelativeDate } from '../../ui/format-time';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ReconnectLink } from '../google-health/reconnect-link';
import { HealthAccessHelp } from '../scores/health-access-help';
import { BAND_LABELS, SCORE_TITLES } from '../../ui/score-look';
import { ScoreRing, spokenScore } from '../scores/score-ring';
import { scoreSentence } from '../scores/score-sentence';
import { useScoreParams } from '../scores/use-score-params';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';
import { useToday } from '../shell/use-today';
import { Breakdown } from './breakdown';
import { SleepDetails } from './sleep-details';
import { StrainDetails } from './strain-details';
import { UnscoredReadings } from './unscored-readings';

const RING_SIZE = 128;

function Headline({ score }: { score: DailyScore }): ReactNode {
  const today = useToday();
  return (
    <Card>
      <Column align="center">
        <Text variant="label" color="textMuted">
          {formatRelativeDate(score.date, today)}
        </Text>
        <Column accessible role="img" aria-label={spokenScore(score)}>
          <ScoreRing score={score} size={RING_SIZE} />
        </Column>
        {'band' in score && <Badge label={BAND_LABELS[score.band]} />}
        <Text align="center">{scoreSentence(score, today)}</Text>
      </Column>
    </Card>
  );
}

function Explanation({ score }: { score: DailyScore }): ReactNode {
  if (score.status === 'ready') return <Breakdown score={score} />;
  if (score.status === 'calibrating') {
    return (
      <Card>
        <Text>
          Recovery compares each night with what is usual for you. Keep your wearable on in bed, and
          the first score comes with night {CALIBRATION_NIGHTS}.
        </Text>
      </Card>
    );
  }
  if (score.reason === 'no_max_heart_rate') {
    return <Button label="Add it in Settings" onPress={() => router.push('/settings')} />;
  }
  // The readings did arrive, so there is no access to check.
  return score.reason === 'no_baseline' ? null : <HealthAccessHelp />;
}

export function ScoreDetailScreen(): ReactNode {
  const { kind, date } = useScoreParams();
  const detail = useStored({
    key: ['scoreDetail', kind, date],
    topics: ['scores', 'googleHealth'],
    read: ({ cache }) => readScoreDetail(cache, kind, date),
  });
  return (
    <Screen>
      <Header title={SCORE_TITLES[kind]} />
      <Loaded query={detail}>
        {({ score, unscoredVitals, awaitsGoogle }) => (
          <>
            <Headline score={score} />
            {awaitsGoogle && <ReconnectLink />}
            <Explanation score={score} />
            {score.kind === 'sleep' && <SleepDetails score={score} />}
            {score.kind === 'strain' && score.status === 'ready' && (
              <StrainDetails date={score.date} zones={score.zones} />
            )}
            <UnscoredReadings vitals={unscoredVitals} />
            <Button
              label={`${SCORE_TITLES[kind]} trends`}
              icon="trending-up"
              variant="secondary"
              onPress={() => router.push({ pathname: '/trends', params: { kind } })}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
