// A note's text and its photos are one draft. Nothing that is saved changes until the draft is.
import type { Draft, LogEntry, NoteEntry, PhotoEntry } from '../records';
import { editsTo, fieldsOf, FLIGHT_FIELDS, withEdits } from './entry-edits';
import { entryIn, idsOf, isPhoto, photosWhere, withRows, type Log } from './log';

export const blankNote = (fields: Pick<NoteEntry, 'id' | 'rocketId' | 'stage' | 'at'>): NoteEntry => ({
  ...fields,
  kind: 'note',
  text: null,
  photoUri: null,
  flight: null,
});

const NO_CHANGES = { newNote: null, edits: {}, attached: [], detached: [], imported: [] };

/** An empty one, if the entry has none. */
export const draftOf = ({ drafts }: Log, id: string): Draft =>
  drafts.find((draft) => draft.id === id) ?? { id, ...NO_CHANGES };

/** The photos that the note would hold if it were saved now. */
export const photosOfDraft = (
  entries: readonly LogEntry[],
  { id, attached, detached }: Draft,
): PhotoEntry[] =>
  photosWhere(entries, (photo) =>
    photo.noteId === id ? !detached.includes(photo.id) : attached.includes(photo.id),
  );

export const isInAnotherNote = (entries: readonly LogEntry[], photo: PhotoEntry, noteId: string): boolean =>
  photo.noteId !== noteId && entryIn(entries, photo.noteId) !== undefined;

/** It came in for a draft, and no note has been saved with it yet. */
export const isDraftOnly = (photo: PhotoEntry, importedIds: readonly string[]): boolean =>
  photo.noteId === null && importedIds.includes(photo.id);

/** What the log shows: no photo that only a draft has, and no note that has lost the photos that were all it had. */
export function shownEntriesOf(entries: readonly LogEntry[], importedIds: readonly string[]): LogEntry[] {
  const holderIds = new Set(entries.map((entry) => isPhoto(entry) && entry.noteId));
  return entries.filter((entry) =>
    isPhoto(entry)
      ? !isDraftOnly(entry, importedIds)
      : entry.text !== null || entry.flight !== null || holderIds.has(entry.id),
  );
}

/** The photos that may be deleted along with these notes: none that was only borrowed, or that another draft wants. */
export function ownPhotosOf(log: Log, noteIds: ReadonlySet<string>): PhotoEntry[] {
  const own = log.drafts.filter(({ id }) => noteIds.has(id));
  const importedIds = own.flatMap(({ imported }) => imported);
  const sparedIds = log.drafts.flatMap((draft) => (own.includes(draft) ? draft.detached : draft.attached));
  return photosWhere(
    log.entries,
    (photo) =>
      (noteIds.has(photo.noteId ?? '') || isDraftOnly(photo, importedIds)) && !sparedIds.includes(photo.id),
  );
}

/** Whether dropping the draft would lose anything. A new note's stage and date are nothing by themselves, and nor is an untouched flight. */
export function hasChanges(entries: readonly LogEntry[], draft: Draft): boolean {
  const { id, edits, attached, detached } = draft;
  const entry = entryIn(entries, id);
  const isEdited = entry
    ? Object.keys(editsTo(entry, fieldsOf(entry, edits))).length > 0
    : Boolean(edits.text?.trim()) || FLIGHT_FIELDS.some((name) => name in edits);
  return (
    isEdited ||
    photosWhere(entries, (photo) => (photo.noteId === id ? detached : attached).includes(photo.id)).length > 0
  );
}

/** Other drafts that have come to nothing are cleared away meanwhile. */
export const withDraft = ({ entries, drafts }: Log, draft: Draft): Log => ({
  entries,
  drafts: withRows(drafts, [draft]).filter(
    (each) => (each === draft && draft.newNote !== null) || hasChanges(entries, each),
  ),
});

export const withoutDraft = ({ entries, drafts }: Log, id: string): Log => ({
  entries,
  drafts: drafts.filter((draft) => draft.id !== id),
});

/** Makes these, and no others, the draft's photos. One that came in for it and is left out stays in the log. */
export function withPhotosChosen(entries: readonly LogEntry[], draft: Draft, photoIds: string[]): Draft {
  const heldIds = idsOf(photosWhere(entries, ({ noteId }) => noteId === draft.id));
  return {
    ...draft,
    attached: photoIds.filter((id) => !heldIds.includes(id)),
    detached: heldIds.filter((id) => !photoIds.includes(id)),
    imported: draft.imported.filter((id) => photoIds.includes(id)),
  };
}

export function withDraftSaved(log: Log, draft: Draft): Log {
  const { id, newNote, edits, detached } = draft;
  const before = entryIn(log.entries, id) ?? newNote;
  if (!before) return log;
  const entry = withEdits(before, edits);
  // A note's photos follow its stage. One that joins a note with no stage keeps its own.
  const stageOf = (photo: PhotoEntry): PhotoEntry['stage'] => {
    if (photo.noteId !== id) return entry.stage ?? photo.stage;
    return entry.stage === before.stage ? photo.stage : entry.stage;
  };
  const held = photosOfDraft(log.entries, draft).map((photo) => ({
    ...photo,
    noteId: id,
    stage: stageOf(photo),
  }));
  const released = photosWhere(
    log.entries,
    (photo) => photo.noteId === id && detached.includes(photo.id),
  ).map((photo) => ({ ...photo, noteId: null }));
  const heldIds = idsOf(held);
  return {
    entries: withRows(log.entries, [entry, ...held, ...released]),
    // Once a photo has been saved in any note, it is no longer another draft's to delete.
    drafts: withPhotosShown(withoutDraft(log, id).drafts, heldIds),
  };
}

/** These photos now belong to the log, even if they came in for a draft. */
export const withPhotosShown = (drafts: readonly Draft[], photoIds: readonly string[]): Draft[] =>
  drafts.map((draft) => ({ ...draft, imported: draft.imported.filter((id) => !photoIds.includes(id)) }));
