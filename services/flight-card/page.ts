// Lays the card out on one page. A browser's PDF and a phone's printer both draw exactly these marks.
import { marginDiagram } from '../diagram/margin-diagram';
import { box, type Ink } from '../diagram/shapes';
import type { Format } from '../units';
import { CARD_FOOTNOTE, PEN_LINES, type FlightCard, type Headline } from './card';
import type { Fact } from './facts';
import {
  gap,
  line,
  moved,
  paragraph,
  path,
  singleLine,
  stacked,
  together,
  widthOf,
  type Block,
  type Mark,
  type Page,
  type Style,
} from './typesetting';

/** US Letter, in points. What is drawn also fits A4, and ends above `bottom`, which leaves a printer its margin. */
export const PAGE = { width: 612, height: 792, side: 40, top: 32, bottom: 760 };

const WIDTH = PAGE.width - 2 * PAGE.side;
const COLUMN_GAP = 18;
const LARGEST_TYPE = 10.5;
const DIAGRAM = { tallest: 200, shortest: 115 };
// The diagram is drawn larger than it is printed, which brings its labels down to the size of the text.
const DIAGRAM_SCALE = 0.8;

const BLACK = '#000000';
const GREY = '#444444';
const HAIRLINE = '#bbbbbb';
const RED = '#c00000';
const BAND_IN_DOUBT = '#888888';

const INKS: Record<Exclude<Ink, 'band'>, string> = {
  line: BLACK,
  faint: GREY,
  paper: '#ffffff',
  fin: '#e4e4e4',
  motor: '#999999',
  cg: '#1450b4',
  cp: '#b3261e',
  highlight: BLACK,
  stable: '#2e9e5b',
  marginal: '#e0a100',
  unstable: '#d43a2f',
};

const regular = (size: number, color = BLACK): Style => ({ size, weight: 'regular', color });
const bold = (size: number, color = BLACK): Style => ({ size, weight: 'bold', color });

const rule = (length: number, stroke = BLACK, width = 0.5): Block => ({
  height: 0,
  marks: [path(`M0 0L${length} 0`, { stroke, width })],
});

const framed = (
  content: Block,
  width: number,
  [across, down]: [number, number],
  stroke: string,
  thickness: number,
): Block => {
  const height = content.height + 2 * down;
  const frame = path(box([0, 0], [width, height]), { stroke, width: thickness });
  return together({ height, marks: [frame] }, moved(content, across, down));
};

/** Side by side, each with its share of the page's width. */
function columns<Item>(
  items: readonly Item[],
  shares: number[],
  blockOf: (item: Item, width: number) => Block,
): Block {
  const sum = (some: number[]): number => some.reduce((total, share) => total + share, 0);
  const shareWidth = (WIDTH + COLUMN_GAP) / sum(shares);
  return together(
    ...items.map((item, at) =>
      moved(blockOf(item, shares[at] * shareWidth - COLUMN_GAP), sum(shares.slice(0, at)) * shareWidth),
    ),
  );
}

const heading = (title: string): Block => stacked(gap(9), paragraph(title, bold(10), WIDTH), gap(2));

function header({ date, name, unstable }: FlightCard): Block {
  const word = line('UNSTABLE', bold(22, RED), 0, 22);
  const stampWidth = word.width + 20;
  const stamp = moved(framed({ height: 28, marks: [word] }, stampWidth, [10, 3], RED, 3), WIDTH - stampWidth);
  const title = stacked(
    paragraph(`Flight card · ${date}`, regular(10), WIDTH),
    singleLine(name, bold(20), unstable ? WIDTH - stampWidth - COLUMN_GAP : WIDTH),
  );
  return stacked(unstable ? together(title, stamp) : title, gap(6), rule(WIDTH, BLACK, 1.5));
}

