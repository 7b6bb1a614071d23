import { useState, type ReactNode } from 'react';

import { addDays, yearOf, type LocalDate } from '../../domain/calendar';
import { Chip } from '../../ui/chip';
import { DatePicker } from '../../ui/date-time-picker';
import { formatDate } from '../../ui/format-time';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';

interface DateBarProps {
  date: LocalDate;
  today: LocalDate;
  onChange(date: LocalDate): void;
}

export function DateBar({ date, today, onChange }: DateBarProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const isToday = date === today;
  const label = formatDate(date, yearOf(date) === yearOf(today) ? 'weekday' : 'full');
  return (
    <Row gap="none">
      <Row grow wrap gap="tiny">
        <Chip
          icon="calendar-outline"
          label={label}
          isSelected={!isToday}
          onPress={() => setIsPicking(true)}
        />
        {!isToday && <Chip label="Today" onPress={() => onChange(today)} />}
      </Row>
      <IconButton
        icon="chevron-back"
        label="Previous day"
        onPress={() => onChange(addDays(date, -1))}
      />
      <IconButton
        icon="chevron-forward"
        label="Next day"
        isDisabled={isToday}
        onPress={() => onChange(addDays(date, 1))}
      />
      {isPicking && (
        <DatePicker
          date={date}
          latestDate={today}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Row>
  );
}
