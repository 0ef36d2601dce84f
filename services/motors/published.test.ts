import { readFileSync } from 'node:fs';
import { curveImpulse } from '../flight';
import { bundledMotors, leftOutMotors } from './library';
import { publishedCurveOf } from './published';
import { motorTitle } from './specs';

const titled = (title) => bundledMotors().find((motor) => motorTitle(motor) === title)!;
const strengthOf = (motor) => curveImpulse(motor.curve) / motor.totalImpulseNs;

test.each([
  ['AeroTech F42T/L', 1.06],
  ['AeroTech F51NT', 0.96],
])('the %s, published at %d of its certified impulse, is flown at all of it', (title, published) => {
  const motor = titled(title);
  expect(strengthOf({ ...motor, curve: publishedCurveOf(motor) })).toBeCloseTo(published, 2);
  expect(strengthOf(motor)).toBeCloseTo(1, 3);
});

test.each([
  ['AeroTech H268R', 'its stated impulse is the top of its class'],
  ['Klima D3', 'it is not certified'],
  ['Estes A8', 'it is over 10 % off'],
])('the %s is flown as published, since %s', (title) => {
  const motor = titled(title);
  expect(Math.abs(strengthOf(motor) - 1)).toBeGreaterThan(0.02);
  expect(publishedCurveOf(motor)).toEqual(motor.curve);
});

test('every published curve comes back to the last bit', () => {
  const source = JSON.parse(readFileSync('node_modules/thrustcurve-db/thrustcurve-db.json', 'utf8'));
  const samples = new Map<string, any>(source.map(({ motorId, samples }) => [motorId, samples]));
  const differing = bundledMotors().filter((motor) => {
    const curve = publishedCurveOf(motor);
    return samples.get(motor.id).some(([, n], at) => n !== curve[at].n);
  });
  expect(differing.map(motorTitle)).toEqual([]);
});

test('reloads with more grams of propellant than newton-seconds are left out, and black powder is not', () => {
  const flawOf = (designation) => leftOutMotors().find((motor) => motor.designation === designation)?.flaw;
  expect(['41F36-11A', '56F31-12A'].map(flawOf)).toEqual(['contradictory', 'contradictory']);
  expect(titled('Estes D12')).toMatchObject({ propMassG: 21.1, totalImpulseNs: 16.84 });
});
