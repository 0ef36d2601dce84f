// Reads one save, or as much of it as is intact. Nothing in this file writes.
import type { Entry, KeyValueStore } from '@/services/device/contracts';
import type { Reading } from '@/services/records';
import type { ReadProblem } from '../session';
import { dateOf, headsOf, isIntact, parseKeys, type Key, type SaveId } from './keys';
import { withDefaults, withLosses, type ReadPiece } from './losses';
import { FORMAT, upToDate } from './migrations';
import { rowsOf, tableOf, type Head, type Piece, type Row, type Save } from './pieces';

export type ReadSave = Save & Reading & { isWhole: boolean };

/** Null if nothing was ever saved there. */
export type ReadResult = ReadSave | ReadProblem | null;

export interface Opening {
  save: ReadSave | null;
  /** A later save may have been lost, so the user must be told this one's date. */
  mayBeOld: boolean;
  /** Why the app must ask before it goes on. */
  problem: ReadProblem | null;
  /** Where to save from now on. A new generation sets aside all that is stored. */
  generation: number;
  hasPointer: boolean;
}

export type Readable = Pick<KeyValueStore, 'keys' | 'read'>;

export const isSave = (result: ReadResult): result is ReadSave =>
  result !== null && typeof result !== 'string';

export const isWholeSave = (result: ReadResult): boolean => isSave(result) && result.isWhole;

export const orFailed = (reading: Promise<ReadResult>): Promise<ReadResult> => reading.catch(() => 'failed');

/** Shows whatever the store fails to read as damaged, so that the rest can still be used. */
export const skippingFailures = (store: Readable): Readable => ({
  keys: () => store.keys().catch(() => []),
  async read(keys) {
    const values: string[] = [];
    for (const key of keys) values.push((await store.read([key]).catch(() => []))[0] ?? '');
    return values;
  },
});

/** For keys that the store has listed, so a missing value is a failed read. */
export async function readListed(store: Readable, keys: string[]): Promise<Entry[]> {
  const values = keys.length ? await store.read(keys) : [];
  if (!values.every((value) => value !== null)) throw new Error('A stored value could not be read.');
  return keys.map((key, at) => [key, values[at]]);
}

/** Null unless the text is the JSON of an object. */
export function parseObject(text: string): Record<string, unknown> | null {
  try {
    const value = JSON.parse(text);
    return value?.constructor === Object ? value : null;
  } catch {
    return null;
  }
}

/** Takes each value from the first store that has it intact. */
async function readIntact(
  stores: Readable[],
  keys: string[],
): Promise<{ values: Map<string, string>; inFirst: Entry[] }> {
  const values = new Map<string, string>();
  let inFirst: Entry[] = [];
  for (const store of stores) {
    const listed = new Set(await store.keys());
    const wanted = [...new Set(keys)].filter((key) => listed.has(key) && !values.has(key));
    for (const [key, value] of await readListed(store, wanted))
      if (isIntact(key, value)) values.set(key, value);
    if (store === stores[0]) inFirst = [...values];
    if (keys.every((key) => values.has(key))) break;
  }
  return { values, inFirst };
}

function tablesOf(pieces: ReadPiece[]): Record<string, object> {
  const rowsBySlice: Record<string, Row[][]> = {};
  for (const { slice, rows } of pieces) (rowsBySlice[slice] ??= []).push(rows ?? []);
  return Object.fromEntries(
    Object.entries(rowsBySlice).map(([slice, rows]) => [slice, tableOf(rows.flat())]),
  );
}

export const keysIn = async (stores: Readable[]): Promise<Key[]> =>
  parseKeys([...new Set((await Promise.all(stores.map((store) => store.keys()))).flat())]);

/** `keys` are those that the stores list. `leftOut` are pieces to treat as lost. */
export async function readSave(
  stores: Readable[],
  keys: Key[],
  wanted: SaveId,
  leftOut: number[] = [],
): Promise<ReadSave | 'damaged' | 'newer'> {
  const intactHeads = await readIntact(
    stores,
    headsOf(wanted, keys).map(({ key }) => key),
  );
  const heads = [...intactHeads.values];
  const head = parseObject(heads[0]?.[1] ?? '') as Head | null;
  if (!head) return 'damaged';
  if (head.format > FORMAT) return 'newer';

  const { values, inFirst } = await readIntact(
    stores,
    head.pieces.flatMap(([, ...named]) => named),
  );
  const pieces = head.pieces.map(([slice, ...named], at) => {
    const entries = named.map((key): Entry => [key, values.get(key) ?? '']);
    const table =
      !leftOut.includes(at) &&
      named.every((key) => values.has(key)) &&
      parseObject(entries.map(([, text]) => text).join(''));
    return { slice, rows: table ? rowsOf(table) : null, entries };
  });
  const records = await upToDate(withDefaults(tablesOf(pieces), pieces), head.format);
  if (!records) return 'damaged';

  const lostPieces = pieces.flatMap(({ rows }, at) => (rows ? [] : at));
  const isWhole = lostPieces.length === 0;
  const isStoredAsRead =
    isWhole && head.format === FORMAT && inFirst.length === values.size && intactHeads.inFirst.length === 2;
  return {
    generation: wanted.generation,
    revision: wanted.revision,
    isWhole,
    lostPieces,
    records: isWhole ? records : withLosses(records, pieces, dateOf(wanted.revision)),
    pieces: isStoredAsRead ? (pieces as Piece[]) : [],
    heads: isStoredAsRead ? heads : [],
    spare: isStoredAsRead ? [] : inFirst,
  };
}

/** The latest save that has an intact head, in one generation or in any. A kill may have cut a later one short. */
export async function readLatestSave(stores: Readable[], generation?: number): Promise<ReadResult> {
  const keys = (await keysIn(stores)).filter(
    (key) => generation === undefined || key.generation === generation,
  );
  for (const head of keys.filter(({ name }) => name === 'head')) {
    const result = await readSave(stores, keys, head);
    if (result !== 'damaged') return result;
  }
  return keys.length ? 'damaged' : null;
}
