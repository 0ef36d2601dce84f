export const NONE: readonly never[] = Object.freeze([]);

/** Replaces the row that has this one's id, or adds it. */
export function upsert<T extends { id: string }>(rows: T[], row: T): void {
  const at = rows.findIndex(({ id }) => id === row.id);
  rows[at < 0 ? rows.length : at] = row;
}

/** Whether applying the changes would leave every value as it is. */
export const changesNothing = <T extends object>(record: T, changes: Partial<T>): boolean =>
  JSON.stringify({ ...record, ...changes }) === JSON.stringify(record);
