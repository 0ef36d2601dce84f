// Between an entry, its form's values, and the edits that a draft keeps.
import { atClock, clockOf, dayOf, onDay } from '../dates';
import type { EntryEdits, LogEntry } from '../records';

/** As the form holds them, or as it hands them over once they are checked. */
export type EntryFields = Pick<LogEntry, 'stage' | 'at'> &
  Required<Pick<EntryEdits, 'text' | 'measuredApogeeM'>>;

export function fieldsOf(entry: LogEntry, { day, clock, ...edited }: EntryEdits = {}): EntryFields {
  const at = day ? onDay(entry.at, day) : entry.at;
  return {
    text: entry.text ?? '',
    stage: entry.stage,
    at: clock ? atClock(at, clock) : at,
    measuredApogeeM: entry.kind === 'note' ? (entry.flight?.measuredApogeeM ?? null) : null,
    ...edited,
  };
}

const asEdits = ({ at, ...others }: EntryFields): EntryEdits => ({
  ...others,
  day: dayOf(at),
  clock: clockOf(at),
});

/** The fields that differ from the entry's. */
export function editsTo(entry: LogEntry, fields: EntryFields): EntryEdits {
  const saved: Record<string, unknown> = asEdits(fieldsOf(entry));
  return Object.fromEntries(Object.entries(asEdits(fields)).filter(([name, value]) => value !== saved[name]));
}

export function withEdits(entry: LogEntry, edits: EntryEdits): LogEntry {
  const { text, measuredApogeeM, ...fields } = fieldsOf(entry, edits);
  const edited = { ...entry, ...fields, text: text.trim() || null };
  return edited.kind === 'note' && edited.flight && typeof measuredApogeeM !== 'string'
    ? { ...edited, flight: { ...edited.flight, measuredApogeeM } }
    : edited;
}
