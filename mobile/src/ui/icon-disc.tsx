import type { ReactNode } from 'react';

import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { RADIUS } from './tokens';
import { useColors } from './use-colors';

export function IconDisc({ icon, size }: { icon: IconName; size: number }): ReactNode {
  const backgroundColor = useColors().field;
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color="textMuted" />
    </Column>
  );
}
