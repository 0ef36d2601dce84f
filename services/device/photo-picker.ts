import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { PickedPhoto } from '../build-log/photos';
import { exifWallTime } from '../dates';
import { MAX_PHOTOS_PER_PICK } from '../limits';
import type { PhotoPicker } from './contracts';
import { cachePath, pathOf, removePath } from './files';

const OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], exif: true, quality: 1 };

const photosOf = (result: ImagePickerResult): PickedPhoto[] =>
  (result.assets ?? []).map((asset, index) => ({
    name: asset.fileName ?? `Photo ${index + 1}`,
    uri: asset.uri,
    takenAt: exifWallTime(asset.exif?.DateTimeOriginal),
  }));

export const photoPicker: PhotoPicker = {
  async pick(source) {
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
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'canceled' in result ? photosOf(result) : [];
  },
  async release({ uri }) {
    // Only ever the picker's own copy in the app's cache, never the original.
    const path = pathOf(uri);
    if (path.startsWith(cachePath(''))) await removePath(path);
  },
};
