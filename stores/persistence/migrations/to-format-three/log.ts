// In format 2 a note had a photo's fields too, a draft held every field, and a photo joined a note before it was saved.
import { mapTable, type Old } from '../old-records';

const noteOf = ({ photoSize, noteId, fingerprint, ...note }: Old): Old => ({ ...note, flight: null });

const isUnsavedNote = ({ id }: Old, entries: Old[]): boolean => !entries.some((entry) => entry.id === id);

const fieldsOf = ({ text, stage, at }: Old): Old => ({
  text: text ?? '',
  stage,
  day: at.slice(0, 10),
  clock: at.slice(11, 16),
});

function draftOf(draft: Old, rocketId: string, entries: Old[]): Old {
  const { id, text, stage, at } = draft;
  const blank = { id, newNote: null, attached: [], detached: [], imported: [] };
  const entry = entries.find((each) => each.id === id);
  if (entry) {
    const edited = Object.entries(fieldsOf(draft)).filter(([name, value]) => value !== fieldsOf(entry)[name]);
    return { ...blank, edits: Object.fromEntries(edited) };
  }
  return {
    ...blank,
    newNote: noteOf({ id, rocketId, kind: 'note', text: null, photoUri: null, stage, at }),
    edits: { text },
    // Nothing says which were taken for it, so all stay on show in the log, as they were.
    attached: entries.filter(({ noteId }) => noteId === id).map((photo) => photo.id),
  };
}

function entriesOf(entries: Old[], drafts: Old[]): Old[] {
  const unsavedIds = drafts.filter((draft) => isUnsavedNote(draft, entries)).map(({ id }) => id);
  return entries.map((entry) => {
    if (entry.kind === 'note') return noteOf(entry);
    return unsavedIds.includes(entry.noteId) ? { ...entry, noteId: null } : entry;
  });
}

export const logTablesOf = ({ log, drafts }: Old): Old => ({
  log: mapTable(log, (entries, rocketId) => entriesOf(entries as Old[], drafts[rocketId] ?? [])),
  drafts: mapTable(drafts, (ofRocket, rocketId) =>
    ofRocket.map((draft: Old) => draftOf(draft, rocketId, log[rocketId] ?? [])),
  ),
});
