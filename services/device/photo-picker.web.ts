// expo-image-picker is not used here: in a browser it rejects a whole batch over one file, and reads no EXIF.
import { load } from 'exifreader';
import { exifDateOf, TAG_BYTES, xmpDateOf } from '../build-log/photo-date';
import type { PhotoSource, PickedPhoto } from '../build-log/photos';
import type { PhotoPicker } from './contracts';

function chooseFiles(source: PhotoSource): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  else input.multiple = true;
  document.body.append(input);
  return new Promise<File[]>((resolve) => {
    input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
    // WebKit ignores this once the tap has been followed by an `await`.
    input.click();
  }).finally(() => input.remove());
}

async function describe(file: File): Promise<PickedPhoto> {
  // A WebP or a HEIC may keep its tags anywhere, and only a JPEG is sure to have them at its start.
  const tags = await load(file, file.type === 'image/jpeg' ? { length: TAG_BYTES } : {}).catch(() => null);
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    takenAt:
      exifDateOf((name) => tags?.[name]?.description) ??
      xmpDateOf(
        await file
          .slice(0, TAG_BYTES)
          .text()
          .catch(() => ''),
      ),
    storedAs: 'jpg',
  };
}

export const photoPicker: PhotoPicker = {
  async pick(source) {
    const photos: PickedPhoto[] = [];
    for (const file of await chooseFiles(source)) photos.push(await describe(file));
    return photos;
  },
  undelivered: () => Promise.resolve([]),
  leftovers: () => Promise.resolve({ all: [], shot: null }),
  release: async ({ uri }) => URL.revokeObjectURL(uri),
};
