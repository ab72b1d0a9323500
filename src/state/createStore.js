import { combineSlices, configureStore } from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  persistReducer,
  persistStore,
  REHYDRATE,
} from 'redux-persist';

import { accountDeletionSlice } from './accountDeletionSlice';
import { challengeDraftsSlice } from './challengeDraftsSlice';
import { currentUserSlice } from './currentUserSlice';
import { deviceAccountsSlice } from './deviceAccountsSlice';
import { ownHeroSlice } from './ownHeroSlice';
import { settingsSlice } from './settingsSlice';
import { syncStatusSlice } from './syncStatusSlice';

/** Creates the Redux store. `rehydration` resolves once the persisted state has been read. */
export function createStore(keyValueStore) {
  const persistConfig = {
    key: 'root',
    version: 1,
    storage: keyValueStore,
    whitelist: [
      currentUserSlice.name,
      deviceAccountsSlice.name,
      ownHeroSlice.name,
      settingsSlice.name,
      challengeDraftsSlice.name,
    ],
    // By default, a read that takes 5 s is abandoned and the stored state overwritten.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(
      persistConfig,
      combineSlices(
        currentUserSlice,
        deviceAccountsSlice,
        ownHeroSlice,
        settingsSlice,
        challengeDraftsSlice,
        syncStatusSlice,
        accountDeletionSlice,
      ),
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        serializableCheck: { ignoredActions: [FLUSH, PERSIST, REHYDRATE] },
      }),
  });
  let persistor;
  const rehydration = new Promise(resolve => {
    persistor = persistStore(store, null, resolve);
  });
  return { store, persistor, rehydration };
}
