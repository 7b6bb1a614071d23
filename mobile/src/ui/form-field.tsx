import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from './text-field';

interface FormFieldProps<Typed extends FieldValues, Parsed> extends TextFieldProps {
  control: Control<Typed, unknown, Parsed>;
  name: FieldPathByValue<Typed, string>;
}

/** A text field of a react-hook-form form, with its error beside it. */
export function FormField<Typed extends FieldValues, Parsed>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Typed, Parsed>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...fieldProps}
    />
  );
}
