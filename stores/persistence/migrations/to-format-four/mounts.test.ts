import { ESTES_C6, ESTES_D12 } from '@/services/fixtures/samples';
import { bundledMotor } from '@/services/motors/library';
import { migrateMounts } from './mounts';

const copy = { ...bundledMotor(ESTES_D12)!, id: 'copy', source: 'custom', availability: 'discontinued' };
const migrated = (changes) => {
  const rocket = {
    mountDiameterMm: null,
    mountLengthMm: null,
    largestClass: null,
    selectedMotorId: null,
    ...changes,
  };
  return migrateMounts({ rockets: { rocket }, motors: { copy } });
};

test.each([
  [{}, null],
  [{ mountDiameterMm: 13 }, 'A'],
  [{ mountDiameterMm: 18, selectedMotorId: ESTES_C6 }, 'C'],
  [{ mountDiameterMm: 24, selectedMotorId: ESTES_C6 }, 'D'],
  [{ mountDiameterMm: 24, mountLengthMm: 95.25 }, 'E'],
  [{ mountDiameterMm: 29, selectedMotorId: ESTES_D12 }, null],
  [{ mountDiameterMm: 18, selectedMotorId: ESTES_D12 }, 'D'],
  [{ mountDiameterMm: 18, selectedMotorId: 'copy' }, 'D'],
  [{ mountDiameterMm: 18, selectedMotorId: 'lost' }, 'C'],
  [{ mountDiameterMm: 18, largestClass: 'B', selectedMotorId: ESTES_C6 }, 'B'],
  [{ mountDiameterMm: 24, largestClass: 'G' }, 'G'],
])('a rocket with %j gets the class %s', (changes, largestClass) => {
  expect(migrated(changes).rockets.rocket).toMatchObject({ ...changes, largestClass, guideHeightMm: null });
});

test('a copy of a motor that is out of production no longer is', () => {
  expect(migrated({}).motors.copy).toEqual({ ...copy, availability: 'regular' });
});
