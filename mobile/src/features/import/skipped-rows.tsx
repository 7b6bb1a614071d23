import { groupBy } from 'es-toolkit';
import type { ReactNode } from 'react';

import type { SkippedRow } from '../../domain/import/row-problem';
import { formatCount, formatNumber } from '../../ui/format-number';
import { ListRow } from '../../ui/list-row';
import { PagedGroup } from '../../ui/paged-group';
import { Section } from '../../ui/section';

const LINES_NAMED = 8;

function nameLines(rows: SkippedRow[]): string {
  const lines = rows.slice(0, LINES_NAMED).map(({ line }) => line);
  const named = `${rows.length === 1 ? 'Line' : 'Lines'} ${lines.join(', ')}`;
  const moreCount = rows.length - lines.length;
  return moreCount > 0 ? `${named} and ${formatNumber(moreCount)} more` : named;
}

export function SkippedRows({ rows }: { rows: SkippedRow[] }): ReactNode {
  if (rows.length === 0) return null;
  return (
    <Section title={`${formatCount(rows.length, 'row')} left out`}>
      <PagedGroup items={Object.entries(groupBy(rows, (row) => row.reason))} pageSize={5}>
        {([reason, alike]) => <ListRow key={reason} title={reason} subtitle={nameLines(alike)} />}
      </PagedGroup>
    </Section>
  );
}
