import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACE, type ColorRole } from './tokens';
import { Touchable } from './touchable';
import { useColors } from './use-colors';

interface CardProps {
  children: ReactNode;
  fill?: ColorRole;
  /** Makes the whole card one button, so it must then hold no other control. */
  onPress?(): void;
}

export function Card({ children, fill = 'surface', onPress }: CardProps): ReactNode {
  const style = [styles.card, { backgroundColor: useColors()[fill] }];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    padding: SPACE.large,
    gap: SPACE.medium,
  },
});
