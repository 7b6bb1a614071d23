import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DraftExercise } from '../../../domain/workouts/draft';
import { newDraftSet } from '../../../domain/workouts/new-draft';
import { withoutWarmUps } from '../../../domain/workouts/workout';
import { readExercise } from '../../../storage/log/library/exercises';
import { Chip } from '../../../ui/chip';
import { Column, Row } from '../../../ui/layout';
import { RADIUS, SPACE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { useServices } from '../../shell/services-context';
import { useStored } from '../../shell/use-stored';
import type { Editor } from '../../workout/table/editor';
import { ExerciseMenu } from '../../workout/table/exercise-menu';
import { ExerciseTitle } from '../../workout/table/exercise-title';
import { formatRestTime, RestTimeSheet } from '../../workout/table/rest-time-sheet';
import { PlannedSets } from './planned-sets';

interface PlannedExerciseProps {
  exercise: DraftExercise;
  supersetLetter: string | null;
  index: number;
  isLast: boolean;
  editor: Editor;
}

function PlainPlannedExercise({ supersetLetter, ...menuProps }: PlannedExerciseProps): ReactNode {
  const { exercise, editor } = menuProps;
  const { newId } = useServices();
  const [isChoosingRest, setIsChoosingRest] = useState(false);
  const { data: entry } = useStored({
    key: ['exercise', exercise.exerciseId],
    topics: ['exercises'],
    read: ({ log }) => readExercise(log, exercise.exerciseId),
  });

  function change(part: Partial<DraftExercise>): void {
    editor.changeExercise(exercise.id, (current) => ({ ...current, ...part }));
  }

  function repeatLastSet(): void {
    const id = newId();
    const lastSet = withoutWarmUps(exercise.sets).at(-1);
    change({ sets: [...exercise.sets, lastSet ? { ...lastSet, id } : newDraftSet(id)] });
  }

  return (
    <View style={[styles.card, { backgroundColor: useColors().surface }]}>
      <Row gap="none" style={styles.top}>
        <Column grow>
          <ExerciseTitle
            exercise={exercise}
            animationKey={entry?.animationKey ?? null}
            supersetLetter={supersetLetter}
          />
        </Column>
        <ExerciseMenu {...menuProps} entry={entry ?? undefined} />
      </Row>
      <PlannedSets exercise={exercise} editor={editor} />
      <Row wrap justify="space-between" style={styles.bottom}>
        <Chip icon="add" label="Add set" onPress={repeatLastSet} />
        <Chip
          icon="timer-outline"
          label={`Rest ${formatRestTime(exercise.restSeconds)}`}
          onPress={() => setIsChoosingRest(true)}
        />
      </Row>
      {isChoosingRest && (
        <RestTimeSheet
          exercise={exercise}
          onChange={(restSeconds) => change({ restSeconds })}
          onClose={() => setIsChoosingRest(false)}
        />
      )}
    </View>
  );
}

export const PlannedExercise = memo(PlainPlannedExercise);

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderCurve: 'continuous' },
  top: { padding: SPACE.medium, paddingRight: SPACE.tiny },
  bottom: { paddingHorizontal: SPACE.medium, paddingVertical: SPACE.small },
});
