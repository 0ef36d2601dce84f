import { exists, readDir } from '@dr.pogodin/react-native-fs';
import { readAsStringAsync } from 'expo-file-system/legacy';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import { exifDateOf, TAG_BYTES, xmpDateOf } from '../build-log/photo-date';
import type { PickedPhoto } from '../build-log/photos';
import { toWallTime } from '../dates';
import { MAX_PHOTOS_PER_PICK } from '../limits';
import type { WallTime } from '../records';
import type { PhotoPicker } from './contracts';
import { cachePath, PHOTO_CACHES, pathOf, removePath, uriOf } from './files';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

// Android turns transparency black in a JPEG, and looking for it in JavaScript takes seconds.
const MAY_BE_TRANSPARENT = /\.(png|gif|webp)$/i;

/** The picker passes on EXIF, but not XMP. */
const xmpDateIn = (uri: string): Promise<WallTime | null> =>
  readAsStringAsync(uri, { encoding: 'base64', position: 0, length: TAG_BYTES })
    .then((start) => xmpDateOf(atob(start)))
    .catch(() => null);

const photosOf = ({ assets }: ImagePickerResult): Promise<PickedPhoto[]> =>
  Promise.all(
    (assets ?? []).map(async ({ fileName, uri, exif }, index) => ({
      name: fileName ?? `Photo ${index + 1}`,
      uri,
      takenAt: exifDateOf((name) => exif?.[name]) ?? (await xmpDateIn(uri)),
      storedAs: MAY_BE_TRANSPARENT.test(uri) ? 'png' : 'jpg',
    })),
  );

export const photoPicker: PhotoPicker = {
  async pick(source, saving) {
    await saving;
    if (source === 'library') {
      // The system's picker needs no permission.
      return photosOf(
        await launchImageLibraryAsync({
          ...OPTIONS,
          allowsMultipleSelection: true,
          selectionLimit: MAX_PHOTOS_PER_PICK,
        }),
      );
    }
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    // Android 9 and older also ask for storage, and throw if that is refused.
    return launchCameraAsync(OPTIONS).then(photosOf, (error: { code?: string }) =>
      error.code === 'ERR_USER_REJECTED_PERMISSIONS' ? 'denied' : Promise.reject(error),
    );
  },
  async undelivered() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result ? photosOf(result) : [];
  },
  async leftovers(cameraOpenedAt) {
    const [picked, ...others] = await Promise.all(
      PHOTO_CACHES.map(cachePath).map(async (folder) => ((await exists(folder)) ? readDir(folder) : [])),
    );
    const all = [...picked, ...others.flat()].map(({ name, path, mtime }): PickedPhoto => ({
      name,
      uri: uriOf(path),
      takenAt: mtime && toWallTime(mtime),
      storedAs: 'jpg',
    }));
    // The camera writes into a file that is made empty beforehand. The picker's own copy of it, if any, is later.
    const since = cameraOpenedAt === null ? Infinity : Date.parse(cameraOpenedAt) - 1000;
    const shots = picked.flatMap(({ size, mtime }, at) =>
      size > 0 && (mtime?.getTime() ?? 0) >= since ? { photo: all[at], mtime } : [],
    );
    return { all, shot: shots.sort((a, b) => Number(a.mtime) - Number(b.mtime))[0]?.photo ?? null };
  },
  async release({ uri }) {
    // Only ever the picker's own copy in the app's cache, never the original.
    const path = pathOf(uri);
    if (path.startsWith(cachePath(''))) await removePath(path);
  },
};
