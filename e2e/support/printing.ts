import { readFileSync } from 'node:fs';
import { inflateSync } from 'node:zlib';
import { expect, test } from '@playwright/test';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';

/** The text of each page of a PDF, with one space wherever a line breaks. */
async function pagesOf(bytes: Uint8Array): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, at) => {
      const { items } = await (await pdf.getPage(at + 1)).getTextContent();
      return items
        .map((item: any) => item.str + (item.hasEOL ? ' ' : ''))
        .join('')
        .replace(/ +/g, ' ');
    }),
  );
}

export async function onlyPageOf(bytes: Uint8Array): Promise<string> {
  const pages = await pagesOf(bytes);
  expect(pages).toHaveLength(1);
  return pages[0];
}

/** For each picture in a PDF, the share of its pixels that are not transparent. */
export async function picturesIn(bytes: Uint8Array): Promise<number[]> {
  const { context } = await PDFDocument.load(bytes);
  return context.enumerateIndirectObjects().flatMap(([, object]) => {
    const mask = object instanceof PDFRawStream && context.lookup(object.dict.get(PDFName.of('SMask')));
    if (!(mask instanceof PDFRawStream)) return [];
    const opacities = inflateSync(mask.contents);
    return opacities.filter(Boolean).length / opacities.length;
  });
}

/** Exports the flight card, which Chromium on Linux downloads, and gives the file and the text of its one page. */
export async function exportCard(app) {
  const downloading = app.page.waitForEvent('download');
  await app.press('Export PDF');
  const download = await downloading;
  const path = test.info().outputPath('card.pdf');
  await download.saveAs(path);
  return { path, fileName: download.suggestedFilename(), text: await onlyPageOf(readFileSync(path)) };
}

/**
 * Runs in the page, and stands in for a share sheet, which no browser has on Linux. Like a real one it refuses
 * unless it is opened within a tap. It ends with the error that `window.shareError` names, if any.
 */
export function addShareSheet() {
  const page = window as any;
  page.shared = [];
  navigator.canShare = ({ files }: any) => files.every((file) => file instanceof File);
  navigator.share = async ({ files: [file] }: any) => {
    const isInTap =
      window.event?.isTrusted && window.event.type === 'click' && navigator.userActivation.isActive;
    const error = isInTap ? page.shareError : 'NotAllowedError';
    if (error) throw new DOMException('Not shared', error);
    page.shared.push({
      name: file.name,
      type: file.type,
      bytes: [...new Uint8Array(await file.arrayBuffer())],
    });
  };
}
