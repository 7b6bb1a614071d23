import NativePicker, { type IOSNativeProps } from '@react-native-community/datetimepicker';
import { createContext, use, useState, type ReactNode } from 'react';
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

interface NativeOptions extends Pick<PickerProps, 'mode'> {
  testID: string;
  maximumDate?: Date;
  timeZoneName: string;
}

function nativeOptions({ mode, latestMs }: PickerProps): NativeOptions {
  const maximumDate = latestMs === undefined ? undefined : new Date(latestMs);
  return { testID: `${mode}-picker`, mode, maximumDate, timeZoneName: PICKER_ZONE };
}

function accept({ onClose, onPick }: PickerProps, instant: Date): void {
  onClose();
  onPick(instant.getTime());
}

/** It is drawn once, because new props would set the open dialog back to its starting value. */
function AndroidDialog(props: PickerProps): ReactNode {
  const [dialog] = useState(() => (
    <NativePicker
      {...nativeOptions(props)}
      value={new Date(props.startMs)}
      onValueChange={(_event, instant) => accept(props, instant)}
      onDismiss={props.onClose}
    />
  ));
  return dialog;
}

/** Draws the calendar or the wheel. An entry point that has neither hands in its own. */
export const PickerViewContext = createContext((props: IOSNativeProps): ReactNode => (
  <NativePicker {...props} />
));

/** The iPhone's picker is a bare view, without buttons. */
function IosSheet(props: PickerProps): ReactNode {
  const drawPicker = use(PickerViewContext);
  const [chosen, setChosen] = useState(() => new Date(props.startMs));
  return (
    <Sheet title={props.title} onClose={props.onClose}>
      <Screen>
        {drawPicker({
          ...nativeOptions(props),
          value: chosen,
          display: props.mode === 'date' ? 'inline' : 'spinner',
          onValueChange: (_event, instant) => setChosen(instant),
          style: { alignSelf: 'center' },
        })}
        <Button label="Done" onPress={() => accept(props, chosen)} />
      </Screen>
    </Sheet>
  );
}

const Picker = Platform.OS === 'android' ? AndroidDialog : IosSheet;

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
