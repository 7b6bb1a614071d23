import { missingScores } from '../../domain/scores/daily-score';
import { widgetSnapshot, type WidgetSnapshot } from '../../domain/widget-snapshot';
import { localDateAt } from '../../domain/zoned-time';
import { readDayScores } from '../../storage/cache/scores';
import type { Services } from '../services';

/** Updates take turns, so that an older snapshot never arrives after a newer one. */
const WIDGETS_TURN = 'widgets';

export async function readWidgetSnapshot({ cache, clock }: Services): Promise<WidgetSnapshot> {
  const [nowMs, zone] = [clock.nowMs(), clock.zone()];
  return widgetSnapshot(await readDayScores(cache, localDateAt(nowMs, zone)), nowMs, zone);
}

export function updateWidgets(services: Services): Promise<void> {
  return services.inTurn(WIDGETS_TURN, async () =>
    services.widgets.show(await readWidgetSnapshot(services)),
  );
}

/** Overwrites the scores that the phone keeps for its widgets. It reads neither database. */
export function clearWidgets({ clock, inTurn, widgets }: Services): Promise<void> {
  const [nowMs, zone] = [clock.nowMs(), clock.zone()];
  const blank = widgetSnapshot(missingScores(localDateAt(nowMs, zone)), nowMs, zone);
  return inTurn(WIDGETS_TURN, () => widgets.show(blank));
}
