import { is } from 'valibot';
import { hasChanges } from '@/services/build-log/drafts';
import { motorNameOf } from '@/services/build-log/flights';
import { aNote, anAirframe, aRocket, ESTES_C6 } from '@/services/fixtures/samples';
import { bundledMotor, bundledMotors } from '@/services/motors/library';
import { logEntry } from '@/services/records';
import { migrateFlights } from './flights';

const C6 = bundledMotor(ESTES_C6)!;
const H225 = bundledMotors().find(({ designation }) => designation === '273H225-14A')!;
const rocket = aRocket({ dragFrom: 'fixed', cd: 0.62 });
const motors = {
  named: { ...C6, id: 'named', manufacturer: '', designation: 'X6-5', delays: ['5'] },
  copy: { ...C6, id: 'copy', propMassG: 9 },
};

// prettier-ignore
const oldFlight = (motorName, propMassG = C6.propMassG) => ({
  ...aNote(rocket, '2026-12-01T10:00', null),
  flight: {
    motorName, curve: C6.curve, propMassG, liftoffMassG: 400, margin: null, shape: anAirframe(), finish: 'painted', dragFrom: 'fixed',
    cd: 0.62, railLength: 1000, site: { elevationM: 0, temperatureC: null }, predictedApogeeM: 160, measuredApogeeM: 151,
  },
});

const migrated = (tables) =>
  migrateFlights({ rockets: { [rocket.id]: rocket }, motors, log: {}, drafts: {}, ...tables });

test.each([
  ['Estes C6-5', ESTES_C6, '5', C6.propMassG],
  ['Estes C6', ESTES_C6, null, C6.propMassG],
  ['Estes C6-3', 'copy', '3', 9],
  ['Cesaroni 273H225-14A at 9 s', H225.id, '9', H225.propMassG],
  ['Cesaroni 273H225-14A, plugged', H225.id, 'P', H225.propMassG],
  ['Cesaroni 273H225-14A', H225.id, null, H225.propMassG],
  ['X6-5', 'named', '5', C6.propMassG],
  ['Deleted F20-4.5', 'Deleted F20', '4.5', 30],
])(
  'a flight on %s finds its motor and delay, and keeps its name and figures',
  (name, id, delay, propMassG) => {
    const [entry] = migrated({ log: { [rocket.id]: [oldFlight(name, propMassG)] } }).log[rocket.id];
    expect(is(logEntry, entry)).toBe(true);
    expect(entry.flight).toMatchObject({
      motor: { id, curve: C6.curve },
      delay,
      predictedApogeeM: 160,
      measuredApogeeM: 151,
    });
    expect(motorNameOf(entry.flight)).toBe(name);
  },
);

test('unfinished flights stay, with whatever was typed, also if their rocket is missing', () => {
  const typed = [{ measuredApogeeM: 135 }, { measuredApogeeM: 'high' }, {}];
  const old = typed.map((edits) => ({
    id: 'a',
    newNote: oldFlight('Estes C6-5'),
    edits,
    attached: [],
    detached: [],
    imported: [],
  }));
  const drafts = migrated({ rockets: {}, drafts: { [rocket.id]: old } }).drafts[rocket.id];
  expect(drafts.filter((draft) => hasChanges([], draft) && is(logEntry, draft.newNote))).toMatchObject(
    typed.map((edits) => ({ edits })),
  );
});

test('a fixed Cd stays', () => {
  expect(migrated({}).rockets[rocket.id]).toMatchObject({ dragFrom: 'fixed', cd: 0.62, targetApogeeM: null });
});
