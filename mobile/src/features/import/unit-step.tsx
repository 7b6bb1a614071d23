import type { ReactNode } from 'react';

import type { WeightUnit } from '../../domain/units';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';

interface UnitStepProps {
  onChoose(unit: WeightUnit): void;
  onCancel(): void;
}

export function UnitStep({ onChoose, onCancel }: UnitStepProps): ReactNode {
  return (
    <Screen>
      <Card>
        <Text role="heading" variant="heading">
          Which units did you use?
        </Text>
        <Text color="textMuted">
          This file doesn’t say. Choose what the other app was set to when you exported it.
        </Text>
        <Button
          label="Kilograms and kilometres"
          variant="secondary"
          onPress={() => onChoose('kg')}
        />
        <Button label="Pounds and miles" variant="secondary" onPress={() => onChoose('lb')} />
      </Card>
      <Button label="Cancel" variant="plain" onPress={onCancel} />
    </Screen>
  );
}
