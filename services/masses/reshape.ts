// An edit to the design can be read in several ways: as a change to one stretch of the rocket, or as a correction.
import { isSameShape, airframeOf, overallLength, placedPartsOf, withPositions, type Span } from '../airframe';
import type { Design } from '../new-rocket';
import type { Airframe, Line, Move, Rocket } from '../records';
import { roundedJson } from '../rounded-json';
import { massesOf, PREVIEW, type Build, type BuildEdit } from './build';
import { correctMoves, type WrongSince } from './correct-moves';
import { FLUSH_WITHIN_MM, movedPart, tubesOf, type Tube } from './move';

/** Which of the stored design's `placedPartsOf` a part is, and whether its position was typed anew. */
export interface Origin {
  storedAt: number;
  isRetyped: boolean;
}

export const NEW_PART: Origin = { storedAt: -1, isRetyped: true };

/** A design as it was typed, with an origin for each of its `placedPartsOf`. */
export interface Redesign {
  design: Design;
  origins: Origin[];
}

export interface Reading {
  cause: 'changed' | 'mistyped';
  /** The one that changed, where there was a choice. */
  tube?: Tube;
  /** When the figure went wrong, where there was a choice. */
  since?: WrongSince;
  /** With its parts where this reading puts them. */
  design: Design;
  apply: BuildEdit;
}

const lengthOf = ({ fromMm, toMm }: Span): number => toMm - fromMm;

/** What ended at the tail still does, whatever its own length. Any other part that was not retyped goes by `moved`. */
function placed(
  stored: Rocket,
  { design, origins }: Redesign,
  moved: (positionMm: number) => number,
): Design {
  const before = placedPartsOf(stored);
  const tailMm = overallLength(stored);
  const positions = placedPartsOf(design).map((part, at) => {
    if (origins[at].isRetyped) return part.fromMm;
    const old = before[origins[at].storedAt];
    return tailMm - old.toMm <= FLUSH_WITHIN_MM
      ? old.fromMm + (overallLength(design) - tailMm) + (lengthOf(old) - lengthOf(part))
      : moved(old.fromMm);
  });
  return { ...withPositions(design, positions), name: design.name };
}

function retypedParts(stored: Rocket, { design, origins }: Redesign): Move['carried'] {
  const before = placedPartsOf(stored);
  return placedPartsOf(design).flatMap((part, at) => {
    const old: Span | undefined = before[origins[at].storedAt];
    return old && origins[at].isRetyped
      ? { fromMm: old.fromMm, toMm: old.toMm, startsAtMm: part.fromMm }
      : [];
  });
}

const noMove = ({ noseLength: noseMm }: Design): Move => ({
  noseMm,
  noseByMm: 0,
  tube: { fromMm: noseMm, toMm: noseMm },
  tubeByMm: 0,
  carried: [],
});

const nozzleOf = ({ motorPosition }: Rocket, motorLengthMm: number): number | null =>
  motorPosition === null ? null : motorPosition + motorLengthMm / 2;

function withDesign(rocket: Rocket, design: Design, motorByMm: number): Rocket {
  const { motorPosition } = rocket;
  return { ...rocket, ...design, motorPosition: motorPosition === null ? null : motorPosition + motorByMm };
}

const reshapedLine = (id: string, from: Design, to: Design, move: Move, nozzleMm: number | null): Line => ({
  kind: 'reshaped',
  id,
  from: airframeOf(from),
  to: airframeOf(to),
  move,
  nozzleMm,
});

function asChanged(stored: Rocket, redesign: Redesign, motorLengthMm: number, tube?: Span): Reading {
  const unmoved = noMove(stored);
  const { fromMm, toMm } = tube ?? unmoved.tube;
  const move: Move = {
    ...unmoved,
    noseByMm: redesign.design.noseLength - stored.noseLength,
    tube: { fromMm, toMm },
    tubeByMm: redesign.design.bodyLength - stored.bodyLength,
    carried: retypedParts(stored, redesign),
  };
  const design = placed(stored, redesign, (positionMm) => movedPart(move, positionMm));
  const nozzleMm = nozzleOf(stored, motorLengthMm);
  return {
    cause: 'changed',
    design,
    apply: ({ rocket, history }, { id }) => ({
      rocket: withDesign(rocket, design, nozzleMm === null ? 0 : movedPart(move, nozzleMm) - nozzleMm),
      history: isSameShape(stored, design)
        ? history
        : [...history, reshapedLine(id, stored, design, move, nozzleMm)],
    }),
  };
}

