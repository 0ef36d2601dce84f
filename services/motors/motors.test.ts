import { bundledMotors, leftOutMotors } from './library';
import { delayIn, searchMotors, searchNames } from './search';
import { conflictingImpulse, motorTitle } from './specs';

const motors = bundledMotors();
const find = (query) => searchMotors(motors, { query }).map(motorTitle);

test('910 motors, in every class, with ids of their own', () => {
  expect(new Set(motors.map(({ id }) => id)).size).toBe(910);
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
    '14',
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
