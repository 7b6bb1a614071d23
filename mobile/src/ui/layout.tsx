import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACE, type Space } from './tokens';

interface ColumnProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({
  gap = 'small',
  align,
  justify,
  grow,
  style,
  ...rest
}: ColumnProps): ReactNode {
  const arrangement = { gap: SPACE[gap], alignItems: align, justifyContent: justify };
  return <View style={[arrangement, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: ColumnProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...rest}
    />
  );
}
