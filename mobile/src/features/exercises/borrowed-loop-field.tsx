import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { findInCatalogue } from '../../domain/exercises/catalogue';
import type { ExerciseDraft } from '../../domain/exercises/custom-exercise';
import type { Exercise } from '../../domain/exercises/exercise';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { ExerciseList } from './exercise-list';
import { ExerciseLoop } from './exercise-loop';

export function BorrowedLoopField({ control }: { control: Control<ExerciseDraft> }): ReactNode {
  const { field } = useController({ control, name: 'animationKey' });
  const [isChoosing, setIsChoosing] = useState(false);
  const lender = field.value === null ? undefined : findInCatalogue(field.value);

  function borrowFrom({ animationKey }: Exercise): void {
    setIsChoosing(false);
    field.onChange(animationKey);
  }

  return (
    <Section
      title="How to"
      footnote={
        lender ? `Borrowed from ${lender.name}.` : 'Borrow the animation of a similar exercise.'
      }
    >
      {lender && <ExerciseLoop exercise={lender} />}
      <Row>
        <Button
          grow
          label={lender ? 'Change' : 'Choose animation'}
          spokenLabel={lender && 'Change animation'}
          variant="secondary"
          onPress={() => setIsChoosing(true)}
        />
        {lender && (
          <Button
            grow
            label="Remove"
            spokenLabel="Remove animation"
            variant="secondary"
            onPress={() => field.onChange(null)}
          />
        )}
      </Row>
      {isChoosing && (
        <Sheet title="Choose animation" onClose={() => setIsChoosing(false)}>
          <ExerciseList onPress={borrowFrom} />
        </Sheet>
      )}
    </Section>
  );
}
