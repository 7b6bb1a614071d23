import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

import { readWidgetSnapshot } from '../../src/actions/widgets/update-widgets';
import { saveScores } from '../../src/storage/cache/scores';
import { PALETTES } from '../../src/ui/tokens';
import { createWidgetTaskHandler } from '../../src/widgets/android/task-handler';
import { NOW, onboardedApp } from '../support/services';
import { SCORED_DAY, THIRD_MORNING } from '../support/widgets';

/** Asks as Android does, and gives the trees that the library would hand to its Java half. */
async function askForWidget({
  scores = SCORED_DAY,
  at = NOW,
  widgetAction = 'WIDGET_UPDATE',
  ...widgetInfo
} = {}) {
  const services = await onboardedApp();
  await saveScores(services.cache, [scores]);
  services.clock.setTo(at);

  let drawn = null;
  await createWidgetTaskHandler(() => readWidgetSnapshot(services))({
    widgetAction,
    widgetInfo: { widgetName: 'AllScores', width: 320, height: 170, ...widgetInfo },
    renderWidget({ light, dark }) {
      drawn = { light: buildWidgetTree(light), dark: buildWidgetTree(dark) };
    },
  });
  return drawn;
}

const viewsIn = (view) => [view, ...view.children.flatMap(viewsIn)];
const textsIn = (view) => viewsIn(view).flatMap(({ props }) => props.text ?? []);
const ringsIn = (view) => viewsIn(view).filter(({ type }) => type === 'SvgWidget');

test('a one-score widget shows its score and its date', async () => {
  const { light } = await askForWidget({ widgetName: 'RecoveryScore' });
  expect(textsIn(light)).toEqual([expect.stringMatching(/^Thu/), '64', 'Recovery', 'High']);
});

test('the three-score widget shows ready, calibrating and missing scores', async () => {
  const { light } = await askForWidget({ scores: THIRD_MORNING });
  expect(textsIn(light).join(' ')).toContain(
    '88 Sleep of 100 3/14 Recovery Calibrating – Strain No data yet',
  );
});

test('the redraw at midnight drops yesterday’s score', async () => {
  const { light } = await askForWidget({ widgetName: 'SleepScore', at: '2027-01-08T00:00:00Z' });
  expect(textsIn(light)).toEqual([expect.stringMatching(/^Fri/), '–', 'Sleep', 'No data yet']);
});

test('a tap opens Today', async () => {
  const { light } = await askForWidget();
  expect(light.props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: { uri: 'baseline:///' },
  });
});

test('a screen reader hears all three scores', async () => {
  const { light } = await askForWidget();
  expect(light.props.accessibilityLabel).toContain(
    'Sleep 88 of 100. Recovery 64 High. Strain 0 of 100',
  );
});

test.each(['light', 'dark'])('Recovery has its band’s %s colour', async (appearance) => {
  const drawn = await askForWidget({ widgetName: 'RecoveryScore' });
  expect(ringsIn(drawn[appearance])[0].props.svgString).toContain(
    PALETTES[appearance].recoveryHigh,
  );
});

test('three rings fit side by side at the smallest width', async () => {
  const { light } = await askForWidget({ width: 250, height: 400 });
  expect(ringsIn(light)[0].props.width * 3).toBeLessThan(250);
});

test('a removed widget is not drawn', async () => {
  expect(await askForWidget({ widgetAction: 'WIDGET_DELETED' })).toBeNull();
});