/** The stored shape with all that a correction can put right. Any other difference is a change of shape. */
function withLengthsAndPlaces(stored: Rocket, design: Design, origins: Origin[]): Airframe {
  const { noseLength, bodyLength } = design;
  const places = placedPartsOf(design);
  const positions = placedPartsOf(stored).map(
    ({ fromMm }, at) => places[origins.findIndex(({ storedAt }) => storedAt === at)]?.fromMm ?? fromMm,
  );
  return withPositions({ ...stored, noseLength, bodyLength }, positions);
}

/** The real rocket is as it was. So only the tail moves, and whatever the wrong figure had itself moved. */
function asMistyped(
  { rocket: stored, history }: Build,
  redesign: Redesign,
  motorLengthMm: number,
  since: WrongSince,
): Reading & { isOfAChange: boolean } {
  const { noseLength, bodyLength } = redesign.design;
  const correction = correctMoves(history, {
    since,
    noseByMm: noseLength - stored.noseLength,
    tubeByMm: bodyLength - stored.bodyLength,
    retyped: retypedParts(stored, redesign),
  });
  const design = placed(stored, redesign, correction.moved);
  const nozzleMm = nozzleOf(stored, motorLengthMm) ?? 0;
  const tailMm = overallLength(stored);
  const motorByMm =
    Math.abs(nozzleMm - tailMm) <= FLUSH_WITHIN_MM
      ? overallLength(design) - tailMm
      : correction.moved(nozzleMm) - nozzleMm;

  return {
    cause: 'mistyped',
    isOfAChange: correction.isOfAChange,
    design,
    apply({ rocket }, { id }) {
      const corrected = withLengthsAndPlaces(stored, design, redesign.origins);
      const isSettled = correction.isExact && isSameShape(corrected, design);
      const doubt = isSettled ? [] : [reshapedLine(id, stored, design, noMove(design), null)];
      return {
        rocket: withDesign(rocket, design, motorByMm),
        history: [...correction.historyEndingAs(corrected), ...doubt],
      };
    },
  };
}

function correctionsOf(build: Build, redesign: Redesign, motorLengthMm: number): Reading[] {
  const ofChange = asMistyped(build, redesign, motorLengthMm, 'last-change');
  if (!ofChange.isOfAChange) return [ofChange];
  const both: Reading[] = [
    { ...ofChange, since: 'last-change' },
    { ...asMistyped(build, redesign, motorLengthMm, 'start'), since: 'start' },
  ];
  return readingsDiffer(build, both) ? both : [ofChange];
}

/** The likeliest first, which is that the longest tube changed. Corrections are last. */
export function readingsOf(build: Build, redesign: Redesign, motorLengthMm = 0): Reading[] {
  const { rocket } = build;
  const byMm = redesign.design.bodyLength - rocket.bodyLength;
  const tubes = byMm === 0 ? [] : tubesOf(rocket).filter((tube) => lengthOf(tube) + byMm >= 0);
  const changes = tubes
    .sort((a, b) => lengthOf(b) - lengthOf(a))
    .map((tube) => ({
      ...asChanged(rocket, redesign, motorLengthMm, tube),
      ...(tubes.length > 1 && { tube }),
    }));
  return [
    ...(changes.length ? changes : [asChanged(rocket, redesign, motorLengthMm)]),
    ...correctionsOf(build, redesign, motorLengthMm),
  ];
}

/** Whether it matters which reading is the true one. */
export function readingsDiffer(build: Build, readings: readonly Reading[]): boolean {
  const outcomes = readings.map(({ apply }) => {
    const after = apply(build, PREVIEW);
    const { components, dry } = massesOf(after);
    const masses = [dry, ...components].map((mass) => mass?.cgPositionMm);
    return roundedJson([placedPartsOf(after.rocket), after.rocket.motorPosition, masses], 2);
  });
  return new Set(outcomes).size > 1;
}
