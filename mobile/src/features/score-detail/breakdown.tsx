import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';

import { MAX_SCORE, type DailyScore, type ScoreKind } from '../../domain/scores/daily-score';
import { Badge } from '../../ui/badge';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { ProgressBar } from '../../ui/progress-bar';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { factorWords, inputsLabel, type FactorWords } from '../scores/factor-words';
import { SignedBar } from './signed-bar';

/** Keeps a point or two on a quiet day from filling the whole bar. */
const SMALLEST_RECOVERY_SCALE_POINTS = 10;

const FOOTNOTES: Record<ScoreKind, string> = {
  sleep: 'The three add up to your score.',
  recovery: 'Recovery starts at 50, and each input moves it by how far it is from your usual.',
  strain: 'The two add up to your score. The higher it gets, the more load each point takes.',
};

type ReadyScore = Extract<DailyScore, { status: 'ready' }>;

function factorBars(score: ReadyScore): ReactNode[] {
  switch (score.kind) {
    case 'sleep':
      return score.factors.map(({ name, deltaPoints, maxPoints }) => (
        <ProgressBar key={name} color="sleep" fraction={deltaPoints / maxPoints} />
      ));
    case 'strain':
      return score.factors.map(({ name, deltaPoints }) => (
        <ProgressBar key={name} color="strain" fraction={deltaPoints / MAX_SCORE} />
      ));
    case 'recovery': {
      const sizes = score.factors.map((factor) => Math.abs(factor.deltaPoints));
      const scalePoints = Math.max(SMALLEST_RECOVERY_SCALE_POINTS, ...sizes);
      return score.factors.map(({ name, deltaPoints }) => (
        <SignedBar key={name} fraction={deltaPoints / scalePoints} />
      ));
    }
  }
}

function FactorRow({ words, bar }: { words: FactorWords; bar: ReactNode }): ReactNode {
  const { title, points, value, comparison, source } = words;
  return (
    <Column
      accessible
      role="listitem"
      aria-label={compact([`${title} ${points}`, value, comparison, source]).join(', ')}
      style={{ paddingVertical: SPACE.medium }}
    >
      <Column gap="hair">
        <Row wrap justify="space-between">
          <Text variant="strong">{title}</Text>
          <Text variant="strong">{points}</Text>
        </Row>
        <Text variant="caption">{compact([value, comparison]).join(' · ')}</Text>
      </Column>
      {bar}
      {source !== null && (
        <Text variant="caption" color="textMuted">
          {source}
        </Text>
      )}
    </Column>
  );
}

export function Breakdown({ score }: { score: ReadyScore }): ReactNode {
  const bars = factorBars(score);
  return (
    <Section
      title="Breakdown"
      action={score.kind === 'recovery' && <Badge label={inputsLabel(score.inputCount)} />}
      footnote={FOOTNOTES[score.kind]}
    >
      <ListGroup>
        {factorWords(score).map((words, index) => (
          <FactorRow key={words.title} words={words} bar={bars[index]} />
        ))}
      </ListGroup>
    </Section>
  );
}
