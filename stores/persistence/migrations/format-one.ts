// Imports what release 1.0 stored, by translating its keys into today's. docs/data.md gives the old layout.
// It kept two equal copies in two stores, and either could be ahead.
import type { Entry, KeyValueStore, RecordStores } from '@/services/device/contracts';
import { generationAfter, parseKeys, POINTER, prefixOf, withChecksum, type Key } from '../keys';
import type { Head } from '../pieces';
import {
  isSave,
  isWholeSave,
  parseObject,
  readLatestSave,
  readListed,
  type Opening,
  type ReadResult,
} from '../read-save';

// prettier-ignore
const SLICES = ['rockets', 'components', 'weighIns', 'log', 'drafts', 'motors', 'parts', 'templates', 'runs', 'settings', 'housekeeping'];

/** One generation in one store. */
interface Copy {
  store: KeyValueStore;
  /** Latest first. */
  keys: Key[];
  generation: number;
  revision: number;
  /** The same data under today's keys. */
  entries: Entry[];
  result: ReadResult;
}

/** The keys of each generation in the store, the latest generation first. */
async function generationsIn(store: KeyValueStore): Promise<Key[][]> {
  const listed = (await store.keys()).filter((key) => key !== POINTER);
  const keys = parseKeys(listed, /^records\.(\d+)\.(\d+)\.(.+)/);
  const generations = new Set(keys.map(({ generation }) => generation));
  return [...generations].map((generation) => keys.filter((key) => key.generation === generation));
}

const isIndex = ({ name }: Key): boolean => name === 'index';

/** Every value is carried over as it is, damaged or not, and the latest index becomes a head. */
function translate(keys: Key[], values: Entry[]): Entry[] {
  // A negative generation is never taken for the one in use.
  const prefix = prefixOf(-1 - keys[0].generation);
  const translated = new Map(
    keys.map(({ revision, name }, at) => {
      const place = `${revision}.${name}`;
      return [place, withChecksum(prefix + place, values[at][1])];
    }),
  );
  const indexKey = keys.find(isIndex);
  const index = indexKey && parseObject(values[keys.indexOf(indexKey)][1]);
  if (!indexKey || index?.revision !== indexKey.revision || !index.pieces) return [...translated.values()];

  const listed = Object.entries(index.pieces as Record<string, { revision: number; chunks: number } | null>);
  const pieces = listed.map(([name, piece]): Head['pieces'][number] => [
    name.split('-')[0],
    ...Array.from(
      { length: Math.min(piece?.chunks ?? 0, keys.length) },
      (_, chunk) => translated.get(`${piece?.revision}.${name}.${chunk}`)?.[0] ?? 'missing',
    ),
  ]);
  // An index leaves out the slices that have no rows, and a head does not.
  const empty = withChecksum(`${prefix}${indexKey.revision}.empty`, '{}');
  const head: Head = {
    format: Number(index.format),
    pieces: [...SLICES.map((slice): [string, string] => [slice, empty[0]]), ...pieces],
  };
  return [
    ...translated.values(),
    empty,
    withChecksum(`${prefix}${indexKey.revision}.head`, JSON.stringify(head)),
  ];
}

async function readCopy(store: KeyValueStore, keys: Key[]): Promise<Copy> {
  const copy = { store, keys, generation: keys[0].generation, revision: keys[0].revision, entries: [] };
  // A `.part` file is a write that never finished.
  const written = keys.filter(({ name }) => !name.endsWith('.part'));
  // Revision 0 is the index that marked an empty start.
  if (written.length === 0 || written.find(isIndex)?.revision === 0) return { ...copy, result: null };
  const values = await readListed(
    store,
    written.map(({ key }) => key),
  ).catch(() => null);
  if (!values) return { ...copy, result: 'failed' };

  const translated = new Map(translate(written, values));
  const result = await readLatestSave([
    {
      keys: async () => [...translated.keys()],
      read: async (wanted) => wanted.map((key) => translated.get(key) ?? null),
    },
  ]);
  return { ...copy, entries: [...translated], result };
}

/** Opens the later of the two copies, or the one that is whole. It writes nothing. */
export async function readFormatOne(stores: KeyValueStore[]): Promise<Opening> {
  const copies = await Promise.all(
    stores.map((store) =>
      generationsIn(store).then(
        async ([keys]) => (keys ? readCopy(store, keys) : { result: null, generation: 0, revision: 0 }),
        () => ({ result: 'failed' as const, generation: 0, revision: Infinity }),
      ),
    ),
  );
  const results = copies.map(({ result }) => result);
  const [save = null] = results
    .filter(isSave)
    .sort((a, b) => Number(b.isWhole) - Number(a.isWhole) || b.revision - a.revision);
  const mayHoldMore = copies
    .filter(({ result }) => result !== null && result !== save && !isWholeSave(result))
    .filter(({ revision }) => !save?.isWhole || revision > save.revision)
    .map(({ result }) => result);
  const problem =
    (['newer', 'failed'] as const).find((each) => mayHoldMore.includes(each)) ??
    (!save && results.includes('damaged') ? 'damaged' : null);

  const latest = Math.max(...copies.map(({ generation }) => generation));
  return {
    save: problem === 'newer' ? null : save,
    // With the first copy gone, there is no telling whether the second had kept up.
    mayBeOld: (mayHoldMore.length > 0 && isWholeSave(save)) || results[0] === null,
    problem,
    // Carrying on under the old number is what marks that generation as imported.
    generation: mayHoldMore.length > 0 || save?.isWhole === false ? generationAfter(latest) : latest,
    hasPointer: false,
  };
}

/**
 * Removes the old keys, having first moved any that were not imported to a generation that is set aside.
 * It runs at every launch, since a kill can stop it, or undo a browser's removals.
 */
export async function finishFormatOneImport(
  { main, formatOne }: RecordStores,
  generationInUse: number,
  savedRecordsReadBack: () => Promise<boolean>,
): Promise<void> {
  const copies: Copy[] = [];
  for (const store of formatOne)
    for (const keys of await generationsIn(store)) copies.push(await readCopy(store, keys));
  if (copies.length === 0 || copies.some(({ result }) => result === 'failed')) return;
  if (!(await savedRecordsReadBack())) return;

  const latest = Math.max(...copies.map(({ generation }) => generation));
  const wholeUpTo = Math.max(
    ...copies.flatMap((copy) =>
      copy.generation === latest && isWholeSave(copy.result) ? copy.revision : [],
    ),
  );
  const wasImported = ({ generation, revision, keys }: Copy): boolean =>
    generation === latest && generation === generationInUse && (revision <= wholeUpTo || !keys.some(isIndex));

  // The latest generation goes last, so that it is still the latest after a kill.
  for (const copy of copies.sort((a, b) => a.generation - b.generation)) {
    if (copy.entries.length > 0 && !wasImported(copy)) {
      await main.write(copy.entries);
      const stored = await main.read(copy.entries.map(([key]) => key));
      if (copy.entries.some(([, value], at) => stored[at] !== value)) return;
    }
    // The index goes first, so that what a kill leaves is not taken for a damaged copy.
    const indexesFirst = [
      ...copy.keys.filter(isIndex).reverse(),
      ...copy.keys.filter((key) => !isIndex(key)),
    ];
    await copy.store.remove(indexesFirst.map(({ key }) => key));
  }
}
