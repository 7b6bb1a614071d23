import type { ReactNode } from 'react';

import { changeSettings } from '../../actions/settings/change-settings';
import type { Profile } from '../../domain/profile-form';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useServices } from '../shell/services-context';
import { useAction } from '../shell/use-action';
import { confirmDiscard } from '../shell/use-discard-guard';
import { useSettings } from '../shell/use-settings';
import { ProfileFields, useProfileForm } from './profile-fields';

export function ProfileSheet({ onClose }: { onClose(): void }): ReactNode {
  const { dialogs } = useServices();
  const { control, handleSubmit, formState } = useProfileForm(useSettings());
  const { isDirty } = formState;
  const save = useAction('Couldn’t save your settings', async (services, profile: Profile) => {
    await changeSettings(services, profile);
    onClose();
  });

  async function close(): Promise<void> {
    if (!isDirty || (await confirmDiscard(dialogs))) onClose();
  }

  return (
    <Sheet title="About you" onClose={close}>
      <Screen>
        <ProfileFields control={control} />
        <Button
          label="Save"
          isBusy={save.isRunning}
          onPress={handleSubmit((profile) => save.run(profile))}
        />
      </Screen>
    </Sheet>
  );
}
