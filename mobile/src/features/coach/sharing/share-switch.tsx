import { useState, type ReactNode } from 'react';

import { setSharing } from '../../../actions/coaching/coaches';
import type { SwitchChoice } from '../../../domain/coaching/sharing';
import { SwitchRow } from '../../../ui/switch-row';
import { useAction } from '../../shell/use-action';
import { SWITCH_WORDS } from './switch-words';

interface ShareSwitchProps extends SwitchChoice {
  isDisabled: boolean;
}

export function ShareSwitch({ coachId, kind, isOn, isDisabled }: ShareSwitchProps): ReactNode {
  // Shown until the stored value has been read again, or the phone's switch would spring back.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === isOn) setWanted(null);

  const save = useAction('Couldn’t change sharing', (services, choice: SwitchChoice) =>
    setSharing(services, choice).catch((error: Error) => {
      setWanted(null);
      throw error;
    }),
  );

  function change(shouldBeOn: boolean): void {
    setWanted(shouldBeOn);
    save.run({ coachId, kind, isOn: shouldBeOn });
  }

  return (
    <SwitchRow
      {...SWITCH_WORDS[kind]}
      isOn={wanted ?? isOn}
      isDisabled={isDisabled}
      onChange={change}
    />
  );
}
