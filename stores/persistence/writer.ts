import type { Entry, KeyValueStore, RecordStores } from '@/services/device/contracts';
import type { Records } from '@/services/records';
import { FRESH_RECORDS } from '../records-reducer';
import { inTurns } from '../turns';
import { generationAfter, mainAndBackup, parseKeys, POINTER, prefixOf, removeKeys } from './keys';
import { readOpening, type Opening } from './opening';
import { entriesOf, nextSave, pointerTo, type Save } from './pieces';
import { skippingFailures } from './read-save';
import { deletesAnything, refillReserve, RESERVE } from './reserve';

/** As a browser, Android's SQLite, and iOS say it. */
export const isStorageFull = (error: unknown): boolean =>
  /QuotaExceeded|SQLITE_FULL|Code=640|No space left/i.test(String(error));

const keysOf = (save: Save | null): Set<string> => new Set(save ? entriesOf(save).map(([key]) => key) : []);

const entriesBeyond = (held: Set<string>, save: Save): Entry[] =>
  entriesOf(save).filter(([key]) => !held.has(key));

/** Writes each save to the main store, and then to the backup. There is none until the records have been read. */
export class Writer {
  generation: number;
  /** The last save whose records were valid, stored or not. */
  latest: Save | null;
  /** What the next launch would open. */
  stored: Save | null;
  /** The same, if the main store holds it just as this writer would have written it. */
  private inMain: Save | null;
  private keysInMain: Set<string>;
  private checkedInMain: Save | null = null;
  private keysInBackup: Set<string> | null = null;
  private hasPointer: boolean;
  private readonly mainTurn = inTurns();
  private readonly backupTurn = inTurns();

  constructor(
    private readonly stores: RecordStores,
    { save, generation, hasPointer }: Opening,
  ) {
    this.generation = generation;
    this.hasPointer = hasPointer;
    this.latest = this.stored = save;
    const continued = hasPointer && save?.generation === generation ? save : null;
    this.inMain = continued?.pieces.length ? continued : null;
    this.keysInMain = this.inMain ? keysOf(this.inMain) : new Set(continued?.spare?.map(([key]) => key));
  }

  async save(records: Records): Promise<void> {
    // A fresh install has nothing to write yet.
    if (records === FRESH_RECORDS && this.generation === 0 && !this.hasPointer) return;
    this.latest = nextSave(this.latest, records, this.generation);
    await this.mainTurn(() => this.writeMain());
    void this.updateBackup();
  }

  /** It never fails: what the backup misses now, it is given after the next save. */
  updateBackup(): Promise<void> {
    return this.backupTurn(() => this.writeBackup()).catch(() => undefined);
  }

  /** It waits its turn, since a save removes keys that the one before it named. */
  readsBack(): Promise<boolean> {
    return this.mainTurn(async () => {
      const { save, problem } = await readOpening({ ...this.stores, backup: null, formatOne: [] });
      return !problem && save?.isWhole === true;
    });
  }

  /** Sets aside what has been saved so far. */
  startGeneration(): number {
    return (this.generation = generationAfter(this.generation));
  }

  /** Removes one set-aside generation. A pointer that is left with nothing to name would look like damage. */
  async erase(generation: number): Promise<void> {
    const { main } = this.stores;
    await this.updateBackup();
    for (const store of mainAndBackup(this.stores))
      await removeKeys(store, (key) => key.startsWith(prefixOf(generation)));
    await this.mainTurn(async () => {
      if (parseKeys(await main.keys()).length > 0) return;
      await main.remove([POINTER]);
      this.hasPointer = false;
    });
  }

  /** Removes earlier generations of every format. One store's refusal does not stop another. */
  async eraseBefore(generation: number): Promise<void> {
    const { main, backup, formatOne } = this.stores;
    const isEarlier = (key: string): boolean => Number(/^records2?\.(-?\d+)\./.exec(key)?.[1]) < generation;
    const erase = async (store: KeyValueStore): Promise<void> => {
      // If nothing later could be written, the pointer goes too, which leaves a fresh install.
      const takesPointer = store === main && (this.inMain?.generation ?? -1) < generation;
      await removeKeys(store, (key) => isEarlier(key) || (takesPointer && key === POINTER));
      if (takesPointer) [this.inMain, this.keysInMain, this.hasPointer] = [null, new Set(), false];
    };
    const results = await Promise.allSettled(
      [...new Set([...mainAndBackup(this.stores), ...formatOne])].map((store) =>
        (store === backup ? this.backupTurn : this.mainTurn)(() => erase(store)),
      ),
    );
    for (const result of results) if (result.status === 'rejected') throw result.reason;
  }

  private async writeMain(): Promise<void> {
    const { main } = this.stores;
    const save = this.latest;
    if (!save || save === this.checkedInMain) return;
    if (save !== this.inMain) await this.commit(save, this.keysInMain);
    // The store is listed only after the write, which a closing page has no time to wait for.
    const listed = await main.keys().catch(() => null);
    if (!listed) return;
    // The site's data may have been cleared under the open app.
    if (entriesBeyond(new Set(listed), save).length > 0) await this.commit(save, new Set(listed));
    this.checkedInMain = save;
    try {
      await removeOlderSaves(main, listed, save);
      await refillReserve(main, listed);
    } catch {
      // The records are stored, and the next save or launch tries this again.
    }
  }

  private async commit(save: Save, held: Set<string>): Promise<void> {
    const { main } = this.stores;
    // An empty pointer goes first, so that a kill during the very first save does not look like damage.
    const entries = [
      ...(this.hasPointer ? [] : [pointerTo(null)]),
      ...entriesBeyond(held, save),
      pointerTo(save),
    ];
    await main.write(entries).catch(async (error: unknown) => {
      if (!isStorageFull(error) || !this.mayUseReserve(save, entries)) throw error;
      await main.remove(RESERVE);
      await main.write(entries);
    });
    this.inMain = this.stored = save;
    this.keysInMain = keysOf(save);
    this.hasPointer = true;
  }

  /** The reserve is for a save that lets room be freed: one that deletes, or that replaces what was opened. */
  private mayUseReserve(save: Save, written: Entry[]): boolean {
    return !this.inMain || deletesAnything(entriesBeyond(keysOf(save), this.inMain), written);
  }

  private async writeBackup(): Promise<void> {
    const { backup } = this.stores;
    const save = this.inMain;
    if (!backup || !save) return;
    const missing = entriesBeyond((this.keysInBackup ??= await intactKeysIn(backup, save)), save);
    if (missing.length) await backup.write(missing);
    this.keysInBackup = keysOf(save);
    await removeOlderSaves(backup, await backup.keys(), save);
  }
}

/** The backup is read through once a launch, so that whatever is damaged in it is written again. */
async function intactKeysIn(backup: KeyValueStore, save: Save): Promise<Set<string>> {
  const listed = new Set(await backup.keys());
  const entries = entriesOf(save).filter(([key]) => listed.has(key));
  const values = await skippingFailures(backup).read(entries.map(([key]) => key));
  return new Set(entries.filter(([, value], at) => values[at] === value).map(([key]) => key));
}

async function removeOlderSaves(store: KeyValueStore, listed: readonly string[], save: Save): Promise<void> {
  const needed = keysOf(save);
  const unneeded = listed.filter((key) => key.startsWith(prefixOf(save.generation)) && !needed.has(key));
  if (unneeded.length) await store.remove(unneeded);
}
