import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { ExerciseDraft } from '../../domain/exercises/custom-exercise';
import { EQUIPMENT, LOGGING_KINDS, MUSCLES } from '../../domain/exercises/exercise';
import { EQUIPMENT_LABELS, LOGGING_LABELS, MUSCLE_LABELS } from '../../domain/exercises/labels';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { ChoiceField } from './choice-field';

interface ExerciseFactsFieldsProps {
  control: Control<ExerciseDraft>;
  hasHistory?: boolean;
}

export function ExerciseFactsFields({ control, hasHistory }: ExerciseFactsFieldsProps): ReactNode {
  const { field: primary, fieldState } = useController({ control, name: 'primaryMuscles' });
  const { field: secondary } = useController({ control, name: 'secondaryMuscles' });
  const { field: equipment } = useController({ control, name: 'equipment' });
  const { field: logging } = useController({ control, name: 'logging' });
  return (
    <ListGroup>
      <ChoiceField
        title="Primary muscles"
        error={fieldState.error?.message}
        options={MUSCLES}
        labels={MUSCLE_LABELS}
        chosen={primary.value}
        onPress={(muscle) => primary.onChange(xor(primary.value, [muscle]))}
      />
      <ChoiceField
        title="Secondary muscles"
        options={MUSCLES}
        labels={MUSCLE_LABELS}
        chosen={secondary.value}
        onPress={(muscle) => secondary.onChange(xor(secondary.value, [muscle]))}
      />
      <ChoiceField
        title="Equipment"
        options={EQUIPMENT}
        labels={EQUIPMENT_LABELS}
        chosen={[equipment.value]}
        onPress={equipment.onChange}
      />
      {hasHistory ? (
        <ListRow
          title="Logged as"
          subtitle={`${LOGGING_LABELS[logging.value]}. Fixed, because workouts already use it.`}
        />
      ) : (
        <ChoiceField
          title="Logged as"
          options={LOGGING_KINDS}
          labels={LOGGING_LABELS}
          chosen={[logging.value]}
          onPress={logging.onChange}
        />
      )}
    </ListGroup>
  );
}
