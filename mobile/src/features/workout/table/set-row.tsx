import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Equipment, LoggingKind } from '../../../domain/exercises/exercise';
import { tickSet } from '../../../domain/workouts/set-edits';
import { fieldsFor } from '../../../domain/workouts/set-fields';
import type { SetLine } from '../../../domain/workouts/set-lines';
import { formatSet } from '../../../ui/format-set';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { useServices } from '../../shell/services-context';
import { useSettings } from '../../shell/use-settings';
import { BrokenRules } from './broken-rules';
import { columns, useHasPreviousColumn } from './columns';
import type { Editor } from './editor';
import { SetInputs } from './set-inputs';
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
  const row = { name, draftExerciseId, editor, set };
  const previousText = previous && formatSet(previous, logging, unit);

  function toggleDone(): void {
    const toggled = set.isDone ? { ...set, isDone: false } : tickSet(set, fields, ghost);
    editor.changeSet(draftExerciseId, set.id, () => toggled);
    if (!toggled.isDone) return;
    Keyboard.dismiss();
    haptics.tap();
    editor.startRest?.(draftExerciseId);
  }

  return (
    <View style={[styles.row, set.isDone && { backgroundColor: colors.positiveTint }]}>
      <Row gap="none">
        <SetKindButton {...row} mark={mark} />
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
        <SetInputs {...row} fields={fields} ghost={ghost} />
        <Tick label={`${name} done`} isDone={set.isDone} onPress={toggleDone} />
      </Row>
      <BrokenRules set={set} fields={fields} />
      <SetRemarks previousText={hasPreviousColumn ? null : previousText} records={records} />
    </View>
  );
}

/** Its props are worked out afresh at every keystroke, so they are compared by value. */
export const SetRow = memo(PlainSetRow, isEqual);

const styles = StyleSheet.create({
  row: { paddingVertical: SPACE.hair },
});
