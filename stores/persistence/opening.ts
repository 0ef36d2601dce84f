// Decides what opens at launch. Nothing in this file writes.
import type { RecordStores } from '@/services/device/contracts';
import { readFormatOne } from './migrations/format-one';
import { generationAfter, headsOf, parseKeys, POINTER } from './keys';
import { FORMAT } from './migrations';
import {
  isSave,
  isWholeSave,
  orFailed,
  parseObject,
  readLatestSave,
  readListed,
  readSave,
  skippingFailures,
  type Opening,
  type ReadResult,
  type ReadSave,
} from './read-save';

export type { Opening };

/** The latest finished save, and never an older one. The backup makes up for any value that is damaged. */
async function readMain({ main, backup }: RecordStores): Promise<ReadResult> {
  const listed = await main.keys();
  const keys = parseKeys(listed);
  const hasPointer = listed.includes(POINTER);
  if (!hasPointer && keys.length === 0) return null;
  const pointer = hasPointer ? parseObject((await readListed(main, [POINTER]))[0][1]) : null;
  if (Number(pointer?.format) > FORMAT) return 'newer';
  if (pointer?.head === null) return null;

  const [named] = parseKeys([String(pointer?.head)]);
  const [head] = named ? headsOf(named, keys) : [];
  // If the pointer is damaged, the latest key tells which save it named.
  const wanted = head ?? keys.at(0);
  const stores = [{ ...main, keys: async () => listed }, ...(backup ? [skippingFailures(backup)] : [])];
  const result = wanted ? await readSave(stores, keys, wanted) : 'damaged';
  // Having no pieces makes the next save write everything again, the pointer too.
  return isSave(result) && !listed.includes(named?.key) ? { ...result, pieces: [], heads: [] } : result;
}

export async function readOpening(stores: RecordStores): Promise<Opening> {
  const inMain = await orFailed(readMain(stores));
  if (isSave(inMain) && inMain.isWhole)
    return { save: inMain, mayBeOld: false, problem: null, generation: inMain.generation, hasPointer: true };

  const inBackup =
    inMain === 'newer' ? null : stores.backup && (await orFailed(readLatestSave([stores.backup])));
  if (inMain === null && !isSave(inBackup)) {
    const opening = await readFormatOne(stores.formatOne);
    return inBackup
      ? { ...opening, mayBeOld: true, problem: inBackup, generation: generationAfter() }
      : opening;
  }

  const save = await bestOf(inMain, inBackup, stores);
  // A read that failed may work next time, and find later work: going on without it is the user's choice.
  const problem = inMain === 'failed' || (!save && typeof inMain === 'string') ? inMain : null;
  const generation = inMain === null && save?.isWhole ? save.generation : generationAfter(save?.generation);
  return { save, mayBeOld: save === inBackup, problem, generation, hasPointer: inMain !== null };
}

/** A whole backup is better than part of a later save, unless it is from before the data was deleted or set aside. */
async function bestOf(
  inMain: ReadResult,
  inBackup: ReadResult,
  { main }: RecordStores,
): Promise<ReadSave | null> {
  const part =
    inMain === 'failed' && !isWholeSave(inBackup) ? await readLatestSave([skippingFailures(main)]) : inMain;
  if (!isSave(part)) return isSave(inBackup) ? inBackup : null;
  return isSave(inBackup) && inBackup.isWhole && inBackup.generation === part.generation ? inBackup : part;
}
