import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE } from './tokens';
import { TONES, type Tone } from './tones';
import { useColors } from './use-colors';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { fill, ink } = TONES[tone];
  return (
    <Row gap="tiny" style={[styles.badge, { backgroundColor: useColors()[fill] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="caption" color={ink} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: RADIUS.pill, paddingHorizontal: SPACE.small, paddingVertical: SPACE.hair },
  label: { fontWeight: '600' },
});
