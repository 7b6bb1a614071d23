import type { ReactNode } from 'react';

import type { Exercise } from '../../domain/exercises/exercise';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { HowTo } from './how-to';

interface HowToSheetProps {
  exercise: Exercise;
  onClose(): void;
}

export function HowToSheet({ exercise, onClose }: HowToSheetProps): ReactNode {
  return (
    <Sheet title={exercise.name} onClose={onClose}>
      <Screen>
        <HowTo exercise={exercise} />
      </Screen>
    </Sheet>
  );
}
