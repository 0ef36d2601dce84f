// Prints the agreement figures of docs/method.md. The measured flights and the kits belong to others, so their files
// are named here:
//   npm run agreement -- --flights path/to/measured-flights.json --club path/to/club-flights.json --kits path/to/kits.json
import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { dragOf, integrateFlight, TEXTBOOK_CD, type Ascent, type FlightInput } from '../services/flight';
import { bundledMotor } from '../services/motors/library';
import { publishedCurveOf } from '../services/motors/published';
import type { Airframe, Motor } from '../services/records';
import { finSetsOf, widestDiameter } from '../services/airframe';
import { centerOfPressure } from '../services/stability';

type Reference = Omit<FlightInput, 'curve'> & Record<string, number> & { airframe: Airframe };

const read = <Row>(path: string): (Reference & Row)[] => JSON.parse(readFileSync(path, 'utf8'));
const fixture = <Row>(name: string): (Reference & Row)[] => read<Row>(`services/fixtures/${name}.json`);

function report(figure: string, differences: number[], unit: '%' | 'cal'): void {
  const show = (value: number): string => value.toFixed(unit === '%' ? 1 : 3);
  const mean = differences.reduce((sum, each) => sum + Math.abs(each), 0) / differences.length;
  const bias = differences.reduce((sum, each) => sum + each, 0) / differences.length;
  const range = `${show(Math.min(...differences))} to ${show(Math.max(...differences))}`;
  console.log(
    `${figure}: ${differences.length} cases, mean ${show(bias)}, mean size ${show(mean)} ${unit}, from ${range} ${unit}`,
  );
}

const percent = (actual: number, expected: number): number => 100 * (actual / expected - 1);

function fly(input: FlightInput): Ascent {
  const flight = integrateFlight(input);
  if (flight.outcome !== 'flies') throw new Error(`A reference flight ended as ${flight.outcome}.`);
  return flight;
}

for (const [file, figure, expected] of [
  ['center-of-pressure', 'cpMm', 'openRocketCpMm'],
  ['breeze', 'breezeCpMm', 'openRocketCpAt5DegMm'],
] as const) {
  const calibers = fixture(file).map(
    (row) => (centerOfPressure(row.airframe)[figure] - row[expected]) / widestDiameter(row.airframe),
  );
  report(`${figure} against OpenRocket`, calibers, 'cal');
}

const { values: paths } = parseArgs({
  options: { flights: { type: 'string' }, club: { type: 'string' }, kits: { type: 'string' } },
});

/** OpenRocket leaves out the downwash, so where there is a wake only the plain sum can be held against it. */
function reportShapes(name: string, rows: Reference[]): void {
  const offBy = (row: Reference, figure: 'cpMm' | 'textbookCpMm', expected: string): number =>
    (centerOfPressure(row.airframe)[figure] - row[expected]) / widestDiameter(row.airframe);
  const isPlainSum = ({ airframe }: Reference): boolean =>
    !airframe.transition && finSetsOf(airframe).every(({ finCount }) => finCount <= 4);
  const comparable = rows.filter((row) => !row.hasWake || isPlainSum(row));
  report(
    `CP of ${name} against OpenRocket`,
    comparable.map((row) => offBy(row, row.hasWake ? 'textbookCpMm' : 'cpMm', 'openRocketCpMm')),
    'cal',
  );
  const inWake = rows.filter((row) => row.latticeCpMm);
  report(
    `CP of ${name} in a wake against a vortex lattice`,
    inWake.map((row) => offBy(row, 'cpMm', 'latticeCpMm')),
    'cal',
  );
}

reportShapes('other shapes', fixture('shapes'));
if (paths.kits) reportShapes('kits', read(paths.kits));

function motorOf(id: string): Motor {
  const motor = bundledMotor(id);
  if (!motor) throw new Error(`A reference flight's motor, ${id}, is not bundled.`);
  return motor;
}

/** The other simulators flew the curves as published. */
const withCurve = (row: Reference & { motorId: string }): FlightInput => ({
  ...row,
  curve: publishedCurveOf(motorOf(row.motorId)),
});

const rocketPy = fixture<{ motorId: string; expected: Ascent }>('flights');
for (const figure of ['apogeeM', 'maxVelMs', 'timeToApogeeS', 'railExitMs'] as const) {
  report(
    `${figure} at fixed Cd against RocketPy`,
    rocketPy.map((row) => percent(fly(withCurve(row))[figure], row.expected[figure])),
    '%',
  );
}

report(
  'Apogee from the shape against OpenRocket',
  fixture<{ motorId: string }>('small-flights').map((row) => {
    const cd = dragOf({ ...row.airframe, finThicknessMm: row.finThicknessMm });
    return percent(fly({ ...withCurve(row), cd }).apogeeM, row.openRocketApogeeM);
  }),
  '%',
);

if (paths.flights) {
  const flights = read<{ curve: [number, number][] }>(paths.flights);
  type Flight = (typeof flights)[number];
  const predictedM = (row: Flight, conditions: Pick<FlightInput, 'cd' | 'site'>): number =>
    fly({ ...row, curve: row.curve.map(([t, n]) => ({ t, n })), ...conditions }).apogeeM;
  const predictions: Record<string, (row: Flight) => number> = {
    'from the shape, default fins and finish, at its field': (row) =>
      predictedM(row, {
        cd: dragOf(row.airframe),
        site: { elevationM: row.siteElevationM, temperatureC: row.siteTemperatureC },
      }),
    'at Cd 0.75, from sea level': (row) => predictedM(row, { cd: TEXTBOOK_CD }),
    'by OpenRocket’s defaults': (row) => row.openRocketApogeeM,
  };
  for (const [method, predict] of Object.entries(predictions))
    report(
      `Apogee ${method}, against altimeters`,
      flights.map((row) => percent(predict(row), row.measuredApogeeM)),
      '%',
    );
}

/** One design, flown many times from one field. */
interface Club {
  airframe: Airframe;
  elevationM: number;
  flights: {
    motor: string;
    motorId: string;
    liftoffMassG: number;
    temperatureC: number | null;
    apogeeM: number;
  }[];
}

// The log gives no rail, whose length does not change a vertical flight's apogee.
const CLUB_RAIL_M = 1.8;

if (paths.club) {
  const { airframe, elevationM, flights }: Club = JSON.parse(readFileSync(paths.club, 'utf8'));
  const errorOf = ({ motorId, liftoffMassG, temperatureC, apogeeM }: Club['flights'][number]): number => {
    const { curve, propMassG } = motorOf(motorId);
    const predicted = fly({
      curve,
      propMassG,
      liftoffMassG,
      diameterMm: widestDiameter(airframe),
      cd: dragOf(airframe),
      railLengthM: CLUB_RAIL_M,
      site: { elevationM, temperatureC },
    });
    return percent(predicted.apogeeM, apogeeM);
  };
  report('Apogee of a club’s small rockets, against altimeters', flights.map(errorOf), '%');
  for (const name of new Set(flights.map(({ motor }) => motor)))
    report(`  on the ${name}`, flights.filter(({ motor }) => motor === name).map(errorOf), '%');
}
