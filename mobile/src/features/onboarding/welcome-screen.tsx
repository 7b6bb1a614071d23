import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { MAX_SCORE, SCORE_KINDS, type ScoreKind } from '../../domain/scores/daily-score';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Ring } from '../../ui/ring';
import { SCORE_TITLES } from '../../ui/score-look';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { SCORE_ICONS, colorOfScore } from '../scores/score-look';
import { DISCLAIMER } from '../settings/disclaimer';
import { OnboardingStep } from './onboarding-step';

const MEANINGS: Record<ScoreKind, string> = {
  sleep: 'How well you slept',
  recovery: 'Last night against your usual',
  strain: 'How hard your day was, lifting included',
};

/** Any larger, and the disclaimer would push its button off a small phone. */
const MAX_DISCLAIMER_SCALE = 1.5;
const RING_SHARE_OF_SCREEN_HEIGHT = 0.09;

function ScoreMeaning({ kind }: { kind: ScoreKind }): ReactNode {
  const size = useWindowDimensions().height * RING_SHARE_OF_SCREEN_HEIGHT;
  const color = colorOfScore(kind, MAX_SCORE / 2);
  return (
    <Row accessible gap="large">
      <Ring size={size} fraction={0.75} color={color}>
        <Icon name={SCORE_ICONS[kind]} size={size * 0.4} color={color} />
      </Ring>
      <Column grow gap="none">
        <Text variant="heading">{SCORE_TITLES[kind]}</Text>
        <Text color="textMuted">{MEANINGS[kind]}</Text>
      </Column>
    </Row>
  );
}

/** The disclaimer stays with its button, so that nobody accepts it without having it in view. */
function Acceptance(): ReactNode {
  return (
    <>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_DISCLAIMER_SCALE}>
        {DISCLAIMER}
      </Text>
      <Button label="I understand and accept" onPress={() => router.push('/onboarding/health')} />
    </>
  );
}

export function WelcomeScreen(): ReactNode {
  return (
    <OnboardingStep
      step={1}
      title="Welcome to Baseline"
      introduction="Three daily scores from your wearable, and a log for your lifting. No account, ads or tracking."
      footer={<Acceptance />}
    >
      <Column justify="space-evenly" style={{ flexGrow: 1, paddingLeft: SPACE.tiny }}>
        {SCORE_KINDS.map((kind) => (
          <ScoreMeaning key={kind} kind={kind} />
        ))}
      </Column>
    </OnboardingStep>
  );
}
