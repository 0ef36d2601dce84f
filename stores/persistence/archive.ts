import type { Records } from '../records';
import type { Reading, Stores } from './reading';
import { Replica } from './replica';
import { freshSnapshot, nextSnapshot, type Snapshot } from './snapshot';

/** Writes the records to both stores. It can only be made from a finished reading, so no write precedes one. */
export class Archive {
  private readonly main: Replica;
  private readonly spare: Replica;
  private snapshot: Snapshot;

  /** With no snapshot in the reading it starts from `fresh`; past an obstacle, that keeps both stores' data aside. */
  constructor(stores: Stores, reading: Reading, fresh: Records) {
    const startsOver = reading.obstacle !== null && !reading.snapshot;
    this.main = new Replica(stores.main, reading.main, startsOver || reading.main.problem !== null);
    this.spare = new Replica(stores.spare, reading.spare, startsOver || reading.spare.problem !== null);
    this.snapshot = reading.snapshot ?? (startsOver ? nextSnapshot(null, fresh) : freshSnapshot(fresh));
  }

  get records(): Records {
    return this.snapshot.records;
  }

  /** True once both stores hold these records, or later ones. One store's failure does not stop the other. */
  async save(records: Records): Promise<boolean> {
    this.snapshot = nextSnapshot(this.snapshot, records);
    const results = await Promise.allSettled(
      [this.main, this.spare].map((replica) => replica.save(() => this.snapshot)),
    );
    return results.every(({ status }) => status === 'fulfilled');
  }

  /** The spare goes first, or it would bring everything back after a kill. */
  async erase(fresh: Records): Promise<void> {
    this.snapshot = freshSnapshot(fresh);
    await this.spare.erase();
    await this.main.erase();
  }
}
