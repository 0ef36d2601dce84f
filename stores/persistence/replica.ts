import type { KeyValueStore } from '@/services/device/contracts';
import { FORMAT_VERSION, type Index } from './format';
import { chunkKeys, indexKey, keysOf, parseKeys, toChunks, type ParsedKey } from './keys';
import type { Survey } from './reading';
import type { Snapshot } from './snapshot';

const EMPTY_INDEX: Index = { format: FORMAT_VERSION, revision: 0, pieces: {} };

/** Keeps one store up to date. It never overwrites what the committed index names, so a kill costs only the save in hand. */
export class Replica {
  private generation: number;
  private committed: Index | null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: KeyValueStore,
    found: Survey,
    keepAside: boolean,
  ) {
    // The clock stands in for a generation that a failed read never told us.
    this.generation = keepAside ? Math.max(found.generation + 1, Date.now()) : found.generation;
    this.committed = keepAside ? null : found.index;
  }

  /** Takes the snapshot only when its turn comes, so that a burst of changes is one write. */
  save(latest: () => Snapshot): Promise<void> {
    return this.inTurn(() => this.write(latest()));
  }

  /** Removes every generation. */
  erase(): Promise<void> {
    return this.inTurn(async () => {
      const keys = parseKeys(await this.store.keys());
      // An empty generation on top hides the rest at a stroke. A full disk may refuse it, and must still be erasable.
      this.generation = Math.max(this.generation, ...keys.map((key) => key.generation)) + 1;
      await this.commit(EMPTY_INDEX).catch(() => undefined);
      this.committed = null;
      await this.remove(keys);
      await this.store.remove([indexKey(this.generation, 0)]);
    });
  }

  private inTurn(job: () => Promise<void>): Promise<void> {
    const done = this.queue.then(job);
    this.queue = done.catch(() => undefined);
    return done;
  }

  private async write(snapshot: Snapshot): Promise<void> {
    if (snapshot.revision === (this.committed?.revision ?? 0)) return;
    // An empty index goes first, so that pieces with no index always mean damage.
    const base = this.committed ?? (await this.commit(EMPTY_INDEX));

    const index: Index = { format: FORMAT_VERSION, revision: snapshot.revision, pieces: {} };
    const entries: [string, string][] = [];
    for (const [name, { revision, rows }] of snapshot.pieces) {
      if (base.pieces[name]?.revision === revision) {
        index.pieces[name] = base.pieces[name];
        continue;
      }
      const chunks = toChunks(JSON.stringify(rows));
      index.pieces[name] = { revision, chunks: chunks.length };
      chunkKeys(this.generation, name, index.pieces[name]).forEach((key, at) =>
        entries.push([key, chunks[at]]),
      );
    }

    try {
      if (entries.length) await this.store.write(entries);
      await this.commit(index);
    } finally {
      // Leftovers harm nothing, and the next save sweeps again.
      await this.sweep(this.committed ?? base).catch(() => undefined);
    }
  }

  private async commit(index: Index): Promise<Index> {
    await this.store.write([[indexKey(this.generation, index.revision), JSON.stringify(index)]]);
    this.committed = index;
    return index;
  }

  private async sweep(index: Index): Promise<void> {
    const needed = new Set([indexKey(this.generation, index.revision), ...keysOf(this.generation, index)]);
    const stale = parseKeys(await this.store.keys()).filter(
      ({ key, generation }) => generation === this.generation && !needed.has(key),
    );
    // No index may outlive its pieces.
    await this.remove(stale.filter((key) => key.isIndex));
    await this.remove(stale.filter((key) => !key.isIndex));
  }

  private async remove(keys: ParsedKey[]): Promise<void> {
    if (keys.length) await this.store.remove(keys.map(({ key }) => key));
  }
}
