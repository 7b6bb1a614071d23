import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import type { ColorRole } from './tokens';
import { useColors } from './use-colors';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 700;
const STROKE_SHARE = 0.105;

interface RingProps {
  /** From 0 to 1. */
  fraction: number;
  size: number;
  color: ColorRole;
  children?: ReactNode;
}

export function Ring({ fraction, size, color, children }: RingProps): ReactNode {
  const strokeWidth = size * STROKE_SHARE;
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    strokeWidth,
    fill: 'none',
    stroke: useColors()[color],
  };

  const shownFraction = useSharedValue(0);
  useEffect(() => {
    // Reanimated skips to the end when Reduce Motion is on.
    shownFraction.set(withTiming(fraction, { duration: FILL_DURATION_MS }));
  }, [fraction, shownFraction]);
  const arc = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - shownFraction.get()),
  }));

  return (
    <View style={[styles.centred, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.startingAtTop}>
        <Circle {...circle} strokeOpacity={0.16} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            animatedProps={arc}
            strokeDasharray={circumference}
            strokeLinecap="round"
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  startingAtTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
