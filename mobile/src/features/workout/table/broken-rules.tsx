import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import type { DraftSet } from '../../../domain/workouts/draft';
import type { SetField } from '../../../domain/workouts/set-fields';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';

/** Says under a set's row what its marked fields take. */
export function BrokenRules({ set, fields }: { set: DraftSet; fields: SetField[] }): ReactNode {
  const message = fields
    .filter(({ key }) => key in set.invalidTexts)
    .map(({ rule }) => rule)
    .join('\n');
  // A screen reader does not speak an alert that appears away from its focus.
  useEffect(() => {
    if (message !== '') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (message === '') return null;
  return (
    <Text role="alert" variant="caption" color="negative" style={styles.message}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.tiny },
});
