import type { Entry, KeyValueStore, RecordStores } from '@/services/device/contracts';
import type { Records } from '@/services/records';
import { FRESH_RECORDS } from '../records-reducer';
import { inTurns } from '../turns';
import { attempt, isCopy, readCommitted } from './copies';
import { POINTER, prefixOf } from './keys';
import { FORMAT } from './migrations';
import type { Reading } from './reading';
import { entriesOf, nextSnapshot, type Snapshot } from './snapshot';

export async function removeKeys(store: KeyValueStore, isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = (await store.keys()).filter(isUnwanted);
  if (keys.length) await store.remove(keys);
}

const pointerTo = (head: string | null): Entry => [POINTER, JSON.stringify({ format: FORMAT, head })];

const keysOf = (snapshot: Snapshot | null): Set<string> =>
  new Set(snapshot ? entriesOf(snapshot).map(([key]) => key) : []);

/** Commits the records to the main store, and then copies them to the backup. It is made only from a finished reading. */
export class Archive {
  generation: number;
  /** The last state that passed the check. */
  latest: Snapshot | null;
  private committed: Snapshot | null;
  private swept: Snapshot | null = null;
  private hasPointer: boolean;
  private backedUp: Set<string> | null = null;
  private readonly mainTurn = inTurns();
  private readonly backupTurn = inTurns();

  constructor(
    private readonly stores: RecordStores,
    { copy, main, problem }: Reading,
  ) {
    // The clock stands in for a generation that a failed read never told us.
    this.generation = problem || main === 'unreadable' ? Date.now() : (copy?.generation ?? 0);
    this.latest = this.committed = (main === 'the-copy' && copy?.snapshot) || null;
    this.hasPointer = main !== 'nothing';
  }

  async save(records: Records): Promise<void> {
    // A fresh install has nothing to write yet.
    if (records === FRESH_RECORDS && this.generation === 0 && !this.hasPointer) return;
    this.latest = nextSnapshot(this.latest, records, this.generation);
    await this.mainTurn(() => this.commit());
    // Whatever it misses, it is given after the next save.
    this.backUp().catch(() => undefined);
  }

  /** In turn with the saves, since each removes keys that the one before it named. */
  readsBack(): Promise<boolean> {
    return this.mainTurn(async () => isCopy(await attempt(readCommitted(this.stores.main))));
  }

  /** Leaves what has been saved so far where it is, as data set aside. */
  startGeneration(): void {
    this.generation = Math.max(Date.now(), this.generation + 1);
    this.latest = null;
  }

  /** Removes every key that the latest save does not need, from every store. One store's refusal does not stop another. */
  async removeTheRest(): Promise<void> {
    const { main, backup, formatOne } = this.stores;
    const results = await Promise.allSettled(
      [...new Set([main, ...formatOne])].map((store) =>
        (store === backup ? this.backupTurn : this.mainTurn)(() => {
          const needed = keysOf(this.committed).add(POINTER);
          return removeKeys(store, (key) => /^records2?\./.test(key) && !needed.has(key));
        }),
      ),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  private async commit(): Promise<void> {
    const snapshot = this.latest;
    if (!snapshot || snapshot === this.swept) return;
    const held = keysOf(this.committed);
    if (snapshot !== this.committed)
      await this.stores.main.write([
        // So that pieces with no pointer always mean damage.
        ...(this.hasPointer ? [] : [pointerTo(null)]),
        ...entriesOf(snapshot).filter(([key]) => !held.has(key)),
        pointerTo(snapshot.head[0]),
      ]);
    this.committed = snapshot;
    this.hasPointer = true;
    this.swept = snapshot;
    // Leftovers harm nothing, and the next save or launch sweeps again.
    await this.sweep(this.stores.main, snapshot).catch(() => undefined);
  }

  private backUp(): Promise<void> {
    return this.backupTurn(async () => {
      const { backup } = this.stores;
      const snapshot = this.committed;
      if (!backup || !snapshot) return;
      const held = (this.backedUp ??= await this.soundKeysIn(backup, snapshot));
      const missing = entriesOf(snapshot).filter(([key]) => !held.has(key));
      if (missing.length) await backup.write(missing);
      this.backedUp = keysOf(snapshot);
      await this.sweep(backup, snapshot);
    });
  }

  /** Once a launch the backup is read through, so that what is found bad is written again. */
  private async soundKeysIn(backup: KeyValueStore, snapshot: Snapshot): Promise<Set<string>> {
    const listed = new Set(await backup.keys());
    const sound = new Set<string>();
    for (const [key, value] of entriesOf(snapshot)) {
      if (listed.has(key) && (await backup.read([key]).catch(() => []))[0] === value) sound.add(key);
    }
    return sound;
  }

  private sweep(store: KeyValueStore, snapshot: Snapshot): Promise<void> {
    const needed = keysOf(snapshot);
    return removeKeys(store, (key) => key.startsWith(prefixOf(snapshot.generation)) && !needed.has(key));
  }
}
