import NativePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { LocalDate } from '../domain/calendar';
import { MINUTES_PER_DAY } from '../domain/durations';
import { instantMsAt, localDateAt, minuteOfDayAt } from '../domain/zoned-time';
import { Button } from './button';
import { Screen } from './screen';
import { Sheet } from './sheet';

// The picker works in UTC, so that what it shows does not depend on where the phone is.
const PICKER_ZONE = 'UTC';
const NOON = MINUTES_PER_DAY / 2;
const ANY_DATE = '2000-01-01';

interface PickerProps {
  title: string;
  mode: 'date' | 'time';
  startMs: number;
  latestMs?: number;
  onPick(instantMs: number): void;
  onClose(): void;
}

function Picker({ title, mode, startMs, latestMs, onPick, onClose }: PickerProps): ReactNode {
  const [chosen, setChosen] = useState(() => new Date(startMs));
  const maximumDate = latestMs === undefined ? undefined : new Date(latestMs);
  const common = {
    testID: `${mode}-picker`,
    mode,
    value: chosen,
    maximumDate,
    timeZoneName: PICKER_ZONE,
  };

  function accept(instant: Date): void {
    onClose();
    onPick(instant.getTime());
  }

  // Android's picker is a dialog with its own buttons. The iPhone's is a bare view.
  if (Platform.OS === 'android') {
    return (
      <NativePicker
        {...common}
        onValueChange={(_event, instant) => accept(instant)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <Screen>
        <NativePicker
          {...common}
          display={mode === 'date' ? 'inline' : 'spinner'}
          onValueChange={(_event, instant) => setChosen(instant)}
          style={{ alignSelf: 'center' }}
        />
        <Button label="Done" onPress={() => accept(chosen)} />
      </Screen>
    </Sheet>
  );
}

interface DatePickerProps {
  date: LocalDate;
  latestDate: LocalDate;
  onPick(date: LocalDate): void;
  onClose(): void;
}

/** The phone's own calendar. It is open for as long as it is rendered. */
export function DatePicker({ date, latestDate, onPick, onClose }: DatePickerProps): ReactNode {
  return (
    <Picker
      title="Choose a date"
      mode="date"
      startMs={instantMsAt(date, NOON, PICKER_ZONE)}
      latestMs={instantMsAt(latestDate, NOON, PICKER_ZONE)}
      onPick={(instantMs) => onPick(localDateAt(instantMs, PICKER_ZONE))}
      onClose={onClose}
    />
  );
}

interface TimePickerProps {
  minuteOfDay: number;
  onPick(minuteOfDay: number): void;
  onClose(): void;
}

/** The phone's own clock face or wheel. It is open for as long as it is rendered. */
export function TimePicker({ minuteOfDay, onPick, onClose }: TimePickerProps): ReactNode {
  return (
    <Picker
      title="Choose a time"
      mode="time"
      startMs={instantMsAt(ANY_DATE, minuteOfDay, PICKER_ZONE)}
      onPick={(instantMs) => onPick(Math.floor(minuteOfDayAt(instantMs, PICKER_ZONE)))}
      onClose={onClose}
    />
  );
}
