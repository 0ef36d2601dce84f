import { marginDiagram } from '../diagram/margin-diagram';
import type { Ink } from '../diagram/shapes';
import { toSvg } from '../diagram/svg';
import { escapeMarkup as text } from '../text';
import type { Format } from '../units';
import { CARD_FOOTNOTE, cardFileName, PEN_LINES, type FlightCard } from './card';
import { FACT_PADDING, fitOnePage, LINE_HEIGHT, PAGE, TEXT_WIDTH } from './one-page';

// Drawn larger than it is printed, which brings its labels down to the size of the text.
const DIAGRAM_SCALE = 1.25;
const BANDS = { stable: '#2e9e5b', marginal: '#e0a100', unstable: '#d43a2f' };

const INKS: Omit<Record<Ink, string>, 'band'> = {
  line: '#000',
  faint: '#444',
  paper: '#fff',
  fin: '#e4e4e4',
  motor: '#999',
  cg: '#1450b4',
  cp: '#b3261e',
  highlight: '#000',
  ...BANDS,
};

// A phone's printer may lay out a CSS pixel as a point, on 612 × 792, and a browser as 1/96 in.
// Sizing everything by the page's width gives one layout on both, with height to spare.
// A browser's printer gives that width as `--page-width`.
const unit = (size: number): string => `calc(var(--page-width, 100vw) * ${size} / ${PAGE.width})`;

// Where the text runs longer than was reckoned, the diagram shrinks further.
const styleWith = (typeSize: number): string => `
@page { margin: 0 }
* { box-sizing: border-box; margin: 0 }
main { display: flex; flex-direction: column; width: ${unit(PAGE.width)}; margin: auto; max-height: ${unit(PAGE.height)}; padding: ${unit(30)} ${unit(PAGE.side)} 0; font: ${unit(10)}/1.3 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: #000; background: #fff; overflow-wrap: anywhere; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact }
main > * { flex: none }
header, .row { display: flex; justify-content: space-between; gap: ${unit(PAGE.columnGap)} }
header { align-items: center; border-bottom: ${unit(1.5)} solid; padding-bottom: ${unit(9)} }
h1 { font-size: ${unit(18)}; line-height: 1.15 }
h2 { font-size: ${unit(9)}; letter-spacing: .06em; text-transform: uppercase; margin: ${unit(8)} 0 ${unit(2)} }
.row > * { flex: 1; min-width: 0 }
.figure { font-size: ${unit(26)}; font-weight: 700; line-height: 1.1 }
.stamp { flex: none; color: #c00; border: ${unit(4)} double; padding: ${unit(2)} ${unit(8)}; font-size: ${unit(20)}; font-weight: 800; transform: rotate(-5deg) }
main > svg { flex: 0 1 auto; min-height: 0; width: 100%; height: auto }
h1.long { font-size: ${unit(13)} }
.fact { display: flex; justify-content: space-between; gap: ${unit(8)}; border-top: 1px solid #bbb; padding: ${FACT_PADDING}em 0 }
.fact span { flex: none }
.fact b { text-align: right }
ul { border: ${unit(1.5)} solid; margin-top: ${unit(8)}; padding: ${unit(4)} ${unit(8)} ${unit(4)} ${unit(18)} }
.alarm { color: #c00; font-weight: 700 }
ul, .run, .fact { font-size: ${unit(typeSize)}; line-height: ${LINE_HEIGHT} }
.pen { display: grid; grid-template-columns: repeat(4, 1fr); column-gap: ${unit(14)} }
.pen p { margin-top: ${unit(22)}; border-top: 1px solid; font-size: ${unit(8.5)} }
.pen p:nth-last-child(-n + 2) { grid-column: span 2 }
footer { margin-top: ${unit(8)}; font-size: ${unit(8)}; color: #333 }`;

const each = <T>(items: readonly T[], markupOf: (item: T) => string): string => items.map(markupOf).join('');

export function flightCardHtml(card: FlightCard, format: Format): string {
  const { tone, findings } = card.verdict;
  const band = tone ? BANDS[tone] : '#888';
  const { typeSize, diagramHeight } = fitOnePage(card);
  const diagram = toSvg(
    marginDiagram(card.loadout, format, TEXT_WIDTH * DIAGRAM_SCALE, diagramHeight * DIAGRAM_SCALE),
    {
      ...INKS,
      band,
    },
  );
  return `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${text(cardFileName(card.name))}</title><style>${styleWith(typeSize)}</style></head><body><main>
<header><div><p>Flight card · ${text(card.date)}</p><h1 class="${card.name.length > 30 ? 'long' : ''}">${text(card.name)}</h1></div>${card.unstable ? '<p class="stamp">UNSTABLE</p>' : ''}</header>
<div class="row">${each(card.headlines, ({ label, value, detail, alarm }) => `<div><h2>${text(label)}</h2><p class="figure">${text(value)}</p><p>${text(detail)}</p>${alarm ? `<p class="alarm">${text(alarm)}</p>` : ''}</div>`)}</div>
${diagram}
${findings.length ? `<ul>${each(findings, ({ brief, detail }) => `<li><b>${text(brief)}.</b> ${text(detail)}</li>`)}</ul>` : ''}
<div class="row">${each(card.sections, ({ title, facts }) => `<div><h2>${text(title)}</h2>${each(facts, ([label, value]) => `<p class="fact"><span>${text(label)}</span><b>${text(value)}</b></p>`)}</div>`)}</div>
<h2>Checklists</h2>${each(card.checklists, (line) => `<p class="run">${text(line)}</p>`)}
<div class="pen">${each(PEN_LINES, (line) => `<p>${text(line)}</p>`)}</div>
<footer>${text(CARD_FOOTNOTE)}</footer>
</main></body></html>`;
}
