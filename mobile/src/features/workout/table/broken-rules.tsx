import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftSet } from '../../../domain/workouts/draft';
import type { SetField } from '../../../domain/workouts/set-fields';
import { ErrorText } from '../../../ui/error-text';
import { SPACE } from '../../../ui/tokens';

/** Says under a set's row what its marked fields take. */
export function BrokenRules({ set, fields }: { set: DraftSet; fields: SetField[] }): ReactNode {
  return fields
    .filter(({ key }) => key in set.invalidTexts)
    .map(({ key, rule }) => (
      <View key={key} style={styles.message}>
        <ErrorText>{rule}</ErrorText>
      </View>
    ));
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: SPACE.medium, paddingBottom: SPACE.tiny },
});
