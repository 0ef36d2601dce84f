// The card is put into the app's own page, and is all of it that prints. expo-print would print the app, as
// Android's Chrome is reported to do in place of an iframe.
import type { Printer } from './contracts';

// The width suits both A4 and Letter. It is in pixels, since WebKit misprints `vw` and Firefox `cqw`.
const ONLY_THE_CARD = `
@page { size: portrait; margin: 0 }
#printed-card { --page-width: 780px }
@media screen { #printed-card { display: none } }
@media print {
  html, body { height: auto; overflow: visible; margin: 0; background: #fff }
  body > :not(#printed-card) { display: none !important }
}`;

const appTitle = document.title;
let card: HTMLElement | undefined;

function putAway(): void {
  card?.remove();
  document.title = appTitle;
}

export const printer: Printer = {
  async exportPdf(html, fileName) {
    putAway();
    const page = new DOMParser().parseFromString(html, 'text/html');
    card = Object.assign(document.createElement('div'), { id: 'printed-card' });
    card.append(Object.assign(document.createElement('style'), { textContent: ONLY_THE_CARD }));
    // The shadow keeps the card's styles and the app's apart.
    card.attachShadow({ mode: 'open' }).append(...page.querySelectorAll('style, body > *'));
    document.body.append(card);
    // Browsers name the PDF after the page. On a phone `print` may return before the page is read, so both stay.
    document.title = fileName;
    window.print();
  },
  putAway,
  removeExports: async () => putAway(),
};
