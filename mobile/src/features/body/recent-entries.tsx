import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { BodyOverview } from '../../actions/body/read-body-overview';
import type { BodyEntry } from '../../domain/body/body-metric';
import type { LocalDate } from '../../domain/calendar';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { useServices } from '../shell/services-context';
import { EntryRow } from './entry-row';
import { EntrySheet } from './entry-sheet';

interface RecentEntriesProps {
  overview: BodyOverview;
  today: LocalDate;
}

export function RecentEntries({ overview, today }: RecentEntriesProps): ReactNode {
  const { metric, recentEntries, hasOlderEntries } = overview;
  const { healthStore } = useServices();
  const [edited, setEdited] = useState<BodyEntry | null>(null);
  return (
    <>
      {recentEntries.length > 0 && (
        <Section
          title="Your entries"
          footnote={`On a day with no entry, the chart shows the average of that day’s readings in ${healthStore.name}.`}
        >
          <ListGroup>
            {recentEntries.map((entry) => (
              <EntryRow key={entry.date} entry={entry} today={today} onEdit={setEdited} />
            ))}
            {hasOlderEntries && (
              <ListRow title="All entries" onPress={() => router.push(`/body-entries/${metric}`)} />
            )}
          </ListGroup>
        </Section>
      )}
      {edited && (
        <EntrySheet metric={edited.metric} original={edited} onClose={() => setEdited(null)} />
      )}
    </>
  );
}
