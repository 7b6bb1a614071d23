import { fireEvent, screen } from '@testing-library/react-native';

import { EMAIL } from './coaching';
import { SIGN_IN_CODE } from './fake-coach-server';
import { openTab, settle, tap, typeInto } from './screens';
import { logBenchSet, startEmptyWithBench } from './workout-screens';

/** From any tab. It ends on the Coach tab. */
export async function finishBenchWorkout() {
  await openTab('Workouts');
  await startEmptyWithBench();
  await logBenchSet(1, '100', '5');
  await tap('Finish');
  await tap('Done');
  await openTab('Coach');
}

export async function askForCode(email = EMAIL) {
  await tap('Sign in with email');
  await typeInto('Email', email);
  await tap('Send code');
}

export async function enterCode(code = SIGN_IN_CODE) {
  await typeInto('Code', code);
  await tap('Sign in');
}

export async function enterInvite(code) {
  await typeInto('Enter invite code', code);
  await tap('Join');
}

/** Testing Library does not know Android's switch by role, nor that it calls its value `on`. */
export function isSessionsSwitchOn() {
  const { value, on } = screen.getByLabelText('Training sessions').props;
  return value ?? on;
}

export async function setSessionsSwitch(isOn) {
  fireEvent(screen.getByLabelText('Training sessions'), 'valueChange', isOn);
  await settle();
}
