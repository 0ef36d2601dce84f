// Corners are measured from the root's front, and an empty position goes by the root's back. So that one corner moves
// and the others stay where they are on the rocket, moving an end of the root changes the position too.
import { overallLength, rootOf, segmentsOf, skinAt, type Segment, type Span } from '../airframe';
import type { Airframe, Corner } from '../records';
import type { Format } from '../units';
import type { DesignForm, FinSetForm } from './design-form';
import { closeUpOf, sketchedCorners, unplacedRootOf } from './design-sketch';

export type PlacedCorners = Pick<FinSetForm, 'corners' | 'finPosition'>;

/** A root is never dragged shorter, so that its two ends cannot pass each other. */
export const SHORTEST_ROOT_MM = 1;

/** Without the crumbs of floating point. */
export const tidy = (mm: number): number => Number(mm.toFixed(6));

const between = (least: number, value: number, most: number): number =>
  Math.max(least, Math.min(value, most));

function surroundingsOf(
  form: DesignForm,
  index: number,
  format: Format,
): { airframe: Airframe; segments: Segment[]; root: Span } {
  const airframe = closeUpOf(form, index, format);
  return { airframe, segments: segmentsOf(airframe), root: rootOf(airframe, airframe) };
}

/** The corners with their root's front at this position. An empty position stays empty if it means the same. */
function placedAt(
  frontMm: number,
  corners: FinSetForm['corners'],
  form: DesignForm,
  index: number,
  format: Format,
): PlacedCorners {
  const set = form.finSets[index];
  const isEmpty = String(set.finPosition).trim() === '';
  const finSets = form.finSets.map((each) => (each === set ? { ...set, corners } : each));
  const [before, after] = [form, { ...form, finSets }].map((each) => unplacedRootOf(each, index, format));
  // Until the lengths are typed, the drawing's figures are made up.
  const staysEmpty = isEmpty && (!before || (index === 0 && tidy(after?.fromMm ?? NaN) === tidy(frontMm)));
  return { corners, finPosition: staysEmpty ? '' : tidy(frontMm) };
}

/** The root's front slides along the skin, to a position from the nose tip. */
export function withRootFrontAt(
  form: DesignForm,
  index: number,
  positionMm: number,
  format: Format,
): PlacedCorners {
  const { airframe, segments, root } = surroundingsOf(form, index, format);
  const frontMm = between(airframe.noseLength, positionMm, root.toMm - SHORTEST_ROOT_MM);
  const [backByMm, outByMm] = [frontMm - root.fromMm, skinAt(segments, root.fromMm, frontMm - root.fromMm)];
  const [front, ...others] = sketchedCorners(form.finSets[index].corners, format);
  const moved = others.map(({ x, y }): Corner => ({ x: tidy(x - backByMm), y: tidy(y - outByMm) }));
  const back = moved[moved.length - 1];
  // A level root over a boat tail sinks with its front.
  back.y = Math.min(back.y, tidy(Math.max(0, skinAt(segments, frontMm, back.x))));
  return placedAt(frontMm, [front, ...moved], form, index, format);
}

/** The root's back slides along the skin, to a position from the nose tip. */
export function withRootBackAt(
  form: DesignForm,
  index: number,
  positionMm: number,
  format: Format,
): PlacedCorners {
  const { airframe, segments, root } = surroundingsOf(form, index, format);
  const x = between(SHORTEST_ROOT_MM, positionMm - root.fromMm, overallLength(airframe) - root.fromMm);
  const back = { x: tidy(x), y: tidy(skinAt(segments, root.fromMm, x)) };
  return placedAt(root.fromMm, [...form.finSets[index].corners.slice(0, -1), back], form, index, format);
}

/** The root's back at a typed distance from its front, which stays where it is. */
export function withRootLength(
  form: DesignForm,
  index: number,
  typed: string,
  format: Format,
): PlacedCorners {
  const { corners, finPosition } = form.finSets[index];
  const retyped = [...corners.slice(0, -1), { ...corners[corners.length - 1], x: typed }];
  // Only the first set is anywhere without a position.
  if (index > 0 || String(finPosition).trim() !== '') return { corners: retyped, finPosition };
  return placedAt(surroundingsOf(form, index, format).root.fromMm, retyped, form, index, format);
}
