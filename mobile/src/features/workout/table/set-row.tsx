import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Equipment, LoggingKind } from '../../../domain/exercises/exercise';
import type { DraftSet } from '../../../domain/workouts/draft';
import { tickSet, typeIntoSet } from '../../../domain/workouts/set-edits';
import { fieldsFor } from '../../../domain/workouts/set-fields';
import type { SetLine } from '../../../domain/workouts/set-lines';
import { formatSet } from '../../../ui/format-set';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { useServices } from '../../shell/services-context';
import { useSettings } from '../../shell/use-settings';
import { columns, useHasPreviousColumn } from './columns';
import type { Editor } from './editor';
import { SetInput } from './set-input';
import { SetKindButton } from './set-kind-button';
import { SetRemarks } from './set-remarks';
import { Tick } from './tick';

interface SetRowProps extends SetLine {
  /** As in "Barbell Squat set 2". */
  name: string;
  draftExerciseId: string;
  logging: LoggingKind;
  equipment: Equipment;
  editor: Editor;
}

function PlainSetRow(props: SetRowProps): ReactNode {
  const { name, draftExerciseId, logging, editor, set, mark, previous, ghost, records } = props;
  const { haptics } = useServices();
  const { unit } = useSettings();
  const colors = useColors();
  const hasPreviousColumn = useHasPreviousColumn();
  const fields = fieldsFor(props, unit);
  const previousText = previous && formatSet(previous, logging, unit);

  function change(edit: (set: DraftSet) => DraftSet): void {
    editor.changeSet(draftExerciseId, set.id, edit);
  }

  function toggleDone(): void {
    const toggled = set.isDone ? { ...set, isDone: false } : tickSet(set, fields, ghost);
    change(() => toggled);
    if (!toggled.isDone) return;
    Keyboard.dismiss();
    haptics.tap();
    editor.startRest?.(draftExerciseId);
  }

  return (
    <View style={[styles.row, set.isDone && { backgroundColor: colors.positiveTint }]}>
      <Row gap="none">
        <SetKindButton
          name={name}
          draftExerciseId={draftExerciseId}
          editor={editor}
          set={set}
          mark={mark}
        />
        {hasPreviousColumn && (
          <Text
            aria-label={`Last time: ${previousText ?? 'none'}`}
            variant="caption"
            color="textMuted"
            style={columns.previous}
          >
            {previousText ?? '–'}
          </Text>
        )}
        {fields.map((field) => (
          <SetInput
            key={field.key}
            label={`${name} ${field.name}`}
            field={field}
            set={set}
            ghost={ghost}
            onType={(text) => change((current) => typeIntoSet(current, field, text))}
          />
        ))}
        <Tick label={`${name} done`} isDone={set.isDone} onPress={toggleDone} />
      </Row>
      <SetRemarks
        previousText={hasPreviousColumn ? null : previousText}
        brokenRules={fields.filter(({ key }) => key in set.invalidTexts).map(({ rule }) => rule)}
        records={records}
      />
    </View>
  );
}

/** Its props are worked out afresh at every keystroke, so they are compared by value. */
export const SetRow = memo(PlainSetRow, isEqual);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.hair },
});
