import { bundledMotors } from '@/services/motors/library';
import { motorTablesOf } from './motors';

/** A duplicate of a bundled motor, as format 2 stored it. */
function copyOf(designation, changes = {}) {
  const { isReload, isSparky, caseName, ...motor } = bundledMotors().find(
    (each) => each.designation === designation,
  )!;
  return { ...motor, id: 'copy', source: 'custom', designation: `${designation} copy`, ...changes };
}

const migrated = (copy) => motorTablesOf({ motors: { copy }, settings: {} }).motors.copy;
const CURVE = [
  { t: 0, n: 0 },
  { t: 1, n: 70 },
  { t: 3, n: 0 },
];

test('a copy is sparky or a reload if its original is, whether its name or its curve was changed', () => {
  for (const changes of [{}, { designation: 'My favourite' }, { curve: CURVE }]) {
    expect(migrated(copyOf('G72DM-14A', changes))).toMatchObject({ isSparky: true, isReload: false });
    expect(migrated(copyOf('H128W', changes))).toMatchObject({ isSparky: false, isReload: true });
  }
});

test('a motor of the flier’s own keeps every figure', () => {
  const own = copyOf('G72DM-14A', { designation: 'Bench G35', curve: CURVE });
  expect(migrated(own)).toEqual({ ...own, isSparky: false, isReload: false });
});

test('a copy of a wrong mass is corrected, and a mass that was typed is not', () => {
  expect([193, 280].map((totalMassG) => migrated(copyOf('273H225-14A', { totalMassG })).totalMassG)).toEqual([
    293, 280,
  ]);
});

test('a motor that only its name made plugged stays plugged, and typed delays count again', () => {
  const delaysOf = (delays) => migrated(copyOf('C6', { designation: 'C6-RC', delays })).delays;
  expect([delaysOf([]), delaysOf(['3', '5'])]).toEqual([['P'], ['3', '5']]);
});
