import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';

import type { WidgetSnapshot } from '../domain/widget-snapshot';
import type { Widgets } from '../ports/widgets';
import { drawAndroidWidget } from '../widgets/android/scores-layout';
import { createWidgetTaskHandler } from '../widgets/android/task-handler';
import { WIDGET_KINDS } from '../widgets/widget-list';

export const phoneWidgets: Widgets = {
  async show(snapshot) {
    for (const kind of WIDGET_KINDS) {
      await requestWidgetUpdate({
        widgetName: kind.name,
        renderWidget: (size) => drawAndroidWidget(snapshot, kind, size),
      });
    }
  },
};

/** Call it as the bundle loads, because Android may start the app for a widget alone. */
export function answerWidgetRequests(readSnapshot: () => Promise<WidgetSnapshot>): void {
  registerWidgetTaskHandler(createWidgetTaskHandler(readSnapshot));
}
