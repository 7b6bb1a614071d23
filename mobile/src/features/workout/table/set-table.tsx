import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { fieldsFor } from '../../../domain/workouts/set-fields';
import type { SetLine } from '../../../domain/workouts/set-lines';
import { Row } from '../../../ui/layout';
import { useSettings } from '../../shell/use-settings';
import { columns, useHasPreviousColumn } from './columns';
import type { Editor } from './editor';
import { FieldHeadings, Heading } from './headings';
import { SetRow } from './set-row';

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
        <FieldHeadings fields={fields} />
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
