// The ruler under the margin diagram. It counts calibers forward from the CP, so the CG stands at the margin.
import { MARGINAL_FROM } from '../stability';
import { box, label, labelWidth, polyline, roundStep, type Ink, type Label, type Shape } from './shapes';

const ZONE_HEIGHT = 8;
const NUMBER_SIZE = 11;
const MIN_NUMBER_GAP = 30;
const MIN_TICK_GAP = 6;
const ZERO = '0 cal';

/** All in pixels. */
interface Ruler {
  left: number;
  right: number;
  top: number;
  cpX: number;
  limitX: number;
  caliberWidth: number;
  frameWidth: number;
}

/** Green ends at the balance limit, which a breeze can put more than one caliber ahead of the CP. */
function zoneShapes({ left, right, top, cpX, limitX, caliberWidth }: Ruler): Shape[] {
  const marginalX = cpX - MARGINAL_FROM * caliberWidth;
  const zones: [Ink, number, number][] = [
    ['stable', left, limitX],
    ['marginal', limitX, marginalX],
    ['unstable', marginalX, right],
  ];
  return zones.map(([fill, from, to]) => ({
    kind: 'path',
    d: box([from, top], [to, top + ZONE_HEIGHT]),
    fill,
  }));
}

/** The limit's line runs through the row of numbers, and no number is written over it. */
export function rulerShapes(ruler: Ruler): Shape[] {
  const { left, top, cpX, limitX, caliberWidth, frameWidth } = ruler;
  const y = top + ZONE_HEIGHT;
  const number = (text: string, x: number): Label =>
    label(text, [x, y + 17], 'faint', NUMBER_SIZE, frameWidth);
  const halfOf = (text: string): number => labelWidth(text, NUMBER_SIZE) / 2;
  const numberStep = Math.max(1, roundStep(MIN_NUMBER_GAP / caliberWidth));
  const tickStep = caliberWidth < MIN_TICK_GAP ? numberStep : 1;

  const numbers = [number(ZERO, Math.max(cpX - halfOf('0'), limitX + 3) + halfOf(ZERO))];
  let ticks = '';
  for (let calibers = 0; cpX - calibers * caliberWidth >= left; calibers += tickStep) {
    const x = cpX - calibers * caliberWidth;
    const isNumbered = calibers % numberStep === 0;
    ticks += polyline([
      [x, y],
      [x, y + (isNumbered ? 6 : 3)],
    ]);
    const text = String(calibers);
    const last = numbers[numbers.length - 1];
    const isClear = Math.abs(x - limitX) > halfOf(text) + 2 && last.x - x > halfOf(last.text) + halfOf(text);
    if (isNumbered && isClear) numbers.push(number(text, x));
  }
  return [...zoneShapes(ruler), { kind: 'path', d: ticks, stroke: 'faint', width: 1 }, ...numbers];
}
