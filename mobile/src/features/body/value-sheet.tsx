import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import type { BodyMetric } from '../../domain/body/body-metric';
import { toShownValue, typedBodyValueSchema } from '../../domain/body/body-value';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { formatForTyping } from '../../ui/format-number';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { useServices } from '../shell/services-context';
import type { Action } from '../shell/use-action';
import { confirmDiscard } from '../shell/use-discard-guard';
import { useSettings } from '../shell/use-settings';
import { useBodyUnit } from './use-body-unit';

interface ValueSheetProps {
  title: string;
  fieldLabel: string;
  metric: BodyMetric;
  storedValue: number | null;
  /** Further fields, which stand under the value. */
  children?: ReactNode;
  hasOtherChanges?: boolean;
  save: Action<[storedValue: number]>;
  removeButton: ReactNode;
  onClose(): void;
}

/** The form that entries and goals share: one number, typed in the user's unit. */
export function ValueSheet({
  title,
  fieldLabel,
  metric,
  storedValue,
  children,
  hasOtherChanges,
  save,
  removeButton,
  onClose,
}: ValueSheetProps): ReactNode {
  const { dialogs } = useServices();
  const weightUnit = useSettings().unit;
  const unit = useBodyUnit(metric);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ value: typedBodyValueSchema(metric, weightUnit) })),
    defaultValues: {
      value: storedValue === null ? '' : formatForTyping(toShownValue(storedValue, unit)),
    },
  });
  const hasChanges = formState.isDirty || hasOtherChanges;

  async function closeUnlessKept(): Promise<void> {
    if (!hasChanges || (await confirmDiscard(dialogs))) onClose();
  }

  return (
    <Sheet title={title} onClose={closeUnlessKept}>
      <Screen>
        <FormField
          control={control}
          name="value"
          label={fieldLabel}
          unit={unit}
          inputMode="decimal"
          autoFocus={storedValue === null}
          selectTextOnFocus
        />
        {children}
        <Button
          label="Save"
          isBusy={save.isRunning}
          onPress={handleSubmit(({ value }) => save.run(value))}
        />
        {removeButton}
      </Screen>
    </Sheet>
  );
}
