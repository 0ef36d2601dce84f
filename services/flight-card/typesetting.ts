// Measures text in the app's font, and arranges it in blocks. Lengths are in points, and y runs down the page.
import FONT_WIDTHS from '../../assets/font-widths.json';

export type Weight = keyof typeof FONT_WIDTHS;

export interface Style {
  size: number;
  weight: Weight;
  color: string;
}

/** One line of text, which starts at `x` on the baseline `y`. */
export interface Line extends Style {
  kind: 'line';
  text: string;
  x: number;
  y: number;
  /** The font has every character. */
  isInFont: boolean;
  /** Exact if so, and otherwise the room that is kept for the line. */
  width: number;
}

/** An SVG path, which is scaled and then moved to `x` and `y`. */
export interface Path {
  kind: 'path';
  d: string;
  x: number;
  y: number;
  scale: number;
  fill?: string;
  stroke?: string;
  width?: number;
  dash?: string;
  opacity?: number;
}

export type Mark = Line | Path;

export interface Block {
  height: number;
  marks: Mark[];
}

export interface Page extends Block {
  width: number;
}

const LINE_HEIGHT = 1.28;
/** The room for a character that the font lacks, in ems. An emoji is the widest, and needs this much. */
const UNKNOWN_WIDTH = 1.25;

const emsByCharacter = (byWidth: Record<string, string>): Map<string, number> =>
  new Map(
    Object.entries(byWidth).flatMap(([width, characters]) =>
      [...characters].map((character) => [character, Number(width) / 1000]),
    ),
  );

const EMS = { regular: emsByCharacter(FONT_WIDTHS.regular), bold: emsByCharacter(FONT_WIDTHS.bold) };

export const widthOf = (text: string, { size, weight }: Omit<Style, 'color'>): number =>
  size * [...text].reduce((ems, character) => ems + (EMS[weight].get(character) ?? UNKNOWN_WIDTH), 0);

export const line = (text: string, style: Style, x: number, y: number): Line => ({
  kind: 'line',
  text,
  x,
  y,
  isInFont: [...text].every((character) => EMS[style.weight].has(character)),
  width: widthOf(text, style),
  ...style,
});

export const path = (d: string, paint: Partial<Path>): Path => ({
  kind: 'path',
  d,
  x: 0,
  y: 0,
  scale: 1,
  ...paint,
});

/** Accents are joined to their letters, as the font has them. A no-break space stays as it is. */
const tidied = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[ \t\r\n]+/g, ' ')
    .trim();

/** A number is one word with what follows it, which is usually its unit. */
const wordsOf = (text: string): string[] => tidied(text).match(/(\d |[^ ])+/g) ?? [];

/** Breaks between words, and inside a word only if it is wider than a line. */
function wrap(text: string, style: Style, width: number, indent: number): string[] {
  const rows = [''];
  let room = width - indent;
  const add = (piece: string, space: string): void => {
    const added = rows[rows.length - 1] ? space + piece : piece;
    room -= widthOf(added, style);
    if (room >= 0) rows[rows.length - 1] += added;
    else {
      rows.push(piece);
      room = width - widthOf(piece, style);
    }
  };
  for (const word of wordsOf(text)) {
    const [first, ...rest] = widthOf(word, style) <= width ? [word] : word;
    add(first, ' ');
    for (const character of rest) add(character, '');
  }
  return rows;
}

export function paragraph(text: string, style: Style, width: number, indent = 0): Block {
  const rows = text ? wrap(text, style, width, indent) : [];
  const rowHeight = LINE_HEIGHT * style.size;
  return {
    height: rows.length * rowHeight,
    marks: rows.flatMap((row, at) =>
      row ? line(row, style, at ? 0 : indent, at * rowHeight + style.size) : [],
    ),
  };
}

/** One line, set smaller if it would be wider than this. */
export function singleLine(text: string, style: Style, width: number): Block {
  const size = Math.min(style.size, width / widthOf(tidied(text), { ...style, size: 1 }));
  return paragraph(text, { ...style, size }, Infinity);
}

export const gap = (height: number): Block => ({ height, marks: [] });

export const moved = ({ height, marks }: Block, right: number, down = 0): Block => ({
  height: height + down,
  marks: marks.map((mark) => ({ ...mark, x: mark.x + right, y: mark.y + down })),
});

/** With their tops level. */
export const together = (...blocks: Block[]): Block => ({
  height: Math.max(0, ...blocks.map(({ height }) => height)),
  marks: blocks.flatMap(({ marks }) => marks),
});

/** One under another. */
export const stacked = (...blocks: Block[]): Block =>
  blocks.reduce((above, block) => together(above, moved(block, 0, above.height)), gap(0));
