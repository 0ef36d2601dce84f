// In a browser expo-print only opens a print dialog, and expo-sharing shares no files.
import type { Printer } from './contracts';

/** Safari asks before it downloads, and reads the file only once it has the answer. */
const DOWNLOAD_WAIT_MS = 5 * 60_000;

function download(file: File): void {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_WAIT_MS);
}

async function shareOrDownload(file: File): Promise<boolean> {
  const files = [file];
  if (navigator.canShare?.({ files })) {
    try {
      await navigator.share({ files });
      return true;
    } catch (error) {
      // Any other error is the browser's refusal, and the flier still needs the card.
      if ((error as Error).name === 'AbortError') return false;
    }
  }
  download(file);
  return true;
}

export const printer: Printer = {
  async prepare(page, title) {
    const { pdfFileOf } = await import('./pdf-file.web');
    const file = await pdfFileOf(page, title);
    return () => shareOrDownload(file);
  },
  // The browser keeps no copy that the app could reach.
  removeExports: async () => undefined,
};
