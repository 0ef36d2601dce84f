// What the flier could change so that more motors are recommended, and how many then would be.
import { flightInputOf } from '../flight-input';
import { withChanges, withMotor, withWeight, type Loadout } from '../loadout';
import type { Level, Motor, PointMass } from '../records';
import type { Format } from '../units';
import { flightLevelOf } from './level';
import { adviseNoseWeight } from './nose-weight';
import { MIN_RAIL_EXIT_MS, shortestRailMm, usualRailsMm } from './rail';
import { motorsForMount, objectionsTo, rankForMount } from './ranking';
import { flightOf } from './verdict';

/** With fewer recommended motors than this, the picker says what would give more. */
export const ENOUGH_MOTORS = 3;

export interface Change {
  railLength?: number;
  weight?: PointMass;
  electronicEjection?: true;
  level?: Level;
}

export interface Offer {
  change: Change;
  /** How many motors are recommended once it is made. */
  count: number;
}

/** The easiest first: a child is offered a longer rod before a certification. */
const LEVERS = ['railLength', 'weight', 'electronicEjection', 'level'] as const;

function withChange(loadout: Loadout, { weight, level = loadout.level, ...inputs }: Change): Loadout {
  const changed = withChanges(loadout, inputs, { level });
  return weight ? withWeight(changed, weight) : changed;
}

/** The least change that has this motor recommended; null if none does. */
function changeFor(unloaded: Loadout, motor: Motor, format: Format): Change | null {
  const { size, digits } = format.unit('mass');
  const bare = withMotor(unloaded, motor);
  const advice = adviseNoseWeight(bare, size / 10 ** digits);
  if (advice && !advice.possible) return null;
  const change: Change = advice ? { weight: advice.weight } : {};
  const { needed } = flightLevelOf(advice?.weighted ?? bare);
  if (needed > bare.level) change.level = needed;

  const loaded = withChange(bare, change);
  const electronic = withChange(loaded, { electronicEjection: true });
  const input = flightInputOf(loaded);
  const flight = objectionsTo(electronic, null).length === 0 ? flightOf(loaded) : null;
  if (!input || flight?.outcome !== 'flies') return null;

  // The rail changes nothing but the speed at its end, so the rest is judged as if it were long enough.
  const onLongRail = { ...flight, railExitMs: MIN_RAIL_EXIT_MS };
  if (objectionsTo(loaded, onLongRail).length > 0) {
    if (objectionsTo(electronic, onLongRail).length > 0) return null;
    change.electronicEjection = true;
  }
  if (flight.railExitMs >= MIN_RAIL_EXIT_MS) return change;
  const neededMm = shortestRailMm(loaded) ?? Infinity;
  const railLength = usualRailsMm(bare.rocket.mountDiameterMm, format).find((railMm) => railMm >= neededMm);
  return railLength ? { ...change, railLength } : null;
}

const leversOf = (change: Change): string[] => LEVERS.filter((lever) => lever in change);

const bySize = (a: Change, b: Change): number =>
  (a.level ?? 0) - (b.level ?? 0) ||
  (a.weight?.massG ?? 0) - (b.weight?.massG ?? 0) ||
  (a.railLength ?? 0) - (b.railLength ?? 0);

/** One change that is enough for the `wanted` motors which need the least. It asks for the lowest level among them. */
function changeForSeveral(changes: Change[], wanted: number): Change {
  const sorted = [...changes].sort(bySize);
  const served = sorted.filter(({ level }) => level === sorted[0].level).slice(0, wanted);
  const largest = served[served.length - 1];
  return largest.railLength
    ? { ...largest, railLength: Math.max(...served.map(({ railLength = 0 }) => railLength)) }
    : largest;
}

/** Single changes if any will do, and otherwise the fewest together. Each count is a whole ranking's. */
export function remediesFor(loadout: Loadout, motors: readonly Motor[], format: Format): Offer[] {
  const ofSize = motorsForMount(loadout.rocket.mountDiameterMm, motors);
  const changes = ofSize.flatMap((motor) => changeFor(loadout, motor, format) ?? []);
  const already = changes.filter((change) => leversOf(change).length === 0).length;
  if (already >= ENOUGH_MOTORS) return [];

  const rank = (change: Change): string => LEVERS.map((lever) => (lever in change ? 0 : 1)).join('');
  for (let levers = 1; levers <= LEVERS.length; levers++) {
    const ofThatMany = changes.filter((change) => leversOf(change).length === levers);
    const offers = [...new Set(ofThatMany.map(rank))].sort().flatMap((kind): Offer | [] => {
      const change = changeForSeveral(
        ofThatMany.filter((each) => rank(each) === kind),
        ENOUGH_MOTORS - already,
      );
      const count = rankForMount(withChange(loadout, change), ofSize).recommended.length;
      return count > already ? { change, count } : [];
    });
    if (offers.length > 0) return offers;
  }
  return [];
}

const withArticle = (text: string): string => `${text.startsWith('8') ? 'an' : 'a'} ${text}`;

/** "With a 1.8 m rail, 14 would be recommended", and what must be true before the flier takes it. */
export function offerText({ change, count }: Offer, format: Format): { promise: string; condition: string } {
  const { railLength, weight, electronicEjection, level } = change;
  const parts: [what: string, condition: string][] = [];
  if (railLength) parts.push([withArticle(`${format.show('rail', railLength)} rail`), 'your pad has one']);
  if (weight)
    parts.push([
      `${format.show('mass', weight.massG)} of nose weight`,
      `you fasten it within ${format.show('length', weight.cgPositionMm)} of the tip`,
    ]);
  if (electronicEjection) parts.push(['electronic ejection', 'an altimeter opens the parachute']);
  if (level) parts.push([`Level ${level}`, 'you are certified, or flying to certify']);
  return {
    promise: `With ${parts.map(([what]) => what).join(' and ')}, ${count} would be recommended`,
    condition: `Tap if ${parts.map(([, condition]) => condition).join(', and ')}`,
  };
}
