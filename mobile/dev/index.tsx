import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';

import { openOnce } from '../src/actions/services';
import { Root } from '../src/root';
import { SystemColors } from '../src/ui/system-colors';
import { openPreviewServices } from './preview/preview-services';
import { DialogOverlay } from './stand-ins/dialog-overlay';
import { createStandInDialogs } from './stand-ins/dialogs';

const dialogs = createStandInDialogs();
const getServices = openOnce(() => openPreviewServices(dialogs));

function AppWithStandIns(): ReactNode {
  return (
    <>
      <Root getServices={getServices} />
      <SystemColors>
        <DialogOverlay dialogs={dialogs} />
      </SystemColors>
    </>
  );
}

registerRootComponent(AppWithStandIns);
