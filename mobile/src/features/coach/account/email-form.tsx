import { codeRequestSchema } from '@baseline/contract/auth';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { requestSignInCode } from '../../../actions/coaching/account';
import { Button } from '../../../ui/button';
import { FormField } from '../../../ui/form-field';
import { Text } from '../../../ui/text';
import { useServices } from '../../shell/services-context';
import { signInMessageFor } from './sign-in-message';

interface EmailFormProps {
  email: string;
  isFixed: boolean;
  onSent(email: string): void;
}

export function EmailForm({ email, isFixed, onSent }: EmailFormProps): ReactNode {
  const services = useServices();
  const { control, handleSubmit, formState, setError } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const submit = handleSubmit((typed) =>
    requestSignInCode(services, typed.email)
      .then(() => onSent(typed.email))
      .catch((error: Error) => setError('email', { message: signInMessageFor(error) })),
  );

  return (
    <>
      <Text color="textMuted">There is no password. You get a one-time code by email.</Text>
      <FormField
        control={control}
        name="email"
        label="Email"
        hint={isFixed ? 'To use another address, sign out first.' : 'Coaches never see it.'}
        readOnly={isFixed}
        autoFocus={!isFixed}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label="Send code" isBusy={formState.isSubmitting} onPress={submit} />
    </>
  );
}
