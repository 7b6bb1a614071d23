import { useState, type ReactNode } from 'react';

import { fromKg, type WeightUnit } from '../../../domain/units';
import { BARS, loadBar, type BarWeight } from '../../../domain/workouts/plates';
import { parseField, weightField } from '../../../domain/workouts/set-fields';
import { Card } from '../../../ui/card';
import { formatForTyping, formatNumber } from '../../../ui/format-number';
import { Column } from '../../../ui/layout';
import { Screen } from '../../../ui/screen';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { useSettings } from '../../shell/use-settings';
import { BarSleeve } from './bar-sleeve';

function LoadedBar({
  target,
  bar,
  unit,
}: {
  target: number;
  bar: number;
  unit: WeightUnit;
}): ReactNode {
  const { platesPerSide, total } = loadBar(target, bar, unit);
  const plateList = platesPerSide.map((plate) => formatNumber(plate, 2)).join(' + ');
  const totalText = formatNumber(total, 2);
  return (
    <Card>
      <BarSleeve plates={platesPerSide} unit={unit} />
      <Text variant="figure" align="center">
        {plateList === '' ? 'The empty bar' : `${plateList} a side`}
      </Text>
      {totalText !== formatNumber(target, 2) && (
        <Text color="warning" align="center">
          That makes {totalText} {unit}. Standard plates can’t make the exact weight.
        </Text>
      )}
    </Card>
  );
}

interface PlatesSheetProps {
  weightKg: number | null;
  usualBar: BarWeight;
  onClose(): void;
}

export function PlatesSheet({ weightKg, usualBar, onClose }: PlatesSheetProps): ReactNode {
  const { unit } = useSettings();
  const [bar, setBar] = useState(usualBar[unit]);
  const [text, setText] = useState(
    formatForTyping(weightKg === null ? bar : fromKg(weightKg, unit)),
  );
  const field = weightField(unit);
  const targetKg = parseField(field, text);
  return (
    <Sheet title="Plates" onClose={onClose}>
      <Screen>
        <LoadedBar
          target={targetKg === null ? bar : fromKg(targetKg, unit)}
          bar={bar}
          unit={unit}
        />
        <TextField
          label="Total weight"
          unit={unit}
          value={text}
          error={targetKg === null && text !== '' ? field.rule : undefined}
          onChangeText={setText}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
        />
        <Column gap="tiny">
          <Text aria-hidden variant="label" color="textMuted">
            Bar
          </Text>
          <SegmentedControl
            label="Bar"
            options={BARS[unit].map((value) => ({ value, label: `${value} ${unit}` }))}
            value={bar}
            onChange={setBar}
          />
        </Column>
      </Screen>
    </Sheet>
  );
}
