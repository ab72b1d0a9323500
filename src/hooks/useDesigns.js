import { useCallback } from 'react';

import { useUserServices, useUserServicesValue } from './useUserServices';

const NO_DESIGNS = [];
const SIGNED_OUT_STATE = { isLoaded: true, hasPulled: true, error: null };

/**
 * The user's designs, newest first. `error` is set only if there is nothing to show because the
 * device's storage or its first download failed. `refresh` never rejects.
 */
export function useDesigns() {
  const services = useUserServices();
  const designs = useUserServicesValue(
    ({ listDesigns }) => listDesigns(),
    NO_DESIGNS,
  );
  const state = useUserServicesValue(
    ({ getLoadState }) => getLoadState(),
    SIGNED_OUT_STATE,
  );
  const refresh = useCallback(async () => services?.synchronize(), [services]);

  const isIncomplete =
    !state.isLoaded || (!state.hasPulled && designs.length === 0);
  const error = isIncomplete ? state.error : null;
  return { designs, isLoading: isIncomplete && !error, error, refresh };
}
