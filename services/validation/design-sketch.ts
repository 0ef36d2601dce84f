// Something drawable from a half-filled form: what is missing takes a typical rocket's proportions.
import { cornersOf, overallLength, placedPartsOf, rootOf, withPositions, type Span } from '../airframe';
import { MAX_POSITION_MM } from '../limits';
import type { Airframe, Corner } from '../records';
import type { Format } from '../units';
import {
  designFrom,
  finSetFrom,
  type DesignForm,
  type DesignValues,
  type FinSetForm,
  type FinSetValues,
} from './design-form';
import { readTyped, type Typed } from './fields';

function readOr(typical: number, typed: Typed, format: Format, least = 0.001): number {
  const value = readTyped(format, 'length', typed);
  return value >= least && value <= MAX_POSITION_MM ? value : typical;
}

/** A corner that cannot be read is drawn on the one before it. */
export function sketchedCorners(typed: FinSetForm['corners'], format: Format): Corner[] {
  const corners: Corner[] = [];
  for (const { x, y } of typed) {
    const before = corners.at(-1) ?? { x: 0, y: 0 };
    corners.push({
      x: readOr(before.x, x, format, -MAX_POSITION_MM),
      y: readOr(before.y, y, format, -MAX_POSITION_MM),
    });
  }
  return corners;
}

function sketchedFinSet(set: FinSetForm, bodyDiameter: number, format: Format): FinSetValues {
  const finRoot = readOr(2 * bodyDiameter, set.finRoot, format);
  return {
    ...set,
    finCount: Number(set.finCount),
    finRoot,
    finTip: readOr(finRoot / 2, set.finTip, format, 0),
    finSpan: readOr(1.3 * bodyDiameter, set.finSpan, format),
    finSweep: readOr(finRoot / 2, set.finSweep, format, -MAX_POSITION_MM),
    finPosition: readOr(0, set.finPosition, format) || null,
    corners: sketchedCorners(set.corners, format),
    finThicknessMm: null,
  };
}

function sketchedValues(form: DesignForm, format: Format): DesignValues {
  const bodyDiameter = readOr(readOr(90, form.noseLength, format) / 3, form.bodyDiameter, format);
  const noseLength = readOr(3 * bodyDiameter, form.noseLength, format);
  const bodyLength = readOr(10 * bodyDiameter, form.bodyLength, format);
  const transitions = form.transitions.map((each, at) => {
    const foreD = readOr(bodyDiameter, each.foreD, format);
    return {
      ...each,
      foreD,
      aftD: readOr(0.7 * foreD, each.aftD, format),
      length: readOr(1.5 * bodyDiameter, each.length, format),
      position: readOr(noseLength + (bodyLength * (at + 1)) / 5, each.position, format),
    };
  });
  const finSets = form.finSets.map((set, at) => {
    const values = sketchedFinSet(set, bodyDiameter, format);
    // A further set with no position yet is drawn clear of the first.
    return at === 0
      ? values
      : { ...values, finPosition: values.finPosition ?? noseLength + (bodyLength * (at - 1)) / 4 };
  });
  return { ...form, noseLength, bodyDiameter, bodyLength, transitions, finSets };
}

/** Where a set's root would lie with no position, once all that decides it has been typed. */
export function unplacedRootOf(form: DesignForm, index: number, format: Format): Span | null {
  const { outline, corners, finRoot } = form.finSets[index];
  const deciding = [
    form.noseLength,
    form.bodyLength,
    outline === 'corners' ? corners[corners.length - 1].x : finRoot,
    ...form.transitions.flatMap(({ position, length }) => [position, length]),
  ];
  if (!deciding.every((typed) => readOr(0, typed, format) > 0)) return null;
  const values = sketchedValues(form, format);
  return rootOf(designFrom(values), { ...finSetFrom(values.finSets[index]), finPosition: null });
}

/** Its parts are kept on the body, whatever digits have been typed so far. */
export function sketchOf(form: DesignForm, format: Format): Airframe {
  const design = designFrom(sketchedValues(form, format));
  const positions = placedPartsOf(design).map(({ fromMm, toMm }) =>
    Math.max(design.noseLength, Math.min(fromMm, overallLength(design) - (toMm - fromMm))),
  );
  return withPositions(design, positions);
}

// Few enough to edit, and within about 1 % of the ellipse's area.
const ELLIPSE_EDGES = 12;

/** The outline that is there, as corners to start from. */
export function asCorners(form: DesignForm, index: number, format: Format): Corner[] {
  const set = sketchedValues(form, format).finSets[index];
  const corners = cornersOf(finSetFrom(set), ELLIPSE_EDGES);
  const tidy = (mm: number): number => (set.outline === 'ellipse' ? Number(mm.toFixed(2)) : mm);
  return corners.map(({ x, y }) => ({ x: tidy(x), y: tidy(y) }));
}
