import { awaitsReconnection } from '../../../src/domain/google-health/affected-scores';
import { GOOGLE_KINDS } from '../../../src/domain/google-health/read-state';

const RECOVERY = { kind: 'recovery', status: 'ready', date: '2027-01-07' };

function statesWith(problem) {
  return GOOGLE_KINDS.map((kind) => ({ kind, readUntil: '2027-01-05', problem }));
}

test.each(['refused', 'timed_out', 'no_profile'])('%s asks Recovery to reconnect', (problem) => {
  expect(awaitsReconnection(RECOVERY, statesWith(problem))).toBe(true);
});

test.each([null, 'unavailable', 'not_granted'])('%s leaves a ready Recovery alone', (problem) => {
  expect(awaitsReconnection(RECOVERY, statesWith(problem))).toBe(false);
});

test('HRV that was not allowed is raised beside a missing Recovery', () => {
  const missing = { ...RECOVERY, status: 'missing_data' };
  expect(awaitsReconnection(missing, statesWith('not_granted'))).toBe(true);
});

test('a date from before the last good read is not affected', () => {
  const earlier = { ...RECOVERY, date: '2027-01-04' };
  expect(awaitsReconnection(earlier, statesWith('refused'))).toBe(false);
});

test('Sleep is never affected', () => {
  expect(awaitsReconnection({ ...RECOVERY, kind: 'sleep' }, statesWith('refused'))).toBe(false);
});
