import { tryMotor } from '@/services/advice/ranking';
import { conditionsText } from '@/services/advice/wording';
import { errorText, flownMotorOf, launchText, massWith, motorNameOf } from '@/services/build-log/flights';
import { flawOf, matchedCdOf } from '@/services/build-log/matching';
import { inOtherUnit } from '@/services/build-log/readings';
import { summaryOf } from '@/services/build-log/summary';
import { simulateFlight } from '@/services/flight';
import { aComponent, aRocket, ESTES_C6, ESTES_D12, recordsWith } from '@/services/fixtures/samples';
import { addComponent, addNoseWeight, weighAtLiftoff } from '@/services/masses/edits';
import { bundledMotor } from '@/services/motors/library';
import { targetAnswerOf } from '@/services/target-apogee';
import { createFormat } from '@/services/units';
import { checkField } from '@/services/validation/fields';
import { flownMassSchema } from '@/services/validation/log-forms';
import { logOf } from '../fakes/build-log';
import { install, launch, wait } from '../fakes/launch';
import { motorSaved } from '../motors/slice';
import { deleteCustomMotor } from '../motors/thunks';
import { selectFlight, selectLoadout } from '../rockets/selectors';
import { changeRocket, chooseMotor, duplicateRocket, editBuild } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import { beginFlightNote, leaveFlightOut } from './flights';
import { selectFlightToLog } from './selectors';

const [metric, imperial] = (['metric', 'imperial'] as const).map((units) => createFormat(units, 'en-US'));
const motor = { ...bundledMotor(ESTES_C6)!, id: 'mine', source: 'custom' as const };
const D12 = bundledMotor(ESTES_D12)!;
const rocket = aRocket({ selectedMotorId: motor.id, delay: '5' });
let store, log;

beforeEach(async () => {
  // 100 g with its motor.
  const components = [aComponent(rocket, 'Airframe', 75.9, 330)];
  await install(recordsWith({ rockets: [rocket], components, motors: { mine: motor } }));
  store = await launch();
  log = logOf(store, rocket.id);
});

const change = (changes) => store.dispatch(changeRocket(rocket.id, changes));
const begin = () => store.dispatch(beginFlightNote(rocket.id));
const flightNow = () => selectFlightToLog(store.getState(), rocket.id)!;
const loadout = (id = rocket.id) => selectLoadout(store.getState(), id)!;
const apogee = () => (selectFlight(store.getState(), rocket.id) as any).apogeeM;

function logged(edits = {}) {
  const id = begin();
  log.save(id, edits);
  return id;
}

/** The real rocket, whose Cd the app is never told. */
const realApogee = (liftoffMassG, cd = 0.9, { curve, propMassG } = motor as any) =>
  (simulateFlight({ curve, propMassG, liftoffMassG, diameterMm: 41.6, cd, railLengthM: 1 }) as any).apogeeM;

