import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { SetField } from '../../../domain/workouts/set-fields';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { fieldColumn, MAX_TABLE_FONT_SCALE } from './columns';

interface HeadingProps {
  text: string;
  column: ViewStyle;
  align?: 'center';
}

export function Heading({ text, column, align }: HeadingProps): ReactNode {
  return (
    <View style={column}>
      <Text
        variant="axis"
        color="textMuted"
        align={align}
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.heading}
      >
        {text}
      </Text>
    </View>
  );
}

export function FieldHeadings({ fields }: { fields: SetField[] }): ReactNode {
  return fields.map((field, index) => (
    <Heading key={field.key} text={field.heading} column={fieldColumn(index)} align="center" />
  ));
}

const styles = StyleSheet.create({
  heading: { fontWeight: '600', textTransform: 'uppercase', paddingVertical: SPACE.tiny },
});
