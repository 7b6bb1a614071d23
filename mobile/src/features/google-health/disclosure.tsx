import type { ReactNode } from 'react';

import { GOOGLE_KINDS, type ReadState } from '../../domain/google-health/read-state';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { KIND_LOOKS } from './kind-looks';

/** Google requires that the app itself says what it reads and why, before the consent page. */
export function Disclosure({ states }: { states: ReadState[] }): ReactNode {
  const leftOutKinds = states
    .filter((state) => state.problem === 'not_granted')
    .map((state) => state.kind);
  return (
    <Section
      title="What Baseline reads"
      footnote="These are read from your Google account, in the background too, and stay on this phone until you disconnect. Scores can be shared with a coach if you choose. These readings never are, and no health data is sent to Google."
    >
      <ListGroup>
        {GOOGLE_KINDS.map((kind) => {
          const { icon, title, use } = KIND_LOOKS[kind];
          const isLeftOut = leftOutKinds.includes(kind);
          return (
            <ListRow
              key={kind}
              icon={icon}
              title={title}
              subtitle={isLeftOut ? 'Not allowed' : use}
              trailing={isLeftOut && <Icon name="remove-circle-outline" color="textMuted" />}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
