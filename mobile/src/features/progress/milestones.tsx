import type { ReactNode } from 'react';

import type { Milestone } from '../../domain/progress/milestones';
import type { Progress } from '../../storage/log/progress/progress';
import { formatNumber } from '../../ui/format-number';
import { formatDate } from '../../ui/format-time';
import { Icon } from '../../ui/icon';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Ring } from '../../ui/ring';
import { Section } from '../../ui/section';

const ICONS = { workouts: 'barbell', weeks: 'flame' } as const;

function MilestoneRow({
  milestone,
  reached,
}: {
  milestone: Milestone;
  reached: number;
}): ReactNode {
  const { title, counts, target, earnedBy } = milestone;
  return (
    <ListRow
      title={title}
      subtitle={
        earnedBy
          ? `Earned ${formatDate(earnedBy.date, 'full')}`
          : `${formatNumber(reached)} of ${formatNumber(target)} ${counts}`
      }
      leading={
        <Ring fraction={earnedBy ? 1 : reached / target} size={42} color="strain">
          <Icon name={ICONS[counts]} size={18} color={earnedBy ? 'strain' : 'textMuted'} />
        </Ring>
      }
      trailing={earnedBy && <Icon name="checkmark" color="positive" />}
    />
  );
}

export function Milestones({ progress }: { progress: Progress }): ReactNode {
  const reached = { workouts: progress.workoutCount, weeks: progress.streak.weeks };
  return (
    <Section title="Milestones">
      <ListGroup>
        {progress.milestones.map((milestone) => (
          <MilestoneRow
            key={milestone.key}
            milestone={milestone}
            reached={reached[milestone.counts]}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
