// Apart from the thunks' types, which name the storage code, and that in turn uses selectors.
import type { PersistState } from 'redux-persist/es/types';
import type { Records } from '@/services/records';
import type { LogActivity } from './build-log/activity';
import type { SessionState } from './session';

export interface RootState {
  records: Records;
  session: SessionState;
  logActivity: LogActivity;
  _persist: PersistState;
}
