import { doubtText, inOtherUnit, matchReading } from '@/services/build-log/altimeter';
import { errorText, launchText } from '@/services/build-log/flights';
import { summaryOf } from '@/services/build-log/summary';
import { aComponent, aRocket, ESTES_C6, recordsWith } from '@/services/fixtures/samples';
import { addNoseWeight, weighAtLiftoff } from '@/services/masses/edits';
import { bundledMotor } from '@/services/motors/library';
import { createFormat } from '@/services/units';
import { logOf } from '../fakes/build-log';
import { install, launch, wait } from '../fakes/launch';
import { motorSaved } from '../motors/slice';
import { deleteCustomMotor } from '../motors/thunks';
import { changeRocket, chooseMotor, editBuild } from '../rockets/thunks';
import { settingsChanged } from '../settings/slice';
import { beginFlightNote, fixCd } from './flights';
import { selectFlightToLog } from './selectors';

const [metric, imperial] = (['metric', 'imperial'] as const).map((units) => createFormat(units, 'en-US'));
const motor = { ...bundledMotor(ESTES_C6)!, id: 'mine', source: 'custom' as const };
const rocket = aRocket({ selectedMotorId: motor.id, dragFrom: 'fixed', cd: 0.75, delay: '5' });
// RocketPy flies this rocket, 100 g on a C6 at Cd 0.75, to this height.
const ROCKETPY_M = 150.16;
let store, log;

beforeEach(async () => {
  const components = [aComponent(rocket, 'Airframe', 75.9, 330)];
  await install(recordsWith({ rockets: [rocket], components, motors: { mine: motor } }));
  store = await launch();
  log = logOf(store, rocket.id);
});

const begin = (measuredM?) => store.dispatch(beginFlightNote(rocket.id, measuredM));
const flightNow = () => selectFlightToLog(store.getState(), rocket.id)!;

test('a logged flight is a note in the Flight stage, which no later edit to the rocket or motor changes', async () => {
  const id = begin();
  log.save(id, { measuredApogeeM: ROCKETPY_M });
  const logged = log.entry(id);
  expect(logged).toMatchObject({
    kind: 'note',
    stage: 'flight',
    text: null,
    flight: { motorName: 'Estes C6-5' },
  });
  expect(Math.abs(logged.flight.predictedApogeeM / ROCKETPY_M - 1)).toBeLessThan(0.02);
  // (467.75 − 386.635) / 41.6
  expect(launchText(logged.flight, metric)).toBe(
    '100 g · 1.95 cal Stable · 1 m rail · sea level, standard day · fixed Cd 0.75',
  );
  expect(summaryOf(log.entries())).toMatchObject({ flights: 1, notes: 0 });

  store.dispatch(motorSaved({ ...motor, curve: motor.curve.map(({ t, n }) => ({ t, n: 2 * n })) }));
  store.dispatch(editBuild(rocket.id, addNoseWeight({ massG: 40, cgPositionMm: 50 })));
  store.dispatch(changeRocket(rocket.id, { bodyDiameter: 56, cd: 0.4, railLength: 1800, delay: '3' }));
  store.dispatch(settingsChanged({ site: { elevationM: 2000, temperatureC: 35 } }));
  store.dispatch(deleteCustomMotor(motor.id));
  await wait(1000);
  const reopened = logOf(await launch(), rocket.id).entry(id);
  expect(reopened).toEqual(logged);
  expect(matchReading(reopened.flight, ROCKETPY_M).cd).toBeCloseTo(0.75, 1);
});

test('a margin that was in doubt is logged so', () => {
  store.dispatch(editBuild(rocket.id, weighAtLiftoff(95.9)));
  expect(launchText(flightNow(), metric)).toMatch(/^120 g · 1.95 cal Stable, in doubt/);
});

test('a second tap goes back to the same note, which keeps a matched reading and the prediction before it', () => {
  const { predictedApogeeM } = flightNow();
  const id = begin(135);
  store.dispatch(fixCd(rocket.id, 1));
  expect(begin()).toBe(id);
  log.save(id);
  expect(log.entry(id).flight).toMatchObject({ predictedApogeeM, measuredApogeeM: 135, cd: 0.75 });
});

test('a match that makes another delay the best still leads to the note that has its reading', () => {
  store.dispatch(changeRocket(rocket.id, { delay: null, cd: 0.3 }));
  const id = begin(120);
  store.dispatch(fixCd(rocket.id, 1.4));
  expect([flightNow().motorName, begin()]).toEqual(['Estes C6-3', id]);
  log.save(id);
  expect(log.entry(id).flight).toMatchObject({ motorName: 'Estes C6-5', measuredApogeeM: 120 });
});

test('a second reading corrects a bare one, but never replaces one that has been written up', () => {
  const id = begin(153);
  expect(begin(135)).toBe(id);
  log.type(id, { measuredApogeeM: 135, text: 'Straight up' });
  begin(142);
  expect(log.unfinished().map(({ edits }) => edits.measuredApogeeM)).toEqual([135, 142]);
});

test('another delay is another flight, and with no motor there is none', () => {
  const id = begin();
  store.dispatch(changeRocket(rocket.id, { delay: '3' }));
  expect(begin()).not.toBe(id);
  store.dispatch(chooseMotor(rocket.id, null));
  expect([begin(), log.unfinished().length]).toEqual([null, 2]);
});

test.each([
  [220, 200, '10 % high'],
  [190, 200, '5 % low'],
  [200.4, 200, 'within 1 %'],
  [200, null, null],
])('%s m predicted and %s m measured is %s', (predictedApogeeM, measuredApogeeM, text) => {
  expect(errorText({ ...flightNow(), predictedApogeeM, measuredApogeeM }, metric)).toBe(text);
});

test('a reading in the wrong unit is not believed, and the other unit is offered', () => {
  const flight = flightNow();
  expect(matchReading(flight, 140).isBelievable).toBe(true);
  // Half the height takes several times the drag.
  expect(matchReading(flight, 75)).toMatchObject({ isBelievable: false });
  expect(doubtText(flight, 75, metric)).toMatch(
    /^75 m would take Cd [34]\.\d+, and this shape should have about 0\.\d\.$/,
  );
  // 470 ft is 143.256 m.
  expect(inOtherUnit(flight, 470, metric)).toMatchObject({
    text: '470 ft',
    apogeeM: expect.closeTo(143.256),
  });
  expect(inOtherUnit(flight, 140 * 0.3048, imperial)).toMatchObject({
    text: '140 m',
    apogeeM: expect.closeTo(140),
  });
  expect(inOtherUnit(flight, 75, metric)).toBeNull();
});
