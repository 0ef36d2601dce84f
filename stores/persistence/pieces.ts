// The records cut into small pieces, so that a save encodes, checks and writes only those that changed.
import { safeParse } from 'valibot';
import type { Entry } from '@/services/device/contracts';
import { RECORDS, type Records } from '@/services/records';
import { POINTER, prefixOf, withChecksum } from './keys';
import { FORMAT } from './migrations';

export type Slice = keyof Records;
type Table = Record<string, unknown>;

/** One value of a table, or one item if that value is a list. */
export type Row = [key: string, value: unknown, isItem: boolean];

export interface Piece {
  slice: Slice;
  rows: Row[];
  /** Its JSON, under one key unless it is very long. */
  entries: Entry[];
}

export interface Save {
  generation: number;
  revision: number;
  records: Records;
  /** This and `heads` are empty if the records are not stored as they stand, such as after a migration. */
  pieces: Piece[];
  /** The head is stored twice, because losing it would cost every piece. */
  heads: Entry[];
  /** Values that are stored already. Where the next save would write the same again, it names these instead. */
  spare?: Entry[];
}

export interface Head {
  format: number;
  pieces: [slice: string, ...keys: string[]][];
}

export class InvalidRecordError extends Error {
  constructor(
    readonly slice: Slice,
    readonly key: string,
  ) {
    super(`${slice}.${key} cannot be stored.`);
  }
}

const USUAL_ROWS = 64;
// At most 3 bytes a character, which stays well under the 2 MB that Android can read back.
const MAX_VALUE_CHARS = 250_000;

export function rowsOf(table: object): Row[] {
  const rows: Row[] = [];
  for (const [key, value] of Object.entries(table)) {
    if (Array.isArray(value) && value.length > 0) for (const item of value) rows.push([key, item, true]);
    else rows.push([key, value, false]);
  }
  return rows;
}

export function tableOf(rows: Row[]): Table {
  const table: Table = {};
  for (const [key, value, isItem] of rows) {
    if (isItem) ((table[key] ??= []) as unknown[]).push(value);
    else table[key] = value;
  }
  return table;
}

/** The ids decide where a piece ends, so adding or removing a row leaves the other pieces as they were. */
function cutIntoPieces(rows: Row[]): Row[][] {
  const pieces: Row[][] = [[]];
  for (const row of rows) {
    const length = pieces[pieces.length - 1].push(row);
    const id = (row[1] as { id?: string } | null)?.id;
    if (id && (parseInt(id.slice(0, 2), 16) % USUAL_ROWS === 0 || length >= 2 * USUAL_ROWS)) pieces.push([]);
  }
  return pieces;
}

function cutToLength(text: string): string[] {
  const values: string[] = [];
  for (let start = 0; start < text.length; start += values[values.length - 1].length) {
    // Half an emoji would not survive being stored as UTF-8.
    const splitsEmoji = (text.codePointAt(start + MAX_VALUE_CHARS - 1) ?? 0) > 0xffff;
    values.push(text.slice(start, start + MAX_VALUE_CHARS + Number(splitsEmoji)));
  }
  return values;
}

const sameRows = (a: Row[], b: Row[]): boolean =>
  a.length === b.length && a.every(([key, value], at) => value === b[at][1] && key === b[at][0]);

/** Reuses the unchanged pieces of `previous`. Throws InvalidRecordError for a record that could not be read back. */
export function nextSave(previous: Save | null, records: Records, generation: number): Save {
  const reusable = previous?.generation === generation && previous.pieces.length > 0 ? previous : null;
  if (reusable?.records === records) return reusable;
  const revision = Math.max(Date.now(), (previous?.revision ?? 0) + 1);
  const prefix = prefixOf(generation) + revision;
  const spare = previous?.generation === generation ? previous.spare : undefined;
  const spareByText = new Map(spare?.map((entry) => [entry[1], entry]));
  let serial = 0;
  const encode = (slice: Slice, rows: Row[]): Piece => {
    const table = tableOf(rows);
    const { issues } = safeParse(RECORDS.entries[slice], table);
    if (issues) throw new InvalidRecordError(slice, String(issues[0].path?.[0].key));
    const entries = cutToLength(JSON.stringify(table)).map(
      (text) => spareByText.get(text) ?? withChecksum(`${prefix}.${serial++}`, text),
    );
    return { slice, rows, entries };
  };

  const pieces = (Object.keys(RECORDS.entries) as Slice[]).flatMap((slice) => {
    const before = reusable?.pieces.filter((piece) => piece.slice === slice) ?? [];
    if (reusable?.records[slice] === records[slice]) return before;
    const byFirstRow = new Map(before.map((piece) => [piece.rows[0]?.[1], piece]));
    return cutIntoPieces(rowsOf(records[slice])).map((rows) => {
      const known = byFirstRow.get(rows[0]?.[1]);
      return known && sameRows(known.rows, rows) ? known : encode(slice, rows);
    });
  });
  const head = JSON.stringify({
    format: FORMAT,
    pieces: pieces.map(({ slice, entries }) => [slice, ...entries.map(([key]) => key)]),
  } satisfies Head);
  const heads = ['head', 'head.again'].map((name) => withChecksum(`${prefix}.${name}`, head));
  return { generation, revision, records, pieces, heads };
}

/** The heads come last, so that they never name a piece that is not written yet. */
export const entriesOf = ({ pieces, heads }: Save): Entry[] => [
  ...pieces.flatMap(({ entries }) => entries),
  ...heads,
];

export const pointerTo = (save: Save | null): Entry => [
  POINTER,
  JSON.stringify({ format: FORMAT, head: save && save.heads[0][0] }),
];
