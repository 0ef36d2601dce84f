// What makes a list of corners a fin. There can be 256 of them, so they are checked in one pass and not field by field.
import {
  areaWithin,
  bendsWithin,
  diameterAt,
  skinAt,
  sliverHeightOf,
  spanOver,
  type Segment,
} from '../airframe';
import { MAX_CORNERS, MAX_LENGTH_MM, TOLERANCE_MM } from '../limits';
import type { Corner } from '../records';
import type { Format } from '../units';
import { limitText, readTyped, type FormOf } from './fields';

export const MIN_CORNERS = 3;

// Closer than this, two corners are one; with less, there is no fin.
const LEAST_MM = 0.001;

export type TypedCorner = FormOf<Corner>;

export interface CornerFault {
  at: number;
  message: string;
}

export const readCorners = (typed: readonly TypedCorner[], format: Format): Corner[] =>
  typed.map(({ x, y }) => ({ x: readTyped(format, 'length', x), y: readTyped(format, 'length', y) }));

const sideOf = (a: Corner, b: Corner, c: Corner): number =>
  Math.sign((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x));

const rangesMeet = (a: number, b: number, c: number, d: number): boolean =>
  Math.max(a, b) >= Math.min(c, d) && Math.max(c, d) >= Math.min(a, b);

/** Touching counts. */
const edgesMeet = (a: Corner, b: Corner, c: Corner, d: Corner): boolean =>
  rangesMeet(a.x, b.x, c.x, d.x) &&
  rangesMeet(a.y, b.y, c.y, d.y) &&
  sideOf(a, b, c) * sideOf(a, b, d) <= 0 &&
  sideOf(c, d, a) * sideOf(c, d, b) <= 0;

/** The corners at the ends of the first two edges that cross. The root is an edge too. */
function crossingIn(corners: readonly Corner[]): number[] | null {
  const count = corners.length;
  for (let first = 0; first < count; first++)
    for (let second = first + 2; second < count - Number(first === 0); second++) {
      const end = (second + 1) % count;
      if (edgesMeet(corners[first], corners[first + 1], corners[second], corners[end]))
        return [first, first + 1, second, end];
    }
  return null;
}

function sliverFault(corners: readonly Corner[], edited: number): CornerFault | null {
  const fromHeightMm = sliverHeightOf(corners);
  if (fromHeightMm === undefined) return null;
  const heights = corners.map(({ y }) => y);
  return {
    at: heights[edited] > fromHeightMm ? edited : heights.indexOf(Math.max(...heights)),
    message:
      'It makes a sliver, which would count as far more fin than it is. Widen it, and leave out antennas and wires.',
  };
}

function shapeFault(corners: readonly Corner[], edited: number): CornerFault | null {
  const last = corners.length - 1;
  if (corners[last].x < LEAST_MM) return { at: last, message: 'The root must end behind its front.' };
  const rootY = Math.min(0, corners[last].y);
  for (const [at, { x, y }] of corners.entries()) {
    if (y < rootY) return { at, message: 'It lies below the root, inside the rocket.' };
    if (at > 0 && Math.hypot(x - corners[at - 1].x, y - corners[at - 1].y) < LEAST_MM)
      return { at: edited === at - 1 && at > 1 ? edited : at, message: 'It lies on the corner next to it.' };
  }
  const crossing = crossingIn(corners)?.filter((at) => at > 0);
  if (crossing) {
    // The one being edited, or else one without which nothing would cross.
    const at = crossing.includes(edited)
      ? edited
      : (crossing.find((each) => !crossingIn(corners.filter((_, other) => other !== each))) ?? crossing[0]);
    return { at, message: 'Its edge crosses another edge of the fin.' };
  }
  if (areaWithin(corners) < LEAST_MM ** 2)
    return { at: 1, message: 'The fin has no area. Move it away from the tube.' };
  return sliverFault(corners, edited);
}

function numberFault(typed: number | string, format: Format): string | null {
  const read =
    typeof typed === 'number' ? ({ ok: true, value: typed } as const) : format.fromField('length', typed);
  if (!read.ok) return read.reason;
  return Math.abs(read.value) > MAX_LENGTH_MM
    ? `At most ${limitText(format, 'length', MAX_LENGTH_MM, 'most')}.`
    : null;
}

/** The first fault, and the corner that has it. `edited` is blamed where several could be. */
export function cornerFault(typed: readonly TypedCorner[], format: Format, edited = -1): CornerFault | null {
  if (typed.length < MIN_CORNERS || typed.length > MAX_CORNERS)
    return { at: 0, message: `A fin has from ${MIN_CORNERS} to ${MAX_CORNERS} corners.` };
  for (const [at, { x, y }] of typed.entries()) {
    const message = numberFault(x, format) ?? numberFault(y, format);
    if (message) return { at, message };
  }
  return shapeFault(readCorners(typed, format), edited);
}

/** Two measurements of one tube can be this far apart. */
export const measuringErrorOf = (diameter: number): number => Math.max(0.5, diameter / 100);

/** The first corner that lies inside the body, or whose edge passes through it. */
function buriedCorner(
  corners: readonly Corner[],
  heightOverSkin: (spot: Corner) => number,
  bends: number[],
): number {
  const inside = corners.findIndex((corner) => heightOverSkin(corner) < 0);
  if (inside >= 0) return inside;
  const edge = corners.slice(1).findIndex((to, at) => {
    const from = corners[at];
    return bends
      .filter((x) => (x - from.x) * (x - to.x) < 0)
      .some((x) => heightOverSkin({ x, y: from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x) }) < 0);
  });
  // The root's front is on the skin, so the other end of its edge is at fault.
  return edge === 0 ? 1 : edge;
}

/** The fin lies outside the body. Its root ends on the skin, or over a boat tail anywhere up to level with its front. */
export function bodyFault(
  corners: readonly Corner[],
  segments: readonly Segment[],
  rootFrontMm: number,
  format: Format,
): CornerFault | null {
  const slackMm = measuringErrorOf(diameterAt(segments, rootFrontMm)) + TOLERANCE_MM;
  const last = corners.length - 1;
  const skinMm = skinAt(segments, rootFrontMm, corners[last].x);
  if (corners[last].y < skinMm - slackMm || corners[last].y > Math.max(0, skinMm) + slackMm)
    return {
      at: last,
      message: `The root must end on the body, which there is ${format.show('length', skinMm)} out.`,
    };
  const bends = bendsWithin(segments, spanOver(corners.map(({ x }) => rootFrontMm + x)));
  const at = buriedCorner(
    corners,
    ({ x, y }) => y + slackMm - skinAt(segments, rootFrontMm, x),
    bends.map((positionMm) => positionMm - rootFrontMm),
  );
  return at < 0 ? null : { at, message: 'The fin passes through the body there. Move it further out.' };
}

export const cornerFaultText = ({ at, message }: CornerFault): string => `Corner ${at + 1}: ${message}`;
