// What a phone's module and its browser twin must both provide.
import type { PhotoSource, PickedPhoto, PickResult } from '../build-log/photos';
import type { PixelSize } from '../records';
import type { ReminderSchedule } from '../stock';

/** A value appears whole or not at all. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  write(entries: [key: string, value: string][]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface PhotoPicker {
  pick(source: PhotoSource): Promise<PickResult>;
  /** What a picker returned after the system had killed the app. */
  recover(): Promise<PickedPhoto[]>;
  /** Lets go of the temporary copy, which still has its GPS tags. */
  release(photo: PickedPhoto): Promise<void>;
}

export interface OpenedPhoto {
  uri: string;
  close(): void;
}

export interface PhotoFiles {
  /** Writes the photo and its thumbnail, or nothing. Throws UnreadablePhotoError if the source is no picture. */
  store(sourceUri: string, photoUri: string): Promise<PixelSize>;
  /** Null if the file is missing. */
  open(name: string): Promise<OpenedPhoto | null>;
  remove(photoUri: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface Printer {
  exportPdf(html: string, fileName: string): Promise<void>;
  removeExports(): Promise<void>;
}

export type ReminderAccess = 'granted' | 'denied' | 'unsupported';

export interface Reminders {
  access(): Promise<ReminderAccess>;
  requestAccess(): Promise<void>;
  replaceSchedule(schedule: ReminderSchedule, message: string): Promise<void>;
}

export interface Session {
  /** Resolves once this is the only running copy of the app that may use the records. */
  claimRecords(onWait: () => void): Promise<void>;
  /** Has the browser ask before the page closes. Returns the way to stop. */
  guardUnload(): () => void;
}
