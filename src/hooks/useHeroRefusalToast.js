import { useEffect } from 'react';

import { showToast } from '../components/toast';
import { strings } from '../translations';
import { useUserServices } from './useUserServices';

/** Tells the user when the server refuses a queued "Set as my hero". */
export function useHeroRefusalToast() {
  const services = useUserServices();
  useEffect(
    () =>
      services?.heroChoice.subscribeToReplies(({ user }) => {
        if (!user) {
          showToast({ type: 'error', message: strings.character.hero.refused });
        }
      }),
    [services],
  );
}
