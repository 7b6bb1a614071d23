import type { ReactNode } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';

export interface Stat {
  label: string;
  value: string;
}

/** Large figures side by side, each over its label. They wrap when they do not fit. */
export function Stats({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <Row wrap gap="medium" align="flex-start">
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          gap="none"
          style={{ flexGrow: 1 }}
        >
          <Text variant="figure">{value}</Text>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
