// expo-image-picker is not used here: in a browser it rejects a whole batch over one file, and reads no EXIF.
import type * as ExifReader from 'exifreader';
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

async function describe(file: File, reader: typeof ExifReader | null): Promise<PickedPhoto> {
  // A WebP or a HEIC may keep its tags anywhere, and only a JPEG is sure to have them at its start.
  const tags = await reader
    ?.load(file, file.type === 'image/jpeg' ? { length: TAG_BYTES } : {})
    .catch(() => null);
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
    const loading = import('exifreader').catch(() => null);
    const files = await chooseFiles(source);
    const reader = await loading;
    // With no reader a photo would be dated now, which is right only for a new shot. The others can be chosen again.
    if (!reader && source !== 'camera' && files.length > 0) throw new Error('exifreader did not load.');
    for (const file of files) photos.push(await describe(file, reader));
    return photos;
  },
  undelivered: () => Promise.resolve([]),
  leftovers: () => Promise.resolve({ all: [], shot: null }),
  release: async ({ uri }) => URL.revokeObjectURL(uri),
};
