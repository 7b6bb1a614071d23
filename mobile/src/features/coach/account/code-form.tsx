import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MIN,
  verifyRequestSchema,
} from '@baseline/contract/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { signIn } from '../../../actions/coaching/account';
import { Button } from '../../../ui/button';
import { FormField } from '../../../ui/form-field';
import { Text } from '../../../ui/text';
import { useServices } from '../../shell/services-context';
import { signInMessageFor } from './sign-in-message';

interface CodeFormProps {
  email: string;
  onSignedIn(): void;
  onBack(): void;
}

export function CodeForm({ email, onSignedIn, onBack }: CodeFormProps): ReactNode {
  const services = useServices();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(verifyRequestSchema),
    defaultValues: { email, code: '' },
  });
  const submit = handleSubmit((request) =>
    signIn(services, request)
      .then(onSignedIn)
      .catch((error: Error) => setError('code', { message: signInMessageFor(error) })),
  );

  return (
    <>
      <Text color="textMuted">
        A code is on its way to <Text variant="strong">{email}</Text>.
      </Text>
      <FormField
        control={control}
        name="code"
        label="Code"
        hint={`${SIGN_IN_CODE_LENGTH} digits. It works for ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={() => submit()}
      />
      <Button label="Sign in" isBusy={formState.isSubmitting} onPress={submit} />
      <Button label="Get a new code" variant="plain" onPress={onBack} />
    </>
  );
}
