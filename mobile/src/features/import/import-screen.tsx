import type { ReactNode } from 'react';

import { EmptyState } from '../../ui/empty-state';
import { formatPercent } from '../../ui/format-number';
import { Header } from '../../ui/header';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen } from '../../ui/screen';
import { PreviewStep } from './preview-step';
import { StartStep } from './start-step';
import { UnitStep } from './unit-step';
import { useImportFlow } from './use-import-flow';

function WorkInProgress({ title, fraction }: { title: string; fraction: number }): ReactNode {
  return (
    <Screen>
      <EmptyState icon="document-text-outline" title={title} message={formatPercent(fraction)}>
        <ProgressBar label={title} fraction={fraction} />
      </EmptyState>
    </Screen>
  );
}

function CurrentStep(): ReactNode {
  const { step, work, pickFile, chooseUnit, confirm, goTo } = useImportFlow();
  const cancel = (): void => goTo({ name: 'start' });
  if (work) return <WorkInProgress {...work} />;

  switch (step.name) {
    case 'start':
      return <StartStep importedCount={step.importedCount} pickFile={pickFile} onUndone={cancel} />;
    case 'unit':
      return <UnitStep onChoose={(unit) => chooseUnit(step.file, unit)} onCancel={cancel} />;
    case 'preview':
      return (
        <PreviewStep
          preview={step.preview}
          hasChangedMatches={step.hasChangedMatches}
          onChange={(preview) => goTo({ name: 'preview', preview, hasChangedMatches: true })}
          onConfirm={() => confirm(step.preview)}
          onCancel={cancel}
        />
      );
  }
}

export function ImportScreen(): ReactNode {
  return (
    <>
      <Header title="Import workouts" />
      <CurrentStep />
    </>
  );
}
