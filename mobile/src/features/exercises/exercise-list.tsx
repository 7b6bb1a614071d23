import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EQUIPMENT, MUSCLES, type Exercise } from '../../domain/exercises/exercise';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '../../domain/exercises/labels';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { SearchField } from '../../ui/search-field';
import { Separator } from '../../ui/separator';
import { SPACE } from '../../ui/tokens';
import { Loaded } from '../shell/loaded';
import { ExerciseRow } from './exercise-row';
import { FilterChip } from './filter-chip';
import { HowToSheet } from './how-to-sheet';
import { useExerciseSearch } from './use-exercise-search';

interface ExerciseListProps {
  initialText?: string;
  onPress(exercise: Exercise): void;
  /** Gets what was typed, as a name for the new exercise. */
  onCreate?(name: string): void;
  renderControl?(exercise: Exercise): ReactNode;
}

/** The library with its search and filters. It fills a screen or a sheet. */
export function ExerciseList({
  initialText = '',
  onPress,
  onCreate,
  renderControl,
}: ExerciseListProps): ReactNode {
  const { query, filters, changeFilters, listRef } = useExerciseSearch(initialText);
  const [howTo, setHowTo] = useState<Exercise | null>(null);
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.huge;
  const create = onCreate && (() => onCreate(filters.text.trim()));

  const noMatches = (
    <EmptyState
      icon="search"
      title="No exercise found"
      message="Try fewer words, or clear the filters."
    >
      {create && <Button label="Create your own" variant="secondary" onPress={create} />}
    </EmptyState>
  );

  return (
    <Column grow gap="none">
      <Column gap="tiny" style={styles.inset}>
        <Row gap="tiny">
          <Column grow>
            <SearchField
              label="Search exercises"
              text={filters.text}
              onChange={(text) => changeFilters({ text })}
            />
          </Column>
          {create && <IconButton icon="add" label="Create exercise" onPress={create} />}
        </Row>
        <Row wrap style={styles.chips}>
          <FilterChip
            title="Muscle"
            options={MUSCLES}
            labels={MUSCLE_LABELS}
            value={filters.muscle}
            onChange={(muscle) => changeFilters({ muscle })}
          />
          <FilterChip
            title="Equipment"
            options={EQUIPMENT}
            labels={EQUIPMENT_LABELS}
            value={filters.equipment}
            onChange={(equipment) => changeFilters({ equipment })}
          />
        </Row>
      </Column>
      <Loaded query={query}>
        {(search) => (
          <FlashList
            ref={listRef}
            data={search(filters)}
            keyExtractor={(exercise) => exercise.id}
            renderItem={({ item }) => (
              <ExerciseRow
                exercise={item}
                control={renderControl?.(item)}
                onPress={() => onPress(item)}
                onHowTo={() => setHowTo(item)}
              />
            )}
            ItemSeparatorComponent={Separator}
            ListEmptyComponent={noMatches}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.inset, { paddingBottom }]}
          />
        )}
      </Loaded>
      {howTo && <HowToSheet exercise={howTo} onClose={() => setHowTo(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACE.large },
  chips: { columnGap: SPACE.tiny, rowGap: 0 },
});
