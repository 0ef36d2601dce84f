// A past line of a history as a form, and the form as its correction.
import { boolean, type ObjectSchema } from 'yup';
import { massesOf, type Build, type BuildEdit } from '../masses/build';
import { correctLine } from '../masses/edits';
import type { Line } from '../records';
import type { Format } from '../units';
import type { FormOf } from './fields';
import { measurementOf, readWeighedMass, weighInSchema, type Weighed, type WeighInValues } from './masses';

export type PartLine = Line<'added' | 'weighed' | 'moved'>;
export type CorrectionValues = WeighInValues & { wasOnScale: boolean };

export interface Correction {
  weighed: Weighed;
  schema: ObjectSchema<CorrectionValues>;
  typed: FormOf<CorrectionValues>;
  editOf(values: CorrectionValues): BuildEdit;
}

/** The rocket just before a line was entered, with the shape that the line's positions were measured on. */
export function buildBefore(line: Line, { rocket, history }: Build): Build {
  const at = history.indexOf(line);
  const shapeThen = history.slice(at).find((each) => each.kind === 'reshaped')?.from;
  return { rocket: { ...rocket, ...shapeThen }, history: history.slice(0, at) };
}

export function correctionOf(line: PartLine, build: Build, format: Format): Correction {
  const before = buildBefore(line, build);
  const { components, whole } = massesOf(before);
  const component = components.find(({ id }) => 'componentId' in line && id === line.componentId);
  const weighed = { build: before, component };

  const massG = 'massG' in line ? line.massG : (component?.massG ?? 0);
  const isRelative = 'isRelative' in line && line.isRelative;
  const typedMass = isRelative ? (massG < 0 ? '' : '+') + format.toField('mass', massG) : massG;
  const [listed] = line.kind === 'added' ? massesOf({ ...before, history: [line] }).components : [];
  const positionMm = typeof line.cgPositionMm === 'number' ? line.cgPositionMm : listed?.cgPositionMm;
  const editOf = (values: CorrectionValues): BuildEdit => {
    // A gain is shown rounded, and one that is left as shown keeps its figure.
    const isUntouched =
      values.isRelative === isRelative && values.massG === readWeighedMass(format, typedMass, component);
    const corrected = {
      ...measurementOf(values, weighed),
      ...(isUntouched && { massG }),
      ...(values.cgPositionMm === positionMm && { cgPositionMm: line.cgPositionMm }),
      includedIn: (values.wasOnScale && whole?.line.id) || null,
    };
    return correctLine(
      line.id,
      Object.fromEntries(Object.entries(corrected).filter(([field]) => field in line)),
    );
  };

  return {
    weighed,
    schema: weighInSchema(format, weighed, line.kind).shape({ wasOnScale: boolean().required() }),
    typed: {
      massG: typedMass,
      isRelative,
      cgPositionMm: positionMm ?? '',
      stillBalances: line.cgPositionMm === 'same',
      wasOnScale: line.kind === 'added' && line.includedIn === whole?.line.id,
    },
    editOf,
  };
}
