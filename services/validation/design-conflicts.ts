// The rules between a design's fields. A figure that is not known yet is NaN, and breaks none of them.
import {
  finsAround,
  finSetsOf,
  overallLength,
  rootOf,
  segmentsOf,
  transitionName,
  transitionsOf,
  type Span,
} from '../airframe';
import { MAX_FINS_AROUND, TOLERANCE_MM } from '../limits';
import type { Airframe, FinSet } from '../records';
import type { Format } from '../units';
import { bodyFault, cornerFault, cornerFaultText, measuringErrorOf } from './corners';
import { limitText, type Conflict } from './fields';

export const TIP_TOO_LONG =
  'The tip chord cannot be longer than the root chord. For such a fin, use corners.';

// Figures that are each rounded to a hundredth can put a flush part this far past the tail.
const ROUNDING_MM = 0.02;

// And they can make roots that only touch overlap by this much of a fin.
const ROUNDING_FINS = 0.01;

const SHORT_LAST_TUBE = 'The last straight tube is shorter than the root. Type where the root starts.';

const exceeds = (aMm: number, bMm: number): boolean => aMm > bMm + TOLERANCE_MM;

const mismatches = (diameter: number, other: number): boolean =>
  exceeds(Math.abs(diameter - other), measuringErrorOf(other));

/** Why a transition or a fin root does not lie on the body. */
function offTheBody(what: string, { fromMm, toMm }: Span, airframe: Airframe, format: Format): string | null {
  const tailMm = overallLength(airframe);
  if (exceeds(airframe.noseLength, fromMm))
    return `Must start at or behind the nose’s base, at ${limitText(format, 'length', airframe.noseLength, 'least')}.`;
  return exceeds(toMm, tailMm + ROUNDING_MM)
    ? `The ${what} would pass the tail. At most ${limitText(format, 'length', tailMm - (toMm - fromMm), 'most')}.`
    : null;
}

function transitionConflicts(airframe: Airframe, format: Format): Conflict[] {
  const all = transitionsOf(airframe).map((each, at, { length: count }) => ({
    ...each,
    name: transitionName(at, count),
    fromMm: each.position,
    toMm: each.position + each.length,
    path: `transitions.${at}`,
  }));
  const inOrder = all.filter(({ position }) => position > 0).sort((a, b) => a.position - b.position);
  const conflicts: Conflict[] = [];
  for (const [at, transition] of inOrder.entries()) {
    const { path, fromMm, length, foreD } = transition;
    const ahead = inOrder[at - 1];
    const misplaced = offTheBody('transition', transition, airframe, format);
    if (exceeds(length, airframe.bodyLength))
      conflicts.push([`${path}.length`, 'It cannot be longer than the body.']);
    else if (misplaced) conflicts.push([`${path}.position`, misplaced]);
    else if (ahead && exceeds(ahead.toMm, fromMm))
      conflicts.push([
        `${path}.position`,
        `It overlaps ${ahead.name.toLowerCase()}, which ends at ${limitText(format, 'length', ahead.toMm, 'least')}.`,
      ]);
    if (ahead && inOrder.length === all.length && mismatches(foreD, ahead.aftD))
      conflicts.push([
        `${path}.foreD`,
        `Must match the tube behind ${ahead.name.toLowerCase()}, which is ${format.show('length', ahead.aftD)}.`,
      ]);
  }
  const diameters = all.flatMap(({ foreD, aftD }) => [foreD, aftD]);
  if (all.length > 0 && diameters.every((diameter) => mismatches(diameter, airframe.bodyDiameter)))
    conflicts.push([
      'transitions.0.foreD',
      `A fore or an aft diameter must match the body’s ${format.show('length', airframe.bodyDiameter)}.`,
    ]);
  return conflicts;
}

function cornersFault({ finOutline }: FinSet, root: Span, airframe: Airframe, format: Format): string | null {
  if (!Array.isArray(finOutline)) return null;
  const fault = bodyFault(finOutline, segmentsOf(airframe), root.fromMm, format);
  // A fault of the outline itself is the one to mend first.
  return fault && cornerFaultText(cornerFault(finOutline, format) ?? fault);
}

/** Part of the root is on a taper, and part is not. */
const straddlesATaper = ({ fromMm, toMm }: Span, airframe: Airframe): boolean =>
  transitionsOf(airframe)
    .flatMap(({ foreD, aftD, position, length }) => (foreD === aftD ? [] : [position, position + length]))
    .some((endMm) => exceeds(endMm, fromMm + ROUNDING_MM) && exceeds(toMm, endMm + ROUNDING_MM));

function finConflicts(airframe: Airframe, format: Format): Conflict[] {
  const sets = finSetsOf(airframe);
  const roots = sets.map((set) => ({ ...rootOf(airframe, set), count: set.finCount }));
  return sets.flatMap((set, at) => {
    const root = roots[at];
    const isTooLong = exceeds(
      Array.isArray(set.finOutline) ? root.toMm - root.fromMm : set.finRoot,
      airframe.bodyLength,
    );
    const misplaced = offTheBody('fin root', root, airframe, format);
    const mayBeEmptied = at === 0 && set.finPosition !== null;
    const faults = {
      finTip: exceeds(set.finTip, set.finRoot) && TIP_TOO_LONG,
      corners: cornersFault(set, root, airframe, format),
      finCount:
        finsAround(root, roots) > MAX_FINS_AROUND + ROUNDING_FINS &&
        `With the set that overlaps them, these are too many. At most ${MAX_FINS_AROUND} can stand side by side.`,
      ...(isTooLong
        ? {
            [Array.isArray(set.finOutline) ? 'corners' : 'finRoot']:
              'The root chord cannot be longer than the body.',
          }
        : {
            finPosition:
              set.finPosition === null && straddlesATaper(root, airframe)
                ? SHORT_LAST_TUBE
                : misplaced && (mayBeEmptied ? `${misplaced} Or leave it empty.` : misplaced),
          }),
    };
    return Object.entries(faults).flatMap(([field, message]): Conflict[] =>
      message ? [[`finSets.${at}.${field}`, message]] : [],
    );
  });
}

export const designConflicts = (airframe: Airframe, format: Format): Conflict[] => [
  ...transitionConflicts(airframe, format),
  ...finConflicts(airframe, format),
];
