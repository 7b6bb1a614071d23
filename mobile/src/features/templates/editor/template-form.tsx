import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { saveTemplate } from '../../../actions/templates/templates';
import type { Exercise } from '../../../domain/exercises/exercise';
import { templateNameSchema, toEditable, toTemplateItems } from '../../../domain/templates/editing';
import { supersetLetter } from '../../../domain/workouts/arrangement';
import { MAX_TITLE_LENGTH } from '../../../domain/workouts/workout';
import type { TemplateWithExercises } from '../../../storage/log/library/templates';
import { Button } from '../../../ui/button';
import { FormField } from '../../../ui/form-field';
import { Header } from '../../../ui/header';
import { Text } from '../../../ui/text';
import { ExercisePicker } from '../../exercises/exercise-picker';
import { useServices } from '../../shell/services-context';
import { useAction } from '../../shell/use-action';
import { useDiscardGuard } from '../../shell/use-discard-guard';
import { createEditor } from '../../workout/table/editor';
import { PlannedExercise } from './planned-exercise';

/** Without a template, it makes a new one. */
export function TemplateForm({ template }: { template?: TemplateWithExercises }): ReactNode {
  const { newId } = useServices();
  const [original] = useState(
    () => template?.items.map((item) => toEditable(item.exercise, newId, item)) ?? [],
  );
  const [exercises, setExercises] = useState(original);
  const [editor] = useState(() => createEditor(setExercises));
  const [isPicking, setIsPicking] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(templateNameSchema),
    defaultValues: { name: template?.name ?? '' },
  });

  const [isSaved, setIsSaved] = useState(false);
  const save = useAction('Couldn’t save the template', async (services, name: string) => {
    await saveTemplate(services, { name, items: toTemplateItems(exercises) }, template?.id);
    setIsSaved(true);
  });
  useDiscardGuard((formState.isDirty || exercises !== original) && !isSaved);
  // Leaving has to wait for the render that lifts the guard.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  function add(picked: Exercise[]): void {
    setExercises([...exercises, ...picked.map((exercise) => toEditable(exercise, newId))]);
  }

  const submit = handleSubmit(({ name }) => save.run(name));
  return (
    <>
      <Header
        title={template ? 'Edit template' : 'New template'}
        right={<Button label="Save" isDisabled={save.isRunning || isSaved} onPress={submit} />}
      />
      <FormField control={control} name="name" label="Template name" maxLength={MAX_TITLE_LENGTH} />
      {exercises.map((exercise, index) => (
        <PlannedExercise
          key={exercise.id}
          exercise={exercise}
          supersetLetter={supersetLetter(exercises, exercise)}
          index={index}
          isLast={index === exercises.length - 1}
          editor={editor}
        />
      ))}
      <Button
        label="Add exercise"
        icon="add"
        variant="secondary"
        onPress={() => setIsPicking(true)}
      />
      <Text variant="caption" color="textMuted" align="center">
        Leave a field empty to use what you did last time.
      </Text>
      {isPicking && (
        <ExercisePicker
          title="Add exercise"
          canPickSeveral
          onPick={add}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
