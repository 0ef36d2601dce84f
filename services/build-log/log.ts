import type { LoggedWeighIn } from '../masses/logged-weigh-ins';
import type { Draft, LogEntry, PhotoEntry } from '../records';

/** One rocket's build log. Every edit is a function from one `Log` to the next. */
export interface Log {
  /** In the order that they were added in. */
  entries: readonly LogEntry[];
  drafts: readonly Draft[];
}

/** What the timeline shows. */
export type LogItem = LogEntry | LoggedWeighIn;

export const isPhoto = (item: { kind: string }): item is PhotoEntry => item.kind === 'photo';

export const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

export const photoUrisOf = (entries: readonly LogEntry[]): string[] =>
  entries.flatMap((entry) => entry.photoUri ?? []);

export const entryIn = (entries: readonly LogEntry[], entryId: string | null): LogEntry | undefined =>
  entryId === null ? undefined : entries.find(({ id }) => id === entryId);

export const photosWhere = (
  entries: readonly LogEntry[],
  isWanted: (photo: PhotoEntry) => boolean,
): PhotoEntry[] => entries.filter((entry): entry is PhotoEntry => isPhoto(entry) && isWanted(entry));

/** Each replaces the row that has its id, or is added at the end. */
export function withRows<Row extends { id: string }>(rows: readonly Row[], saved: readonly Row[]): Row[] {
  const unplaced = new Map(saved.map((row) => [row.id, row]));
  const replaced = rows.map((row) => {
    const edited = unplaced.get(row.id);
    return edited && unplaced.delete(row.id) ? edited : row;
  });
  return [...replaced, ...unplaced.values()];
}
