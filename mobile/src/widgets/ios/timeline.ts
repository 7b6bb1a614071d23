import type { WidgetTimelineEntry } from 'expo-widgets';

import { NO_WIDGET_SCORES, type WidgetSnapshot } from '../../domain/widget-snapshot';
import { widgetFaces, type WidgetFaces } from '../widget-face';
import type { WidgetKind } from '../widget-list';

/** iOS moves on to the second entry at midnight, whether or not the app runs. */
export function widgetTimeline(
  snapshot: WidgetSnapshot,
  { scoreKinds }: WidgetKind,
): WidgetTimelineEntry<WidgetFaces>[] {
  return [
    { date: new Date(snapshot.takenAtMs), props: widgetFaces(snapshot.scores, scoreKinds) },
    { date: new Date(snapshot.expiresAtMs), props: widgetFaces(NO_WIDGET_SCORES, scoreKinds) },
  ];
}
