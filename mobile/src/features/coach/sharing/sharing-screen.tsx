import type { ReactNode } from 'react';

import { readSharingPreview } from '../../../actions/coaching/read-sharing-preview';
import { Card } from '../../../ui/card';
import { Header } from '../../../ui/header';
import { ListGroup } from '../../../ui/list-group';
import { ListRow } from '../../../ui/list-row';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { Loaded } from '../../shell/loaded';
import { useStored } from '../../shell/use-stored';
import { useToday } from '../../shell/use-today';
import { SessionPreview } from './session-preview';
import { SummaryPreview } from './summary-preview';
import { SWITCH_WORDS } from './switch-words';

function Example({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Card fill="background">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      {children}
    </Card>
  );
}

function NeverSent(): ReactNode {
  return (
    <Section
      title="Never sent to a coach"
      footnote="Turning a switch off stops new items and drops those still waiting. Leaving a coach also erases what they were sent from the coaching service."
    >
      <ListGroup>
        <ListRow icon="pulse-outline" title="Heart rate, HRV and sleep readings" />
        <ListRow icon="body-outline" title="Body weight and measurements" />
        <ListRow icon="document-text-outline" title="Your notes" />
        <ListRow icon="time-outline" title="Earlier or imported workouts" />
        <ListRow icon="mail-outline" title="Your email address" />
      </ListGroup>
    </Section>
  );
}

export function SharingScreen(): ReactNode {
  const today = useToday();
  const query = useStored({
    key: ['sharingPreview', today],
    topics: ['workouts', 'exercises', 'scores'],
    read: (services) => readSharingPreview(services, today),
  });
  return (
    <Screen>
      <Header title="What each switch sends" />
      <Loaded query={query}>
        {({ session, summary }) => (
          <>
            <Section
              title={SWITCH_WORDS.session.title}
              footnote="Editing a shared workout while the switch is on updates your coach’s copy. Deleting one removes their copy as soon as the switch is on."
            >
              <Card>
                <Text>
                  Each workout that you finish while the switch is on: its title, date and times,
                  and the exercise, type, weight, reps, time, distance and RPE of each set.
                </Text>
                {session && (
                  <Example label="Example: your last workout">
                    <SessionPreview session={session} />
                  </Example>
                )}
              </Card>
            </Section>
            <Section title={SWITCH_WORDS.summary.title}>
              <Card>
                <Text>Each date and its three scores, from the day that the switch goes on.</Text>
                <Example label="Example: today">
                  <SummaryPreview summary={summary} />
                </Example>
              </Card>
            </Section>
            <NeverSent />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
