import { xorBy } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import type { Exercise } from '../../domain/exercises/exercise';
import { ActionBar } from '../../ui/action-bar';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format-number';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Touchable } from '../../ui/touchable';
import { ExerciseEditor } from './exercise-editor';
import { ExerciseList } from './exercise-list';

interface ExercisePickerProps {
  title: string;
  /** Adds a checkbox to each row. Until one is ticked, a tap on a row still picks it at once. */
  canPickSeveral?: boolean;
  onPick(exercises: [Exercise, ...Exercise[]]): void;
  onClose(): void;
}

export function ExercisePicker({
  title,
  canPickSeveral,
  onPick,
  onClose,
}: ExercisePickerProps): ReactNode {
  const [ticked, setTicked] = useState<Exercise[]>([]);
  const [nameToCreate, setNameToCreate] = useState<string | null>(null);
  const [created, setCreated] = useState<Exercise>();
  const [firstTicked, ...otherTicked] = ticked;

  function pick(...exercises: [Exercise, ...Exercise[]]): void {
    onClose();
    onPick(exercises);
  }

  function toggle(exercise: Exercise): void {
    setTicked(xorBy(ticked, [exercise], ({ id }) => id));
  }

  // It is offered rather than picked, because iOS cannot close two stacked sheets at once.
  function offerCreated(exercise: Exercise): void {
    setCreated(exercise);
    if (canPickSeveral) toggle(exercise);
  }

  function renderCheckbox(exercise: Exercise): ReactNode {
    const isTicked = ticked.some(({ id }) => id === exercise.id);
    return (
      <Touchable
        role="checkbox"
        aria-label={`Select ${exercise.name}`}
        aria-checked={isTicked}
        onPress={() => toggle(exercise)}
        style={{ alignItems: 'center' }}
      >
        <Icon
          name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isTicked ? 'accent' : 'textMuted'}
        />
      </Touchable>
    );
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <ExerciseList
        key={created?.id}
        initialText={created?.name}
        onPress={firstTicked ? toggle : pick}
        onCreate={setNameToCreate}
        renderControl={canPickSeveral ? renderCheckbox : undefined}
      />
      {firstTicked && (
        <ActionBar>
          <Button
            label={`Add ${formatCount(ticked.length, 'exercise')}`}
            onPress={() => pick(firstTicked, ...otherTicked)}
          />
        </ActionBar>
      )}
      {nameToCreate !== null && (
        <ExerciseEditor
          exercise={{ name: nameToCreate }}
          onSaved={offerCreated}
          onClose={() => setNameToCreate(null)}
        />
      )}
    </Sheet>
  );
}
