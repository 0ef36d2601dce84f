// Decides which copy opens. Nothing in this file writes.
import type { RecordStores } from '@/services/device/contracts';
import { attempt, isCopy, readCommitted, readLatest, type Copy, type ReadProblem } from './copies';
import { readFormatOne } from './format-one';

export interface Reading {
  copy: Copy | null;
  /** The copy may not be the latest that was saved, so opening it must be announced. */
  isStandIn: boolean;
  /** Why the app must not go on by itself. */
  problem: ReadProblem | null;
  /** What the main store holds. */
  main: 'the-copy' | 'nothing' | 'unreadable';
}

export async function readRecords(stores: RecordStores): Promise<Reading> {
  const found = await attempt(readCommitted(stores.main));
  if (isCopy(found)) return { copy: found, isStandIn: false, problem: null, main: 'the-copy' };

  const main = found === null ? 'nothing' : 'unreadable';
  const backup = found === 'newer' ? null : stores.backup && (await attempt(readLatest(stores.backup)));
  // A failed read may work next time, and may hold later work than the backup: that is the user's call.
  if (isCopy(backup))
    return { copy: backup, isStandIn: true, problem: found === 'failed' ? found : null, main };
  if (found) return { copy: null, isStandIn: false, problem: found, main };

  const older = await readFormatOne(stores.formatOne);
  return { ...older, main, ...(backup && { problem: backup, isStandIn: true }) };
}
