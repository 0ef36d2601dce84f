// The words that this folder uses:
//
// - The **main store** holds the records. On a phone a second store, the **backup**, holds the same keys.
// - A **piece** is some rows of one slice. Its keys end in a checksum, and are never overwritten.
// - A **save** is one state of the records: pieces, and a **head** that lists them. Its **revision** is its time.
// - The **pointer** names the head of the latest finished save.
// - A **generation** is a series of saves. One is in use, and any other is **set aside**.
import { str as crc32 } from 'crc-32';
import type { Entry, KeyValueStore, RecordStores } from '@/services/device/contracts';

/** Release 1.0 takes this key for its own latest save, finds a newer format there, and so writes nothing. */
export const POINTER = 'records.999999999999999.0.index';

/** A key is `records2.<generation>.<revision>.<name>.<checksum>`. */
export const prefixOf = (generation: number): string => `records2.${generation}.`;

/** The clock supplies a number that is not taken, even if a failed read has hidden those that are. */
export const generationAfter = (generation = 0): number => Math.max(Date.now(), generation + 1);

export const dateOf = (revision: number): string => new Date(revision).toISOString();

const checksumOf = (value: string): string => (crc32(value) >>> 0).toString(16);

export const withChecksum = (name: string, value: string): Entry => [`${name}.${checksumOf(value)}`, value];

export const isIntact = (key: string, value: unknown): value is string =>
  typeof value === 'string' && key.endsWith(`.${checksumOf(value)}`);

export interface Key {
  key: string;
  generation: number;
  revision: number;
  name: string;
}

/** The keys that match, latest first. The pattern captures the generation, the revision and the name. */
export const parseKeys = (keys: readonly string[], pattern = /^records2\.(-?\d+)\.(\d+)\.([^.]+)/): Key[] =>
  keys
    .flatMap((key) => {
      const [, generation, revision, name] = pattern.exec(key) ?? [];
      return name ? { key, generation: Number(generation), revision: Number(revision), name } : [];
    })
    .sort((a, b) => b.generation - a.generation || b.revision - a.revision);

export type SaveId = Pick<Key, 'generation' | 'revision'>;

export const headsOf = ({ generation, revision }: SaveId, keys: Key[]): Key[] =>
  keys.filter((key) => key.name === 'head' && key.generation === generation && key.revision === revision);

export const mainAndBackup = ({ main, backup }: RecordStores): KeyValueStore[] =>
  backup ? [main, backup] : [main];

export async function removeKeys(store: KeyValueStore, isUnwanted: (key: string) => boolean): Promise<void> {
  const keys = (await store.keys()).filter(isUnwanted);
  if (keys.length) await store.remove(keys);
}
