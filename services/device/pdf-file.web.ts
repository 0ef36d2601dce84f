// Draws the card's page as a PDF file. Its libraries are large, so only the card loads this module.
// It imports only types from the app, since Metro loads at start-up whatever two later parts share.
import fontkit from '@pdf-lib/fontkit';
import {
  endMarkedContent,
  LineJoinStyle,
  PDFDocument,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  rgb,
  setLineJoin,
  type Color,
  type PDFFont,
  type PDFPage,
} from 'pdf-lib';
import type { Line, Page, Path, Weight } from '../flight-card/typesetting';

const FONT_URLS: Record<Weight, string> = {
  regular: require('@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf'),
  bold: require('@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf'),
};

/** The page was laid out letter by letter. Joining letters would change their widths, and kerning only costs time. */
const PLAIN_LETTERS = { liga: false, ccmp: false, kern: false, mark: false, mkmk: false };

/** Five pixels to a point is 360 dots an inch. */
const PIXELS_PER_POINT = 5;
/** How far a picture of a line reaches above and below the baseline, in ems. */
const ASCENT = 1.2;
const DESCENT = 0.5;

function colorOf(hex: string): Color {
  const [red, green, blue] = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);
  return rgb(red, green, blue);
}

async function embedFont(pdf: PDFDocument, weight: Weight): Promise<PDFFont> {
  const bytes = await (await fetch(FONT_URLS[weight])).arrayBuffer();
  return pdf.embedFont(bytes, { subset: true, features: PLAIN_LETTERS });
}

function drawPath(page: PDFPage, { d, x, y, scale, fill, stroke, width = 1, dash, opacity }: Path): void {
  page.drawSvgPath(d, {
    x,
    y: page.getHeight() - y,
    scale,
    opacity,
    ...(fill && { color: colorOf(fill) }),
    ...(stroke && {
      borderColor: colorOf(stroke),
      borderWidth: width,
      borderDashArray: dash?.split(' ').map(Number),
    }),
  });
}

function drawText(page: PDFPage, { text, x, y, size, color }: Line, font: PDFFont, opacity?: number): void {
  page.drawText(text, { x, y: page.getHeight() - y, size, font, color: colorOf(color), opacity });
}

/** The browser has fonts for every script and emoji, and knows how their letters join and which way they run. */
function pictureOf({ text, width, size, weight, color }: Line): string {
  const canvas = document.createElement('canvas');
  canvas.width = width * PIXELS_PER_POINT;
  canvas.height = (ASCENT + DESCENT) * size * PIXELS_PER_POINT;
  const context = canvas.getContext('2d')!;
  context.font = `${weight === 'bold' ? 600 : 400} ${size * PIXELS_PER_POINT}px sans-serif`;
  context.fillStyle = color;
  context.fillText(text, 0, ASCENT * size * PIXELS_PER_POINT, canvas.width);
  return canvas.toDataURL();
}

/** For a line that the font cannot write. Its words lie unseen over the picture, to be searched and copied. */
async function drawPicture(page: PDFPage, line: Line, font: PDFFont): Promise<void> {
  const { text, x, y, width, size } = line;
  const height = (ASCENT + DESCENT) * size;
  page.drawImage(await page.doc.embedPng(pictureOf(line)), {
    x,
    y: page.getHeight() - y - DESCENT * size,
    width,
    height,
  });

  const words = page.doc.context.obj({ ActualText: PDFHexString.fromText(text) });
  page.pushOperators(
    PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), String(words)]),
  );
  const known = new Set(font.getCharacterSet());
  const writable = text.replace(/./gsu, (character) =>
    known.has(character.codePointAt(0)!) ? character : '?',
  );
  drawText(page, { ...line, text: writable }, font, 0);
  page.pushOperators(endMarkedContent());
}

export async function pdfFileOf({ width, height, marks }: Page, title: string): Promise<File> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  pdf.setTitle(title);
  pdf.registerFontkit(fontkit);
  const [regular, bold] = await Promise.all([embedFont(pdf, 'regular'), embedFont(pdf, 'bold')]);
  const fonts = { regular, bold };
  const page = pdf.addPage([width, height]);
  page.pushOperators(setLineJoin(LineJoinStyle.Round));
  for (const mark of marks) {
    if (mark.kind === 'path') drawPath(page, mark);
    else if (mark.isInFont) drawText(page, mark, fonts[mark.weight]);
    else await drawPicture(page, mark, fonts[mark.weight]);
  }
  return new File([new Uint8Array(await pdf.save())], `${title}.pdf`, { type: 'application/pdf' });
}
