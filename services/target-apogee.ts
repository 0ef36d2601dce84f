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
  // The cap is for a flight that never ends, whose apogee is infinite.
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

function ballastText(ballastG: number, fromG: number, whose: string, format: Format): string {
  const from = `${whose} ${format.show('mass', fromG)}`;
  const amount = format.show('mass', Math.abs(ballastG));
  // So small a share of the mass does not show in the apogee.
  if (Math.abs(ballastG) < fromG / 500) return `That is ${from}.`;
  return ballastG > 0
    ? `Add ${amount} of ballast to ${from}. Put it at or ahead of the CG.`
    : `Take ${amount} off ${from}.`;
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
  const warnings = newWarnings(loadout, massG, format);
  const sentences = [
    ballastText(massG - fromG, fromG, dry ? 'the computed' : 'your', format),
    fromG !== input.liftoffMassG &&
      `If it really weighs ${format.show('mass', input.liftoffMassG)}, make that ${format.change('mass', massG - input.liftoffMassG)}.`,
    warnings.length > 0 && `At that mass: ${warnings.join('; ')}.`,
  ];
  return {
    title: `${format.show('mass', massG)} at liftoff reaches ${target}`,
    text: sentences.filter(Boolean).join(' '),
    isWarning: warnings.length > 0,
  };
}
