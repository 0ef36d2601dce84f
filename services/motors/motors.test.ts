import { oddReloads } from './case-check';
import { bundledMotors, leftOutMotors } from './library';
import { delayIn, searchMotors, searchNames } from './search';
import { conflictingImpulse, diametersOf, motorTitle } from './specs';

const motors = bundledMotors();
const find = (query) => searchMotors(motors, { query }).map(motorTitle);

test('908 motors, in every class, with ids of their own', () => {
  expect(new Set(motors.map(({ id }) => id)).size).toBe(908);
  expect([...new Set(motors.map(({ impulseClass }) => impulseClass))].sort().join('')).toBe(
    'ABCDEFGHIJKLMNO',
  );
});

test.each([
  ['Estes C6', 'Estes C6'],
  ['estes c6-5', 'Estes C6'],
  ['C6–5 Estes', 'Estes C6'],
  ['estes c 6', 'Estes C6'],
  ['estes C6 5', 'Estes C6'],
  ['Estes-C6', 'Estes C6'],
  ['estes-c6-5', 'Estes C6'],
  ['cti-j330', 'Cesaroni 765J330-16A'],
  ['Pro38 h225', 'Cesaroni 273H225-14A'],
  ['h128', 'AeroTech H128W'],
  ['H128W-14A', 'AeroTech H128W'],
  ['G80-7T', 'AeroTech G80T'],
  ['H128 W', 'AeroTech H128W'],
  ['aero tech h128', 'AeroTech H128W'],
  ['g80 at', 'AeroTech G80T'],
  ['estes 24 mm d12', 'Estes D12'],
  ['at g80', 'AeroTech G80T'],
  ['1/2A', 'Estes 1/2A3'],
  ['1/2A6-2', 'Estes 1/2A6'],
  ['½A3-2T', 'Estes 1/2A3'],
  ['a10-3t', 'Estes A10'],
  ['cti j330', 'Cesaroni 765J330-16A'],
  ['765J330-16A', 'Cesaroni 765J330-16A'],
  ['H90-LR-8', 'Loki H90-LR'],
  ['HP-H135W-14A', 'AeroTech HP-H135W'],
])('%j finds %s first', (query, title) => {
  expect(find(query)[0]).toBe(title);
});

test('a delay is not read as more digits of thrust', () => {
  expect(searchMotors(motors, { query: 'c6-5' }).map(({ commonName }) => commonName)).toEqual([
    'C6',
    'C6',
    'C6',
    'C6',
  ]);
  expect(find('g6-5')).toEqual([]);
});

test('a search can name a delay', () => {
  expect(['C6-7', 'estes c6 – 5', 'G80-7T', 'H128W-14A', 'L1350-P', 'c6', '38 mm'].map(delayIn)).toEqual([
    '7',
    '5',
    '7',
    null,
    'P',
    null,
    null,
  ]);
});

test.each(['Apogee B2'])('%s is known to be left out for want of a mass', (query) => {
  expect([find(query), searchNames(leftOutMotors(), query)]).toMatchObject([[], [{ flaw: 'no-mass' }]]);
});

test('every motor is found by its own title', () => {
  expect(
    motors
      .filter((motor) => searchMotors([motor], { query: motorTitle(motor) }).length === 0)
      .map(motorTitle),
  ).toEqual([]);
});

test('filters combine, and odd text finds nothing', () => {
  const found = searchMotors(motors, {
    query: 'estes',
    impulseClass: 'D',
    diameterMm: 24,
    source: 'bundled',
  });
  expect(found.map(motorTitle).sort()).toEqual(['Estes D11', 'Estes D12']);
  expect(find('(*[\\')).toEqual([]);
});

test('a curve conflicts when it is more than 5 % off', () => {
  const curve = [
    { t: 0, n: 0 },
    { t: 1, n: 10.5 },
    { t: 2, n: 0 },
  ];
  expect([10, 9.9, 11.1].map((totalImpulseNs) => conflictingImpulse({ curve, totalImpulseNs }))).toEqual([
    null,
    10.5,
    10.5,
  ]);
});

test.each([
  ['Pro38', /^Pro38-/],
  ['pro 38', /^Pro38-/],
  ['Pro38-2G', /^Pro38-2G/],
  ['29/40-120', /^RMS-29\/40-120/],
  ['RMS-29/40-120', /^RMS-29\/40-120/],
])('%s finds every reload for that case', (query, caseName) => {
  const reloads = motors.filter((motor) => caseName.test(motor.caseName ?? ''));
  expect(reloads.length).toBeGreaterThan(3);
  expect(find(query).sort()).toEqual(reloads.map(motorTitle).sort());
});

test.each(['Pro38 H', 'pro 38 h', 'H Pro38', 'pro54 j', 'RMS-38/240 H', 'aerotech h'])(
  '%s finds that class alone',
  (query) => {
    const letter = /\b[hj]\b/i.exec(query)![0].toUpperCase();
    const found = searchMotors(motors, { query });
    expect(found.length).toBeGreaterThan(1);
    expect(found.filter(({ commonName }) => !commonName.startsWith(letter)).map(motorTitle)).toEqual([]);
  },
);

test('75 and 76 mm are one filter', () => {
  expect(diametersOf(motors).filter((size) => size > 70 && size < 80)).toEqual([75]);
  const sizes = searchMotors(motors, { diameterMm: 75 }).map(({ diameterMm }) => diameterMm);
  expect(new Set(sizes)).toEqual(new Set([75, 76]));
});

const titled = (title) => motors.find((motor) => motorTitle(motor) === title)!;

test.each([
  ['Cesaroni 273H225-14A', { totalMassG: 293 }],
  ['Cesaroni 164H90-12A', { totalMassG: 190 }],
  ['AMW GG-75-6000', { totalMassG: 5851 }],
  ['Quest A6', { totalMassG: 15.3 }],
  ['Estes A10', { totalMassG: 8.5 }],
  ['Estes 1/2A6', { totalMassG: 13.8 }],
  ['Cesaroni 320H565-14A', { totalMassG: 362 }],
  ['Klima B2', { totalMassG: 18.7, propMassG: 8.7 }],
  ['AeroTech H283ST', { totalMassG: 247, propMassG: 97 }],
  ['Loki I110-LW', { totalMassG: 589, propMassG: 289 }],
  ['AeroTech I175WS', { propMassG: 168 }],
  ['Cesaroni 25E75-17A', { propMassG: 16 }],
  ['Loki H90-LR', { lengthMm: 178 }],
  ['Loki H160-LB', { lengthMm: 178 }],
  ['Cesaroni 2014K1200-16A', { lengthMm: 488 }],
  ['Cesaroni 658J357-17A', { lengthMm: 367 }],
  ['Cesaroni 518I165-17A', { lengthMm: 143 }],
])('%s is corrected', (title, figures) => {
  expect(titled(title)).toMatchObject(figures);
});

test('a reload that is far from the others for its case is reported', () => {
  const H225 = titled('Cesaroni 273H225-14A');
  const others = motors.filter((motor) => motor !== H225 && motor.caseName === H225.caseName);
  const reported = (changes) =>
    oddReloads([{ ...H225, ...changes }, ...others]).map(({ motor, figure }) => [motor.id, figure]);
  expect(reported({})).toEqual([]);
  expect(reported({ totalMassG: 193 })).toEqual([[H225.id, 'empty mass (g)']]);
  expect(reported({ lengthMm: 120 })).toEqual([[H225.id, 'length (mm)']]);
});
