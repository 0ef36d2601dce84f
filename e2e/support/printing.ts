/** Exports the flight card, and gives the page that the browser was asked to print. */
export async function exportCard(app) {
  await app.page.evaluate(() => {
    const catchPrint = ({ target }: any) => {
      if (target.tagName !== 'IFRAME') return;
      target.contentWindow.print = () =>
        ((window as any).printed = { html: target.srcdoc, fileName: document.title });
    };
    (window as any).printed = null;
    document.addEventListener('load', catchPrint, { capture: true });
  });
  await app.press('Export PDF');
  return (await app.page.waitForFunction(() => (window as any).printed)).jsonValue();
}
