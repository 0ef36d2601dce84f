// Something drawable from a half-filled form: what is missing takes a typical rocket's proportions.
import {
  airframeFrom,
  cornersOf,
  finSetsOf,
  overallLength,
  rootLengthOf,
  rootOf,
  segmentsOf,
  skinAt,
  transitionsOf,
  type Span,
} from '../airframe';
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
  const values = { ...form, noseLength, bodyDiameter, bodyLength, transitions };
  const finSets = [sketchedFinSet(form.finSets[0], bodyDiameter, format)];
  for (const typed of form.finSets.slice(1)) {
    const set = sketchedFinSet(typed, bodyDiameter, format);
    // A further set with no position yet is drawn just ahead of the others, where a split fin's would be.
    const others = designFrom({ ...values, finSets });
    const backMm =
      Math.min(...finSetsOf(others).map((each) => rootOf(others, each).fromMm)) - bodyDiameter / 4;
    finSets.push({
      ...set,
      finPosition: set.finPosition ?? Math.max(noseLength, backMm - rootLengthOf(finSetFrom(set))),
    });
  }
  return { ...values, finSets };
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
  const onBody = (fromMm: number, lengthMm: number): number =>
    Math.max(design.noseLength, Math.min(fromMm, overallLength(design) - lengthMm));
  return airframeFrom(
    design,
    transitionsOf(design).map((each) => ({ ...each, position: onBody(each.position, each.length) })),
    finSetsOf(design).map((set) => ({
      ...set,
      finPosition: onBody(rootOf(design, set).fromMm, rootLengthOf(set)),
    })),
  );
}

/** The body with one fin set, which comes first, and the sets that stand close enough to be drawn beside it. */
export function closeUpOf(form: DesignForm, index: number, format: Format): Airframe {
  const design = designFrom(sketchedValues(form, format));
  const sets = finSetsOf(design);
  const { fromMm, toMm } = rootOf(design, sets[index]);
  const near = sets.filter((set, at) => {
    const root = rootOf(design, set);
    return at !== index && Math.max(root.fromMm - toMm, fromMm - root.toMm) < (toMm - fromMm) / 2;
  });
  return airframeFrom(design, transitionsOf(design), [sets[index], ...near]);
}

// Few enough to edit, and within about 1 % of the ellipse's area.
const ELLIPSE_EDGES = 12;

/** The outline that is there, as corners to start from. */
export function asCorners(form: DesignForm, index: number, format: Format): Corner[] {
  const airframe = closeUpOf(form, index, format);
  const rounded = (mm: number): number => Number(mm.toFixed(2));
  const corners = cornersOf(airframe, ELLIPSE_EDGES).map(({ x, y }) =>
    airframe.finOutline === 'ellipse' ? { x: rounded(x), y: rounded(y) } : { x, y },
  );
  // A level root would run into a flare.
  const back = corners[corners.length - 1];
  back.y = Math.max(back.y, rounded(skinAt(segmentsOf(airframe), rootOf(airframe, airframe).fromMm, back.x)));
  return corners;
}
