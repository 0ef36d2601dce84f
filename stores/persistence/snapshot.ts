// The records cut into small pieces, so that a save encodes, checks and writes only those that changed.
import { safeParse } from 'valibot';
import type { Entry } from '@/services/device/contracts';
import { RECORDS, type Records } from '@/services/records';
import { prefixOf, sealed } from './keys';
import { FORMAT } from './migrations';

export type Slice = keyof Records;
type Table = Record<string, unknown>;

/** A table's value; or, where that is a list, one item of it. */
type Row = [key: string, value: unknown, isItem: boolean];

export interface Piece {
  slice: Slice;
  rows: Row[];
  chunks: Entry[];
}

export interface Snapshot {
  generation: number;
  revision: number;
  records: Records;
  pieces: Piece[];
  /** Lists the pieces. */
  head: Entry;
}

export interface Head {
  format: number;
  pieces: [slice: Slice, ...chunkKeys: string[]][];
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
const CHUNK_CHARS = 250_000;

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

/** The ids decide where a run ends, so adding or removing a row leaves the other runs as they were. */
function runsOf(rows: Row[]): Row[][] {
  const runs: Row[][] = [[]];
  for (const row of rows) {
    const length = runs[runs.length - 1].push(row);
    const id = (row[1] as { id?: string } | null)?.id;
    if (id && (parseInt(id.slice(0, 2), 16) % USUAL_ROWS === 0 || length >= 2 * USUAL_ROWS)) runs.push([]);
  }
  return runs;
}

function chunksOf(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length; start += chunks[chunks.length - 1].length) {
    // Half an emoji would not survive being stored as UTF-8.
    const splitsEmoji = (text.codePointAt(start + CHUNK_CHARS - 1) ?? 0) > 0xffff;
    chunks.push(text.slice(start, start + CHUNK_CHARS + Number(splitsEmoji)));
  }
  return chunks;
}

const sameRows = (a: Row[], b: Row[]): boolean =>
  a.length === b.length && a.every(([key, value], at) => value === b[at][1] && key === b[at][0]);

/** Throws InvalidRecordError rather than hold anything that could not be read back. */
export function nextSnapshot(previous: Snapshot | null, records: Records, generation: number): Snapshot {
  if (previous?.records === records) return previous;
  const revision = Math.max(Date.now(), (previous?.revision ?? 0) + 1);
  const stem = prefixOf(generation) + revision;
  let serial = 0;
  const encode = (slice: Slice, rows: Row[]): Piece => {
    const table = tableOf(rows);
    const { issues } = safeParse(RECORDS.entries[slice], table);
    if (issues) throw new InvalidRecordError(slice, String(issues[0].path?.[0].key));
    const chunks = chunksOf(JSON.stringify(table)).map((chunk) => sealed(`${stem}.${serial++}`, chunk));
    return { slice, rows, chunks };
  };

  const pieces = (Object.keys(RECORDS.entries) as Slice[]).flatMap((slice) => {
    const before = previous?.pieces.filter((piece) => piece.slice === slice) ?? [];
    if (previous?.records[slice] === records[slice]) return before;
    const byFirstRow = new Map(before.map((piece) => [piece.rows[0]?.[1], piece]));
    return runsOf(rowsOf(records[slice])).map((rows) => {
      const known = byFirstRow.get(rows[0]?.[1]);
      return known && sameRows(known.rows, rows) ? known : encode(slice, rows);
    });
  });
  const head: Head = {
    format: FORMAT,
    pieces: pieces.map(({ slice, chunks }) => [slice, ...chunks.map(([key]) => key)]),
  };
  return { generation, revision, records, pieces, head: sealed(`${stem}.head`, JSON.stringify(head)) };
}

/** The head comes last, so that it never names a piece that is not there yet. */
export const entriesOf = ({ pieces, head }: Snapshot): Entry[] => [
  ...pieces.flatMap(({ chunks }) => chunks),
  head,
];
