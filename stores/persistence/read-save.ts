// Reads one save, or as much of it as is intact. Nothing in this file writes.
import type { Entry, KeyValueStore } from '@/services/device/contracts';
import type { ReadProblem } from '../session';
import { headsOf, isIntact, parseKeys, type Key } from './keys';
import { withDefaults, withLosses, type ReadPiece } from './losses';
import { FORMAT, upToDate } from './migrations';
import { rowsOf, tableOf, type Head, type Piece, type Row, type Save } from './pieces';

export type ReadSave = Save & { isWhole: boolean };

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
): Promise<{ values: Map<string, string>; areAllInFirst: boolean }> {
  const values = new Map<string, string>();
  let areAllInFirst = true;
  for (const store of stores) {
    const listed = new Set(await store.keys());
    const wanted = [...new Set(keys)].filter((key) => listed.has(key) && !values.has(key));
    for (const [key, value] of await readListed(store, wanted))
      if (isIntact(key, value)) values.set(key, value);
    if (keys.every((key) => values.has(key))) break;
    areAllInFirst = false;
  }
  return { values, areAllInFirst };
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

/** Reads the save that wrote `wanted`. `keys` are those that the stores list. */
export async function readSave(
  stores: Readable[],
  keys: Key[],
  wanted: Key,
): Promise<ReadSave | 'damaged' | 'newer'> {
  const intactHeads = await readIntact(
    stores,
    headsOf(wanted, keys).map(({ key }) => key),
  );
  const heads = [...intactHeads.values];
  if (heads.length === 0) return 'damaged';
  const head: Head = JSON.parse(heads[0][1]);
  if (head.format > FORMAT) return 'newer';

  const { values, areAllInFirst } = await readIntact(
    stores,
    head.pieces.flatMap(([, ...named]) => named),
  );
  const pieces = head.pieces.map(([slice, ...named]) => {
    const entries = named.map((key): Entry => [key, values.get(key) ?? '']);
    const table =
      named.every((key) => values.has(key)) && parseObject(entries.map(([, text]) => text).join(''));
    return { slice, rows: table ? rowsOf(table) : null, entries };
  });
  const records = await upToDate(withDefaults(tablesOf(pieces), pieces), head.format);
  if (!records) return 'damaged';

  const isWhole = pieces.every(({ rows }) => rows);
  const isStoredAsRead =
    isWhole && head.format === FORMAT && areAllInFirst && intactHeads.areAllInFirst && heads.length === 2;
  return {
    generation: wanted.generation,
    revision: wanted.revision,
    isWhole,
    records: isWhole ? records : withLosses(records, pieces),
    pieces: isStoredAsRead ? (pieces as Piece[]) : [],
    heads: isStoredAsRead ? heads : [],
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
