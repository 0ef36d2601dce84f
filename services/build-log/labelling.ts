import { onDay } from '../dates';
import type { LogEntry, Stage } from '../records';
import { isPhoto, withRows, type Log } from './log';

/** What is left out stays as it is. Only photos take the caption, and a new day keeps each entry's time of day. */
export interface Label {
  stage?: Stage | null;
  caption?: string;
  day?: string;
}

/** What a label changed, which is all that undoing it needs. */
export interface Labelling {
  kind: 'labelling';
  changes: { before: LogEntry; after: LogEntry }[];
}

const LABELLED_FIELDS = ['stage', 'text', 'at'] as const;

export function labellingOf(log: Log, ids: ReadonlySet<string>, { stage, caption, day }: Label): Labelling {
  const changes = log.entries.flatMap((before) => {
    const isChosen = ids.has(before.id);
    // A note's photos follow its stage.
    if (!isChosen && !(isPhoto(before) && ids.has(before.noteId ?? ''))) return [];
    const after = {
      ...before,
      stage: stage === undefined ? before.stage : stage,
      text: isChosen && caption && isPhoto(before) ? caption : before.text,
      at: isChosen && day ? onDay(before.at, day) : before.at,
    };
    return LABELLED_FIELDS.some((field) => after[field] !== before[field]) ? { before, after } : [];
  });
  return { kind: 'labelling', changes };
}

export const withLabelling = ({ entries, drafts }: Log, { changes }: Labelling): Log => ({
  entries: withRows(
    entries,
    changes.map(({ after }) => after),
  ),
  drafts,
});

/** A field that has been changed again since stays as it is. */
export function withLabellingUndone({ entries, drafts }: Log, { changes }: Labelling): Log {
  const changesById = new Map(changes.map((change) => [change.before.id, change]));
  const undone = (entry: LogEntry): LogEntry => {
    const change = changesById.get(entry.id);
    if (!change) return entry;
    const fields = LABELLED_FIELDS.filter((field) => entry[field] === change.after[field]);
    return { ...entry, ...Object.fromEntries(fields.map((field) => [field, change.before[field]])) };
  };
  return { entries: entries.map(undone), drafts };
}
