import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import { recordStores } from '@/services/device/record-stores';
import type { Records } from '@/services/records';
import { logActivityReducer } from './build-log/activity';
import { FORMAT } from './persistence/migrations';
import { eraseRecords, saveNow } from './persistence/thunks';
import { recordsReducer } from './records-reducer';
import { sessionReducer } from './session';
import { inTurns } from './turns';
import type { AppStore, Persistence, RootState } from './types';

const SAVE_DELAY_MS = 200;

export function createAppStore(): AppStore {
  // redux-persist overwrites whatever it fails to read or migrate, so its read waits here for a good one.
  let letThrough: (records: Records) => void;
  const gate = new Promise<Records>((resolve) => (letThrough = resolve));

  const config: PersistConfig<Omit<RootState, '_persist'>> & { deserialize: false } = {
    key: 'records',
    version: FORMAT,
    whitelist: ['records'],
    timeout: 0,
    throttle: SAVE_DELAY_MS,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => ({ records: await gate }),
      setItem: () => store.dispatch(saveNow()),
      // It is called from inside the reducer, where nothing may be dispatched.
      removeItem: () => Promise.resolve().then(() => store.dispatch(eraseRecords())),
    },
  };
  const persistence: Persistence = {
    stores: recordStores,
    archive: null,
    blocked: null,
    openGate: (records) => (letThrough(records), rehydrated),
    inPhotoQueue: inTurns(),
    purge: () => persistor.purge(),
  };
  const store: AppStore = configureStore({
    reducer: persistReducer(
      config,
      combineReducers({ records: recordsReducer, session: sessionReducer, logActivity: logActivityReducer }),
    ),
    devTools: false,
    // These two checks walk the whole state on every action, which a long build log makes slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: persistence }, serializableCheck: false, immutableCheck: false }),
  });
  const persistor = persistStore(store);
  const rehydrated = new Promise<void>((resolve) =>
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve()),
  );
  return store;
}
