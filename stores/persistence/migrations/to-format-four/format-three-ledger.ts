// Release 1.2's arithmetic for a rocket's masses: its listed parts, and a remainder that makes them add up to
// its latest whole weigh-in. It must not follow the live code.
import type { Old } from '../old-records';

/** How a change of length carried a position along. */
function stretched({ noseMm, noseByMm, tube, tubeByMm }: Old, positionMm: number): number {
  if (positionMm < noseMm) return positionMm + (positionMm / noseMm) * noseByMm;
  const share =
    positionMm >= tube.toMm ? 1 : Math.max(0, positionMm - tube.fromMm) / (tube.toMm - tube.fromMm || 1);
  return Math.max(0, positionMm + noseByMm + share * tubeByMm);
}

function moved(move: Old, positionMm: number): number {
  const carrier = move.carried.find(({ fromMm, toMm }: Old) => positionMm >= fromMm && positionMm <= toMm);
  return carrier ? carrier.startsAtMm + positionMm - carrier.fromMm : stretched(move, positionMm);
}

/** What the whole weigh-in took a part to be, and which of those figures still describe it. */
const asOnScale = ({ massG, cgPositionMm }: Old): Old => ({
  massG,
  cgPositionMm,
  hasSameMass: true,
  hasSamePlace: true,
});

export class Ledger {
  readonly parts = new Map<string, Old>();
  private remainder = { massG: 0, momentGMm: 0, balancedAtMm: 0 };

  get sum(): { massG: number; momentGMm: number } {
    let { massG, momentGMm } = this.remainder;
    for (const part of this.parts.values()) {
      massG += part.massG;
      momentGMm += part.massG * part.cgPositionMm;
    }
    return { massG, momentGMm };
  }

  get unlisted(): { massG: number; momentGMm: number } {
    return { massG: this.remainder.massG, momentGMm: this.remainder.momentGMm };
  }

  get dry(): Old | null {
    const { massG, momentGMm } = this.sum;
    const isPossible =
      massG > 1e-6 && momentGMm >= 0 && [...this.parts.values()].every((part) => part.massG > 0);
    return isPossible ? { massG, cgPositionMm: momentGMm / massG } : null;
  }

  addToRemainder(massG: number, momentGMm: number): void {
    this.remainder.massG += massG;
    this.remainder.momentGMm += momentGMm;
  }

  weighWhole({ massG, cgPositionMm }: Old): void {
    const { sum } = this;
    this.addToRemainder(massG - sum.massG, massG * cgPositionMm - sum.momentGMm);
    this.remainder.balancedAtMm = cgPositionMm;
    for (const part of this.parts.values())
      Object.assign(part, { onScale: asOnScale(part), balancedAtG: part.massG });
  }

  add({ id, massG, cgPositionMm }: Old, wasOnScale: boolean): void {
    const onScale = wasOnScale ? asOnScale({ massG, cgPositionMm }) : null;
    this.parts.set(id, { id, massG, cgPositionMm, balancedAtG: massG, onScale });
    if (onScale) this.shiftRemainder(onScale, -1);
  }

  remove(part: Old, staysOnRocket: boolean): void {
    this.parts.delete(part.id);
    if (staysOnRocket) this.shiftRemainder(part, 1);
  }

  /** The user answered that the rocket had changed. */
  change(part: Old, figures: Old, isRelative: boolean): void {
    if (part.onScale) {
      part.onScale.hasSameMass &&= isRelative || figures.massG === part.massG;
      part.onScale.hasSamePlace &&= figures.cgPositionMm === part.cgPositionMm;
    }
    Object.assign(part, figures);
  }

  /** The user answered that it was only a better measurement, so the rocket stays as it was weighed. */
  remeasure(part: Old, figures: Old): void {
    const { onScale } = part;
    if (onScale) {
      this.shiftRemainder(onScale, 1);
      if (onScale.hasSameMass) {
        onScale.massG += figures.massG - part.massG;
        part.balancedAtG += figures.massG - part.massG;
      }
      if (onScale.hasSamePlace) onScale.cgPositionMm = figures.cgPositionMm;
      this.shiftRemainder(onScale, -1);
    }
    Object.assign(part, figures);
  }

  reshape(move: Old): void {
    for (const part of this.parts.values())
      for (const mass of part.onScale ? [part, part.onScale] : [part])
        mass.cgPositionMm = moved(move, mass.cgPositionMm);
    const { massG, balancedAtMm } = this.remainder;
    this.remainder.balancedAtMm = stretched(move, balancedAtMm);
    this.addToRemainder(0, massG * (this.remainder.balancedAtMm - balancedAtMm));
  }

  private shiftRemainder({ massG, cgPositionMm }: Old, sign: 1 | -1): void {
    this.addToRemainder(sign * massG, sign * massG * cgPositionMm);
  }
}
