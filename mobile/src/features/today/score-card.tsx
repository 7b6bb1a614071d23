import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { LocalDate } from '../../domain/calendar';
import { INPUT_COUNT } from '../../domain/recovery/recovery-inputs';
import type { DailyScore } from '../../domain/scores/daily-score';
import { efficiencyOf } from '../../domain/sleep/night';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { formatNumber, formatPercent } from '../../ui/format-number';
import { formatClockTime, formatDuration } from '../../ui/format-time';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Stats, type Stat } from '../../ui/stats';
import { Text } from '../../ui/text';
import { inputsLabel, recoveryWords } from '../scores/factor-words';
import { BAND_LABELS, SCORE_TITLES } from '../../ui/score-look';
import { SCORE_ICONS, colorOfScore } from '../scores/score-look';
import { minutesInZones, scoreSentence } from '../scores/score-sentence';

function mainFigures(score: Extract<DailyScore, { status: 'ready' }>): Stat[] {
  switch (score.kind) {
    case 'sleep':
      return [
        { label: 'Asleep', value: formatDuration(score.night.asleepMin) },
        { label: 'Efficiency', value: formatPercent(efficiencyOf(score.night)) },
        { label: 'Fell asleep', value: formatClockTime(score.night.onsetMinuteOfDay) },
      ];
    case 'recovery': {
      const heartFactors = score.factors.filter(
        ({ name }) => name === 'hrv' || name === 'resting_hr',
      );
      return sortBy(heartFactors, ['name'])
        .map(recoveryWords)
        .map(({ title, value }) => ({ label: title, value }));
    }
    case 'strain':
      return [
        { label: 'In zones', value: formatDuration(minutesInZones(score.zones)) },
        { label: 'Heart load', value: formatNumber(score.heartRateLoad) },
        { label: 'Lifting load', value: formatNumber(score.liftLoad) },
      ];
  }
}

interface ScoreCardProps {
  score: DailyScore;
  today: LocalDate;
  onPress(): void;
}

export function ScoreCard({ score, today, onPress }: ScoreCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row>
        <Icon
          name={SCORE_ICONS[score.kind]}
          size={18}
          color={colorOfScore(score.kind, score.value)}
        />
        <Row grow wrap>
          <Text variant="strong">{SCORE_TITLES[score.kind]}</Text>
          {'band' in score && <Badge label={BAND_LABELS[score.band]} />}
          {'inputCount' in score && score.inputCount < INPUT_COUNT && (
            <Badge label={inputsLabel(score.inputCount)} />
          )}
          {score.status === 'missing_data' && <Badge label="No data" />}
        </Row>
        <Icon name="chevron-forward" size={16} color="textMuted" />
      </Row>
      {score.status === 'ready' && <Stats stats={mainFigures(score)} />}
      <Text>{scoreSentence(score, today)}</Text>
    </Card>
  );
}
