import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { LoginCodeStep } from './components/LoginCodeStep';
import { PicturesStep } from './components/PicturesStep';

/** Signs a class account in. Without `route.params.account`, it first asks for the login code. */
export function ClassSignInScreen({ navigation, route }) {
  const account = route.params?.account;
  const [loginCode, setLoginCode] = useState(account?.loginCode ?? '');
  const [hasEnteredCode, setHasEnteredCode] = useState(false);
  usePreventRemove(hasEnteredCode, () => setHasEnteredCode(false));

  function acceptCode(values) {
    setLoginCode(values.loginCode);
    setHasEnteredCode(true);
  }

  return account || hasEnteredCode ? (
    <PicturesStep
      account={account}
      loginCode={loginCode}
      onBack={navigation.goBack}
    />
  ) : (
    <LoginCodeStep
      initialCode={loginCode}
      onSubmit={acceptCode}
      onBack={navigation.goBack}
    />
  );
}
