import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { typeIntoSet } from '../../../domain/workouts/set-edits';
import { fieldsFor } from '../../../domain/workouts/set-fields';
import { markOf } from '../../../domain/workouts/set-lines';
import { NO_VALUES } from '../../../domain/workouts/workout';
import { Row } from '../../../ui/layout';
import { SPACE } from '../../../ui/tokens';
import { useSettings } from '../../shell/use-settings';
import { columnOf, columns } from '../../workout/table/columns';
import { SetInput } from '../../workout/table/set-input';
import { SetKindButton } from '../../workout/table/set-kind-button';
import { SetRemarks } from '../../workout/table/set-remarks';
import { Heading } from '../../workout/table/set-table';
import type { Editor } from '../../workout/table/editor';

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
        {fields.map((field) => (
          <Heading key={field.key} text={field.heading} column={columnOf(field)} align="center" />
        ))}
      </Row>
      {exercise.sets.map((set, index) => {
        const name = `${exercise.name} set ${index + 1}`;
        const broken = fields.filter(({ key }) => key in set.invalidTexts);
        return (
          <Fragment key={set.id}>
            <Row gap="none">
              <SetKindButton
                name={name}
                draftExerciseId={exercise.id}
                editor={editor}
                set={set}
                mark={markOf(set, exercise.sets.slice(0, index))}
              />
              {fields.map((field) => (
                <SetInput
                  key={field.key}
                  label={`${name} ${field.name}`}
                  field={field}
                  set={set}
                  ghost={NO_VALUES}
                  onType={(text) =>
                    editor.changeSet(exercise.id, set.id, (now) => typeIntoSet(now, field, text))
                  }
                />
              ))}
            </Row>
            <SetRemarks
              previousText={null}
              brokenRules={broken.map(({ rule }) => rule)}
              records={[]}
            />
          </Fragment>
        );
      })}
    </View>
  );
}
