import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useSetting } from '../../hooks/useSetting';

/** The user's choice on this device. It has no effect while the server does not allow push. */
export function usePushOptIn() {
  const isAllowed = Boolean(useCurrentUser()?.isPushAllowed);
  const [hasOptedIn = false, setHasOptedIn] = useSetting('hasOptedInToPush');
  return { isAllowed, isEnabled: isAllowed && hasOptedIn, setHasOptedIn };
}
