/**
 * Exports the flight card, and gives its markup and the name that its PDF would get. Nothing can answer Chromium's
 * print dialog here, so `page.pdf` stands in for it. The WebKit suite goes through a real one.
 */
export async function exportCard(app) {
  await app.page.evaluate(() => {
    (window as any).printed = null;
    window.print = () =>
      ((window as any).printed = {
        html: document.getElementById('printed-card')!.shadowRoot!.innerHTML,
        fileName: document.title,
      });
  });
  await app.press('Export PDF');
  return (await app.page.waitForFunction(() => (window as any).printed)).jsonValue();
}

/** The text of each page of a PDF. */
export async function pagesOf(bytes: Uint8Array): Promise<string[]> {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, at) => {
      const { items } = await (await pdf.getPage(at + 1)).getTextContent();
      return items.map((item: any) => item.str + (item.hasEOL ? ' ' : '')).join('');
    }),
  );
}
