import type { ReactNode } from 'react';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TONES, type Tone } from './tones';

interface NoticeProps {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  /** What to do about it, usually a button. */
  children?: ReactNode;
}

export function Notice({
  title,
  message,
  tone = 'warning',
  icon = 'alert-circle',
  children,
}: NoticeProps): ReactNode {
  const { fill, ink } = TONES[tone];
  return (
    <Card fill={fill}>
      <Column accessible role="alert" gap="tiny">
        <Row>
          <Icon name={icon} color={ink} />
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        </Row>
        {message !== undefined && <Text>{message}</Text>}
      </Column>
      {children}
    </Card>
  );
}
