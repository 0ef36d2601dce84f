// Checks a rocket and its flight. The chips, the screens, the picker and the card all show these findings.
import { fixedCdOf } from '../build-log/matching';
import type { Ascent, FailedFlight, FlightSummary } from '../flight';
import { thrustToWeight } from '../flight-input';
import type { Loadout } from '../loadout';
import { isSameSize, type Misfit } from '../motors/placement';
import { conflictingImpulse, hasPossibleImpulse, limitingClass } from '../motors/specs';
import type { ImpulseClass, Motor } from '../records';
import { judgeBuild, type BuildFacts } from './build-findings';
import { judgeEjection, type EjectionFacts } from './ejection-findings';
import type { FindingOf } from './finding-row';
import { flightLevelOf, isLight, type LevelNeed } from './level';
import { judgeRailExit, type RailFacts } from './rail-findings';

export const MIN_THRUST_TO_WEIGHT = 3;
export const MAX_MODELLED_MACH = 0.8;
/** A judgement: the motors that makers list for their kits stay well under it. */
export const MAX_LIGHT_SPEED_MS = 170;

/** Each kind of finding, with the facts that its wording needs. */
export interface FindingFacts
  extends BuildFacts, EjectionFacts, RailFacts, Record<FailedFlight['outcome'], object> {
  unstable: object;
  marginal: object;
  breeze: { breezeCpMm: number; cgMm: number };
  overstable: object;
  'no-motor': object;
  misfit: { motor: Motor; misfit: Misfit };
  adapter: { mountMm: number };
  'over-class': { largestClass: ImpulseClass; flownClass: ImpulseClass | 'P' };
  'over-level': LevelNeed & { motor: Motor };
  'high-power': LevelNeed & { motor: Motor };
  'impossible-motor': object;
  hybrid: object;
  discontinued: object;
  impulse: { curveNs: number; statedNs: number };
  'falls-under-power': object;
  'too-fast': { maxVelMs: number };
  'low-thrust': { ratio: number };
  transonic: { mach: number; hasFixedCd: boolean };
}

export type FindingKind = keyof FindingFacts;
export type Finding = FindingOf<FindingFacts>;

function judgeMargin({ stability, pressure }: Loadout, found: Finding[]): void {
  if (!stability) return;
  const { state, cgMm } = stability;
  if (state !== 'stable') found.push({ kind: state });
  if (pressure.breezeCpMm <= cgMm) found.push({ kind: 'breeze', breezeCpMm: pressure.breezeCpMm, cgMm });
  else if (stability.overstable) found.push({ kind: 'overstable' });
}

function judgeMotor({ rocket, placed }: Loadout, found: Finding[]): void {
  if (!placed) return void found.push({ kind: 'no-motor' });
  const { motor, misfit } = placed;
  const { mountDiameterMm: mountMm, largestClass } = rocket;
  if (misfit) found.push({ kind: 'misfit', motor, misfit });
  else if (mountMm !== null && !isSameSize(mountMm, motor.diameterMm))
    found.push({ kind: 'adapter', mountMm });
  const flownClass = limitingClass(motor);
  if (largestClass && flownClass > largestClass) found.push({ kind: 'over-class', largestClass, flownClass });
  if (motor.isHybrid) found.push({ kind: 'hybrid' });
  if (motor.availability === 'discontinued') found.push({ kind: 'discontinued' });
  if (motor.source === 'bundled') return;
  if (!hasPossibleImpulse(motor)) found.push({ kind: 'impossible-motor' });
  const curveNs = conflictingImpulse(motor);
  if (curveNs !== null) found.push({ kind: 'impulse', curveNs, statedNs: motor.totalImpulseNs });
}

function judgeAscent(loadout: Loadout, flight: Ascent, found: Finding[]): void {
  const { maxVelMs, machAtMaxVel: mach } = flight;
  if (flight.coastS === null) found.push({ kind: 'falls-under-power' });
  judgeRailExit(loadout, flight.railExitMs, found);
  if (mach > MAX_MODELLED_MACH)
    found.push({ kind: 'transonic', mach, hasFixedCd: fixedCdOf(loadout) !== null });
  else if (maxVelMs > MAX_LIGHT_SPEED_MS && isLight(loadout)) found.push({ kind: 'too-fast', maxVelMs });
}

function judgeFlight(loadout: Loadout, flight: FlightSummary | null, found: Finding[]): void {
  if (flight && flight.outcome !== 'flies') return void found.push({ kind: flight.outcome });
  if (flight) judgeAscent(loadout, flight, found);
  const ratio = thrustToWeight(loadout);
  if (ratio !== null && ratio < MIN_THRUST_TO_WEIGHT) found.push({ kind: 'low-thrust', ratio });
}

function judgeLevel(loadout: Loadout, found: Finding[]): void {
  const need = flightLevelOf(loadout);
  if (loadout.placed && need.needed > 0)
    found.push({
      kind: need.needed > loadout.level ? 'over-level' : 'high-power',
      ...need,
      motor: loadout.placed.motor,
    });
}

/** With no flight, it finds what can be told on the pad. */
export function findingsOf(loadout: Loadout, flight: FlightSummary | null): Finding[] {
  const found: Finding[] = [];
  judgeMargin(loadout, found);
  judgeBuild(loadout, found);
  judgeMotor(loadout, found);
  judgeFlight(loadout, flight, found);
  judgeEjection(loadout, flight, found);
  judgeLevel(loadout, found);
  return found;
}
