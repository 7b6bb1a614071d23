import { EMAIL } from './coaching';
import { SIGN_IN_CODE } from './fake-coach-server';
import { openTab, tap, typeInto } from './screens';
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
