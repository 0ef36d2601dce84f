import { isUnchanged } from '@/services/ran-with';
import { selectLoadout } from '../../../rockets/selectors';
import formatTwo from '../fixtures/format-2.json';
import { upToDate } from '..';

const WEIGHED_WHOLE = '3c6ef362-0000-4000-8000-000000000000';
const REDUCER = 'daa66d13-0000-4000-8000-000000000000';
const NOTED_RUN = '77000000-0000-4000-8000-000000000000';

const { head } = JSON.parse(formatTwo['records.999999999999999.0.index']);
const old = Object.fromEntries(
  JSON.parse(formatTwo[head]).pieces.map(([slice, key]) => [slice, JSON.parse(formatTwo[key])]),
);

async function migratesAsUnchanged(rocketId, changes, fingerprint) {
  const run = { ...old.runs[NOTED_RUN], rocketId, ranWith: { motor: 'As noted', fingerprint } };
  const rockets = { ...old.rockets, [rocketId]: { ...old.rockets[rocketId], ...changes } };
  const records = (await upToDate({ ...old, rockets, runs: { [run.id]: run } }, 2))!;
  const { ranWith } = records.runs[run.id];
  expect(ranWith!.motor).toBe('As noted');
  return isUnchanged(ranWith, selectLoadout({ records }, rocketId)!);
}

// Each checksum is what release 1.1 gave for that rocket.
test.each([
  ['weighed whole', WEIGHED_WHOLE, {}, 2061564613],
  ['with a transition and a custom motor', REDUCER, {}, -1797387122],
  ['with no motor', WEIGHED_WHOLE, { selectedMotorId: null }, -453753957],
  ['with its motor moved', WEIGHED_WHOLE, { motorPosition: 555.5 }, 1384608076],
  ['with a liftoff mass', WEIGHED_WHOLE, { liftoffExtraG: 12.5 }, 502378515],
  ['with a liftoff mass below nothing', WEIGHED_WHOLE, { liftoffExtraG: -500 }, 2061564613],
  ['with electronic ejection', WEIGHED_WHOLE, { electronicEjection: true }, -97798955],
  [
    'with an A10, whose mass was corrected since',
    WEIGHED_WHOLE,
    { selectedMotorId: '5f4294d2000231000000000c' },
    -2097003909,
  ],
  ['weighed in parts', WEIGHED_WHOLE, { wholeWeighIns: [] }, 698689417],
])(
  'a run on a rocket %s is unchanged only if its checksum matches',
  async (_, rocketId, changes, checksum) => {
    expect(await migratesAsUnchanged(rocketId, changes, checksum)).toBe(true);
    expect(await migratesAsUnchanged(rocketId, { ...changes, finSpan: 51 }, checksum)).toBe(false);
  },
);

test('all else of a run stays, and one of release 1.0 still has no rocket noted', async () => {
  const { runs } = (await upToDate(old, 2))!;
  expect(runs).toEqual({
    ...old.runs,
    [NOTED_RUN]: {
      ...old.runs[NOTED_RUN],
      ranWith: { motor: 'Estes C6', facts: expect.objectContaining({ delay: '3' }) },
    },
  });
  // Weighed whole at 90 g, with a C6 of 24.1 g.
  expect(runs[NOTED_RUN].ranWith!.facts!.liftoffMassG).toBeCloseTo(114.1);
});
