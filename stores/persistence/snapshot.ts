import type { Records } from '../records';
import { isRecords, SLICE_NAMES } from './format';

type Rows = Record<string, unknown>;

export interface Piece {
  /** The save that last changed it. */
  revision: number;
  rows: Rows;
}

/** The records, cut into pieces so that a save writes only those that changed. */
export interface Snapshot {
  /** Rises with every save. 0 is a fresh install, with nothing worth writing. */
  revision: number;
  records: Records;
  pieces: Map<string, Piece>;
}

export const sliceOf = (pieceName: string): string => pieceName.split('-')[0];

/** By the first character of each key, which spreads uuids over 16 pieces. */
function cut(slice: string, rows: object): Map<string, Rows> {
  const pieces = new Map<string, Rows>();
  for (const [key, row] of Object.entries(rows)) {
    const name = `${slice}-${key.charCodeAt(0)}`;
    const piece = pieces.get(name) ?? {};
    piece[key] = row;
    pieces.set(name, piece);
  }
  return pieces;
}

const sameRows = (a: Rows, b: Rows): boolean =>
  Object.keys(a).length === Object.keys(b).length && Object.keys(a).every((key) => a[key] === b[key]);

export function nextSnapshot(previous: Snapshot | null, records: Records): Snapshot {
  if (previous?.records === records) return previous;
  const revision = Math.max(Date.now(), (previous?.revision ?? 0) + 1);
  const pieces = new Map<string, Piece>();
  for (const [slice, rows] of Object.entries(records)) {
    for (const [name, pieceRows] of cut(slice, rows)) {
      const known = previous?.pieces.get(name);
      pieces.set(name, known && sameRows(known.rows, pieceRows) ? known : { revision, rows: pieceRows });
    }
  }
  return { revision, records, pieces };
}

export const freshSnapshot = (records: Records): Snapshot => ({
  ...nextSnapshot(null, records),
  revision: 0,
});

/** Null if the pieces do not add up to the records' shape. */
export function joinPieces(revision: number, pieces: Map<string, Piece>): Snapshot | null {
  const records: Record<string, Rows> = Object.fromEntries(SLICE_NAMES.map((slice) => [slice, {}]));
  for (const [name, { rows }] of pieces) {
    if (!SLICE_NAMES.includes(sliceOf(name)) || rows?.constructor !== Object) return null;
    Object.assign(records[sliceOf(name)], rows);
  }
  return isRecords(records) ? { revision, records, pieces } : null;
}
