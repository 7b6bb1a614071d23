import { sortBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import { FlashList } from '@shopify/flash-list';
import type { Exercise } from '../../domain/exercises/exercise';
import { readAllExercises } from '../../storage/log/library/exercises';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Loaded } from '../shell/loaded';
import { useStored } from '../shell/use-stored';

interface ExercisePickerProps {
  title: string;
  /** Adds a checkbox to each row. Until one is ticked, a tap on a row still picks it at once. */
  canPickSeveral?: boolean;
  onPick(exercises: [Exercise, ...Exercise[]]): void;
  onClose(): void;
}

export function ExercisePicker({ title, onPick, onClose }: ExercisePickerProps): ReactNode {
  const query = useStored({
    key: ['exercises'],
    topics: ['exercises'],
    read: ({ log }) => readAllExercises(log),
  });

  function pick(exercise: Exercise): void {
    onClose();
    onPick([exercise]);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Loaded query={query}>
        {(exercises) => (
          <FlashList
            data={sortBy(exercises, [(exercise) => exercise.commonRank ?? Infinity])}
            renderItem={({ item }) => <ListRow title={item.name} onPress={() => pick(item)} />}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
