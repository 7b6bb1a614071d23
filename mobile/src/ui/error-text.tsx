import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './text';

/** A screen reader says it when it appears. On a phone, the role alone does not do that. */
export function ErrorText({ children }: { children: string }): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(children);
  }, [children]);
  return (
    <Text role="alert" variant="caption" color="negative">
      {children}
    </Text>
  );
}
