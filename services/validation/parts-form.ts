// The form of all the parts: those that are listed, or else the usual ones, placed from the shape.
import { array, object, type ObjectSchema } from 'yup';
import { MAX_MASS_G } from '../limits';
import { massesOf, type Build, type BuildEdit } from '../masses/build';
import { addComponent, editComponent, forgetLoss, inTurn } from '../masses/edits';
import type { Component } from '../masses/replay';
import { usualPosition } from '../masses/usual-parts';
import { USUAL_PARTS } from '../records';
import type { Format } from '../units';
import { noConflicts, optionalMeasure, type Conflict, type FormOf, type Typed } from './fields';
import { isSigned, partPosition } from './masses';

/** A usual part that is left without a mass is not on this rocket. */
export interface PartsValues {
  parts: { massG: number | null; cgPositionMm: number | null }[];
}

export function partNamesOf(build: Build): readonly string[] {
  const { components } = massesOf(build);
  return components.length > 0 ? components.map(({ name }) => name) : USUAL_PARTS;
}

export function partsForm(build: Build): FormOf<PartsValues> {
  const { components } = massesOf(build);
  if (components.length > 0)
    return { parts: components.map(({ massG, cgPositionMm }) => ({ massG, cgPositionMm })) };
  return {
    parts: USUAL_PARTS.map((name) => ({ massG: '', cgPositionMm: usualPosition(name, build.rocket) })),
  };
}

export function partsSchema(format: Format, build: Build): ObjectSchema<PartsValues> {
  const areListed = massesOf(build).components.length > 0;
  const part = object({
    massG: optionalMeasure(format, 'mass', { max: MAX_MASS_G }).test(
      'unsigned',
      'Type its whole mass, with no sign.',
      (massG, { originalValue }) => !(Number(massG) > 0 && isSigned(originalValue as Typed)),
    ),
    cgPositionMm: partPosition(format, build.rocket),
  });
  // Every rocket has fins, and it would look more stable without their mass.
  const needsMass = (at: number): boolean => areListed || USUAL_PARTS[at] === 'Fins';
  const blanksIn = ({ parts }: PartsValues): Conflict[] =>
    parts.flatMap(({ massG, cgPositionMm }, at): Conflict[] => {
      if (massG === null) return needsMass(at) ? [[`parts[${at}].massG`, 'Enter a mass.']] : [];
      return cgPositionMm === null ? [[`parts[${at}].cgPositionMm`, 'Enter a position.']] : [];
    });
  return object({ parts: array(part).required() }).test(noConflicts(blanksIn));
}

/** An estimated position that is saved becomes the user's own, even if it is left as it was shown. */
function restating(part: Component, massG: number, cgPositionMm: number): BuildEdit | [] {
  const isPlaced = part.isForOldShape || cgPositionMm !== part.cgPositionMm;
  if (!isPlaced && massG === part.massG) return [];
  return editComponent(part, { massG, isRelative: false, cgPositionMm: isPlaced ? cgPositionMm : null });
}

export function partsEdit(build: Build, { parts }: PartsValues): BuildEdit {
  const { components } = massesOf(build);
  const edits = parts.flatMap(({ massG, cgPositionMm }, at) => {
    if (massG === null || cgPositionMm === null) return [];
    if (components[at]) return restating(components[at], massG, cgPositionMm);
    const name = USUAL_PARTS[at];
    const isAsGiven = cgPositionMm === usualPosition(name, build.rocket);
    return addComponent({ name, partId: null, massG, cgPositionMm: isAsGiven ? name : cgPositionMm });
  });
  return inTurn(forgetLoss, ...edits);
}
