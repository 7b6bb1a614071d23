import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { Exercise } from '../../domain/exercises/exercise';
import { Header } from '../../ui/header';
import { ExerciseEditor } from './exercise-editor';
import { ExerciseList } from './exercise-list';

function openDetail({ id }: Exercise): void {
  router.navigate(`/exercises/${id}`);
}

export function LibraryScreen(): ReactNode {
  const [nameToCreate, setNameToCreate] = useState<string | null>(null);
  return (
    <>
      <Header title="Exercise library" />
      <ExerciseList onPress={openDetail} onCreate={setNameToCreate} />
      {nameToCreate !== null && (
        <ExerciseEditor
          exercise={{ name: nameToCreate }}
          onSaved={openDetail}
          onClose={() => setNameToCreate(null)}
        />
      )}
    </>
  );
}
