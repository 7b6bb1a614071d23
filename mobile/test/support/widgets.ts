import { missingScores } from '../../src/domain/scores/daily-score';
import { widgetSnapshot } from '../../src/domain/widget-snapshot';
import { WIDGET_KINDS } from '../../src/widgets/widget-list';
import { HOME_ZONE, NOW, TODAY } from './services';

const ready = (kind, value) => ({ date: TODAY, kind, status: 'ready', value, factors: [] });

export const SCORED_DAY = {
  sleep: ready('sleep', 88),
  recovery: { ...ready('recovery', 64), band: 'high' },
  strain: ready('strain', 0),
};

export const THIRD_MORNING = {
  ...missingScores(TODAY),
  sleep: ready('sleep', 88),
  recovery: { date: TODAY, kind: 'recovery', status: 'calibrating', value: null, nightCount: 3 },
};

export function snapshotOf(scores) {
  return widgetSnapshot(scores, Date.parse(NOW), HOME_ZONE);
}

export function widgetNamed(name) {
  return WIDGET_KINDS.find((kind) => kind.name === name);
}
