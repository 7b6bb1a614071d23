import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';
import { AccessibilityInfo } from 'react-native';

import { Stepper } from '../../src/ui/stepper';
import { SwitchRow } from '../../src/ui/switch-row';
import { TextField } from '../../src/ui/text-field';

test('a switch gives its label to the phone’s screen reader', () => {
  render(<SwitchRow title="Daily summaries" isOn onChange={noop} />);
  expect(screen.getByLabelText('Daily summaries')).toHaveProp(
    'accessibilityLabel',
    'Daily summaries',
  );
});

test('a field’s error is spoken', () => {
  render(<TextField label="Weight" error="Enter a number." />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Enter a number.');
});

test('a stepper’s new value is spoken', () => {
  const rules = { step: 1, limits: { min: 5, max: 11 }, format: (hours) => `${hours}h` };
  render(<Stepper label="sleep need" value={8} onChange={noop} {...rules} />);
  fireEvent.press(screen.getByRole('button', { name: 'Increase sleep need' }));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('9h');
});
