import { useContext, useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectWasSessionExpired } from '../state/currentUserSlice';
import { SessionContext } from '../state/SessionContext';

/** Account actions. They are asynchronous and reject with `ApiError`. */
export function useSession() {
  const session = useContext(SessionContext);
  const wasSessionExpired = useSelector(selectWasSessionExpired);
  return useMemo(
    () => ({
      signUp: session.signUp,
      signIn: session.signIn,
      signInWithPictures: session.signInWithPictures,
      previewClass: session.previewClass,
      createClassAccount: session.createClassAccount,
      joinClass: session.joinClass,
      requestResetCode: session.requestResetCode,
      resetPassword: session.resetPassword,
      signOut: session.signOut,
      listUnsentTitles: session.listUnsentTitles,
      updateProfile: session.updateProfile,
      changeDisplayName: session.changeDisplayName,
      addEmail: session.addEmail,
      fetchContact: session.fetchContact,
      wasSessionExpired,
    }),
    [session, wasSessionExpired],
  );
}
