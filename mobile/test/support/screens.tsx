import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { DialogOverlay } from '../../dev/stand-ins/dialog-overlay';
import { AppProviders } from '../../src/features/shell/app-providers';

/** A read draws a screen, which may start further reads. This many rounds outlast any such chain. */
const SETTLE_ROUNDS = 4;

/** Lets started work end and the screens redraw. No time passes on the app's clock. */
export async function settle() {
  for (let round = 0; round < SETTLE_ROUNDS; round++) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real routes on those services. */
export async function openApp(services, initialUrl = '/') {
  const wrapper = ({ children }) => (
    <AppProviders services={services}>
      {children}
      <DialogOverlay dialogs={services.dialogs} />
    </AppProviders>
  );
  renderRouter('./src/app', { initialUrl, wrapper });
  await settle();
}

/** As on a phone, an open alert or menu is all that can be tapped. */
export async function tap(name, role = 'button') {
  const dialog = screen.queryByTestId('dialog');
  fireEvent.press((dialog ? within(dialog) : screen).getByRole(role, { name }));
  await settle();
}

export async function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settle();
}

export async function openTab(title) {
  fireEvent.press(screen.getByLabelText(`${title} tab`));
  await settle();
}

/** Chooses in the open date or time picker, as in `pick('time', '2027-01-07T18:30')`. */
export async function pick(mode, shownDateTime) {
  fireEvent(screen.getByTestId(`${mode}-picker`), 'valueChange', {}, new Date(`${shownDateTime}Z`));
  if (Platform.OS === 'ios') await tap('Done');
  await settle();
}

/** Moves the app's clock and its timers together. */
export async function passTime(services, durationMs) {
  services.clock.advance(durationMs);
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await settle();
}
