import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TYPE, type ColorRole, type TypeRole } from './tokens';
import { useColors } from './use-colors';

interface TextProps extends NativeTextProps {
  variant?: TypeRole;
  color?: ColorRole;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      style={[TYPE[variant], { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
      {...rest}
    />
  );
}
