import type { Page } from '../flight-card/typesetting';

export interface Printer {
  /**
   * Gives the way to share the page as a PDF, which resolves to false if the user cancels. A browser shares only
   * within a tap, with nothing awaited before, so it makes the file here.
   */
  prepare(page: Page, title: string): Promise<() => Promise<boolean>>;
  removeExports(): Promise<void>;
}
