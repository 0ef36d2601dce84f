import { copyFile, exists, hash, mkdir, readdir } from '@dr.pogodin/react-native-fs';
import { ImageManipulator, SaveFormat, type ImageRef, type SaveOptions } from 'expo-image-manipulator';
import {
  fitWithin,
  isPhotoUri,
  isPng,
  JPEG_QUALITY,
  PHOTO_FOLDER,
  PHOTO_SIDE_PX,
  THUMBNAIL_SIDE_PX,
  thumbnailOf,
  UnreadablePhotoError,
} from '../build-log/photos';
import type { PhotoFiles } from './contracts';
import { cachePath, documentPath, pathOf, PHOTO_CACHES, removePath, uriOf } from './files';

/** The bitmaps and temporary files of one photo, to be let go together. */
class PhotoWork {
  private readonly bitmaps: { release(): void }[] = [];
  private readonly temporaryPaths: string[] = [];

  /** Decoding also turns the picture upright. */
  async decode(uri: string): Promise<ImageRef> {
    return this.hold(await this.hold(ImageManipulator.manipulate(uri)).renderAsync());
  }

  async shrink(image: ImageRef, sidePx: number): Promise<ImageRef> {
    return this.hold(
      await this.hold(ImageManipulator.manipulate(image)).resize(fitWithin(image, sidePx)).renderAsync(),
    );
  }

  /** Encoding from bare pixels leaves every EXIF tag behind. */
  async encode(image: ImageRef, options: SaveOptions): Promise<string> {
    const path = pathOf((await image.saveAsync(options)).uri);
    this.temporaryPaths.push(path);
    return path;
  }

  async close(): Promise<void> {
    this.bitmaps.forEach((bitmap) => bitmap.release());
    await Promise.allSettled(this.temporaryPaths.map(removePath));
  }

  private hold<T extends { release(): void }>(bitmap: T): T {
    this.bitmaps.push(bitmap);
    return bitmap;
  }
}

export const photoFiles: PhotoFiles = {
  async store(sourceUri, photoUri) {
    const work = new PhotoWork();
    const keep = async (image: ImageRef, name: string): Promise<void> => {
      const options = isPng(name)
        ? { format: SaveFormat.PNG }
        : { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
      await copyFile(await work.encode(image, options), documentPath(name));
    };
    try {
      const original = await work.decode(sourceUri).catch(() => Promise.reject(new UnreadablePhotoError()));
      const photo = await work.shrink(original, PHOTO_SIDE_PX);
      await mkdir(documentPath(PHOTO_FOLDER));
      // iOS will not copy onto a thumbnail whose photo has gone missing.
      await photoFiles.remove(photoUri);
      await keep(photo, photoUri);
      await keep(await work.shrink(photo, THUMBNAIL_SIDE_PX), thumbnailOf(photoUri));
      return { width: photo.width, height: photo.height };
    } catch (error) {
      await photoFiles.remove(photoUri);
      throw error;
    } finally {
      await work.close();
    }
  },
  fingerprint: (uri) => hash(pathOf(uri), 'sha256'),
  async open(name) {
    const path = documentPath(name);
    return (await exists(path)) ? { uri: uriOf(path), close: () => undefined } : null;
  },
  async list() {
    const folder = documentPath(PHOTO_FOLDER);
    const names = (await exists(folder)) ? await readdir(folder) : [];
    return names.map((name) => `${PHOTO_FOLDER}/${name}`).filter(isPhotoUri);
  },
  async remove(photoUri) {
    if (!isPhotoUri(photoUri)) return;
    await removePath(documentPath(photoUri));
    await removePath(documentPath(thumbnailOf(photoUri)));
  },
  async removeAll() {
    await removePath(documentPath(PHOTO_FOLDER));
    // An import that was cut short leaves copies in these.
    for (const folder of PHOTO_CACHES) await removePath(cachePath(folder));
  },
};
