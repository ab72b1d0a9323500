import { useEffect, useEffectEvent, useState } from 'react';
import { Text } from 'react-native';
import { useCurrentUser } from '../../src/hooks/useCurrentUser';
import { useSession } from '../../src/hooks/useSession';

/** Signs in through the app's own session, then restarts the app. */
export function SignInAndReload({ credentials }) {
  const { email, password, loginCode, pictureIds } = credentials;
  const session = useSession();
  const user = useCurrentUser();
  const [errorMessage, setErrorMessage] = useState(null);

  const switchAccount = useEffectEvent(async () => {
    if (user) {
      await session.signOut();
    }
    await (email
      ? session.signIn({ email, password })
      : session.signInWithPictures({ loginCode, pictureIds }));
    location.reload();
  });

  useEffect(() => {
    switchAccount().catch(error => setErrorMessage(error.message));
  }, []);

  return (
    errorMessage && (
      <Text>{`\n\n\nSign-in as ${
        email ?? loginCode
      } failed: ${errorMessage}`}</Text>
    )
  );
}
