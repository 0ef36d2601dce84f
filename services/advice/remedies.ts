// What the flier could change so that more motors are recommended, and how many then would be.
import { withChanges, type Loadout } from '../loadout';
import { limitingClass } from '../motors/specs';
import type { ImpulseClass, Level, Motor } from '../records';
import { compareText } from '../text';
import type { Format } from '../units';
import { flightLevelOf } from './level';
import { ENOUGH_MOTORS, isAboutMargin } from './obstacles';
import { MIN_RAIL_EXIT_MS, recommendedFromMs, shortestRailMm, usualRailsMm } from './rail';
import { candidatesFor, objectionsTo, rankForMount, tryMotor } from './ranking';
import { flightOf } from './verdict';

export interface Change {
  railLength?: number;
  electronicEjection?: true;
  largestClass?: ImpulseClass;
  level?: Level;
}

export interface Offer {
  change: Change;
  /** How many motors are recommended once it is made; or, with `lacksMargin`, fall short only on the margin. */
  count: number;
  lacksMargin: boolean;
}

const withChange = (loadout: Loadout, { level = loadout.level, ...inputs }: Change): Loadout =>
  withChanges(loadout, inputs, { level });

/** The least change that leaves nothing against this motor but the margin; null if none does. */
function changeFor(motor: Motor, loaded: Loadout, format: Format): Change | null {
  const [{ needed }, flownClass] = [flightLevelOf(loaded), limitingClass(motor)];
  const allowed: Change = needed > loaded.level ? { level: needed } : {};
  if (flownClass !== 'P' && flownClass > (loaded.rocket.largestClass ?? 'O'))
    allowed.largestClass = flownClass;
  const flight = flightOf(loaded);
  if (flight?.outcome !== 'flies') return null;

  // The rail changes nothing but the speed at its end, so the rest is judged as if it were long enough.
  const onLongRail = { ...flight, railExitMs: MIN_RAIL_EXIT_MS };
  const change = [allowed, { ...allowed, electronicEjection: true as const }].find((each) =>
    objectionsTo(withChange(loaded, each), onLongRail).every(isAboutMargin),
  );
  if (!change || flight.railExitMs >= recommendedFromMs(loaded)) return change ?? null;
  const neededMm = shortestRailMm(loaded, recommendedFromMs(loaded)) ?? Infinity;
  const railLength = usualRailsMm(loaded.rocket.mountDiameterMm, format).find((railMm) => railMm >= neededMm);
  return railLength ? { ...change, railLength } : null;
}

/** What a change asks for besides a longer rail. */
const asksOf = ({ railLength, ...asks }: Change): string[] => Object.keys(asks);

const smallestFirst = (a: Change, b: Change): number =>
  asksOf(a).length - asksOf(b).length ||
  (a.level ?? 0) - (b.level ?? 0) ||
  compareText(a.largestClass ?? '', b.largestClass ?? '') ||
  (a.railLength ?? 0) - (b.railLength ?? 0);

/** Of these changes, each that asks for something new, with a rail that is enough for a few motors. */
function simplestOf(changes: Change[]): Change[] {
  const simplest: Change[] = [];
  for (const change of changes.sort(smallestFirst)) {
    const isAskedAlready = (earlier: Change): boolean =>
      asksOf(earlier).length > 0
        ? asksOf(earlier).every((ask) => ask in change)
        : asksOf(change).length === 0;
    if (simplest.some(isAskedAlready)) continue;
    const alike = changes.filter(
      (each) => smallestFirst({ ...each, railLength: change.railLength }, change) === 0,
    );
    simplest.push(alike.slice(0, ENOUGH_MOTORS).at(-1) ?? change);
  }
  return simplest;
}

/** Each count is that of a whole ranking, after the change. */
export function remediesFor(loadout: Loadout, motors: readonly Motor[], format: Format): Offer[] {
  const countAfter = (change: Change): number =>
    rankForMount(withChange(loadout, change), motors).recommended.length;
  const already = countAfter({});
  const [stable, marginal]: Change[][] = [[], []];
  for (const [motor, loaded] of candidatesFor(loadout, motors)) {
    const change = changeFor(motor, loaded, format);
    if (change && Object.keys(change).length > 0)
      (objectionsTo(loaded, null).some(isAboutMargin) ? marginal : stable).push(change);
  }
  const offers = simplestOf(stable)
    .map((change): Offer => ({ change, count: countAfter(change), lacksMargin: false }))
    .filter(({ count }) => count > already)
    .sort((a, b) => Object.keys(a.change).length - Object.keys(b.change).length);

  // A missing level is offered even where the margin falls short too, or nose weight would be sized for a small motor.
  const [change] = simplestOf(marginal.filter(({ level }) => level));
  if (!change || offers.some((offer) => offer.change.level)) return offers;
  const changed = withChange(loadout, change);
  const shortOfMargin = rankForMount(changed, motors).others.filter(({ motor }) =>
    tryMotor(changed, motor).objections.every(isAboutMargin),
  );
  return [...offers, { change, count: shortOfMargin.length, lacksMargin: true }];
}