describe('a logged flight', () => {
  test('is a note in the Flight stage, which no later edit to the rocket or motor changes', async () => {
    change({ dragFrom: 'fixed' });
    const entry = log.entry(logged({ measuredApogeeM: 150 }));
    expect(entry).toMatchObject({ kind: 'note', stage: 'flight', text: null });
    expect(motorNameOf(entry.flight)).toBe('Estes C6-5');
    // RocketPy flies this rocket at Cd 0.75 to 150.16 m.
    expect(Math.abs(entry.flight.predictedApogeeM / 150.16 - 1)).toBeLessThan(0.02);
    // (467.75 − 386.635) / 41.6
    expect(launchText(entry.flight, metric)).toBe(
      '100 g · 1.95 cal Stable · 1 m rail · sea level, standard day · fixed Cd 0.75',
    );
    expect(summaryOf(log.entries())).toMatchObject({ flights: 1, notes: 0 });

    store.dispatch(motorSaved({ ...motor, curve: motor.curve.map(({ t, n }) => ({ t, n: 2 * n })) }));
    store.dispatch(editBuild(rocket.id, addNoseWeight({ massG: 40, cgPositionMm: 50 })));
    change({ bodyDiameter: 56, cd: 0.4, railLength: 1800, delay: '3' });
    store.dispatch(settingsChanged({ site: { elevationM: 2000, temperatureC: 35 } }));
    store.dispatch(deleteCustomMotor(motor.id));
    await wait(1000);
    expect(logOf(await launch(), rocket.id).entry(entry.id)).toEqual(entry);
  });

  test('keeps the doubt of its margin', () => {
    store.dispatch(editBuild(rocket.id, weighAtLiftoff(95.9)));
    expect(launchText(flightNow(), metric)).toMatch(/^120 g · 1.95 cal Stable, in doubt/);
  });

  test('is unfinished only once something is typed, and keeps that through a change of delay', () => {
    begin();
    expect(log.unfinished()).toEqual([]);
    const id = begin();
    log.type(id, { measuredApogeeM: 135 });
    change({ delay: '3' });
    // A second flight never takes the first one's place.
    expect(begin()).not.toBe(id);
    log.save(id);
    expect(log.entry(id).flight.measuredApogeeM).toBe(135);
    expect([log.entries().length, log.unfinished().length]).toEqual([1, 0]);
    store.dispatch(chooseMotor(rocket.id, null));
    expect(begin()).toBeNull();
  });

  test('is corrected from its own shape and field, and a slip that is corrected leaves no trace', () => {
    store.dispatch(settingsChanged({ site: { elevationM: 1500, temperatureC: 30 } }));
    const id = logged({ measuredApogeeM: 300 });
    const first = log.entry(id).flight;
    store.dispatch(chooseMotor(rocket.id, D12, '7'));
    const right = flightNow();
    change({ bodyDiameter: 66, finish: 'bare' });
    store.dispatch(settingsChanged({ site: { elevationM: 0, temperatureC: null } }));

    const liftoffMassG = massWith(flownMotorOf(D12), first, first);
    expect(liftoffMassG).toBeCloseTo(75.9 + D12.totalMassG);
    log.save(id, { motor: flownMotorOf(D12), delay: '7', liftoffMassG });
    const { flight } = log.entry(id);
    expect([motorNameOf(flight), flight.measuredApogeeM]).toEqual(['Estes D12-7', 300]);
    expect(flight.predictedApogeeM).toBeCloseTo(right.predictedApogeeM);
    expect(launchText(flight, metric)).toContain('margin not known');

    log.save(id, { motor: first.motor, delay: '5', liftoffMassG: 120 });
    expect(launchText(log.entry(id).flight, metric)).toMatch(/^120 g · 1.95 cal Stable, in doubt/);
    expect(massWith(flownMotorOf(D12), log.entry(id).flight, first)).toBe(120);
    log.save(id, { liftoffMassG: first.liftoffMassG });
    expect(log.entry(id).flight).toEqual(first);
  });

  test.each([
    ['', 'Enter a number.'],
    ['20', 'Must be more than the motor’s own 24.1 g.'],
    ['5 kg', 'Estes C6 would not fly this mass.'],
  ])('refuses a liftoff mass of "%s"', (typed, problem) => {
    expect(checkField(flownMassSchema(metric, flightNow(), flightNow().motor), typed)).toEqual({ problem });
  });

  test.each([
    [220, 200, '10 % high'],
    [190, 200, '5 % low'],
    [200.4, 200, 'within 1 %'],
    [200, null, null],
  ])('of %s m predicted and %s m measured is %s', (predictedApogeeM, measuredApogeeM, text) => {
    expect(errorText({ ...flightNow(), predictedApogeeM, measuredApogeeM }, metric)).toBe(text);
  });
});

