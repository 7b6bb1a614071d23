import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function ReconnectLink(): ReactNode {
  return (
    <Card fill="warningTint" onPress={() => router.push('/google-health')}>
      <Row gap="medium">
        <Icon name="alert-circle" color="warning" />
        <Column grow gap="hair">
          <Text variant="strong" color="warning">
            Reconnect Google Health
          </Text>
          <Text variant="caption">Its readings for this day may be missing.</Text>
        </Column>
        <Icon name="chevron-forward" size={16} color="warning" />
      </Row>
    </Card>
  );
}
