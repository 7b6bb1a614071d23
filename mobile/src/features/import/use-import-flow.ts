import { useState } from 'react';

import { confirmImport } from '../../actions/import/import-log';
import { openLogFile, withUnit, type LogFile } from '../../actions/import/open-log-file';
import { previewImport, type ImportPreview } from '../../actions/import/preview-import';
import type { Services } from '../../actions/services';
import { namesNoUnit } from '../../domain/import/layout';
import type { WeightUnit } from '../../domain/units';
import { useAction, type Action } from '../shell/use-action';

export type ImportStep =
  | { name: 'start'; importedCount?: number }
  | { name: 'unit'; file: LogFile }
  | { name: 'preview'; preview: ImportPreview; hasChangedMatches?: boolean };

export interface ImportFlow {
  step: ImportStep;
  /** Null unless a file is being read or stored. */
  work: { title: string; fraction: number } | null;
  pickFile: Action<[]>;
  chooseUnit(file: LogFile, unit: WeightUnit): void;
  confirm(preview: ImportPreview): void;
  goTo(step: ImportStep): void;
}

/** Work that fails leaves the step as it was, so changed matches outlast a failed import. */
export function useImportFlow(): ImportFlow {
  const [step, goTo] = useState<ImportStep>({ name: 'start' });
  const [work, setWork] = useState<ImportFlow['work']>(null);

  async function showingProgress(
    title: string,
    reachNextStep: (onProgress: (fraction: number) => void) => Promise<ImportStep>,
  ): Promise<void> {
    setWork({ title, fraction: 0 });
    try {
      goTo(await reachNextStep((fraction) => setWork({ title, fraction })));
    } finally {
      setWork(null);
    }
  }

  function showPreview(services: Services, file: LogFile): Promise<void> {
    return showingProgress('Reading the file', async (onProgress) => ({
      name: 'preview',
      preview: await previewImport(services, file, onProgress),
    }));
  }

  const pickFile = useAction('Couldn’t read the file', async (services) => {
    const picked = await services.files.pick();
    if (!picked) return;
    const file = await openLogFile(picked);
    if (namesNoUnit(file.layout)) goTo({ name: 'unit', file });
    else await showPreview(services, file);
  });
  const chooseUnit = useAction(
    'Couldn’t read the file',
    (services, file: LogFile, unit: WeightUnit) => showPreview(services, withUnit(file, unit)),
  );
  const confirm = useAction('Nothing was imported', (services, preview: ImportPreview) =>
    showingProgress('Importing', async (onProgress) => ({
      name: 'start',
      importedCount: await confirmImport(services, preview, onProgress),
    })),
  );

  return {
    step,
    work,
    goTo,
    pickFile,
    chooseUnit: chooseUnit.run,
    confirm: confirm.run,
  };
}
