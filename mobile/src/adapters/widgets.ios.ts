import { createWidget } from 'expo-widgets';

import type { WidgetSnapshot } from '../domain/widget-snapshot';
import type { Widgets } from '../ports/widgets';
import { ScoresLayout } from '../widgets/ios/scores-layout';
import { widgetTimeline } from '../widgets/ios/timeline';
import { WIDGET_KINDS } from '../widgets/widget-list';

const widgets = WIDGET_KINDS.map((kind) => ({
  kind,
  native: createWidget(kind.name, ScoresLayout),
}));

export const phoneWidgets: Widgets = {
  async show(snapshot) {
    for (const { kind, native } of widgets) native.updateTimeline(widgetTimeline(snapshot, kind));
  },
};

/** iOS draws from the timeline that it was given, and never asks the app. */
export const answerWidgetRequests: (readSnapshot: () => Promise<WidgetSnapshot>) => void = () => {};
