import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { PersistState } from 'redux-persist/es/types';
import type { RecordStores } from '@/services/device/contracts';
import type { Records } from '@/services/records';
import type { LogActivity } from './build-log/activity';
import type { Archive } from './persistence/archive';
import type { Reading } from './persistence/reading';
import type { SessionState } from './session';

export interface RootState {
  records: Records;
  session: SessionState;
  logActivity: LogActivity;
  _persist: PersistState;
}

export interface Persistence {
  stores: RecordStores;
  /** Null until the records have been read. */
  archive: Archive | null;
  /** The last reading that met a problem. */
  blocked: Reading | null;
  /** Lets redux-persist have the records, and start writing. */
  openGate(records: Records): Promise<void>;
  purge(): Promise<unknown>;
  /** The queue for work on a photo at full size. */
  inPhotoQueue<T>(job: () => Promise<T>): Promise<T>;
}

export type AppThunk<T = void> = ThunkAction<Promise<T>, RootState, Persistence, UnknownAction>;
export type SyncThunk<T = void> = ThunkAction<T, RootState, Persistence, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
