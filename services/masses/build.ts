import type { Component, PointMass, Rocket, WeighIn } from '../records';
import { combinedMass } from '../stability';

/** A rocket with all that is known of its mass. Edits are functions from one to the next, so a form can preview them. */
export interface Build {
  rocket: Rocket;
  components: readonly Component[];
  /** Oldest first. */
  weighIns: readonly WeighIn[];
}

/** Past this, a change of mass no longer leaves the balance point as it was known. */
export const MASS_TOLERANCE = 0.05;

export const less = (masses: readonly PointMass[]): PointMass[] =>
  masses.map(({ massG, cgPositionMm }) => ({ massG: -massG, cgPositionMm }));

/** Without the motor: the latest whole-rocket weigh-in and whatever the parts have changed by since, or else their sum. */
export function dryMassOf({ wholeWeighIns }: Rocket, components: readonly PointMass[]): PointMass | null {
  const whole = wholeWeighIns.at(-1);
  if (!whole) return combinedMass(components);
  const dry = combinedMass([whole, ...components, ...less(whole.parts)]);
  // More has been taken away than the rocket ever had.
  return dry && dry.massG > 1e-6 && dry.cgPositionMm >= 0 ? dry : null;
}

const hasDrifted = ({ balancedAtG }: Component, massG: number): boolean =>
  Math.abs(massG / balancedAtG - 1) > MASS_TOLERANCE + 1e-9;

/** A component that is most of the rocket can gain its mass anywhere along it. */
export const needsBalancePoint = (
  { rocket, components }: Build,
  component: Component,
  massG: number,
): boolean =>
  massG !== component.massG &&
  component.massG > (dryMassOf(rocket, components)?.massG ?? 0) / 2 &&
  hasDrifted(component, massG);

/** One that came to be so with nobody asked: in release 1.0, or when a weigh-in or another part was deleted. */
export function unbalancedOf(rocket: Rocket, components: readonly Component[]): Component | undefined {
  if (rocket.wholeWeighIns.length > 0) return undefined;
  const totalG = combinedMass(components)?.massG ?? 0;
  return components.find((each) => each.balancedAtG > totalG - each.massG && hasDrifted(each, each.massG));
}

/** By its name, or by having about the mass and the balance point of all the others together. */
export function looksLikeWholeRocket(
  { rocket, components }: Build,
  part: PointMass & { name: string },
): boolean {
  const dry = dryMassOf(rocket, components);
  if (!dry) return false;
  if (
    /^(the )?(whole|finished|completed?|entire|built|painted|total)( rocket| model| kit| mass| weight)?$|^rocket$/i.test(
      part.name,
    )
  )
    return true;
  const ratio = part.massG / dry.massG;
  const apartMm = Math.abs(part.cgPositionMm - dry.cgPositionMm);
  return ratio > 0.85 && ratio < 1.5 && apartMm < 0.15 * (rocket.noseLength + rocket.bodyLength);
}
