import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../../ui/tokens';

/** Beyond this, five digits no longer fit a field on a small phone. */
export const MAX_TABLE_FONT_SCALE = 1.6;

const MAX_FONT_SCALE_FOR_SIX_COLUMNS = 1.15;

export const columns = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
  previous: { flexGrow: 3, flexBasis: 68 },
  wideField: { flexGrow: 3, flexBasis: 60 },
  narrowField: { flexGrow: 2, flexBasis: MIN_TOUCH_SIZE },
});

/** A set's first field, its weight or distance, has the most digits. */
export function fieldColumn(index: number): ViewStyle {
  return index === 0 ? columns.wideField : columns.narrowField;
}

/** With large text, last time's set moves under its row and leaves its width to the fields. */
export function useHasPreviousColumn(): boolean {
  return useWindowDimensions().fontScale <= MAX_FONT_SCALE_FOR_SIX_COLUMNS;
}
