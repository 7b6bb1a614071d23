import type { IOSNativeProps } from '@react-native-community/datetimepicker';
import type { ChangeEvent, ReactNode } from 'react';

import { RADIUS, SPACE, TYPE } from '../../src/ui/tokens';

const STYLE = {
  padding: SPACE.large,
  border: 0,
  borderRadius: RADIUS.field,
  fontSize: TYPE.body.fontSize,
};

const dateText = (instant: Date): string => instant.toISOString().slice(0, 10);
const timeText = (instant: Date): string => instant.toISOString().slice(11, 16);

/** The browser's own date or time field. Like the app's picker, it works in UTC. */
export function drawBrowserPicker({
  mode,
  value,
  maximumDate,
  onValueChange,
}: IOSNativeProps): ReactNode {
  function report({ target: { valueAsDate: instant } }: ChangeEvent<HTMLInputElement>): void {
    if (!instant || (maximumDate && instant > maximumDate)) return;
    onValueChange?.({ nativeEvent: { timestamp: instant.getTime(), utcOffset: 0 } }, instant);
  }
  return (
    <input
      type={mode}
      aria-label={mode}
      defaultValue={mode === 'date' ? dateText(value) : timeText(value)}
      max={maximumDate && dateText(maximumDate)}
      onChange={report}
      style={STYLE}
    />
  );
}
