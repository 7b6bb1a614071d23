import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { RADIUS, SPACE } from '../../../ui/tokens';
import { useColors } from '../../../ui/use-colors';
import { ExerciseMenu, type ExerciseMenuProps } from './exercise-menu';
import { ExerciseTitle } from './exercise-title';

interface ExerciseCardProps extends ExerciseMenuProps {
  supersetLetter: string | null;
  /** What stands between the title and the sets. */
  tools: ReactNode;
  /** The sets. */
  children: ReactNode;
  onAddSet(): void;
}

/** The frame around an exercise's sets, in a workout or a template. */
export function ExerciseCard({
  supersetLetter,
  tools,
  children,
  onAddSet,
  ...menuProps
}: ExerciseCardProps): ReactNode {
  const { exercise, entry } = menuProps;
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
        <ExerciseMenu {...menuProps} />
      </Row>
      <Column gap="tiny" style={styles.tools}>
        {tools}
      </Column>
      {children}
      <Button
        label="Add set"
        spokenLabel={`Add set to ${exercise.name}`}
        icon="add"
        variant="plain"
        onPress={onAddSet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Six thumb-sized columns need more width than a card has on a small phone.
  card: {
    marginHorizontal: -SPACE.small,
    borderRadius: RADIUS.card,
    borderCurve: 'continuous',
    paddingBottom: SPACE.tiny,
  },
  top: { paddingTop: SPACE.medium, paddingLeft: SPACE.medium },
  tools: { paddingHorizontal: SPACE.medium, paddingTop: SPACE.small },
});
