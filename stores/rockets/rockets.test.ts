import { bundledMotor } from '@/services/motors/library';
import { ESTES_C6 } from '@/services/fixtures/samples';
import { saveCustomMotor } from '../motors/thunks';
import { createAppStore } from '../store';
import { selectLoadout } from './selectors';
import { addAdvisedNoseWeight, changeRocket, chooseMotor, createExample, saveComponent } from './thunks';

const C6 = bundledMotor(ESTES_C6)!;
let store, id;
const loadout = () => selectLoadout(store.getState(), id)!;

beforeEach(() => {
  store = createAppStore();
  id = store.dispatch(createExample());
  store.dispatch(changeRocket(id, { liftoffMassOverrideG: 90, motorPosition: 420 }));
});

test('bundled motors and results are not stored', () => {
  expect(JSON.stringify(store.getState().records)).not.toMatch(/curve|calibers|apogee/);
});

test('the same motor keeps the override; another clears it and keeps the nozzle in place', () => {
  store.dispatch(chooseMotor(id, C6));
  expect(loadout().rocket).toMatchObject({ liftoffMassOverrideG: 90, motorPosition: 420 });
  // The 70 mm C6 ends at 455 mm, and the A3 is 45 mm long.
  store.dispatch(chooseMotor(id, bundledMotor('5f4294d20002310000000009')!));
  expect(loadout().rocket).toMatchObject({ liftoffMassOverrideG: null, motorPosition: 432.5 });
});

test('a custom motor made heavier voids the override', () => {
  const values = { ...C6, delays: '3' };
  const motorId = store.dispatch(saveCustomMotor(values));
  store.dispatch(changeRocket(id, { selectedMotorId: motorId }));
  store.dispatch(saveCustomMotor({ ...values, totalMassG: 100 }, motorId));
  expect(loadout().liftoffMassG).toBe(149);
});

test('advised nose weight is added to a weighed liftoff mass too', () => {
  store.dispatch(saveComponent(id, { name: 'Camera', massG: 40, cgPositionMm: 440, partId: null }));
  store.dispatch(addAdvisedNoseWeight(id));
  const weight = store.getState().records.components[id].at(-1);
  expect([weight.name, loadout().stability!.state, loadout().liftoffMassG]).toEqual([
    'Nose weight',
    'stable',
    90 + weight.massG,
  ]);
});
