import { Gauge, HStack, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  privacySensitive,
  scaleEffect,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetFaces, WidgetRing } from '../widget-face';

/** The function is sent to the widget as text, so it can reach nothing outside itself. */
export function ScoresLayout(
  faces: Partial<WidgetFaces>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const SYSTEM_GAUGE_SIZE = 58;
  const isOnLockScreen = environment.widgetFamily === 'accessoryRectangular';
  const sizes = isOnLockScreen ? { ring: 42, title: 11, gap: 2 } : { ring: 72, title: 14, gap: 4 };

  // The Lock Screen draws only what is bright.
  const face = isOnLockScreen || environment.colorScheme === 'dark' ? faces.dark : faces.light;
  if (!face) {
    // iOS draws its placeholder without props.
    return (
      <VStack modifiers={[containerBackground('clear', 'widget')]}>
        <Text>Open Baseline</Text>
      </VStack>
    );
  }

  const line = (
    text: string,
    size: number,
    weight: 'regular' | 'bold',
    color: string,
  ): ReactElement => (
    <Text
      modifiers={[
        font({ size, weight }),
        monospacedDigit(),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );

  // A widget drops a gauge's own labels, so the figure is laid over it.
  const score = (ring: WidgetRing): ReactElement => (
    <VStack
      key={ring.title}
      spacing={sizes.gap}
      modifiers={[
        frame({ maxWidth: Infinity }),
        accessibilityElement('ignore'),
        accessibilityLabel(ring.spoken),
      ]}
    >
      <ZStack modifiers={[frame({ width: sizes.ring, height: sizes.ring }), privacySensitive()]}>
        <Gauge
          value={ring.fraction}
          modifiers={[
            gaugeStyle('circularCapacity'),
            tint(isOnLockScreen ? face.text : ring.color),
            scaleEffect(sizes.ring / SYSTEM_GAUGE_SIZE),
          ]}
        />
        {line(ring.figure, sizes.ring * ring.figureShare, 'bold', face.text)}
      </ZStack>
      <VStack spacing={0}>
        {line(ring.title, sizes.title, 'bold', face.text)}
        {!isOnLockScreen && (
          <VStack modifiers={[privacySensitive()]}>
            {line(ring.note, 11, 'regular', face.textMuted)}
          </VStack>
        )}
      </VStack>
    </VStack>
  );

  return (
    <HStack
      alignment="top"
      spacing={sizes.gap}
      modifiers={[containerBackground(face.background, 'widget'), widgetURL(face.url)]}
    >
      {face.rings.map(score)}
    </HStack>
  );
}
