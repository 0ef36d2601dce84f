// Keys are `records.<generation>.<revision>.index` and `records.<generation>.<revision>.<piece>.<chunk>`.
// Only the highest generation is in use. Unreadable data is kept aside by leaving it in a lower one.
import type { Index } from './format';

// At most 3 bytes a character, which stays well under the 2 MB that Android can read back.
const CHUNK_CHARS = 250_000;

export const indexKey = (generation: number, revision: number): string =>
  `records.${generation}.${revision}.index`;

export const chunkKeys = (
  generation: number,
  name: string,
  { revision, chunks }: Index['pieces'][string],
): string[] =>
  Array.from({ length: chunks }, (_, chunk) => `records.${generation}.${revision}.${name}.${chunk}`);

export const keysOf = (generation: number, index: Index): string[] =>
  Object.entries(index.pieces).flatMap(([name, piece]) => chunkKeys(generation, name, piece));

export interface ParsedKey {
  key: string;
  generation: number;
  revision: number;
  isIndex: boolean;
}

export const parseKeys = (keys: readonly string[]): ParsedKey[] =>
  keys.flatMap((key) => {
    const match = /^records\.(\d+)\.(\d+)\.(.+)$/.exec(key);
    return match
      ? [{ key, generation: Number(match[1]), revision: Number(match[2]), isIndex: match[3] === 'index' }]
      : [];
  });

export function toChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    // Half an emoji would not survive being stored as UTF-8.
    const end = start + CHUNK_CHARS + ((text.codePointAt(start + CHUNK_CHARS - 1) ?? 0) > 0xffff ? 1 : 0);
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
