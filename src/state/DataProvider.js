import {
  focusManager,
  onlineManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';

import { PlatformProvider } from '../platform/PlatformContext';
import { createDataLayer } from './createDataLayer';
import { SessionContext } from './SessionContext';

/** Provides the platform, the store, queries and the session, once the session is restored. */
export function DataProvider({ platform, children }) {
  const [{ store, rehydration, queryClient, session }] = useState(() =>
    createDataLayer(platform),
  );
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    let isMounted = true;
    rehydration
      .then(() => isMounted && session.restoreSession())
      .then(() => isMounted && setIsRestored(true));
    return () => {
      isMounted = false;
      session.suspend();
    };
  }, [rehydration, session]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      session.realtime.setIsInBackground(appState === 'background');
      if (appState === 'active') {
        session.synchronize();
      }
    });
    return () => subscription.remove();
  }, [session]);

  useEffect(
    () =>
      platform.network.subscribe(isReachable =>
        onlineManager.setOnline(isReachable),
      ),
    [platform],
  );

  if (!isRestored) {
    return null;
  }
  return (
    <PlatformProvider platform={platform}>
      <StoreProvider store={store}>
        <QueryClientProvider client={queryClient}>
          <SessionContext.Provider value={session}>
            {children}
          </SessionContext.Provider>
        </QueryClientProvider>
      </StoreProvider>
    </PlatformProvider>
  );
}
