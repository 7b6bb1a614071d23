import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { fieldsFor } from '../../../domain/workouts/set-fields';
import type { SetLine } from '../../../domain/workouts/set-lines';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useSettings } from '../../shell/use-settings';
import { columnOf, columns, MAX_TABLE_FONT_SCALE, useHasPreviousColumn } from './columns';
import type { Editor } from './editor';
import { SetRow } from './set-row';

export function Heading({
  text,
  column,
  align,
}: {
  text: string;
  column: ViewStyle;
  align?: 'center';
}): ReactNode {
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

interface SetTableProps {
  exercise: DraftExercise;
  lines: SetLine[];
  editor: Editor;
}

export function SetTable({ exercise, lines, editor }: SetTableProps): ReactNode {
  const fields = fieldsFor(exercise, useSettings().unit);
  const hasPreviousColumn = useHasPreviousColumn();
  return (
    <View>
      <Row aria-hidden gap="none">
        <Heading text="Set" column={columns.button} />
        {hasPreviousColumn && <Heading text="Previous" column={columns.previous} />}
        {fields.map((field) => (
          <Heading key={field.key} text={field.heading} column={columnOf(field)} align="center" />
        ))}
        <View style={columns.button} />
      </Row>
      {lines.map((line) => (
        <SetRow
          key={line.set.id}
          name={`${exercise.name} ${line.label}`}
          draftExerciseId={exercise.id}
          logging={exercise.logging}
          equipment={exercise.equipment}
          editor={editor}
          {...line}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { fontWeight: '600', textTransform: 'uppercase', paddingVertical: SPACE.tiny },
});
