import { useSyncExternalStore } from 'react';

export function useCharacter(document) {
  return useSyncExternalStore(document.subscribe, document.getCharacter);
}
