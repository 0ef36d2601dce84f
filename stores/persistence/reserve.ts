// Holds some room in the main store. A save needs room before it frees any, even one that only deletes.
import type { Entry, KeyValueStore } from '@/services/device/contracts';

/** In parts, so that it can be rebuilt in less room than it gave. */
export const RESERVE = ['records-reserve', 'records-reserve.2', 'records-reserve.3', 'records-reserve.4'];

// Chromium keeps a value of over 64 KiB in a file, whose room it frees at once.
const PART_CHARS = 75_000;

/** Random, because a browser compresses what it stores. */
function filler(): string {
  let text = '';
  while (text.length < PART_CHARS) text += Math.random().toString(36).slice(2);
  return text;
}

export async function refillReserve(main: KeyValueStore, listed: readonly string[]): Promise<void> {
  for (const key of RESERVE) if (!listed.includes(key)) await main.write([[key, filler()]]);
}

/** Every record, and every step of a checklist, has an id. A quotation mark in the user's text is escaped. */
const idsIn = (entries: Entry[]): string[] =>
  entries
    .map(([, json]) => json)
    .join('')
    .match(/"id":"[^"]+"/g) ?? [];

/** Whether replacing the one set of stored values with the other deletes something, whatever else it adds. */
export function deletesAnything(dropped: Entry[], written: Entry[]): boolean {
  const kept = new Set(idsIn(written));
  return idsIn(dropped).some((id) => !kept.has(id));
}
