// Nothing in this file writes.
import type { KeyValueStore } from '@/services/device/contracts';
import { isIndex, isNewerIndex, type Index } from './format';
import { keysOf, parseKeys } from './keys';
import { joinPieces, type Piece, type Snapshot } from './snapshot';

export type ReadProblem = 'failed' | 'damaged' | 'newer';

/** What one store was found to hold. */
export interface Survey {
  generation: number;
  index: Index | null;
  problem: ReadProblem | null;
}

export interface Stores {
  main: KeyValueStore;
  spare: KeyValueStore;
}

export interface Reading {
  main: Survey;
  spare: Survey;
  /** The latest whole state in either store. */
  snapshot: Snapshot | null;
  /** Why the app must not go on by itself. */
  obstacle: ReadProblem | null;
  /** The main store was empty or damaged, and the snapshot is the spare's. */
  restored: boolean;
}

const problemOf = (error: unknown): ReadProblem => (error instanceof SyntaxError ? 'damaged' : 'failed');

/** On iOS a failed read can come back as null, so a listed key with no value is a failure. */
async function readListed(store: KeyValueStore, keys: string[]): Promise<string[]> {
  const values = keys.length ? await store.read(keys) : [];
  if (!values.every((value) => value !== null)) throw new Error('A stored value could not be read.');
  return values;
}

async function survey(store: KeyValueStore): Promise<Survey> {
  let generation = 0;
  const unusable = (problem: ReadProblem): Survey => ({ generation, index: null, problem });
  try {
    const all = parseKeys(await store.keys());
    generation = Math.max(0, ...all.map((key) => key.generation));
    const keys = all.filter((key) => key.generation === generation && !key.key.endsWith('.part'));
    if (keys.length === 0) return { generation, index: null, problem: null };

    const [latest] = keys.filter((key) => key.isIndex).sort((a, b) => b.revision - a.revision);
    if (!latest) return unusable('damaged');
    const index: unknown = JSON.parse((await readListed(store, [latest.key]))[0]);
    if (isNewerIndex(index)) return unusable('newer');
    const present = new Set(keys.map(({ key }) => key));
    const isWhole =
      isIndex(index) &&
      index.revision === latest.revision &&
      keysOf(generation, index).every((key) => present.has(key));
    return isWhole ? { generation, index, problem: null } : unusable('damaged');
  } catch (error) {
    return unusable(problemOf(error));
  }
}

async function load(store: KeyValueStore, generation: number, index: Index): Promise<Snapshot | ReadProblem> {
  try {
    const chunks = await readListed(store, keysOf(generation, index));
    const pieces = new Map<string, Piece>();
    for (const [name, piece] of Object.entries(index.pieces)) {
      const json = chunks.splice(0, piece.chunks).join('');
      pieces.set(name, { revision: piece.revision, rows: JSON.parse(json) });
    }
    return joinPieces(index.revision, pieces) ?? 'damaged';
  } catch (error) {
    return problemOf(error);
  }
}

const revisionOf = ({ index }: Survey): number => index?.revision ?? 0;

export async function readStores(stores: Stores): Promise<Reading> {
  const [main, spare] = await Promise.all([survey(stores.main), survey(stores.spare)]);
  const latestFirst = [
    { store: stores.main, found: main },
    { store: stores.spare, found: spare },
  ].sort((a, b) => revisionOf(b.found) - revisionOf(a.found));

  let snapshot: Snapshot | null = null;
  for (const { store, found } of latestFirst) {
    if (snapshot || !found.index || revisionOf(found) === 0) continue;
    const loaded = await load(store, found.generation, found.index);
    if (typeof loaded === 'string') Object.assign(found, { index: null, problem: loaded });
    else snapshot = loaded;
  }

  const problems = [main.problem, spare.problem];
  if (problems.includes('newer')) return { main, spare, snapshot: null, obstacle: 'newer', restored: false };
  // A failed read may work next time, and may hold later work than the spare: that is the user's call.
  const obstacle = snapshot && main.problem !== 'failed' ? null : (main.problem ?? spare.problem);
  return { main, spare, snapshot, obstacle, restored: snapshot !== null && revisionOf(main) === 0 };
}
