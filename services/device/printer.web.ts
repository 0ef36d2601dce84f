// expo-print is not used here: in a browser it prints the app's own page.
import type { Printer } from './contracts';

let frame: HTMLIFrameElement | undefined;

export const printer: Printer = {
  async exportPdf(html, fileName) {
    frame?.remove();
    const page = Object.assign(document.createElement('iframe'), {
      srcdoc: html,
      title: 'Flight card',
      tabIndex: -1,
    });
    page.sandbox.add('allow-same-origin', 'allow-modals');
    page.style.cssText = 'position:fixed;width:816px;height:0;border:0;visibility:hidden';
    frame = page;
    await new Promise((resolve) => {
      page.onload = resolve;
      document.body.append(page);
    });
    // Browsers name the PDF after the outer page.
    const appTitle = document.title;
    document.title = fileName;
    page.contentWindow?.print();
    document.title = appTitle;
  },
  removeExports: async () => frame?.remove(),
};