const headline = ({ label, value, detail, alarm, note }: Headline, width: number): Block =>
  stacked(
    heading(label),
    moved(singleLine(value, bold(26), width), 0, -3),
    paragraph(detail, regular(9.5), width),
    paragraph(alarm ?? '', bold(9.5, RED), width),
    paragraph(note ?? '', regular(9.5, GREY), width),
  );

function diagram({ loadout, verdict: { tone } }: FlightCard, format: Format, maxHeight: number): Block {
  const scale = DIAGRAM_SCALE;
  const inks = { ...INKS, band: tone ? INKS[tone] : BAND_IN_DOUBT };
  const { height, shapes } = marginDiagram(loadout, format, WIDTH / scale, maxHeight / scale);
  const marks = shapes.map((shape): Mark => {
    if (shape.kind === 'path') {
      const { fill, stroke } = shape;
      return path(shape.d, { ...shape, scale, fill: fill && inks[fill], stroke: stroke && inks[stroke] });
    }
    const style = bold(shape.size * scale, inks[shape.ink]);
    return line(shape.text, style, shape.x * scale - widthOf(shape.text, style) / 2, shape.y * scale);
  });
  return { height: height * scale, marks };
}

function findingsBox({ verdict: { findings } }: FlightCard, size: number): Block {
  if (findings.length === 0) return gap(0);
  const width = WIDTH - 16;
  const rows = findings.map(({ brief, detail, level }) => {
    const style = bold(size, level === 'grave' ? RED : BLACK);
    return stacked(
      together(
        paragraph(`${brief}.`, style, width),
        paragraph(detail, regular(size), width, widthOf(`${brief}. `, style)),
      ),
      gap(0.15 * size),
    );
  });
  return stacked(gap(4), framed(stacked(...rows), WIDTH, [8, 5], BLACK, 1.2));
}

function factTable(facts: Fact[], size: number, width: number): Block {
  const labelWidth = Math.max(...facts.map(([label]) => widthOf(label, regular(size)))) + size;
  const padding = gap(0.15 * size);
  return stacked(
    ...facts.map(([label, value]) =>
      stacked(
        rule(width, HAIRLINE),
        padding,
        together(
          paragraph(label, regular(size), labelWidth),
          moved(paragraph(value, bold(size), width - labelWidth), labelWidth),
        ),
        padding,
      ),
    ),
  );
}

/** What varies most in length, and so is set in type of a size that fits. */
const particulars = (card: FlightCard, size: number): Block =>
  stacked(
    findingsBox(card, size),
    columns(card.sections, [6, 5], ({ title, facts }, width) =>
      stacked(heading(title), factTable(facts, size, width)),
    ),
    heading('Checklists'),
    ...card.checklists.map((text) => paragraph(text, regular(size), WIDTH)),
  );

function footer(): Block {
  const penLine = (label: string, width: number): Block =>
    stacked(gap(22), rule(width), paragraph(label, regular(8.5), width));
  return stacked(
    columns(PEN_LINES.slice(0, 4), [1, 1, 1, 1], penLine),
    columns(PEN_LINES.slice(4), [1, 1], penLine),
    gap(6),
    paragraph(CARD_FOOTNOTE, regular(8, GREY), WIDTH),
  );
}

/** Nothing is ever left out. As the text grows, the diagram gives way first, and then the particulars are set smaller. */
export function pageOf(card: FlightCard, format: Format): Page {
  const top = stacked(gap(PAGE.top), header(card), columns(card.headlines, [1, 1, 1], headline), gap(4));
  const foot = footer();
  const room = PAGE.bottom - top.height - foot.height;
  let size = LARGEST_TYPE;
  let text = particulars(card, size);
  while (text.height > room - DIAGRAM.shortest) {
    size *= 0.96;
    text = particulars(card, size);
  }
  const body = stacked(top, diagram(card, format, Math.min(DIAGRAM.tallest, room - text.height)), text);
  const { marks } = moved(together(body, moved(foot, 0, PAGE.bottom - foot.height)), PAGE.side);
  return { width: PAGE.width, height: PAGE.height, marks };
}
