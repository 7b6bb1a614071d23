import { useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import type { TypedWorkoutDetails, WorkoutDetails } from '../../domain/workouts/revision';
import { DatePicker, TimePicker } from '../../ui/date-time-picker';
import { formatClockTime, formatRelativeDate } from '../../ui/format-time';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { useToday } from '../shell/use-today';

interface StartFieldsProps {
  control: Control<TypedWorkoutDetails, unknown, WorkoutDetails>;
}

export function StartFields({ control }: StartFieldsProps): ReactNode {
  const today = useToday();
  const { field: date } = useController({ control, name: 'date' });
  const { field: time } = useController({ control, name: 'startMinuteOfDay' });
  const [picker, setPicker] = useState<'date' | 'time' | null>(null);
  const close = (): void => setPicker(null);
  return (
    <>
      <ListGroup>
        <ListRow
          title="Date"
          value={formatRelativeDate(date.value, today)}
          onPress={() => setPicker('date')}
        />
        <ListRow
          title="Start time"
          value={formatClockTime(time.value)}
          onPress={() => setPicker('time')}
        />
      </ListGroup>
      {picker === 'date' && (
        <DatePicker date={date.value} latestDate={today} onPick={date.onChange} onClose={close} />
      )}
      {picker === 'time' && (
        <TimePicker minuteOfDay={time.value} onPick={time.onChange} onClose={close} />
      )}
    </>
  );
}
