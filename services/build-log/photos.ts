import type { PixelSize, WallTime } from '../records';

export const PHOTO_FOLDER = 'photos';
export const PHOTO_SIDE_PX = 2560;
export const THUMBNAIL_SIDE_PX = 640;
export const JPEG_QUALITY = 0.85;

export const photoUriFor = (id: string): string => `${PHOTO_FOLDER}/${id}.jpg`;

export const thumbnailOf = (photoUri: string): string => photoUri.replace(/\.jpg$/, '.thumb.jpg');

/** Only names made by `photoUriFor`: removing a folder's name would take everything in it. */
export const isPhotoUri = (text: string): boolean => /^photos\/[\w-]+\.jpg$/.test(text);

export function fitWithin({ width, height }: PixelSize, sidePx: number): PixelSize {
  const scale = Math.min(1, sidePx / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export interface PickedPhoto {
  name: string;
  /** Temporary. */
  uri: string;
  takenAt: WallTime | null;
}

export type PhotoSource = 'camera' | 'library';

/** A cancelled picker gives no photos. */
export type PickResult = PickedPhoto[] | 'denied';

export class UnreadablePhotoError extends Error {}
