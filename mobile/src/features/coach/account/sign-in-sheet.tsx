import { useState, type ReactNode } from 'react';

import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';

interface SignInSheetProps {
  /** It cannot be changed here, because another account would drop what is waiting to be sent. */
  expiredEmail: string | undefined;
  onSignedIn(): void;
  onClose(): void;
}

export function SignInSheet({ expiredEmail, onSignedIn, onClose }: SignInSheetProps): ReactNode {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function askForCode(sentTo: string): void {
    setEmail(sentTo);
    setIsCodeSent(true);
  }

  return (
    <Sheet title={isCodeSent ? 'Check your email' : 'Sign in'} onClose={onClose}>
      <Screen>
        {isCodeSent ? (
          <CodeForm email={email} onSignedIn={onSignedIn} onBack={() => setIsCodeSent(false)} />
        ) : (
          <EmailForm email={email} isFixed={expiredEmail !== undefined} onSent={askForCode} />
        )}
      </Screen>
    </Sheet>
  );
}
