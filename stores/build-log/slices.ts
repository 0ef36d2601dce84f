import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft, LogEntry, Records } from '@/services/records';
import { entriesDeleted, entriesRestored, entriesSaved, rocketDeleted, type Removed } from '../events';
import { upsert } from '../rows';

type Log = Records['log'];

// These reducers copy plain arrays: drafting every entry of a long log is what would make an edit slow.
function withSaved(entries: readonly LogEntry[], saved: LogEntry[]): LogEntry[] {
  const unplaced = new Map(saved.map((entry) => [entry.id, entry]));
  const replaced = entries.map((entry) => {
    const edited = unplaced.get(entry.id);
    return edited && unplaced.delete(entry.id) ? edited : entry;
  });
  return [...replaced, ...unplaced.values()];
}

/** Each goes back to its own place, which is what orders the entries of one moment. */
function withRestored(entries: readonly LogEntry[], deletions: Removed[][]): LogEntry[] {
  const restored = [...entries];
  for (const { entry, index } of [...deletions].reverse().flat()) restored.splice(index, 0, entry);
  return restored;
}

export function logReducer(log: Log = {}, action: { type: string }): Log {
  if (entriesSaved.match(action)) {
    const { rocketId, entries } = action.payload;
    return { ...log, [rocketId]: withSaved(log[rocketId] ?? [], entries) };
  }
  if (entriesRestored.match(action)) {
    const { rocketId, deletions } = action.payload;
    return { ...log, [rocketId]: withRestored(log[rocketId] ?? [], deletions) };
  }
  if (entriesDeleted.match(action)) {
    const { rocketId, removed } = action.payload;
    const ids = new Set(removed.map(({ entry }) => entry.id));
    return { ...log, [rocketId]: log[rocketId].filter(({ id }) => !ids.has(id)) };
  }
  if (!rocketDeleted.match(action)) return log;
  return Object.fromEntries(Object.entries(log).filter(([rocketId]) => rocketId !== action.payload.rocketId));
}

function drop(state: Records['drafts'], rocketId: string, ids: string[]): void {
  const kept = state[rocketId]?.filter(({ id }) => !ids.includes(id));
  if (kept?.length === 0) delete state[rocketId];
  else if (kept && kept.length < state[rocketId].length) state[rocketId] = kept;
}

const drafts = createSlice({
  name: 'drafts',
  initialState: {} as Records['drafts'],
  reducers: {
    draftKept: (state, { payload }: PayloadAction<{ rocketId: string; draft: Draft }>) =>
      upsert((state[payload.rocketId] ??= []), payload.draft),
    draftDropped: (state, { payload }: PayloadAction<{ rocketId: string; id: string }>) =>
      drop(state, payload.rocketId, [payload.id]),
  },
  extraReducers: (builder) =>
    builder
      .addCase(entriesDeleted, (state, { payload }) =>
        drop(
          state,
          payload.rocketId,
          payload.removed.map(({ entry }) => entry.id),
        ),
      )
      .addCase(rocketDeleted, (state, { payload }) => void delete state[payload.rocketId]),
});

export const draftsReducer = drafts.reducer;
export const { draftKept, draftDropped } = drafts.actions;
