import { useState, type ReactNode } from 'react';

import { allowExactAlarms } from '../../actions/workouts/allow-exact-alarms';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';

/** Shows only while the system may delay the alert that ends a rest. */
export function RestAlertOffer(): ReactNode {
  const { restAlerts } = useServices();
  const [mayComeLate, setMayComeLate] = useState(() => restAlerts.mayComeLate());
  const allow = useAction('Couldn’t open the settings', async (services) => {
    await allowExactAlarms(services);
    setMayComeLate(restAlerts.mayComeLate());
  });
  if (!mayComeLate) return null;

  return (
    <Row justify="space-between">
      <Text variant="caption" color="textMuted">
        The rest alert may come late on a locked phone.
      </Text>
      <Chip label="Allow alarms" onPress={allow.run} />
    </Row>
  );
}
