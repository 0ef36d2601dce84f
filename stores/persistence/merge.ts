// Adds set-aside records to those in use. It compares three versions of each thing: as it is now, as it is
// set aside, and as the records in use first took it from there. Whatever the user has changed or deleted
// since then stands, and nothing that they have is removed.
import { airframeOf, isSameShape } from '@/services/airframe';
import { withMassesInDoubt } from '@/services/masses/lost-lines';
import type { Line, Loss, Records, Rocket } from '@/services/records';
import { rocketDeleted } from '../events';
import { recordsReducer } from '../records-reducer';
import { isLostDesign, withoutTheirMotor } from './losses';

interface Versions<T> {
  now: T;
  aside: T;
  taken: T;
}

type Table<T> = Record<string, T>;
type Merge<T> = (versions: Versions<T | undefined>) => T | undefined;

export const isSame = (a: unknown, b: unknown): boolean => a === b || JSON.stringify(a) === JSON.stringify(b);

const viewOf = <T, View>({ now, aside, taken }: Versions<T>, view: (version: T) => View): Versions<View> => ({
  now: view(now),
  aside: view(aside),
  taken: view(taken),
});

/** The set-aside version, if there is one and the user has not touched theirs. */
const choose = <T>({ now, aside, taken }: Versions<T>): T =>
  aside !== undefined && isSame(now, taken) ? aside : now;

function mergeTables<T>(tables: Versions<Table<T>>, mergeValues: Merge<T> = choose): Table<T> {
  const merged = Object.keys({ ...tables.now, ...tables.aside }).map((key) => {
    const values = viewOf(tables, (table): T | undefined => table[key]);
    return [key, isSame(values.aside, values.taken) ? values.now : mergeValues(values)];
  });
  return Object.fromEntries(merged.filter(([, value]) => value !== undefined));
}

const mergeFields = <T extends object>(objects: Versions<T>): T =>
  mergeTables(objects as Versions<Table<unknown>>) as T;

function mergeLists<T extends { id: string }>(lists: Versions<T[] | undefined>): T[] | undefined {
  const tables = viewOf(lists, (list = []) => Object.fromEntries(list.map((item) => [item.id, item])));
  const merged = Object.values(mergeTables(tables));
  return merged.length > 0 ? merged : lists.now;
}

/** Field by field, so that renaming a lost design does not cost its real shape. The shape is taken whole. */
const mergeRockets: Merge<Rocket> = (versions) => {
  const { now, aside, taken } = versions;
  if (!now || !aside) return choose(versions);
  if (isLostDesign(aside)) return now;
  if (!taken) return isLostDesign(now) ? aside : now;
  return { ...mergeFields({ now, aside, taken }), ...airframeOf(isSameShape(now, taken) ? aside : now) };
};

/** The order of the lines counts, so those that were entered since come last. */
const mergeHistories: Merge<Line[]> = (versions) => {
  const { now, aside = [], taken } = versions;
  const mayLackLines = aside.at(-1)?.kind === 'lost';
  if (mayLackLines) return mergeLists(versions);
  if (isSame(now, taken)) return choose(versions);
  const places = new Map(aside.map(({ id }, at) => [id, at]));
  const placeOf = ({ id }: Line): number => places.get(id) ?? aside.length;
  return mergeLists(versions)?.sort((a, b) => placeOf(a) - placeOf(b));
};

const hasSameBuild = (a: Records, b: Records, rocketId: string): boolean =>
  rocketId in b.rockets &&
  isSameShape(a.rockets[rocketId], b.rockets[rocketId]) &&
  isSame(a.history[rocketId] ?? [], b.history[rocketId] ?? []);

export function merge(records: Versions<Records>, losses: Loss[]): Records {
  const { now, aside } = records;
  const of = <Slice extends keyof Records>(slice: Slice): Versions<Records[Slice]> =>
    viewOf(records, (version) => version[slice]);
  const joined: Records = {
    rockets: mergeTables(of('rockets'), mergeRockets),
    history: mergeTables(of('history'), mergeHistories),
    log: mergeTables(of('log'), mergeLists),
    drafts: mergeTables(of('drafts'), mergeLists),
    motors: mergeTables(of('motors')),
    parts: mergeTables(of('parts')),
    templates: mergeTables(of('templates')),
    runs: mergeTables(of('runs')),
    // Lost settings read as the defaults, which nobody chose.
    settings: losses.some(({ slice }) => slice === 'settings') ? now.settings : mergeFields(of('settings')),
    housekeeping: now.housekeeping,
  };

  // A rocket that was deleted since takes its newly readable rows with it.
  const merged = Object.keys(aside.rockets)
    .filter((rocketId) => !(rocketId in joined.rockets))
    .reduce((rest, rocketId) => recordsReducer(rest, rocketDeleted({ rocketId, photoUris: [] })), joined);

  // A mix of two versions' shape and masses may be a rocket that never existed.
  const mixed = Object.keys(merged.rockets).filter(
    (rocketId) => !hasSameBuild(merged, now, rocketId) && !hasSameBuild(merged, aside, rocketId),
  );
  const hadNoMotor = withoutTheirMotor(now);
  return withMassesInDoubt({ ...now, ...merged, housekeeping: now.housekeeping }, [
    ...mixed,
    ...withoutTheirMotor(merged).filter((rocketId) => !hadNoMotor.includes(rocketId)),
  ]);
}
