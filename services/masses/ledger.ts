// A rocket's mass as its listed parts, and a remainder that makes them add up to its latest whole-rocket weigh-in.
import type { Line, Move, PointMass, WallTime } from '../records';
import { movedMass, stretched } from './move';

/** Past this, a change of mass no longer leaves the balance point as it was known. */
export const MASS_TOLERANCE = 0.05;

/** What the whole-rocket weigh-in took a part to be, and which of those figures still describe it. */
interface OnScale extends PointMass {
  hasSameMass: boolean;
  hasSamePlace: boolean;
}

export interface Component extends PointMass {
  id: string;
  rocketId: string;
  name: string;
  partId: string | null;
  updatedAt: WallTime;
  /** Its mass when its balance point was last known. */
  balancedAtG: number;
  /** Null if the rocket has not been weighed whole with it. */
  onScale: OnScale | null;
}

/** A component that is most of the rocket can gain its mass anywhere along it. */
export const outgrowsItsBalance = (
  { massG, balancedAtG }: Component,
  dryG: number,
  newMassG: number,
): boolean => balancedAtG > dryG - massG && Math.abs(newMassG / balancedAtG - 1) > MASS_TOLERANCE + 1e-9;

const asOnScale = ({ massG, cgPositionMm }: PointMass): OnScale => ({
  massG,
  cgPositionMm,
  hasSameMass: true,
  hasSamePlace: true,
});

export class Ledger {
  readonly parts = new Map<string, Component>();
  // It may have a moment and no mass, so it has no position of its own. It moves as the weigh-in's balance point does.
  private remainder = { massG: 0, momentGMm: 0, balancedAtMm: 0 };

  /** Without the motor. Null if there is none, or more has been taken away than there was. */
  get dry(): PointMass | null {
    const { massG, momentGMm } = this.sum();
    const isPossible =
      massG > 1e-6 && momentGMm >= 0 && [...this.parts.values()].every((part) => part.massG > 0);
    return isPossible ? { massG, cgPositionMm: momentGMm / massG } : null;
  }

  get dryG(): number {
    return this.sum().massG;
  }

  addToRemainder(massG: number, momentGMm: number): void {
    this.remainder.massG += massG;
    this.remainder.momentGMm += momentGMm;
  }

  weighWhole({ massG, cgPositionMm }: PointMass): void {
    const sum = this.sum();
    this.addToRemainder(massG - sum.massG, massG * cgPositionMm - sum.momentGMm);
    this.remainder.balancedAtMm = cgPositionMm;
    for (const part of this.parts.values())
      Object.assign(part, { onScale: asOnScale(part), balancedAtG: part.massG });
  }

  add({ id, rocketId, name, partId, massG, cgPositionMm, at }: Line<'added'>, wasOnScale: boolean): void {
    const onScale = wasOnScale ? asOnScale({ massG, cgPositionMm }) : null;
    this.parts.set(id, {
      id,
      rocketId,
      name,
      partId,
      massG,
      cgPositionMm,
      updatedAt: at,
      balancedAtG: massG,
      onScale,
    });
    if (onScale) this.shiftRemainder(onScale, -1);
  }

  remove(part: Component, staysOnRocket: boolean): void {
    this.parts.delete(part.id);
    if (staysOnRocket) this.shiftRemainder(part, 1);
  }

  /** The part really changed, and the rocket with it. */
  change(part: Component, figures: PointMass, isRelative: boolean): void {
    if (part.onScale) {
      part.onScale.hasSameMass &&= isRelative || figures.massG === part.massG;
      part.onScale.hasSamePlace &&= figures.cgPositionMm === part.cgPositionMm;
    }
    Object.assign(part, figures);
  }

  /**
   * Better figures take the place of the last ones. The scale has already counted the truth of those that it had.
   * One that was given since is all that the rocket's mass rests on, so the rocket follows its correction.
   */
  remeasure(part: Component, figures: PointMass): void {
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

  reshape(move: Move): void {
    for (const part of this.parts.values())
      for (const mass of part.onScale ? [part, part.onScale] : [part])
        mass.cgPositionMm = movedMass(move, mass.cgPositionMm);
    const { massG, balancedAtMm } = this.remainder;
    this.remainder.balancedAtMm = stretched(move, balancedAtMm);
    this.addToRemainder(0, massG * (this.remainder.balancedAtMm - balancedAtMm));
  }

  private shiftRemainder({ massG, cgPositionMm }: PointMass, sign: 1 | -1): void {
    this.addToRemainder(sign * massG, sign * massG * cgPositionMm);
  }

  private sum(): { massG: number; momentGMm: number } {
    let { massG, momentGMm } = this.remainder;
    for (const part of this.parts.values()) {
      massG += part.massG;
      momentGMm += part.massG * part.cgPositionMm;
    }
    return { massG, momentGMm };
  }
}
