import { compact, round } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { UnscoredVital } from '../../domain/recovery/unscored-vitals';
import { fromCelsiusChange, type TemperatureUnit } from '../../domain/temperature';
import { formatNumber, formatSigned } from '../../ui/format-number';
import { Column, Row } from '../../ui/layout';
import { ListGroup } from '../../ui/list-group';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACE } from '../../ui/tokens';
import { KIND_LOOKS } from '../google-health/kind-looks';
import { useServices } from '../shell/services-context';

const DEGREE_SYMBOLS: Record<TemperatureUnit, string> = { celsius: '°C', fahrenheit: '°F' };

/** A bare "0 °C" would read as a temperature, and not as no change. */
function formatTemperatureChange(changeCelsius: number, unit: TemperatureUnit): string {
  const change = round(fromCelsiusChange(changeCelsius, unit), 1);
  return `${change === 0 ? '±' : ''}${formatSigned(change, 1)} ${DEGREE_SYMBOLS[unit]}`;
}

function formatReading(kind: UnscoredVital['kind'], value: number, unit: TemperatureUnit): string {
  switch (kind) {
    case 'spo2':
      return `${formatNumber(value, 1)}%`;
    case 'skin_temp_delta':
      return formatTemperatureChange(value, unit);
    case 'azm':
      return `${formatNumber(value)} min`;
  }
}

function ReadingRow({ kind, value, usual, sourceName }: UnscoredVital): ReactNode {
  const unit = useServices().temperatureUnit();
  const { title } = KIND_LOOKS[kind];
  const figure = formatReading(kind, value, unit);
  const comparison = usual === null ? 'no usual yet' : `usual ${formatReading(kind, usual, unit)}`;
  const source = sourceName && `From ${sourceName}`;
  return (
    <Column
      accessible
      role="listitem"
      aria-label={compact([`${title} ${figure}`, comparison, source]).join(', ')}
      gap="hair"
      style={{ paddingVertical: SPACE.medium }}
    >
      <Row wrap justify="space-between">
        <Text variant="strong">{title}</Text>
        <Text variant="strong">{figure}</Text>
      </Row>
      <Row wrap justify="space-between">
        <Text variant="caption" color="textMuted">
          {source}
        </Text>
        <Text variant="caption">{comparison}</Text>
      </Row>
    </Column>
  );
}

export function UnscoredReadings({ vitals }: { vitals: UnscoredVital[] }): ReactNode {
  if (vitals.length === 0) return null;

  const hasTemperature = vitals.some((vital) => vital.kind === 'skin_temp_delta');
  const footnotes = [
    'Not counted in your score.',
    hasTemperature && 'Skin temperature is the change from your wearable’s own baseline.',
  ];
  return (
    <Section title="Also measured" footnote={compact(footnotes).join(' ')}>
      <ListGroup>
        {vitals.map((vital) => (
          <ReadingRow key={`${vital.kind} ${vital.sourceName}`} {...vital} />
        ))}
      </ListGroup>
    </Section>
  );
}
