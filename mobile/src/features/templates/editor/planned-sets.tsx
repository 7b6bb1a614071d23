import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { fieldsFor } from '../../../domain/workouts/set-fields';
import { NO_PAST, setLinesOf } from '../../../domain/workouts/set-lines';
import { NO_VALUES } from '../../../domain/workouts/workout';
import { Row } from '../../../ui/layout';
import { SPACE } from '../../../ui/tokens';
import { useSettings } from '../../shell/use-settings';
import { BrokenRules } from '../../workout/table/broken-rules';
import { columns } from '../../workout/table/columns';
import type { Editor } from '../../workout/table/editor';
import { FieldHeadings, Heading } from '../../workout/table/headings';
import { SetInputs } from '../../workout/table/set-inputs';
import { SetKindButton } from '../../workout/table/set-kind-button';

interface PlannedSetsProps {
  exercise: DraftExercise;
  editor: Editor;
}

export function PlannedSets({ exercise, editor }: PlannedSetsProps): ReactNode {
  const fields = fieldsFor(exercise, useSettings().unit);
  return (
    <View style={{ paddingRight: SPACE.medium }}>
      <Row aria-hidden gap="none">
        <Heading text="Set" column={columns.button} />
        <FieldHeadings fields={fields} />
      </Row>
      {setLinesOf(exercise, NO_PAST, null).map(({ set, mark, label }) => {
        const row = {
          name: `${exercise.name} ${label}`,
          draftExerciseId: exercise.id,
          editor,
          set,
        };
        return (
          <Fragment key={set.id}>
            <Row gap="none">
              <SetKindButton {...row} mark={mark} />
              <SetInputs {...row} fields={fields} ghost={NO_VALUES} />
            </Row>
            <BrokenRules set={set} fields={fields} />
          </Fragment>
        );
      })}
    </View>
  );
}
