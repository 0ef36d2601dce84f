import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LogEntry, NoteDraft } from '@/services/records';
import { entriesDeleted, entriesRestored, entrySaved, rocketDeleted } from '../events';
import { upsert } from '../rows';

type Log = Record<string, LogEntry[]>;

// These reducers copy plain arrays: drafting every entry of a long log is what would make an edit slow.
function withEntry(log: Log, entry: LogEntry): Log {
  const entries = [...(log[entry.rocketId] ?? [])];
  upsert(entries, entry);
  return { ...log, [entry.rocketId]: entries };
}

function withoutEntries(log: Log, deleted: LogEntry[]): Log {
  const ids = new Set(deleted.map(({ id }) => id));
  const next = { ...log };
  for (const rocketId of new Set(deleted.map((entry) => entry.rocketId))) {
    next[rocketId] = log[rocketId].filter(({ id }) => !ids.has(id));
  }
  return next;
}

/** By rocket. */
export function logReducer(log: Log = {}, action: { type: string }): Log {
  if (entrySaved.match(action)) return withEntry(log, action.payload);
  if (entriesRestored.match(action)) return action.payload.reduce(withEntry, log);
  if (entriesDeleted.match(action)) return withoutEntries(log, action.payload);
  if (!rocketDeleted.match(action)) return log;
  return Object.fromEntries(Object.entries(log).filter(([rocketId]) => rocketId !== action.payload.rocketId));
}

/** Each rocket's unfinished note. */
const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Record<string, NoteDraft>,
  reducers: {
    draftChanged(
      state,
      { payload: { rocketId, draft } }: PayloadAction<{ rocketId: string; draft: NoteDraft | null }>,
    ) {
      if (draft?.text.trim()) state[rocketId] = draft;
      else delete state[rocketId];
    },
  },
  extraReducers: (builder) =>
    builder.addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

export const draftsReducer = drafts.reducer;
export const { draftChanged } = drafts.actions;
