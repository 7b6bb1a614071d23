import { trendOf } from '../../../src/domain/exercises/trend';
import { NO_BESTS } from '../../../src/domain/workouts/records';

const on = (date, bests) => ({ ...NO_BESTS, workoutId: date, date, ...bests });

test('the chart has each day’s best estimated 1RM', () => {
  const workouts = [on('2027-01-04', { oneRepMaxKg: 120 }), on('2027-01-04', { oneRepMaxKg: 110 })];
  expect(trendOf(workouts)).toEqual({
    kind: 'oneRepMaxKg',
    points: [{ date: '2027-01-04', value: 120 }],
  });
});

test('pull-ups that are seldom weighted are charted by their reps', () => {
  const workouts = [
    on('2027-01-01', { mostReps: 8 }),
    on('2027-01-03', { mostReps: 5, oneRepMaxKg: 100 }),
    on('2027-01-05', { mostReps: 9 }),
  ];
  expect(trendOf(workouts).kind).toBe('mostReps');
});

test('an exercise with no records has no chart', () => {
  expect(trendOf([on('2027-01-04', {})])).toBeNull();
});
