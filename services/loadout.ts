import { balanceLimitOf, type BalanceLimit } from './balance-limit';
import { dragOn, type Drag } from './flight';
import { massesOf, type Build } from './masses/build';
import type { Masses } from './masses/replay';
import { motorChoice, placeMotor, type PlacedMotor } from './motors/placement';
import {
  DEFAULT_SETTINGS,
  type LoggedFlight,
  type Motor,
  type PointMass,
  type Rocket,
  type Settings,
} from './records';
import { geometryOf, type Geometry } from './airframe';
import { combinedMass, marginOf, pressureOn, type CenterOfPressure, type StabilityResult } from './stability';

/** What all of a flier's rockets share. */
export type Flier = Pick<Settings, 'site' | 'level'>;

/** A rocket as it would stand on the pad. Every screen, the ranking and the flight card start from this. */
export interface Loadout extends Flier {
  rocket: Rocket;
  geometry: Geometry;
  pressure: CenterOfPressure;
  balanceLimit: BalanceLimit;
  drag: Drag;
  /** The logged flights that a Cd may be matched to. */
  flights: readonly LoggedFlight[];
  history: Build['history'];
  masses: Masses;
  /** Without the motor. */
  dry: PointMass | null;
  placed: PlacedMotor | null;
  /** With the motor. Null without a dry mass: a motor alone is not a rocket. */
  total: PointMass | null;
  stability: StabilityResult | null;
  /** What the parts and the motor add up to. */
  computedMassG: number;
  /** That, and whatever more the flier's scale showed. Null until there is a motor and a rocket to lift. */
  liftoffMassG: number | null;
}

type Unloaded = Pick<
  Loadout,
  keyof Flier | 'geometry' | 'pressure' | 'drag' | 'flights' | 'history' | 'masses' | 'dry'
>;

function load(
  { site, level, geometry, pressure, drag, flights, history, masses, dry }: Unloaded,
  rocket: Rocket,
  motor: Motor | null,
): Loadout {
  const placed = motor && placeMotor(rocket, motor, geometry);
  const total = dry && placed ? combinedMass([dry, placed]) : dry;
  const dryG = dry?.massG ?? 0;
  const liftedG = dryG + (masses.liftoffExtraG ?? 0);
  return {
    rocket,
    site,
    level,
    geometry,
    pressure,
    balanceLimit: balanceLimitOf(pressure, geometry.widestMm),
    drag,
    flights,
    history,
    masses,
    dry,
    placed,
    total,
    stability: total && marginOf(pressure, total, geometry.widestMm),
    computedMassG: dryG + (placed?.massG ?? 0),
    liftoffMassG: placed && liftedG > 0 ? liftedG + placed.massG : null,
  };
}

export function loadoutOf(
  build: Build,
  motor: Motor | null,
  { site, level }: Flier = DEFAULT_SETTINGS,
  flights: readonly LoggedFlight[] = [],
): Loadout {
  const { rocket, history } = build;
  const geometry = geometryOf(rocket);
  const masses = massesOf(build);
  const [pressure, drag] = [pressureOn(geometry), dragOn(geometry, rocket.finish)];
  return load(
    { site, level, geometry, pressure, drag, flights, history, masses, dry: masses.dry },
    rocket,
    motor,
  );
}

/** Exactly as it would be after choosing this motor. What the shape alone decides is shared, drag table and all. */
export const withMotor = (loadout: Loadout, motor: Motor, delay: string | null = null): Loadout =>
  load(
    loadout,
    { ...loadout.rocket, ...motorChoice(loadout.rocket, loadout.placed?.motor ?? null, motor), delay },
    motor,
  );

/** As it would be with other flight inputs, or for another flier. */
export const withChanges = (
  loadout: Loadout,
  inputs: Partial<
    Pick<
      Rocket,
      | 'railLength'
      | 'guideHeightMm'
      | 'electronicEjection'
      | 'delay'
      | 'largestClass'
      | 'mountDiameterMm'
      | 'mountLengthMm'
    >
  >,
  flier: Partial<Flier> = {},
): Loadout => load({ ...loadout, ...flier }, { ...loadout.rocket, ...inputs }, loadout.placed?.motor ?? null);

/** With one more part, which ends a liftoff-mass override. */
export const withWeight = (loadout: Loadout, weight: PointMass): Loadout =>
  load(
    {
      ...loadout,
      masses: { ...loadout.masses, liftoffExtraG: null },
      dry: combinedMass([loadout.dry ?? [], weight].flat()),
    },
    loadout.rocket,
    loadout.placed?.motor ?? null,
  );
