// expo-image-picker is not used here: in a browser it rejects a whole batch over one file, and reads no EXIF.
import { load } from 'exifreader';
import type { PhotoSource, PickedPhoto } from '../build-log/photos';
import { exifWallTime } from '../dates';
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
    input.click();
  }).finally(() => input.remove());
}

async function describe(file: File): Promise<PickedPhoto> {
  const tags = await load(file).catch(() => null);
  return {
    name: file.name,
    uri: URL.createObjectURL(file),
    takenAt: exifWallTime(tags?.DateTimeOriginal?.description),
  };
}

export const photoPicker: PhotoPicker = {
  async pick(source) {
    const photos: PickedPhoto[] = [];
    for (const file of await chooseFiles(source)) photos.push(await describe(file));
    return photos;
  },
  recover: () => Promise.resolve([]),
  release: async ({ uri }) => URL.revokeObjectURL(uri),
};
