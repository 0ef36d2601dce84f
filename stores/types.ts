import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { RecordStores } from '@/services/device/contracts';
import type { Records } from '@/services/records';
import type { Opening } from './persistence/opening';
import type { Writer } from './persistence/writer';
import type { RootState } from './state';

export type { RootState };

export interface Persistence {
  stores: RecordStores;
  /** Null until the records have been read. */
  writer: Writer | null;
  /** What the user may choose to open, after a read that met a problem. */
  offered: Opening | null;
  /** Gives the records to redux-persist, which from then on saves each change. */
  rehydrate(records: Records): Promise<void>;
  purge(): Promise<unknown>;
  /** The queue for work on a photo at full size. */
  inPhotoQueue<T>(job: () => Promise<T>): Promise<T>;
}

export type AppThunk<T = void> = ThunkAction<Promise<T>, RootState, Persistence, UnknownAction>;
export type SyncThunk<T = void> = ThunkAction<T, RootState, Persistence, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, Persistence, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
