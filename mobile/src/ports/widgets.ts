import type { WidgetSnapshot } from '../domain/widget-snapshot';

/** The score widgets on the home screen and the Lock Screen. */
export interface Widgets {
  /** Replaces all that they were given before. */
  show(snapshot: WidgetSnapshot): Promise<void>;
}
