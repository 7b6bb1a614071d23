import { clearWidgets, updateWidgets } from '../../../src/actions/widgets/update-widgets';
import { NO_WIDGET_SCORES } from '../../../src/domain/widget-snapshot';
import { saveScores } from '../../../src/storage/cache/scores';
import { onboardedApp } from '../../support/services';
import { SCORED_DAY } from '../../support/widgets';

let services;
beforeEach(async () => {
  services = await onboardedApp();
  await saveScores(services.cache, [SCORED_DAY]);
});

test('widgets get today’s scores and none of the readings behind them', async () => {
  await updateWidgets(services);
  expect(services.widgets.showing().scores).toStrictEqual([
    { kind: 'sleep', status: 'ready', value: 88 },
    { kind: 'recovery', status: 'ready', value: 64, band: 'high' },
    { kind: 'strain', status: 'ready', value: 0 },
  ]);
});

test('yesterday’s scores are not shown on a day that has none yet', async () => {
  services.clock.setTo('2027-01-08T00:00:00Z');
  await updateWidgets(services);
  expect(services.widgets.showing()).toMatchObject({
    date: '2027-01-08',
    scores: NO_WIDGET_SCORES,
  });
});

test('a snapshot expires at midnight where the phone is', async () => {
  services.clock.travelTo('America/Los_Angeles');
  await updateWidgets(services);
  expect(services.widgets.showing().expiresAtMs).toBe(Date.parse('2027-01-08T00:00:00-08:00'));
});

test('a snapshot expires at midnight on the day that the clocks go forward', async () => {
  services.clock.setTo('2027-03-28T00:30:00Z');
  await updateWidgets(services);
  expect(services.widgets.showing().expiresAtMs).toBe(Date.parse('2027-03-29T00:00:00+01:00'));
});

test('clearing leaves no score, even while an update is under way', async () => {
  await Promise.all([updateWidgets(services), clearWidgets(services)]);
  expect(services.widgets.showing().scores).toEqual(NO_WIDGET_SCORES);
});
