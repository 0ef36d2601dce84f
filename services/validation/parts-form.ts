// The form of all the parts: those that are listed, or else the usual ones, placed from the shape.
import { array, object, type ObjectSchema } from 'yup';
import { MAX_MASS_G } from '../limits';
import { massesOf, type Build, type BuildEdit } from '../masses/build';
import { addComponent, editComponent, forgetLoss, inTurn } from '../masses/edits';
import type { Component } from '../masses/replay';
import { USUAL_PARTS, usualPositions } from '../masses/usual-parts';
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
  const positions = usualPositions(build.rocket);
  return { parts: USUAL_PARTS.map((name) => ({ massG: '', cgPositionMm: Math.round(positions[name]) })) };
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
  const blanksIn = ({ parts }: PartsValues): Conflict[] => {
    if (parts.every(({ massG }) => massG === null)) return [['parts[0].massG', 'Enter a mass.']];
    return parts.flatMap(({ massG, cgPositionMm }, at): Conflict[] => {
      if (massG === null) return areListed ? [[`parts[${at}].massG`, 'Enter a mass.']] : [];
      return cgPositionMm === null ? [[`parts[${at}].cgPositionMm`, 'Enter a position.']] : [];
    });
  };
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
    return components[at]
      ? restating(components[at], massG, cgPositionMm)
      : addComponent({ name: USUAL_PARTS[at], partId: null, massG, cgPositionMm });
  });
  return inTurn(forgetLoss, ...edits);
}
