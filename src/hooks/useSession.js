import { useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectWasSessionExpired } from '../state/currentUserSlice';
import { SessionContext } from '../state/SessionContext';

/** Account actions. They are asynchronous and reject with `ApiError`. */
export function useSession() {
  const session = useContext(SessionContext);
  const wasSessionExpired = useSelector(selectWasSessionExpired);
  return useMemo(() => {
    const { signUp, signIn, signOut, listUnsentTitles, updateProfile } =
      session;
    return {
      signUp,
      signIn,
      signOut,
      listUnsentTitles,
      updateProfile,
      wasSessionExpired,
    };
  }, [session, wasSessionExpired]);
}
