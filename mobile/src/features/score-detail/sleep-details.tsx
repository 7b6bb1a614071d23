import type { ReactNode } from 'react';

import type { SleepScore } from '../../domain/scores/daily-score';
import { Card } from '../../ui/card';
import { formatClockTime, formatDuration } from '../../ui/format-time';
import { ListGroup } from '../../ui/list-group';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Stats } from '../../ui/stats';
import { StageChart } from './stage-chart';

export function SleepDetails({ score }: { score: SleepScore }): ReactNode {
  return (
    <>
      {score.status === 'ready' && (
        <Section title="The night" footnote={`From ${score.night.source.name}`}>
          <Card>
            <Stats
              stats={[
                { label: 'Asleep', value: formatDuration(score.night.asleepMin) },
                { label: 'In bed', value: formatDuration(score.night.inBedMin) },
              ]}
            />
            <StageChart night={score.night} />
          </Card>
        </Section>
      )}
      {score.naps.length > 0 && (
        <Section title="Naps" footnote="Naps do not count towards the score.">
          <ListGroup>
            {score.naps.map((nap) => (
              <ListRow
                key={nap.onsetMinuteOfDay}
                title={`${formatClockTime(nap.onsetMinuteOfDay)} – ${formatClockTime(nap.wakeMinuteOfDay)}`}
                value={formatDuration(nap.asleepMin)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
