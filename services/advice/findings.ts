// The one judge. The chips, the screens, the motor picker and the flight card all say what this finds.
import type { FailedFlight, FlightSummary } from '../flight';
import { thrustToWeight, type Loadout } from '../loadout';
import { isSameSize, type Misfit } from '../motors/placement';
import { conflictingImpulse } from '../motors/specs';
import type { ImpulseClass, Motor } from '../records';
import type { CenterOfPressure } from '../stability';
import { judgeBuild, type BuildFacts } from './build-findings';
import { ejectionOf, MAX_DELAY_ERROR_S, MIN_EJECTION_M, type TimedDelay } from './delay';

export const MIN_RAIL_EXIT_MS = 15;
export const MIN_THRUST_TO_WEIGHT = 3;
export const MAX_MODELLED_MACH = 0.8;

/** Each kind of finding, with the facts that its wording needs. */
export interface FindingFacts extends BuildFacts, Record<FailedFlight['outcome'], object> {
  unstable: object;
  marginal: object;
  breeze: { breezeCpMm: number; cgMm: number };
  overstable: object;
  'no-motor': object;
  misfit: { motor: Motor; misfit: Misfit };
  adapter: { mountMm: number };
  'over-class': { largestClass: ImpulseClass };
  hybrid: object;
  discontinued: object;
  impulse: { curveNs: number; statedNs: number };
  'falls-under-power': object;
  'slow-rail': { railExitMs: number };
  'low-thrust': { ratio: number };
  transonic: { mach: number };
  'no-ejection': object;
  'untimed-ejection': object;
  booster: object;
  'delay-off': TimedDelay;
  'ejects-low': { altitudeM: number };
  electronic: { early: TimedDelay | null; isPlugged: boolean };
}

export type FindingKind = keyof FindingFacts;
export type Finding<Kind extends FindingKind = FindingKind> = {
  [K in Kind]: { kind: K } & FindingFacts[K];
}[Kind];

export const isUnstableInBreeze = ({ breezeCpMm }: CenterOfPressure, cgMm: number): boolean =>
  breezeCpMm <= cgMm;

function judgeMargin({ stability, pressure }: Loadout, found: Finding[]): void {
  if (!stability) return;
  const { state, cgMm } = stability;
  if (state !== 'stable') found.push({ kind: state });
  if (isUnstableInBreeze(pressure, cgMm))
    found.push({ kind: 'breeze', breezeCpMm: pressure.breezeCpMm, cgMm });
  if (stability.overstable) found.push({ kind: 'overstable' });
}

function judgeMotor({ rocket, placed }: Loadout, found: Finding[]): void {
  if (!placed) return void found.push({ kind: 'no-motor' });
  const { motor, misfit } = placed;
  const { mountDiameterMm: mountMm, largestClass } = rocket;
  if (misfit) found.push({ kind: 'misfit', motor, misfit });
  else if (mountMm !== null && !isSameSize(mountMm, motor.diameterMm))
    found.push({ kind: 'adapter', mountMm });
  if (largestClass && motor.impulseClass > largestClass) found.push({ kind: 'over-class', largestClass });
  if (motor.isHybrid) found.push({ kind: 'hybrid' });
  if (motor.availability === 'discontinued') found.push({ kind: 'discontinued' });
  const curveNs = motor.source === 'custom' ? conflictingImpulse(motor) : null;
  if (curveNs !== null) found.push({ kind: 'impulse', curveNs, statedNs: motor.totalImpulseNs });
}

function judgeAscent(loadout: Loadout, flight: FlightSummary, found: Finding[]): void {
  if (flight.outcome !== 'flies') return void found.push({ kind: flight.outcome });
  const { railExitMs, machAtMaxVel: mach } = flight;
  const ratio = thrustToWeight(loadout) ?? 0;
  if (flight.coastS === null) found.push({ kind: 'falls-under-power' });
  if (railExitMs < MIN_RAIL_EXIT_MS) found.push({ kind: 'slow-rail', railExitMs });
  if (ratio < MIN_THRUST_TO_WEIGHT) found.push({ kind: 'low-thrust', ratio });
  if (mach > MAX_MODELLED_MACH) found.push({ kind: 'transonic', mach });
}

function judgeEjection(loadout: Loadout, flight: FlightSummary | null, found: Finding[]): void {
  const ejection = ejectionOf(loadout, flight);
  const timed = ejection.kind === 'timed' ? ejection.chosen : null;
  if (loadout.rocket.electronicEjection) {
    const early = timed && timed.lateS < -MAX_DELAY_ERROR_S ? timed : null;
    found.push({ kind: 'electronic', early, isPlugged: ejection.kind === 'none' });
    if (flight?.outcome === 'flies' && flight.apogeeM < MIN_EJECTION_M)
      found.push({ kind: 'ejects-low', altitudeM: flight.apogeeM });
  } else if (ejection.kind === 'none') found.push({ kind: 'no-ejection' });
  else if (ejection.kind === 'untimed') found.push({ kind: 'untimed-ejection' });
  else if (timed?.delayS === 0) found.push({ kind: 'booster' });
  else if (timed) {
    if (Math.abs(timed.lateS) > MAX_DELAY_ERROR_S) found.push({ kind: 'delay-off', ...timed });
    if (timed.altitudeM < MIN_EJECTION_M && (timed.lateS > 0 || timed.lateS >= -MAX_DELAY_ERROR_S))
      found.push({ kind: 'ejects-low', altitudeM: timed.altitudeM });
  }
}

export function findingsOf(loadout: Loadout, flight: FlightSummary | null): Finding[] {
  const found: Finding[] = [];
  judgeMargin(loadout, found);
  judgeBuild(loadout, found);
  judgeMotor(loadout, found);
  if (flight) judgeAscent(loadout, flight, found);
  if (loadout.placed) judgeEjection(loadout, flight, found);
  return found;
}
