import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  labelsHidden,
  lineLimit,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { RestCountdown } from '../../ports/rest-activity';
import type { Colors } from '../../ui/tokens';

export interface RestLayoutProps extends RestCountdown {
  colors: Pick<Colors, 'surface' | 'text' | 'textMuted' | 'strain'>;
}

/** The function is sent to the Live Activity as text, so it can reach nothing outside itself. */
export function RestLayout(
  props: RestLayoutProps,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const { colors } = props;
  const interval = { lower: new Date(props.startedAtMs), upper: new Date(props.endsAtMs) };
  const icon = (
    <Image
      systemName={environment.isStale ? 'dumbbell.fill' : 'timer'}
      size={18}
      color={colors.strain}
    />
  );

  // iOS counts down by itself while the app sleeps. Such a text takes all the width it is given.
  const countdown = (size: number, width: number): ReactElement => (
    <Text
      timerInterval={interval}
      countsDown
      modifiers={[
        font({ size, weight: 'bold' }),
        monospacedDigit(),
        foregroundStyle(colors.strain),
        multilineTextAlignment('trailing'),
        frame({ width, alignment: 'trailing' }),
      ]}
    />
  );

  const details = (
    <VStack spacing={12}>
      <HStack>
        <VStack alignment="leading" spacing={2}>
          <Text modifiers={[font({ size: 19, weight: 'bold' }), foregroundStyle(colors.text)]}>
            {environment.isStale ? 'Rest is over' : 'Rest'}
          </Text>
          <Text modifiers={[font({ size: 14 }), foregroundStyle(colors.textMuted), lineLimit(2)]}>
            Next: {props.nextUp}
          </Text>
        </VStack>
        <Spacer />
        {countdown(36, 112)}
      </HStack>
      <ProgressView
        timerInterval={interval}
        countsDown
        modifiers={[labelsHidden(), tint(colors.strain)]}
      />
    </VStack>
  );

  return {
    banner: (
      <VStack modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.surface)]}>
        {details}
      </VStack>
    ),
    expandedBottom: <VStack modifiers={[padding({ horizontal: 8 })]}>{details}</VStack>,
    compactLeading: icon,
    compactTrailing: countdown(15, 48),
    minimal: icon,
  };
}
