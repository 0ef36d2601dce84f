import { exists, mkdir, moveFile, readdir, readFile, writeFile } from '@dr.pogodin/react-native-fs';
import type { KeyValueStore } from './contracts';
import { documentPath, removePath } from './files';

const folder = (): string => documentPath('records');
const fileOf = (key: string): string => `${folder()}/${key}`;

/** A file a key, beside the photos. */
export const spareStore: KeyValueStore = {
  keys: async () => ((await exists(folder())) ? readdir(folder()) : []),
  read: (keys) => Promise.all(keys.map((key) => readFile(fileOf(key), 'utf8'))),
  async write(entries) {
    await mkdir(folder());
    for (const [key, value] of entries) {
      // Under another name first, so that a kill leaves no half file. iOS will not move onto an existing one.
      const unfinished = `${fileOf(key)}.part`;
      await writeFile(unfinished, value, 'utf8');
      await removePath(fileOf(key));
      await moveFile(unfinished, fileOf(key));
    }
  },
  async remove(keys) {
    for (const key of keys) await removePath(fileOf(key));
  },
};
