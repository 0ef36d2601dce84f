import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type PersistConfig } from 'redux-persist';
import { recordStores } from '@/services/device/record-stores';
import type { Records } from '@/services/records';
import { logActivityReducer } from './build-log/activity';
import { FORMAT } from './persistence/migrations';
import { finishErasing, saveNow } from './persistence/thunks';
import { recordsReducer } from './records-reducer';
import { sessionReducer } from './session';
import { inTurns } from './turns';
import type { AppStore, Persistence, RootState } from './types';

const SAVE_DELAY_MS = 200;

export function createAppStore(): AppStore {
  // redux-persist would write empty records over any that it failed to read. So `openRecords` does the
  // reading, and hands the records over only when it is safe to start saving.
  let handOver: (records: Records) => void;
  const opened = new Promise<Records>((resolve) => (handOver = resolve));

  const config: PersistConfig<Omit<RootState, '_persist'>> & { deserialize: false } = {
    key: 'records',
    version: FORMAT,
    whitelist: ['records'],
    timeout: 0,
    throttle: SAVE_DELAY_MS,
    serialize: false,
    deserialize: false,
    storage: {
      getItem: async () => ({ records: await opened }),
      setItem: () => store.dispatch(saveNow()),
      // It is called from inside the reducer, where nothing may be dispatched.
      removeItem: () => Promise.resolve().then(() => store.dispatch(finishErasing())),
    },
  };
  const persistence: Persistence = {
    stores: recordStores,
    writer: null,
    offered: null,
    rehydrate: (records) => (handOver(records), rehydrated),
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
