// What a phone's module and its browser twin must both provide.
import type { PhotoSource, PickedPhoto, PickResult } from '../build-log/photos';
import type { Page } from '../flight-card/typesetting';
import type { Instant, PixelSize } from '../records';
import type { ReminderSchedule } from '../stock';

export type Entry = [key: string, value: string];

export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  read(keys: string[]): Promise<(string | null)[]>;
  /** The last entry is stored only once all the others are. */
  write(entries: Entry[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

export interface RecordStores {
  /** Every save goes here first. */
  main: KeyValueStore;
  backup: KeyValueStore | null;
  /** Where release 1.0 kept its two copies. The backup is among them. */
  formatOne: KeyValueStore[];
}

export interface PhotoPicker {
  /**
   * A phone waits for `saving`, since it may kill the app behind its picker. A browser cannot wait, and must be
   * asked in the tap itself, with nothing awaited before.
   */
  pick(source: PhotoSource, saving: Promise<unknown>): Promise<PickResult>;
  /** What a picker returned after Android had destroyed the app's Activity. */
  undelivered(): Promise<PickedPhoto[]>;
  /** Temporary copies that a kill left behind, and among them the picture that the camera took since then. */
  leftovers(cameraOpenedAt: Instant | null): Promise<{ all: PickedPhoto[]; shot: PickedPhoto | null }>;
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
  /** A hash of the file's bytes. */
  fingerprint(uri: string): Promise<string>;
  /** Null if the file is missing. */
  open(name: string): Promise<OpenedPhoto | null>;
  /** The `photoUri` of every file, whether or not a record names it. */
  list(): Promise<string[]>;
  remove(photoUri: string): Promise<void>;
  removeAll(): Promise<void>;
}

export interface Printer {
  /**
   * Gives the way to share the page as a PDF, which resolves to false if the user cancels. A browser shares only
   * within a tap, with nothing awaited before, so it makes the file here.
   */
  prepare(page: Page, title: string): Promise<() => Promise<boolean>>;
  removeExports(): Promise<void>;
}

export type ReminderAccess = 'granted' | 'denied' | 'unsupported';

export interface Reminders {
  access(): Promise<ReminderAccess>;
  requestAccess(): Promise<void>;
  replaceSchedule(schedule: ReminderSchedule, message: string): Promise<void>;
}

export interface BrowserTab {
  /** Resolves once this is the only running copy of the app that may use the records. */
  claimRecords(onWait: () => void): Promise<void>;
  /** Has the browser ask before the page closes. Returns the way to stop. */
  guardUnload(): () => void;
  /** Called, perhaps twice, as the page begins to close or reload, while there is still time to write. */
  onClosing(listener: () => void): void;
  /** Whether the records are safe from being erased. With `ask`, the browser is first asked to keep them. */
  keepsData(ask: boolean): Promise<boolean>;
  /** Has the whole app stored for use with no network. */
  install(): void;
}
