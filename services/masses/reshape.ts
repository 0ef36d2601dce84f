// Positions are stored from the nose tip, so a change of length must carry them along. docs/method.md has the table.
import { TOLERANCE_MM } from '../limits';
import type { Airframe, PointMass } from '../records';
import { roundedJson } from '../rounded-json';
import { airframeOf, overallLength } from '../airframe';
import { dryMassOf, type Build } from './build';

type Lengths = Pick<Airframe, 'noseLength' | 'bodyLength'>;

// Nobody measures a boat tail's place more finely.
const AT_THE_TAIL_MM = 1;

const tailShiftMm = (from: Lengths, to: Lengths): number => overallLength(to) - overallLength(from);

export const lengthsDiffer = (from: Lengths, to: Lengths): boolean =>
  Math.abs(from.noseLength - to.noseLength) + Math.abs(from.bodyLength - to.bodyLength) > TOLERANCE_MM;

export const movedFinPosition = (from: Airframe, to: Lengths): number =>
  from.finPosition + tailShiftMm(from, to);

/** A boat tail stays at the tail, whatever its own length; any other keeps its distance from the nose's base. */
export function movedTransitionPosition(from: Airframe, to: Lengths, lengthMm: number): number {
  const { position, length } = from.transition ?? { position: NaN, length: NaN };
  const endsAtTail = Math.abs(position + length - overallLength(from)) <= AT_THE_TAIL_MM;
  return (
    position + (endsAtTail ? tailShiftMm(from, to) + (length - lengthMm) : to.noseLength - from.noseLength)
  );
}

function movedMassPosition(from: Airframe, to: Lengths, positionMm: number): number {
  if (positionMm >= from.finPosition) return Math.max(0, positionMm + tailShiftMm(from, to));
  if (positionMm <= from.noseLength) return (positionMm / from.noseLength) * to.noseLength;
  const share = (positionMm - from.noseLength) / (from.finPosition - from.noseLength);
  return to.noseLength + share * Math.max(0, movedFinPosition(from, to) - to.noseLength);
}

const sameShape = (a: Airframe, b: Airframe): boolean =>
  roundedJson(airframeOf(a), 4) === roundedJson(airframeOf(b), 4);

function withMassesMoved(build: Build, from: Airframe): Build {
  const move = (positionMm: number): number => movedMassPosition(from, build.rocket, positionMm);
  const moved = <T extends PointMass>(mass: T): T => ({ ...mass, cgPositionMm: move(mass.cgPositionMm) });
  const wholeWeighIns = build.rocket.wholeWeighIns.map((whole) => ({
    ...moved(whole),
    parts: whole.parts.map(moved),
  }));
  return {
    rocket: { ...build.rocket, wholeWeighIns },
    components: build.components.map(moved),
    weighIns: build.weighIns.map((weighIn) => ({
      ...weighIn,
      cgPositionMm: weighIn.cgPositionMm === null ? null : move(weighIn.cgPositionMm),
      previousCgPositionMm: move(weighIn.previousCgPositionMm),
    })),
  };
}

/** `mistyped` means that the real rocket's lengths never changed, so its masses are where they were measured. */
export function reshape(build: Build, design: Airframe, cause: 'rebuilt' | 'mistyped'): Build {
  const { rocket: from, components } = build;
  const { noseLength, bodyLength } = design;
  const correctedOnly: Airframe = {
    ...from,
    noseLength,
    bodyLength,
    finPosition: movedFinPosition(from, design),
    transition: from.transition && {
      ...from.transition,
      position: movedTransitionPosition(from, design, from.transition.length),
    },
  };
  const weighed = from.weighedAirframe ?? airframeOf(from);
  const isAsWeighed =
    cause === 'rebuilt'
      ? sameShape(weighed, design)
      : !from.weighedAirframe && sameShape(correctedOnly, design);
  const rocket = {
    ...from,
    ...design,
    motorPosition: from.motorPosition === null ? null : from.motorPosition + tailShiftMm(from, design),
    weighedAirframe: isAsWeighed || !dryMassOf(from, components) ? null : weighed,
  };
  return cause === 'rebuilt' && lengthsDiffer(from, design)
    ? withMassesMoved({ ...build, rocket }, from)
    : { ...build, rocket };
}
