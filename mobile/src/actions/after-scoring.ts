import { queueSummaries } from './coaching/queue-summaries';
import type { Services } from './services';
import { updateWidgets } from './widgets/update-widgets';

/**
 * Passes new scores on to everything outside the app's own screens. A failure here must not fail
 * the scoring, and the next refresh makes up for it.
 */
export async function afterScoring(services: Services): Promise<void> {
  await Promise.allSettled([updateWidgets(services), queueSummaries(services)]);
}
