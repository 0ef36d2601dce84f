// One saved state, read out of one store. Nothing in this file writes.
import type { Entry, KeyValueStore } from '@/services/device/contracts';
import type { Records } from '@/services/records';
import { isIntact, parseKeys, POINTER, type Key } from './keys';
import { FORMAT, upToDate } from './migrations';
import { rowsOf, tableOf, type Head, type Piece, type Snapshot } from './snapshot';

export type ReadProblem = 'failed' | 'damaged' | 'newer';

export interface Copy {
  records: Records;
  generation: number;
  revision: number;
  /** Only if it is stored in today's format. */
  snapshot: Snapshot | null;
}

/** Null if nothing was ever saved there. */
export type Found = Copy | ReadProblem | null;

export const isCopy = (found: Found): found is Copy => found !== null && typeof found !== 'string';

export const attempt = (reading: Promise<Found>): Promise<Found> =>
  reading.catch((error: unknown) => (error instanceof SyntaxError ? 'damaged' : 'failed'));

/** A key that is not listed is damage. One that is listed but has no value is a failed read. */
export async function readListed(
  store: KeyValueStore,
  listed: Set<string>,
  keys: string[],
): Promise<Entry[]> {
  if (!keys.every((key) => listed.has(key))) throw new SyntaxError('A stored value is missing.');
  const values = keys.length ? await store.read(keys) : [];
  if (!values.every((value) => value !== null)) throw new Error('A stored value could not be read.');
  return keys.map((key, at) => [key, values[at]]);
}

async function readCopy(
  store: KeyValueStore,
  listed: Set<string>,
  { key, generation, revision }: Key,
): Promise<Found> {
  const [head] = await readListed(store, listed, [key]);
  if (!isIntact(head)) return 'damaged';
  const { format, pieces: named }: Head = JSON.parse(head[1]);
  if (format > FORMAT) return 'newer';
  const entries = await readListed(
    store,
    listed,
    named.flatMap(([, ...keys]) => keys),
  );
  if (!entries.every(isIntact)) return 'damaged';

  const rowsBySlice: Record<string, Piece['rows'][]> = {};
  const pieces = named.map(([slice, ...keys]): Piece => {
    const chunks = entries.splice(0, keys.length);
    const rows = rowsOf(JSON.parse(chunks.map(([, text]) => text).join('')));
    (rowsBySlice[slice] ??= []).push(rows);
    return { slice, rows, chunks };
  });
  const tables = Object.entries(rowsBySlice).map(([slice, runs]) => [slice, tableOf(runs.flat())]);
  const records = await upToDate(Object.fromEntries(tables), format);
  if (!records) return 'damaged';
  return {
    records,
    generation,
    revision,
    snapshot: format === FORMAT ? { generation, revision, records, pieces, head } : null,
  };
}

/** What the pointer names, and never anything older. */
export async function readCommitted(main: KeyValueStore): Promise<Found> {
  const keys = await main.keys();
  const listed = new Set(keys);
  if (!listed.has(POINTER) && parseKeys(keys).every(({ isFormatOne }) => isFormatOne)) return null;
  const pointer = JSON.parse((await readListed(main, listed, [POINTER]))[0][1]);
  if (pointer?.format > FORMAT) return 'newer';
  if (pointer?.head === null) return null;
  const [head] = parseKeys([String(pointer?.head)]);
  return head ? readCopy(main, listed, head) : 'damaged';
}

/** The latest whole state among the keys that start so. A kill may have cut a later one short. */
export async function readLatest(store: KeyValueStore, prefix = 'records2.'): Promise<Found> {
  const keys = (await store.keys()).filter((key) => key.startsWith(prefix));
  for (const head of parseKeys(keys).filter(({ name }) => name === 'head')) {
    const found = await attempt(readCopy(store, new Set(keys), head));
    if (found !== 'damaged') return found;
  }
  return keys.length ? 'damaged' : null;
}
