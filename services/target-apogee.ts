// The liftoff mass at which a rocket reaches a set height.
import { wordFindings, type WordedFinding } from './advice/finding-table';
import { findingsOf } from './advice/findings';
import { flightOf } from './advice/verdict';
import { apogeeOf, GRAVITY, type FlightInput } from './flight';
import { flightInputOf } from './flight-input';
import type { Loadout } from './loadout';
import { peakBetween, zeroBetween } from './solve';
import type { Format } from './units';

export type TargetMass = { massG: number } | { massG: null; highestM: number };

/**
 * A rocket that is too light is stopped by the air, so the apogee peaks at some mass and most heights are
 * reached twice. This gives the mass that needs the least ballast; or else the least taken off.
 */
export function massForApogee(input: FlightInput, motorG: number, targetM: number): TargetMass {
  const apogeeAt = (liftoffMassG: number): number => apogeeOf({ ...input, liftoffMassG });
  const crossing = (fromG: number, toG: number): number | null =>
    zeroBetween((massG) => Math.min(apogeeAt(massG) / targetM, 10) - 1, fromG, toG, 1e-4);
  const nowG = input.liftoffMassG;
  const tooHeavyG = (1000 * Math.max(...input.curve.map(({ n }) => n))) / GRAVITY;
  if (apogeeAt(nowG) >= targetM) {
    const massG = crossing(nowG, tooHeavyG);
    return massG === null ? { massG, highestM: apogeeAt(nowG) } : { massG };
  }
  const bestG = Math.exp(
    peakBetween((log) => apogeeAt(Math.exp(log)), Math.log(motorG), Math.log(tooHeavyG), 0.01),
  );
  const massG = crossing(nowG, bestG);
  return massG === null ? { massG, highestM: apogeeAt(bestG) } : { massG };
}

/** The warnings that this mass would bring. */
function newWarnings(loadout: Loadout, liftoffMassG: number, format: Format): string[] {
  const warningsOf = (each: Loadout): WordedFinding[] =>
    wordFindings(findingsOf(each, flightOf(each)), format).filter(({ level }) => level !== 'note');
  const known = warningsOf(loadout).map(({ brief }) => brief);
  return warningsOf({ ...loadout, liftoffMassG }).flatMap(({ brief }) =>
    known.includes(brief) ? [] : brief,
  );
}

export interface TargetAnswer {
  title: string;
  text: string;
  /** It cannot be reached, or not soundly. */
  isWarning: boolean;
}

/** Null without a target or a rocket to fly. Ballast counts from the computed mass, since adding it ends an override. */
export function targetAnswerOf(loadout: Loadout, format: Format): TargetAnswer | null {
  const { rocket, placed, dry, computedMassG } = loadout;
  const input = flightInputOf(loadout);
  if (rocket.targetApogeeM === null || !input || !placed) return null;
  const target = format.show('altitude', rocket.targetApogeeM);
  const fromG = dry ? computedMassG : input.liftoffMassG;
  const found = massForApogee({ ...input, liftoffMassG: fromG }, placed.massG, rocket.targetApogeeM);
  if (found.massG === null) {
    const why =
      found.highestM < rocket.targetApogeeM
        ? `This motor reaches ${format.show('altitude', found.highestM)} at most.`
        : 'A rocket that heavy would not clear the rail.';
    return { title: `No mass reaches ${target}`, text: why, isWarning: true };
  }

  const { massG } = found;
  const { size, digits } = format.unit('mass');
  const changeFrom = (baseG: number, base: string): string => {
    const change = format.show('mass', Math.abs(massG - baseG), digits);
    const from = `${base} ${format.show('mass', baseG)}`;
    // Within a tenth of a percent, or of what is shown, the apogee is the same.
    if (Math.abs(massG - baseG) < Math.max(size / 10 ** digits / 2, massG / 1000)) return `That is ${from}.`;
    return massG > baseG ? `Add ${change} of ballast to ${from}.` : `Take ${change} off ${from}.`;
  };
  const warnings = newWarnings(loadout, massG, format);
  const sentences = [
    changeFrom(fromG, dry ? 'the computed' : 'your'),
    // The flier who has the rocket on a scale needs the difference from that.
    fromG !== input.liftoffMassG &&
      `That is ${format.change('mass', massG - input.liftoffMassG)} on the override.`,
    warnings.length > 0 && `At that mass: ${warnings.join('; ')}.`,
  ];
  return {
    title: `${format.show('mass', massG)} at liftoff reaches ${target}`,
    text: sentences.filter(Boolean).join(' '),
    isWarning: warnings.length > 0,
  };
}
