// Reads what release 1.0 stored: two equal replicas, either of which could be ahead. docs/data.md gives the layout.
import type { KeyValueStore } from '@/services/device/contracts';
import { attempt, isCopy, readListed, type Copy, type Found, type ReadProblem } from './copies';
import { parseKeys, type Key } from './keys';
import { upToDate } from './migrations';

// prettier-ignore
const SLICES = ['rockets', 'components', 'weighIns', 'log', 'drafts', 'motors', 'parts', 'templates', 'runs', 'settings', 'housekeeping'];

async function readGeneration(store: KeyValueStore, keys: Key[]): Promise<Found> {
  const latest = keys.find(({ name }) => name === 'index');
  if (!latest) return 'damaged';
  const { prefix, generation, revision } = latest;
  const listed = new Set(keys.map(({ key }) => key));
  const index = JSON.parse((await readListed(store, listed, [latest.key]))[0][1]);
  if (index?.format > 1) return 'newer';
  if (index?.revision !== revision || !index.pieces) return 'damaged';
  if (revision === 0) return null;

  const tables: Record<string, object> = Object.fromEntries(SLICES.map((slice) => [slice, {}]));
  for (const [name, piece] of Object.entries<{ revision: number; chunks: number }>(index.pieces)) {
    const length = Math.min(piece?.chunks, keys.length);
    const names = Array.from({ length }, (_, chunk) => `${prefix}${piece.revision}.${name}.${chunk}`);
    const rows = JSON.parse((await readListed(store, listed, names)).map(([, text]) => text).join(''));
    const table = tables[name.split('-')[0]];
    if (!table || rows?.constructor !== Object) return 'damaged';
    Object.assign(table, rows);
  }
  const records = await upToDate(tables, 1);
  return records ? { records, generation, revision, snapshot: null } : 'damaged';
}

/** A store's highest generation, or the one that is asked for. */
export async function surveyFormatOne(
  store: KeyValueStore,
  prefix = '',
): Promise<{ found: Found; latest?: Key }> {
  const listed = await store.keys().catch(() => null);
  if (!listed) return { found: 'failed' };
  const all = parseKeys(listed).filter(({ key, isFormatOne }) => isFormatOne && key.startsWith(prefix));
  const keys = all.filter(
    ({ key, generation }) => generation === all[0].generation && !key.endsWith('.part'),
  );
  return { found: keys.length ? await attempt(readGeneration(store, keys)) : null, latest: all[0] };
}

/** The later of the two replicas. Its records list the keys that it makes needless. */
export async function readFormatOne(
  stores: KeyValueStore[],
): Promise<{ copy: Copy | null; isStandIn: boolean; problem: ReadProblem | null }> {
  const surveys = await Promise.all(stores.map((store) => surveyFormatOne(store)));
  const all = surveys.map(({ found }) => found);
  const problem = (['newer', 'failed', 'damaged'] as const).find((each) => all.includes(each)) ?? null;
  const [later] = all.filter(isCopy).sort((a, b) => b.revision - a.revision);
  if (!later || problem === 'newer') return { copy: null, isStandIn: false, problem };

  const mayBeLater = surveys.map(
    ({ found, latest }) => typeof found === 'string' && (latest?.revision ?? Infinity) > later.revision,
  );
  const superseded = surveys.flatMap(({ latest }, store) =>
    latest && !mayBeLater[store] ? { store, prefix: latest.prefix } : [],
  );
  const records = { ...later.records, housekeeping: { ...later.records.housekeeping, superseded } };
  // With the first replica gone, there is no telling whether the second had kept up.
  const isStandIn = mayBeLater.includes(true) || all[0] === null;
  return {
    copy: { ...later, records },
    isStandIn,
    problem: isStandIn && problem === 'failed' ? problem : null,
  };
}
