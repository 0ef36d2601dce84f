// Every value but the pointer is written once, under `records2.<generation>.<revision>.<name>.<checksum>`.
// One generation is in use. Data is set aside by starting another.
import { str as crc32 } from 'crc-32';
import type { Entry } from '@/services/device/contracts';

/** Names the head of the latest save. Format 1 takes this key for its own latest index, and so writes nothing. */
export const POINTER = 'records.999999999999999.0.index';

export const prefixOf = (generation: number): string => `records2.${generation}.`;

export const dateOf = (revision: number): string => new Date(revision).toISOString();

const checksumOf = (value: string): string => (crc32(value) >>> 0).toString(16);

export const sealed = (name: string, value: string): Entry => [`${name}.${checksumOf(value)}`, value];

export const isIntact = ([key, value]: Entry): boolean => key.endsWith(`.${checksumOf(value)}`);

export interface Key {
  key: string;
  isFormatOne: boolean;
  /** Shared by a generation's keys. */
  prefix: string;
  generation: number;
  /** The time of the save that wrote it. */
  revision: number;
  name: string;
}

/** The keys of either format, latest first. */
export const parseKeys = (keys: readonly string[]): Key[] =>
  keys
    .flatMap((key) => {
      const [, prefix, two, generation, revision, name] =
        /^(records(2?)\.(\d+)\.)(\d+)\.([^.]+)/.exec(key) ?? [];
      return prefix && key !== POINTER
        ? { key, isFormatOne: !two, prefix, generation: Number(generation), revision: Number(revision), name }
        : [];
    })
    .sort((a, b) => b.generation - a.generation || b.revision - a.revision);
