import type { ReactNode } from 'react';

import type { Profile } from '../../domain/profile-form';
import { ListGroup } from '../../ui/list-group';
import { useServices } from '../shell/services-context';
import { RestoreRow } from './restore-row';

/** For onboarding on a new phone, where the backup's settings answer the form. */
export function RestoreOffer({ onRestored }: { onRestored(profile: Profile): void }): ReactNode {
  const { settings } = useServices();
  return (
    <ListGroup>
      <RestoreRow onRestored={() => onRestored(settings.getState())} />
    </ListGroup>
  );
}
