import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { LoginCodeStep } from './components/LoginCodeStep';
import { PicturesStep } from './components/PicturesStep';

/** Signs a class account in. Without `route.params.account`, it first asks for the login code. */
export function ClassSignInScreen({ navigation, route }) {
  const account = route.params?.account;
  const [loginCode, setLoginCode] = useState(account?.loginCode ?? '');
  const [hasEnteredCode, setHasEnteredCode] = useState(false);
  const [codeError, setCodeError] = useState(null);
  usePreventRemove(hasEnteredCode, () => setHasEnteredCode(false));

  function acceptCode(values) {
    setLoginCode(values.loginCode);
    setCodeError(null);
    setHasEnteredCode(true);
  }

  function rejectCode(message) {
    setCodeError(message);
    setHasEnteredCode(false);
  }

  return account || hasEnteredCode ? (
    <PicturesStep
      account={account}
      loginCode={loginCode}
      onUnknownCode={account ? null : rejectCode}
      onBack={navigation.goBack}
    />
  ) : (
    <LoginCodeStep
      initialCode={loginCode}
      initialError={codeError}
      onSubmit={acceptCode}
      onBack={navigation.goBack}
    />
  );
}
