import type { WidgetSnapshot } from '../../src/domain/widget-snapshot';
import type { Widgets } from '../../src/ports/widgets';

export interface StandInWidgets extends Widgets {
  showing(): WidgetSnapshot | null;
}

export function createStandInWidgets(): StandInWidgets {
  let showing: WidgetSnapshot | null = null;
  return {
    showing: () => showing,
    async show(snapshot) {
      showing = snapshot;
    },
  };
}
