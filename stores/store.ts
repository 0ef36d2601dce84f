import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
  type Store,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import type { PersistState } from 'redux-persist/es/types';
import { mainStore } from '@/services/device/main-store';
import { spareStore } from '@/services/device/spare-store';
import type { Archive } from './persistence/archive';
import { FORMAT_VERSION } from './persistence/format';
import type { Reading, Stores } from './persistence/reading';
import { saveNow } from './persistence/thunks';
import { recordsReducer, type Records } from './records';
import { sessionReducer, type SessionState } from './session';

export interface RootState {
  records: Records;
  session: SessionState;
  _persist?: PersistState;
}

export interface Persistence {
  stores: Stores;
  /** Null until the records have been read. */
  archive: Archive | null;
  /** The last reading that met an obstacle. */
  blockedReading: Reading | null;
  rehydrate(): Promise<void>;
}

export type AppThunk<T = void> = ThunkAction<Promise<T>, RootState, Persistence, UnknownAction>;
export type SyncThunk<T = void> = ThunkAction<T, RootState, Persistence, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };

export const SAVE_DELAY_MS = 200;

export function createAppStore(stores: Stores = { main: mainStore, spare: spareStore }): AppStore {
  const persistence: Persistence = {
    stores,
    archive: null,
    blockedReading: null,
    // redux-persist starts only after a good read: left to read for itself, it overwrites what it cannot read.
    rehydrate: () => new Promise((resolve) => void persistStore(store, null, resolve)),
  };
  const unused = (): Promise<never> => Promise.reject(new Error('The archive reads and erases for itself.'));

  const reducer = persistReducer<Omit<RootState, '_persist'>>(
    {
      key: 'records',
      version: FORMAT_VERSION,
      whitelist: ['records'],
      timeout: 0,
      throttle: SAVE_DELAY_MS,
      serialize: false,
      getStoredState: async () => ({
        records: persistence.archive?.records,
        _persist: { version: FORMAT_VERSION, rehydrated: true },
      }),
      storage: { setItem: () => store.dispatch(saveNow()), getItem: unused, removeItem: unused },
    },
    combineReducers({ records: recordsReducer, session: sessionReducer }),
  );

  const store: AppStore = configureStore({
    reducer,
    devTools: false,
    // These two checks walk the whole state on every action, which a long build log makes slow.
    middleware: (defaults) =>
      defaults({ thunk: { extraArgument: persistence }, serializableCheck: false, immutableCheck: false }),
  });
  return store;
}
