import type { ReactNode } from 'react';

import { ActionBar } from '../../ui/action-bar';
import { Header } from '../../ui/header';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';

const STEP_COUNT = 3;

interface OnboardingStepProps {
  step: number;
  title: string;
  introduction: string;
  children: ReactNode;
  footer: ReactNode;
}

export function OnboardingStep({
  step,
  title,
  introduction,
  children,
  footer,
}: OnboardingStepProps): ReactNode {
  return (
    <>
      <Screen>
        <Header title={`Step ${step} of ${STEP_COUNT}`} />
        <Column style={{ padding: SPACE.tiny }}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text color="textMuted">{introduction}</Text>
        </Column>
        {children}
      </Screen>
      <ActionBar>{footer}</ActionBar>
    </>
  );
}
