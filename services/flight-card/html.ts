// The card's page as HTML, for a phone's printer.
import { escapeMarkup } from '../text';
import { PAGE } from './page';
import type { Line, Page, Path } from './typesetting';

// A phone's printer may take a CSS pixel for a point or for 1/96 in, and WebKit misprints `vw`. So the drawing is as
// wide as the paper. It ends where the marks do, since one as tall as the paper could spill onto a second page.
const STYLE = `@page { margin: 0 }
body { margin: 0 }
svg { display: block; width: 100%; font-family: Roboto, Helvetica, Arial, sans-serif; stroke-linejoin: round; text-rendering: geometricPrecision }`;

/** The printer has only the system's fonts, so each line is held to the width that it was laid out with. */
function lineMarkup({ text, x, y, isInFont, width, size, weight, color }: Line): string {
  const held = isInFont ? ` textLength="${width}" lengthAdjust="spacingAndGlyphs"` : '';
  return `<text x="${x}" y="${y}" font-size="${size}" font-weight="${weight === 'bold' ? 700 : 400}" fill="${color}"${held}>${escapeMarkup(text)}</text>`;
}

const pathMarkup = ({
  d,
  x,
  y,
  scale,
  fill = 'none',
  stroke = 'none',
  width = 1,
  dash = 'none',
  opacity = 1,
}: Path): string =>
  `<path d="${d}" transform="translate(${x} ${y}) scale(${scale})" fill="${fill}" stroke="${stroke}" stroke-width="${width}" stroke-dasharray="${dash}" opacity="${opacity}"/>`;

export const htmlOf = ({ width, marks }: Page, title: string): string => `<!doctype html>
<html lang="en"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeMarkup(title)}</title><style>${STYLE}</style></head><body>
<svg viewBox="0 0 ${width} ${PAGE.bottom}">
${marks.map((mark) => (mark.kind === 'line' ? lineMarkup(mark) : pathMarkup(mark))).join('\n')}
</svg></body></html>`;
