import { scoreSentence } from '../../src/features/scores/score-sentence';
import { night, ordinaryNights, scoresFrom, YESTERDAY } from '../support/health';
import { TODAY } from '../support/services';

async function sentenceAfter(kind, lastNight) {
  const usualNights = ordinaryNights(20, { lastDate: YESTERDAY });
  const scores = await scoresFrom([...usualNights, ...night(TODAY, lastNight)]);
  return scoreSentence(scores[kind], TODAY);
}

test.each([
  ['22:15', 'You fell asleep 45 min earlier than usual.'],
  ['00:30', 'You fell asleep 1h 30m later than usual.'],
])('asleep at %s where 23:00 is usual: %s', async (from, sentence) => {
  expect(await sentenceAfter('sleep', { from, to: '09:00' })).toBe(sentence);
});

test('Recovery names its largest factor', async () => {
  expect(await sentenceAfter('recovery', { hrvMs: 59 })).toBe('HRV is 18% above your usual.');
});

test('a single point is not worth naming, and would read as 0%', async () => {
  expect(await sentenceAfter('recovery', { hrvMs: 50.2 })).toBe(
    'Everything measured is close to your usual.',
  );
});

test('today’s missing night may still come, and a past one will not', async () => {
  const { sleep } = await scoresFrom([]);
  expect(scoreSentence(sleep, TODAY)).toBe('No sleep has arrived for this night yet.');
  expect(scoreSentence({ ...sleep, date: YESTERDAY }, TODAY)).toBe(
    'No sleep was recorded for this night.',
  );
});
