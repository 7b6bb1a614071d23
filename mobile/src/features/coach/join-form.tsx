import { INVITE_CODE_LENGTH, joinRequestSchema } from '@baseline/contract/links';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { joinCoach } from '../../actions/coaching/coaches';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormField } from '../../ui/form-field';
import { Section } from '../../ui/section';
import { messageFor } from '../shell/error-message';
import { useServices } from '../shell/services-context';

interface JoinFormProps {
  isFirstCoach: boolean;
  onJoined(): void;
}

export function JoinForm({ isFirstCoach, onJoined }: JoinFormProps): ReactNode {
  const services = useServices();
  const { control, handleSubmit, formState, setError, reset } = useForm({
    resolver: zodResolver(joinRequestSchema),
    defaultValues: { code: '' },
  });

  function finish(): void {
    Keyboard.dismiss();
    reset();
    onJoined();
  }

  const submit = handleSubmit(({ code }) =>
    joinCoach(services, code)
      .then(finish)
      .catch((error: Error) => setError('code', { message: messageFor(error) })),
  );

  return (
    <Section title={isFirstCoach ? 'Join a coach' : 'Join another coach'}>
      <Card>
        <FormField
          control={control}
          name="code"
          label="Enter invite code"
          hint={`${INVITE_CODE_LENGTH} letters or digits. Joining shares nothing.`}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={() => submit()}
        />
        <Button
          label="Join"
          variant={isFirstCoach ? 'primary' : 'secondary'}
          isBusy={formState.isSubmitting}
          onPress={submit}
        />
      </Card>
    </Section>
  );
}
