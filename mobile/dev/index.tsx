import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { openOnce } from '../src/actions/services';
import { Root } from '../src/root';
import { PickerViewContext } from '../src/ui/date-time-picker';
import { SystemColors } from '../src/ui/system-colors';
import { drawBrowserPicker } from './preview/browser-picker';
import { openPreviewServices } from './preview/preview-services';
import { DialogOverlay } from './stand-ins/dialog-overlay';
import { createStandInDialogs } from './stand-ins/dialogs';

const dialogs = createStandInDialogs();
const getServices = openOnce(() => openPreviewServices(dialogs));

function AppWithStandIns(): ReactNode {
  return (
    <PickerViewContext value={drawBrowserPicker}>
      <Root getServices={getServices} />
      <SystemColors>
        <DialogOverlay dialogs={dialogs} />
      </SystemColors>
    </PickerViewContext>
  );
}

registerRootComponent(AppWithStandIns);
