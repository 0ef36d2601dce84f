// Findings about the speed at which the rocket leaves its rail.
import type { Loadout } from '../loadout';
import type { Format } from '../units';
import type { FindingRow, FindingRows, Found } from './finding-row';
import { isLight } from './level';
import {
  LEAST_LIGHT_RAIL_EXIT_MS,
  LEAST_RAIL_EXIT_MS,
  MIN_RAIL_EXIT_MS,
  railText,
  recommendedFromMs,
  shortestRailMm,
  windLimitText,
} from './rail';
import { railExitText } from './wording';

type RailExit = { railExitMs: number; loadout: Loadout };

export type RailFacts = Record<'slow-rail' | 'slowish-rail' | 'slowish-but-light', RailExit>;

export function judgeRailExit(loadout: Loadout, railExitMs: number, found: Found<RailFacts>): void {
  if (railExitMs >= MIN_RAIL_EXIT_MS) return;
  const [slowish, leastMs] = isLight(loadout)
    ? (['slowish-but-light', LEAST_LIGHT_RAIL_EXIT_MS] as const)
    : (['slowish-rail', LEAST_RAIL_EXIT_MS] as const);
  found.push({ kind: railExitMs < leastMs ? 'slow-rail' : slowish, railExitMs, loadout });
}

/** "1.08 m", or null if no rail would give that speed. */
function railFor(loadout: Loadout, speedMs: number, format: Format): string | null {
  const railMm = shortestRailMm(loadout, speedMs);
  return railMm === null ? null : railText(railMm, format);
}

function slowText({ railExitMs, loadout }: RailExit, format: Format): string {
  const rail = railFor(loadout, MIN_RAIL_EXIT_MS, format);
  const wayOut = rail
    ? `a rail of ${rail} or more, or a stronger motor`
    : 'a stronger motor: no rail is long enough';
  return `Leaves the rail at ${railExitText(railExitMs, format)}, below ${format.show('speed', MIN_RAIL_EXIT_MS)}. For that speed, use ${wayOut}.`;
}

const windText = ({ railExitMs }: RailExit, format: Format): string =>
  `Only in wind under ${windLimitText(railExitMs, format)}`;

const IN_LIGHT_WIND: FindingRow<RailExit> = {
  level: 'caution',
  places: ['simulation'],
  brief: windText,
  detail: slowText,
};

export const RAIL_FINDINGS: FindingRows<RailFacts> = {
  'slow-rail': {
    level: 'grave',
    places: ['simulation'],
    brief: 'Too slow off the rail',
    detail(exit, format) {
      const rail = isLight(exit.loadout) && railFor(exit.loadout, LEAST_LIGHT_RAIL_EXIT_MS, format);
      return slowText(exit, format) + (rail ? ` In light wind, ${rail} will do.` : '');
    },
    onRow({ loadout }, format) {
      const rail = railFor(loadout, recommendedFromMs(loadout), format);
      return rail ? `Too slow: needs ${rail} of rail` : 'Too slow off the rail';
    },
  },
  'slowish-rail': {
    ...IN_LIGHT_WIND,
    onRow(exit, format) {
      const rail = railFor(exit.loadout, MIN_RAIL_EXIT_MS, format);
      return windText(exit, format) + (rail ? `, or on ${rail} of rail` : '');
    },
  },
  'slowish-but-light': { ...IN_LIGHT_WIND, allowsMotor: true },
};
