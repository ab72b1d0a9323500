import { useState } from 'react';
import { EmailStep } from './components/EmailStep';
import { NewPasswordStep } from './components/NewPasswordStep';

/** `route.params.email` is what the user had typed on the sign-in form. */
export function PasswordResetScreen({ route }) {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function handleCodeSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  return isCodeSent ? (
    <NewPasswordStep email={email} onResend={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />
  );
}
