import { flattenObject } from 'es-toolkit';

import { PALETTES } from '../../src/ui/tokens';
import { RestLayout } from '../../src/widgets/ios/rest-layout';
import { ScoresLayout } from '../../src/widgets/ios/scores-layout';
import { widgetTimeline } from '../../src/widgets/ios/timeline';
import { NOW } from '../support/services';
import {
  drawableViewTypes,
  modifiersIn,
  startWidgetRuntime,
  textsIn,
  viewsIn,
} from '../support/widget-runtime';
import { SCORED_DAY, snapshotOf, THIRD_MORNING, widgetNamed } from '../support/widgets';

const runLayout = startWidgetRuntime();

function drawWidget({ name = 'AllScores', scores = SCORED_DAY, at = NOW, ...environment } = {}) {
  const timeline = widgetTimeline(snapshotOf(scores), widgetNamed(name));
  const { props } = timeline.findLast((entry) => entry.date <= new Date(at));
  return runLayout(ScoresLayout, props, {
    widgetFamily: 'systemMedium',
    colorScheme: 'light',
    ...environment,
  });
}

function drawRest(environment = {}) {
  const rest = {
    startedAtMs: 1_000,
    endsAtMs: 91_000,
    nextUp: 'Squat',
    colors: PALETTES.dark,
  };
  return runLayout(RestLayout, rest, environment);
}

test('the small widget shows one score', () => {
  const widget = drawWidget({ name: 'RecoveryScore', widgetFamily: 'systemSmall' });
  expect(textsIn(widget)).toEqual(['64', 'Recovery', 'High']);
});

test('the medium widget shows three scores', () => {
  expect(textsIn(drawWidget()).join(' ')).toBe('88 Sleep of 100 64 Recovery High 0 Strain of 100');
});

test('the Lock Screen widget fills three rings as far as their scores', () => {
  const views = viewsIn(drawWidget({ widgetFamily: 'accessoryRectangular' }));
  const rings = views.filter((view) => view.type === 'GaugeView');
  expect(rings.map((ring) => ring.props.value)).toEqual([0.88, 0.64, 0]);
});

test('a calibrating score counts its nights', () => {
  const widget = drawWidget({ name: 'RecoveryScore', scores: THIRD_MORNING });
  expect(textsIn(widget)).toEqual(['3/14', 'Recovery', 'Calibrating']);
});

test('a missing score is not shown as zero', () => {
  const widget = drawWidget({ name: 'StrainScore', scores: THIRD_MORNING });
  expect(textsIn(widget)).toEqual(['–', 'Strain', 'No data yet']);
});

test('a score goes at midnight without the app running', () => {
  expect(textsIn(drawWidget({ at: '2027-01-07T23:59:59Z' }))).toContain('88');
  expect(textsIn(drawWidget({ at: '2027-01-08T00:00:00Z' }))).not.toContain('88');
});

test('a tap opens Today', () => {
  expect(modifiersIn(drawWidget(), 'widgetURL')).toMatchObject([{ url: 'baseline:///' }]);
});

test.each(['light', 'dark'])('the rings have the app’s %s colours', (colorScheme) => {
  const { sleep, recoveryHigh, strain } = PALETTES[colorScheme];
  const tints = modifiersIn(drawWidget({ colorScheme }), 'tint');
  expect(tints.map(({ tint }) => tint.color)).toEqual([sleep, recoveryHigh, strain]);
});

test('the system’s placeholder, which has no props, can be drawn', () => {
  expect(textsIn(runLayout(ScoresLayout, {}, { widgetFamily: 'systemSmall' }))).toEqual([
    'Open Baseline',
  ]);
});

test('a timeline holds only texts and numbers, which UserDefaults can store', () => {
  const timeline = widgetTimeline(snapshotOf(THIRD_MORNING), widgetNamed('AllScores'));
  const values = timeline.flatMap(({ props }) => Object.values(flattenObject(props)));
  expect(new Set(values.map((value) => typeof value))).toEqual(new Set(['string', 'number']));
});

test('the Live Activity leaves the countdown to iOS', () => {
  expect(drawRest().compactTrailing.props.timerInterval).toEqual({ lower: 1_000, upper: 91_000 });
});

test('the Live Activity names the next exercise', () => {
  expect(textsIn(drawRest().banner)).toEqual(['Rest', 'Next: Squat']);
});

test('a Live Activity that the app could not end says that the rest is over', () => {
  expect(textsIn(drawRest({ isStale: true }).banner)).toContain('Rest is over');
});

test('the layouts use only views that a widget can draw', () => {
  const views = [drawWidget(), ...Object.values(drawRest())].flatMap(viewsIn);
  expect(drawableViewTypes()).toEqual(expect.arrayContaining(views.map((view) => view.type)));
});