describe('a matched Cd', () => {
  const cd = () => matchedCdOf(loadout());
  const flown = (liftoffMassG, realCd?) =>
    logged({ liftoffMassG, measuredApogeeM: realApogee(liftoffMassG, realCd) });
  beforeEach(() => change({ dragFrom: 'flights' }));

  test('follows the log as flights are added, left out, corrected, deleted and brought back', () => {
    const byShape = apogee();
    const good = flown(110);
    expect(cd()).toBe(0.9);
    expect(apogee()).toBeCloseTo(realApogee(100), 1);
    const odd = flown(110, 1.3);
    expect(cd()).toBeCloseTo(1.1, 1);
    // It was predicted from the flight before it, and not from its own reading.
    expect(log.entry(odd).flight.predictedApogeeM).toBeCloseTo(realApogee(110), 1);
    expect(launchText(log.entry(odd).flight, metric)).toMatch(/Cd 0.9 from earlier flights$/);

    store.dispatch(leaveFlightOut(rocket.id, odd, true));
    expect(cd()).toBe(0.9);
    log.type(good, { measuredApogeeM: realApogee(110, 0.6) });
    expect(cd()).toBe(0.9);
    log.save(good);
    expect(cd()).toBe(0.6);
    log.remove([good]);
    expect([cd(), apogee()]).toEqual([null, byShape]);
    log.undo();
    expect(cd()).toBe(0.6);
  });

  test('is used for its own motor only, in the picker too, and the conditions say which that is', () => {
    change({ dragFrom: 'shape' });
    const byShape = tryMotor(loadout(), D12).flight;
    change({ dragFrom: 'flights' });
    flown(100);
    flown(120);
    expect(conditionsText(loadout(), metric)).toMatch(/Cd 0.9 from 2 flights on Estes C6$/);
    expect(tryMotor(loadout(), D12).flight).toEqual(byShape);

    store.dispatch(chooseMotor(rocket.id, D12));
    expect(conditionsText(loadout(), metric)).toMatch(
      /drag from the shape \(the matched Cd is only for Estes C6\)$/,
    );
    expect((tryMotor(loadout(), motor).flight as any).apogeeM).toBeCloseTo(realApogee(100), 1);
    logged({ liftoffMassG: 130, measuredApogeeM: realApogee(130, 0.7, D12) });
    expect(cd()).toBe(0.7);
    expect(matchedCdOf(loadout(store.dispatch(duplicateRocket(rocket.id))))).toBeNull();
  });

  test('does not follow a flight that is corrected to another motor', () => {
    flown(100);
    const id = logged();
    log.save(id, { motor: flownMotorOf(D12), liftoffMassG: 75.9 + D12.totalMassG });
    store.dispatch(chooseMotor(rocket.id, D12));
    expect(log.entry(id).flight.predictedApogeeM).toBeCloseTo(apogee());
  });

  test('still gives the readings after the motor’s curve is revised', () => {
    flown(100);
    store.dispatch(motorSaved({ ...motor, curve: motor.curve.map(({ t, n }) => ({ t, n: 0.94 * n })) }));
    expect(apogee()).toBeCloseTo(realApogee(100), 1);
  });

  test('outlasts a small correction to the shape, but not another shape', () => {
    const id = flown(100);
    change({ finPosition: 520, bodyLength: 505 });
    expect(cd()).toBe(0.9);
    change({ finSpan: 80 });
    expect([cd(), flawOf(log.entry(id).flight, loadout().rocket)]).toEqual([null, 'reshaped']);
  });

  test('takes no mistyped reading, whose Cd no rocket of this shape could have', () => {
    // The shape gives about 165 m. These would need a Cd of 0.14 and of 1.9.
    const flaws = [265, 95, 140, 190].map((measuredApogeeM) =>
      flawOf(log.entry(logged({ measuredApogeeM })).flight, rocket),
    );
    expect(flaws).toEqual(['unbelievable', 'unbelievable', null, null]);
  });

  test('takes no reading in the wrong unit, and the other unit is suggested', () => {
    flown(100);
    const { flight } = log.entry(logged({ measuredApogeeM: 470 }));
    expect([cd(), flawOf(flight, rocket)]).toEqual([0.9, 'unbelievable']);
    expect([
      inOtherUnit(flight, 470, metric),
      inOtherUnit(flight, 140 * 0.3048, imperial),
      inOtherUnit(flight, 140, metric),
    ]).toEqual(['470 ft', '140 m', null]);
  });

  test('is not made up for readings that no drag could give', () => {
    logged({ liftoffMassG: 200, measuredApogeeM: 1.02 * realApogee(200, 0.01) });
    expect(conditionsText(loadout(), metric)).toMatch(
      /drag from the shape, since no Cd gives the logged readings$/,
    );
  });

  test.each([null, 80])(
    'leads from six flights to the ballast for a target, with an override of %s g',
    (dryG) => {
      // Each is off by some scatter, which comes to nothing over the six.
      const scatter = [0.03, -0.02, 0.01, -0.04, 0.04, -0.02];
      [100, 106, 112, 118, 124, 130].forEach((liftoffMassG, at) =>
        logged({ liftoffMassG, measuredApogeeM: realApogee(liftoffMassG) * (1 + scatter[at]) }),
      );
      store.dispatch(editBuild(rocket.id, weighAtLiftoff(dryG)));
      change({ targetApogeeM: 120 });
      const massG = Number(
        /^Add ([\d.]+) g of ballast to the computed 100 g/.exec(targetAnswerOf(loadout(), metric)!.text)![1],
      );
      store.dispatch(
        editBuild(rocket.id, addComponent({ name: 'Ballast', massG, cgPositionMm: 300, partId: null })),
      );
      expect(apogee()).toBeCloseTo(120, 0);
      expect(Math.abs(realApogee(100 + massG) / 120 - 1)).toBeLessThan(0.01);
      expect(targetAnswerOf(loadout(), metric)!.text).toMatch(/^That is the computed/);
    },
  );
});
