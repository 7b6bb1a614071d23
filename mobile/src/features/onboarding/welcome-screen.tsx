import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { MAX_SCORE, SCORE_KINDS, type ScoreKind } from '../../domain/scores/daily-score';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Ring } from '../../ui/ring';
import { SCORE_TITLES } from '../../ui/score-look';
import { SCORE_ICONS, colorOfScore } from '../scores/score-look';
import { DISCLAIMER } from '../settings/disclaimer';
import { OnboardingStep } from './onboarding-step';

const MEANINGS: Record<ScoreKind, string> = {
  sleep: 'How long, how soundly and how regularly you slept',
  recovery: 'How last night compares with what is usual for you',
  strain: 'How hard your day was, with your lifting counted in',
};

function ScoreEmblem({ kind }: { kind: ScoreKind }): ReactNode {
  const color = colorOfScore(kind, MAX_SCORE / 2);
  return (
    <Ring size={52} fraction={0.75} color={color}>
      <Icon name={SCORE_ICONS[kind]} color={color} />
    </Ring>
  );
}

export function WelcomeScreen(): ReactNode {
  return (
    <OnboardingStep
      step={1}
      title="Welcome to Baseline"
      introduction="Three daily scores from the wearable you already own, and a log for your lifting. No account, no ads and no tracking."
      buttons={
        <Button label="I understand and accept" onPress={() => router.push('/onboarding/health')} />
      }
    >
      <ListGroup>
        {SCORE_KINDS.map((kind) => (
          <ListRow
            key={kind}
            leading={<ScoreEmblem kind={kind} />}
            title={SCORE_TITLES[kind]}
            subtitle={MEANINGS[kind]}
          />
        ))}
      </ListGroup>
      <Notice
        tone="neutral"
        icon="information-circle"
        title="Not medical advice"
        message={DISCLAIMER}
      />
    </OnboardingStep>
  );
}
