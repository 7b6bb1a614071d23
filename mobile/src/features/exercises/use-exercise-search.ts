import type { FlashListRef } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState, type Ref } from 'react';

import type { Exercise } from '../../domain/exercises/exercise';
import {
  createExerciseSearch,
  type ExerciseSearch,
  type SearchFilters,
} from '../../domain/exercises/search';
import { indexCatalogue } from '../../domain/exercises/search-index';
import { readOwnExercises } from '../../storage/log/library/own-exercises';
import { useStored } from '../shell/use-stored';

interface SearchState {
  query: UseQueryResult<ExerciseSearch>;
  filters: SearchFilters;
  /** Also takes the list back to its top, where the best matches are. */
  changeFilters(change: Partial<SearchFilters>): void;
  listRef: Ref<FlashListRef<Exercise>>;
}

export function useExerciseSearch(initialText: string): SearchState {
  const [filters, setFilters] = useState<SearchFilters>({ text: initialText });
  const listRef = useRef<FlashListRef<Exercise>>(null);
  const query = useStored({
    key: ['exerciseSearch'],
    topics: ['exercises', 'workouts'],
    read: async ({ log }) => createExerciseSearch(await readOwnExercises(log)),
  });
  // Once the list is drawn, so that it happens while the screen slides in.
  useEffect(() => {
    if (!query.isSuccess) return;
    const timer = setTimeout(indexCatalogue, 0);
    return () => clearTimeout(timer);
  }, [query.isSuccess]);

  function changeFilters(change: Partial<SearchFilters>): void {
    setFilters({ ...filters, ...change });
    listRef.current?.scrollToTop();
  }

  return { query, filters, changeFilters, listRef };
}
