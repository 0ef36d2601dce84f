import { ESTES_C6 } from '@/services/fixtures/samples';
import { addComponent, weighAtLiftoff, weighWhole } from '@/services/masses/edits';
import { weighedMotorOf } from '@/services/masses/weighed-motor';
import { bundledMotor, bundledMotors } from '@/services/motors/library';
import { saveCustomMotor } from '../motors/thunks';
import { selectLogItems } from '../build-log/selectors';
import { createAppStore } from '../store';
import { selectLoadout } from './selectors';
import {
  addAdvisedNoseWeight,
  changeRocket,
  chooseMotor,
  createExample,
  duplicateRocket,
  editBuild,
} from './thunks';

const C6 = bundledMotor(ESTES_C6)!;
const A3 = bundledMotor('5f4294d20002310000000009')!;
let store, id;
const loadout = (rocketId = id) => selectLoadout(store.getState(), rocketId)!;

// The example weighs 49 g.
beforeEach(() => {
  store = createAppStore();
  id = store.dispatch(createExample());
  store.dispatch(changeRocket(id, { motorPosition: 420 }));
  store.dispatch(editBuild(id, weighAtLiftoff(51)));
});

test('bundled motors and results are not stored', () => {
  expect(JSON.stringify(store.getState().records)).not.toMatch(/curve|calibers|apogee/);
});

test('another motor keeps the weighed difference and the nozzle’s place, also by way of no motor', () => {
  store.dispatch(chooseMotor(id, C6, '5'));
  store.dispatch(chooseMotor(id, null));
  store.dispatch(chooseMotor(id, A3));
  // The 70 mm C6 ends at 455 mm, and the A3 is 45 mm long.
  expect(loadout().rocket).toMatchObject({ motorPosition: 432.5, delay: null });
  expect(loadout().liftoffMassG).toBeCloseTo(51 + A3.totalMassG);
});

test('the motor after one that was lost sits flush, and not with its nozzle at the other’s middle', () => {
  store.dispatch(changeRocket(id, { selectedMotorId: 'lost' }));
  store.dispatch(chooseMotor(id, C6));
  // The example is 450 mm long.
  expect(loadout().placed!.cgPositionMm).toBe(415);
});

test('a custom motor made heavier makes its rocket heavier, and keeps its delay', () => {
  const values = { ...C6, delays: '3, 5' };
  const motor = () => Object.values<any>(store.getState().records.motors)[0];
  store.dispatch(saveCustomMotor(values));
  store.dispatch(chooseMotor(id, motor(), '5'));
  store.dispatch(saveCustomMotor({ ...values, totalMassG: 100 }, motor().id));
  expect([loadout().liftoffMassG, loadout().rocket.delay]).toEqual([151, '5']);
});

test('a custom motor’s mistyped mass is corrected also in a weigh-in that had it in', () => {
  const values = { ...C6, delays: '3, 5' };
  const motorId = store.dispatch(saveCustomMotor({ ...values, totalMassG: 42 }));
  const slipped = store.getState().records.motors[motorId];
  store.dispatch(editBuild(id, weighWhole({ massG: 74, cgPositionMm: 300 }, weighedMotorOf(slipped, null))));
  store.dispatch(saveCustomMotor({ ...values, totalMassG: 24 }, motorId));
  // (74 × 300 − 24 × 415) / 50
  expect(loadout().dry).toEqual({ massG: 50, cgPositionMm: expect.closeTo(244.8) });
});

test('an untouched copy of the A8 keeps its certified figures, until its curve is changed', () => {
  const A8 = bundledMotors().find((motor) => motor.manufacturer === 'Estes' && motor.designation === 'A8')!;
  const copy = (curve) => {
    const motorId = store.dispatch(saveCustomMotor({ ...A8, curve, delays: '3' }));
    return store.getState().records.motors[motorId];
  };
  expect(copy(structuredClone(A8.curve))).toMatchObject({
    avgThrustN: A8.avgThrustN,
    burnTimeS: A8.burnTimeS,
  });
  expect(
    copy([
      { t: 0, n: 0 },
      { t: 0.5, n: 4 },
      { t: 1, n: 0 },
    ]),
    // The burn is timed between the moments at which the thrust is 5 % of its peak.
  ).toMatchObject({ avgThrustN: expect.closeTo(2 / 0.95), burnTimeS: expect.closeTo(0.95) });
});

test('advised nose weight ends a weighed liftoff mass', () => {
  store.dispatch(editBuild(id, addComponent({ name: 'Camera', massG: 40, cgPositionMm: 440, partId: null })));
  store.dispatch(addAdvisedNoseWeight(id));
  const weight = loadout().masses.components.at(-1)!;
  expect([weight.name, loadout().stability!.state]).toEqual(['Nose weight', 'stable']);
  expect(loadout().liftoffMassG).toBeCloseTo(49 + 40 + 24.1 + weight.massG);
});

test('a duplicate flies as its original does, with no log, and is edited apart', () => {
  store.dispatch(editBuild(id, weighWhole({ massG: 55, cgPositionMm: 250 })));
  store.dispatch(changeRocket(id, { railLength: 1500, finEdge: 'rounded', delay: '5' }));
  const copyId = store.dispatch(duplicateRocket(id));
  expect(loadout(copyId).rocket).toMatchObject({
    name: 'Example sport rocket copy',
    railLength: 1500,
    finEdge: 'rounded',
    delay: '5',
  });
  expect(loadout(copyId).stability).toEqual(loadout().stability);
  expect(selectLogItems(store.getState(), copyId)).toEqual([]);
  store.dispatch(
    editBuild(copyId, addComponent({ name: 'Camera', massG: 40, cgPositionMm: 440, partId: null })),
  );
  expect([loadout().dry!.massG, loadout(copyId).dry!.massG]).toEqual([55, 95]);
});

test('each duplicate and each example gets a name of its own', () => {
  const ids = [duplicateRocket(id), duplicateRocket(id), createExample()].map(store.dispatch);
  expect(ids.map((each) => loadout(each).rocket.name)).toEqual([
    'Example sport rocket copy',
    'Example sport rocket copy 2',
    'Example sport rocket 2',
  ]);
});
