// Shares out the page's height. No script runs where a phone prints, so text is measured by counting its characters.
// Lengths are in six-hundredths of the page's width, which is about a point.
import type { FlightCard } from './card';

export const PAGE = { width: 600, height: 745, side: 40, columnGap: 20 };
export const TEXT_WIDTH = PAGE.width - 2 * PAGE.side;
export const LINE_HEIGHT = 1.25;
/** Above and below each fact, in ems. */
export const FACT_PADDING = 0.15;
const FACT_RULE = 0.1;

/** The header, the headline figures, the headings, the lines for a pen and the footer. */
const FIXED_HEIGHT = 305;
const DIAGRAM = { tallest: 216, shortest: 120 };
const TYPE_SIZES = [9.5, 9, 8.5, 8, 7.5, 7, 6.5, 6, 5.5];
/** The mean for Helvetica and Roboto, in ems. */
const CHARACTER_WIDTH = 0.48;

function textHeight({ verdict, sections, checklists }: FlightCard, size: number): number {
  const heightOf = (texts: string[], width: number, padding = 0): number =>
    texts.reduce(
      (sum, { length }) =>
        sum + (Math.ceil((length * CHARACTER_WIDTH * size) / width) * LINE_HEIGHT + padding) * size,
      0,
    );
  const findings = verdict.findings.map(({ brief, detail }) => `${brief}. ${detail}`);
  const columns = sections.map(({ facts }) =>
    heightOf(
      facts.map((fact) => fact.join('    ')),
      (TEXT_WIDTH - PAGE.columnGap) / 2,
      2 * FACT_PADDING + FACT_RULE,
    ),
  );
  return heightOf(findings, TEXT_WIDTH - 30) + Math.max(...columns) + heightOf(checklists, TEXT_WIDTH);
}

/** The diagram gives way first, and then the findings, facts and checklists are set smaller. */
export function fitOnePage(card: FlightCard): { typeSize: number; diagramHeight: number } {
  const roomAt = (size: number): number => PAGE.height - FIXED_HEIGHT - textHeight(card, size);
  const typeSize = TYPE_SIZES.find((size) => roomAt(size) >= DIAGRAM.shortest) ?? Math.min(...TYPE_SIZES);
  return { typeSize, diagramHeight: Math.max(DIAGRAM.shortest, Math.min(DIAGRAM.tallest, roomAt(typeSize))) };
}
