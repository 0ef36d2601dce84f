import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Deletion } from '@/services/build-log/deleting';
import type { Labelling } from '@/services/build-log/labelling';
import { everythingDeleted, rocketDeleted } from '../events';

export interface ImportResult {
  status: 'finished';
  /** The note that they were picked for, if any. */
  noteId: string | null;
  total: number;
  addedIds: string[];
  /** They were in the log already, or in that note. */
  skipped: number;
  unreadable: string[];
  unsaved: string[];
}

export type PhotoImport =
  | { status: 'running'; noteId: string | null; done: number; total: number }
  | { status: 'denied' | 'picker-failed'; noteId: string | null }
  | { status: 'too-many'; noteId: string | null; total: number }
  | ImportResult;

export const failedIn = ({ unreadable, unsaved }: ImportResult): number => unreadable.length + unsaved.length;

export type UndoStep = Deletion | Labelling;

/** One Undo takes back a labelling, or a whole run of deletions. */
export function stepsOfNextUndo(steps: UndoStep[] = []): UndoStep[] {
  const afterLabelling = steps.map(({ kind }) => kind).lastIndexOf('labelling') + 1;
  return steps.slice(Math.min(afterLabelling, steps.length - 1));
}

/** What is going on in the build logs. None of it is stored. */
export interface LogActivity {
  /** By rocket, oldest first. */
  undoable: Partial<Record<string, UndoStep[]>>;
  /** By rocket. */
  photoImports: Partial<Record<string, PhotoImport | null>>;
  /** The ids that are ticked in the open log. Null unless entries are being selected. */
  selection: string[] | null;
}

const initialState: LogActivity = { undoable: {}, photoImports: {}, selection: null };

const slice = createSlice({
  name: 'logActivity',
  initialState,
  reducers: {
    undoableChanged(activity, { payload }: PayloadAction<{ rocketId: string; steps: UndoStep[] }>) {
      activity.undoable[payload.rocketId] = payload.steps;
    },
    photoImportChanged(
      activity,
      { payload }: PayloadAction<{ rocketId: string; photoImport: PhotoImport | null }>,
    ) {
      activity.photoImports[payload.rocketId] = payload.photoImport;
    },
    selectionChanged(activity, { payload }: PayloadAction<string[] | null>) {
      activity.selection = payload;
    },
    labellingEnded(activity, { payload: rocketId }: PayloadAction<string>) {
      activity.selection = null;
      const photoImport = activity.photoImports[rocketId];
      if (photoImport?.status === 'finished' && failedIn(photoImport) === 0)
        activity.photoImports[rocketId] = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(rocketDeleted, (activity, { payload }) => void delete activity.undoable[payload.rocketId])
      .addCase(everythingDeleted, () => initialState),
});

export const logActivityReducer = slice.reducer;
export const { undoableChanged, photoImportChanged, selectionChanged, labellingEnded } = slice.actions;
