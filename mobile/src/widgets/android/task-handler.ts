import type { WidgetTaskHandler } from 'react-native-android-widget';

import type { WidgetSnapshot } from '../../domain/widget-snapshot';
import { WIDGET_KINDS } from '../widget-list';
import { drawAndroidWidget } from './scores-layout';

/** Android asks for a drawing when a widget is added or resized, at midnight and after a restart. */
export function createWidgetTaskHandler(
  readSnapshot: () => Promise<WidgetSnapshot>,
): WidgetTaskHandler {
  return async ({ widgetAction, widgetInfo, renderWidget }) => {
    const kind = WIDGET_KINDS.find(({ name }) => name === widgetInfo.widgetName);
    if (!kind || widgetAction === 'WIDGET_DELETED') return;
    renderWidget(drawAndroidWidget(await readSnapshot(), kind, widgetInfo));
  };
}
