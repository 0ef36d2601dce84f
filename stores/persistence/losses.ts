// Makes usable records out of a save that has lost pieces, and notes what is missing.
import { isSameShape } from '@/services/airframe';
import { EXAMPLE_ROCKET } from '@/services/example-rocket';
import { withMassesInDoubt } from '@/services/masses/lost-lines';
import { newRocket } from '@/services/new-rocket';
import {
  DEFAULT_SETTINGS,
  NO_HOUSEKEEPING,
  type Instant,
  type Records,
  type Rocket,
} from '@/services/records';
import { selectMotor } from '../motors/selectors';
import type { Row } from './pieces';

/** A piece in the format that it was stored in. A lost one has no rows. */
export interface ReadPiece {
  slice: string;
  rows: Row[] | null;
}

const DEFAULTS: Partial<Record<string, object>> = {
  settings: DEFAULT_SETTINGS,
  housekeeping: NO_HOUSEKEEPING,
};

/** Today's slice of masses, and those of earlier formats. */
const MASS_SLICES = ['history', 'components', 'weighIns'];

const slicesWithLosses = (pieces: ReadPiece[]): string[] => [
  ...new Set(pieces.flatMap(({ slice, rows }) => (rows ? [] : slice))),
];

/** Any other table may be empty, but these two need every field. */
export const withDefaults = (tables: Record<string, object>, pieces: ReadPiece[]): Record<string, object> =>
  slicesWithLosses(pieces).reduce(
    (filled, slice) => ({ ...filled, [slice]: { ...DEFAULTS[slice], ...tables[slice] } }),
    tables,
  );

/** A rocket's rows are stored together, so a gap can touch only the rockets at its two edges and those with no rows left. */
function rocketsAtGaps(rocketIds: string[], pieces: ReadPiece[], slice: string): string[] {
  const GAP = null;
  const keys = pieces.flatMap((piece) =>
    piece.slice === slice ? (piece.rows?.map(([key]) => key) ?? [GAP]) : [],
  );
  if (!keys.includes(GAP)) return [];
  const withRows = new Set(keys);
  const atEdges = new Set(keys.filter((_, at) => keys[at - 1] === GAP || keys[at + 1] === GAP));
  return rocketIds.filter((id) => atEdges.has(id) || !withRows.has(id));
}

/** The ids of rockets that are gone, but whose notes, masses or other rows are not. */
function lostRocketIds(records: Records): string[] {
  const tables = Object.entries(records).filter(([slice]) => !DEFAULTS[slice]);
  const named = tables.flatMap(([, table]) =>
    Object.entries<unknown>(table).flatMap(([key, value]) =>
      Array.isArray(value) ? key : ((value as { rocketId?: string }).rocketId ?? []),
    ),
  );
  return [...new Set(named)].filter((id) => !records.rockets[id]);
}

/** The ids of rockets whose custom motor is gone. Each would show the margin that it has when empty. */
export const withoutTheirMotor = (records: Records): string[] =>
  Object.values(records.rockets).flatMap(({ id, selectedMotorId }) =>
    selectedMotorId === null || selectMotor({ records }, selectedMotorId) ? [] : id,
  );

/** Its fins are next to nothing, so that the made-up shape is never stable. */
const LOST_DESIGN = { ...EXAMPLE_ROCKET.design, finSpan: 1 };

export const isLostDesign = (rocket: Rocket): boolean => isSameShape(rocket, LOST_DESIGN);

export function withLosses(records: Records, pieces: ReadPiece[], savedAt: Instant): Records {
  // Without a rocket to open, its notes and photos could not be reached.
  const lostIds = lostRocketIds(records);
  const rockets = { ...records.rockets };
  for (const [at, id] of lostIds.entries())
    rockets[id] = newRocket({ ...LOST_DESIGN, name: `Lost design ${at + 1}` }, id, savedAt);

  const ids = Object.keys(rockets);
  const touchedBy = (slice: string): string[] => {
    if (slice === 'rockets') return lostIds;
    return [...MASS_SLICES, 'log'].includes(slice) ? rocketsAtGaps(ids, pieces, slice) : [];
  };
  const losses = slicesWithLosses(pieces).map((slice) => ({
    slice,
    rockets: touchedBy(slice).map((id) => rockets[id].name),
  }));
  return withMassesInDoubt({ ...records, rockets, housekeeping: { ...records.housekeeping, losses } }, [
    ...MASS_SLICES.flatMap((slice) => rocketsAtGaps(ids, pieces, slice)),
    ...lostIds,
    ...withoutTheirMotor(records),
  ]);
}
