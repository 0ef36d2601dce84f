// A past line of a history as a form, and the form as its correction.
import { massesOf, type Build, type BuildEdit } from '../masses/build';
import type { CorrectableLine } from '../masses/corrections';
import { correctLine } from '../masses/edits';
import type { Format } from '../units';
import type { FormOf } from './fields';
import { measurementOf, readWeighedMass, type LineValues, type Weighed } from './masses';

export interface Correction {
  /** As things stood just before the line. */
  weighed: Weighed;
  typed: FormOf<LineValues>;
  /** It says whether the rocket changed after a whole-rocket weigh-in. */
  hasAnswer: boolean;
  editOf(values: LineValues): BuildEdit;
}

export function correctionOf(line: CorrectableLine, build: Build, format: Format): Correction {
  const at = build.history.indexOf(line);
  // Positions on it were measured on the rocket as it was then.
  const shapeThen = build.history.slice(at).find((each) => each.kind === 'reshaped')?.from;
  const rocket = { ...build.rocket, ...shapeThen };
  const upTo = (end: number): Build => ({ rocket, history: build.history.slice(0, end) });
  const before = upTo(line.kind === 'added' ? at + 1 : at);
  const { components, dry, whole } = massesOf(before);
  const component = components.find(({ id }) => id === ('componentId' in line ? line.componentId : line.id));
  const beforeG = line.kind === 'added' ? null : ((component ?? dry)?.massG ?? null);
  const weighed = { build: before, component, beforeG };
  const hasAnswer =
    line.kind !== 'whole' && whole !== null && (line.kind === 'added' || Boolean(component?.onScale));

  const massG = 'massG' in line ? line.massG : (beforeG ?? 0);
  const isRelative = 'isRelative' in line && line.isRelative;
  const typedMass = isRelative ? (massG < 0 ? '' : '+') + format.toField('mass', massG) : massG;
  const editOf = (values: LineValues): BuildEdit => {
    const measured = measurementOf(values, weighed);
    // A gain is shown rounded, and one that is left as shown keeps its figure.
    const isUntouched =
      values.isRelative === isRelative && values.massG === readWeighedMass(format, typedMass, beforeG);
    const corrected = {
      ...measured,
      ...(isUntouched && { massG }),
      isChange: values.isChange,
      after: whole?.id ?? null,
    };
    const changes = Object.entries(corrected).filter(
      ([field]) => field in line && (field !== 'after' || hasAnswer),
    );
    return correctLine(line.id, Object.fromEntries(changes));
  };

  return {
    weighed,
    typed: {
      massG: typedMass,
      isRelative,
      cgPositionMm: typeof line.cgPositionMm === 'number' ? line.cgPositionMm : '',
      stillBalances: line.cgPositionMm === 'same',
      isChange: line.kind === 'whole' || line.isChange || (line.kind === 'added' && !component?.onScale),
    },
    hasAnswer,
    editOf,
  };
}
