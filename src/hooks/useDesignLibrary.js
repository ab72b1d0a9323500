import { useState } from 'react';

import { useUserServices } from './useUserServices';

/**
 * The design operations of the current user. A component keeps them after the session has ended,
 * so that an editor closed by a 401 still saves into that user's files.
 */
export function useDesignLibrary() {
  const currentLibrary = useUserServices()?.library;
  const [lastLibrary, setLastLibrary] = useState(currentLibrary);
  if (currentLibrary && currentLibrary !== lastLibrary) {
    setLastLibrary(currentLibrary);
  }
  return currentLibrary ?? lastLibrary;
}
