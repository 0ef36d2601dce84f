import { clear, delMany, get, keys, setMany } from 'idb-keyval';
import {
  fitWithin,
  isPhotoUri,
  JPEG_QUALITY,
  PHOTO_SIDE_PX,
  THUMBNAIL_SIDE_PX,
  thumbnailOf,
  UnreadablePhotoError,
} from '../build-log/photos';
import type { PhotoFiles } from './contracts';
import { reconnectingStore } from './indexed-db.web';

const JPEG = 'image/jpeg';

const database = reconnectingStore('photos');

/** Drawn on white, since a JPEG has no transparency. A canvas carries no EXIF tags. */
function shrink(image: ImageBitmap | OffscreenCanvas, sidePx: number): OffscreenCanvas {
  const { width, height } = fitWithin(image, sidePx);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new UnreadablePhotoError();
  context.fillStyle = '#fff';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  return canvas;
}

/** As bare bytes, since a private session in WebKit refuses to store a Blob. */
const toJpeg = async (canvas: OffscreenCanvas): Promise<ArrayBuffer> =>
  (await canvas.convertToBlob({ type: JPEG, quality: JPEG_QUALITY })).arrayBuffer();

export const photoFiles: PhotoFiles = {
  async store(sourceUri, photoUri) {
    const original = await fetch(sourceUri)
      .then(async (response) => createImageBitmap(await response.blob()))
      .catch(() => Promise.reject(new UnreadablePhotoError()));
    const photo = shrink(original, PHOTO_SIDE_PX);
    original.close();
    // One transaction: both files, or neither.
    await setMany(
      [
        [photoUri, await toJpeg(photo)],
        [thumbnailOf(photoUri), await toJpeg(shrink(photo, THUMBNAIL_SIDE_PX))],
      ],
      database,
    );
    return { width: photo.width, height: photo.height };
  },
  async fingerprint(uri) {
    const digest = await crypto.subtle.digest('SHA-256', await (await fetch(uri)).arrayBuffer());
    return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
  async open(name) {
    // Releases up to 1.1 stored Blobs.
    const stored = await get<ArrayBuffer | Blob>(name, database);
    if (!stored) return null;
    const uri = URL.createObjectURL(new Blob([stored], { type: JPEG }));
    // An image that has only just begun to load from this address would fail if it went at once.
    return { uri, close: () => void setTimeout(() => URL.revokeObjectURL(uri), 5000) };
  },
  list: async () => (await keys<string>(database)).filter(isPhotoUri),
  remove: (photoUri) => delMany([photoUri, thumbnailOf(photoUri)], database),
  removeAll: () => clear(database),
};
