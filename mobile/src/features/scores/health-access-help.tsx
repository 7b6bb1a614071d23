import type { ReactNode } from 'react';

import { openHealthAccess } from '../../actions/health/open-health-access';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';

/** Covers both "no data" and "no access", which Apple Health makes look the same. */
export function HealthAccessHelp(): ReactNode {
  const { name, accessSteps } = useServices().healthStore;
  const open = useAction('Couldn’t open the settings', openHealthAccess);
  return (
    <Card>
      <Row>
        <Icon name="alert-circle" color="warning" />
        <Text role="heading" variant="strong">
          Data is missing from {name}
        </Text>
      </Row>
      <Text>
        Your wearable may not have synced yet, or Baseline may not be allowed to read it. Logging
        workouts still works.
      </Text>
      <Button label="Check access in Settings" variant="secondary" onPress={open.run} />
      <Text variant="caption" color="textMuted">
        {accessSteps}
      </Text>
    </Card>
  );
}
