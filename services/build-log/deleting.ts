import type { Draft, LogEntry, PhotoEntry } from '../records';
import { ownPhotosOf, withPhotosShown } from './drafts';
import { idsOf, isPhoto, photosWhere, withRows, type Log } from './log';

/** What a deletion took, which is all that undoing it needs. */
export interface Deletion {
  kind: 'deletion';
  /** Each with its place, which is what orders the entries of one moment. */
  removed: { entry: LogEntry; index: number }[];
  drafts: Draft[];
}

/** An entry's draft goes with it. */
export const deletionOf = (log: Log, ids: ReadonlySet<string>, alsoDraftId?: string): Deletion => ({
  kind: 'deletion',
  removed: log.entries.flatMap((entry, index) => (ids.has(entry.id) ? { entry, index } : [])),
  drafts: log.drafts.filter(({ id }) => ids.has(id) || id === alsoDraftId),
});

/**
 * What deleting a selection takes for certain, and the photos to ask about. There is a question only if a note has
 * photos that are not ticked. It then covers the ticked photos too, so that keeping the photos keeps every one.
 */
export function deletingOf(
  log: Log,
  selection: ReadonlySet<string>,
): { ids: string[]; photos: PhotoEntry[] } {
  const unticked = ownPhotosOf(log, selection).filter(({ id }) => !selection.has(id));
  if (unticked.length === 0) return { ids: [...selection], photos: [] };
  const photos = [...photosWhere(log.entries, ({ id }) => selection.has(id)), ...unticked];
  const photoIds = new Set(idsOf(photos));
  return { ids: [...selection].filter((id) => !photoIds.has(id)), photos };
}

export const entriesDeletedBy = ({ removed }: Deletion): LogEntry[] => removed.map(({ entry }) => entry);

export function withDeletion({ entries, drafts }: Log, deletion: Deletion): Log {
  const deleted = new Set(entriesDeletedBy(deletion));
  return {
    entries: entries.filter((entry) => !deleted.has(entry)),
    drafts: drafts.filter((draft) => !deletion.drafts.includes(draft)),
  };
}

/** A photo that was picked again keeps its new file, and any caption or note that it has been given since. */
function mergedEntry(deleted: LogEntry, present: LogEntry): LogEntry {
  if (!isPhoto(deleted) || !isPhoto(present)) return present;
  const { noteId, stage } = present.noteId ? present : deleted;
  return { ...present, at: deleted.at, text: present.text ?? deleted.text, noteId, stage };
}

const mergedDraft = (deleted: Draft, present: Draft | undefined): Draft =>
  present
    ? {
        ...deleted,
        edits: { ...deleted.edits, ...present.edits },
        attached: [...deleted.attached, ...present.attached],
        detached: [...deleted.detached, ...present.detached],
        imported: [...deleted.imported, ...present.imported],
      }
    : deleted;

export function withDeletionUndone(log: Log, { removed, drafts }: Deletion): Log {
  const present = new Map(log.entries.map((entry) => [entry.id, entry]));
  const returnedIds = removed.flatMap(({ entry }) => (present.has(entry.id) ? entry.id : []));
  const entries = log.entries.filter(({ id }) => !returnedIds.includes(id));
  for (const { entry, index } of removed) {
    const returned = present.get(entry.id);
    entries.splice(index, 0, returned ? mergedEntry(entry, returned) : entry);
  }
  const others = withPhotosShown(log.drafts, returnedIds);
  const restored = drafts.map((draft) =>
    mergedDraft(
      draft,
      others.find(({ id }) => id === draft.id),
    ),
  );
  return { entries, drafts: withRows(others, restored) };
}
