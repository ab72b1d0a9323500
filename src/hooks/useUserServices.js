import { useCallback, useContext, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { selectCurrentUser } from '../state/currentUserSlice';
import { SessionContext } from '../state/SessionContext';

/** The signed-in user's services, or null. Screens use the hooks that are built on this one. */
export function useUserServices() {
  const session = useContext(SessionContext);
  const userId = useSelector(state => selectCurrentUser(state)?.id);
  return userId ? session.getUserServices(userId) : null;
}

/** Observes `selectValue(services)`, which must return a stable value while nothing changes. */
export function useUserServicesValue(selectValue, signedOutValue) {
  const services = useUserServices();
  const subscribe = useCallback(
    listener => services?.subscribe(listener) ?? (() => {}),
    [services],
  );
  return useSyncExternalStore(subscribe, () =>
    services ? selectValue(services) : signedOutValue,
  );
}
