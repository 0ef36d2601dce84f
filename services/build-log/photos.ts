import type { PixelSize, WallTime } from '../records';

export const PHOTO_FOLDER = 'photos';
export const PHOTO_SIDE_PX = 2560;
export const THUMBNAIL_SIDE_PX = 640;
export const JPEG_QUALITY = 0.85;

export const photoUriFor = (id: string, { storedAs }: PickedPhoto): string =>
  `${PHOTO_FOLDER}/${id}.${storedAs}`;

export const thumbnailOf = (photoUri: string): string => photoUri.replace(/\.(jpg|png)$/, '.thumb.$1');

/** Only names made by `photoUriFor`: removing a folder's name would take everything in it. */
export const isPhotoUri = (text: string): boolean => /^photos\/[\w-]+\.(jpg|png)$/.test(text);

export const isPng = (name: string): boolean => name.endsWith('.png');

export function fitWithin({ width, height }: PixelSize, sidePx: number): PixelSize {
  const scale = Math.min(1, sidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Width over height, held to what a tile can be. A picture beyond that is shown whole, with bars. */
export const tileAspectOf = (size: PixelSize | null): number =>
  size ? Math.min(1.6, Math.max(0.56, size.width / size.height)) : 1;

export interface PickedPhoto {
  name: string;
  /** Temporary. */
  uri: string;
  takenAt: WallTime | null;
  storedAs: 'jpg' | 'png';
}

export type PhotoSource = 'camera' | 'library';

/** A cancelled picker gives no photos. */
export type PickResult = PickedPhoto[] | 'denied';

export class UnreadablePhotoError extends Error {}
