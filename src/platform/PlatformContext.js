import { createContext, useContext } from 'react';

const PlatformContext = createContext(null);

/** Provides the device adapters. See `createNativePlatform` for their shape. */
export function PlatformProvider({ platform, children }) {
  return (
    <PlatformContext.Provider value={platform}>
      {children}
    </PlatformContext.Provider>
  );
}

export function usePlatform() {
  const platform = useContext(PlatformContext);
  if (!platform) {
    throw new Error('usePlatform must be called inside PlatformProvider');
  }
  return platform;
}
