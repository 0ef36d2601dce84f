import { finding, kit, named } from '../fixtures/advice-samples';
import { errorsOf, only } from '../fixtures/form-errors';
import { ESTES_C6 } from '../fixtures/samples';
import { bundledMotor, bundledMotors } from '../motors/library';
import { createFormat } from '../units';
import { customMotorOf, motorForm, motorSchema } from './motor';

const metric = createFormat('metric', 'en-US');
const C6 = bundledMotor(ESTES_C6)!;

describe('a custom motor', () => {
  const schema = motorSchema(metric);
  const motor = (changes) => errorsOf(schema, { ...motorForm(C6), ...changes });
  const curve = (...points) => ({ curve: points.map(([t, n]) => ({ t: String(t), n: String(n) })) });

  test.each([
    [curve([0, 0], [1, 0]), 'curve', /at least 3/],
    [curve([0, 0], [1, 5], [1, 0]), 'curve[2].t', /later/],
    [curve([0, 0], [1, -5], [2, 0]), 'curve[1].n', /At least 0/],
    [curve([0, 0], [1, 5], [2, 1]), 'curve[2].n', /must be 0 N/],
    [curve([0, 0], [1, 0], [2, 0]), 'curve[1].n', /no thrust/],
    [curve(...Array.from({ length: 1001 }, (_, at) => [at / 100, 0])), 'curve', /at most 1000/],
    [{ propMassG: '24.1' }, 'propMassG', /less than the loaded/],
    [{ totalImpulseNs: '10.01' }, 'impulseClass', /class D, not C/],
    [{ totalImpulseNs: '5' }, 'impulseClass', /class B, not C/],
    [{ totalImpulseNs: '40961', propMassG: 20_000, totalMassG: 30_000 }, 'totalImpulseNs', /At most 40,960/],
    [{ delays: '3, soon' }, 'delays', /List seconds/],
  ])('case %#', (changes, path, message) => {
    expect(motor(changes)).toEqual(only(path, message));
  });

  test.each([
    ['A', '0.59'],
    ['A', '2.5'],
    ['B', '2.51'],
    ['O', '20480.01'],
    ['O', '40960'],
  ])('class %s may have %s N·s', (impulseClass, totalImpulseNs) => {
    const propMassG = Number(totalImpulseNs);
    expect(motor({ impulseClass, totalImpulseNs, propMassG, totalMassG: 2 * propMassG })).toEqual({});
  });

  test.each([
    ['3 s, 5 s', 'en-US', '3, 5'],
    ['3s/5 sec', 'en-US', '3, 5'],
    ['3,5,7', 'de-DE', '3, 5, 7'],
    ['3-5-7', 'en-US', '3, 5, 7'],
    ['3,5', 'en-US', '3, 5'],
    ['4,5; 6,5', 'de-DE', '4.5, 6.5'],
    ['4,5; 6,5', 'en-US', '4.5, 6.5'],
    ['4,5 s, 6 s', 'de-DE', '4.5, 6'],
    ['4.5, 6.5', 'de-DE', '4.5, 6.5'],
    ['s, m, l, plugged', 'en-US', 'S, M, L, P'],
    ['05, 5', 'en-US', '5'],
  ])('the delays %j in %s are %s', (delays, locale, listed) => {
    expect(
      motorSchema(createFormat('metric', locale)).validateSync({ ...motorForm(C6), delays }).delays,
    ).toBe(listed);
  });

  test('"3,5" alone is ambiguous in German', () => {
    expect(
      errorsOf(motorSchema(createFormat('metric', 'de-DE')), { ...motorForm(C6), delays: '3,5' }),
    ).toEqual(only('delays', /ambiguous/));
  });

  test.each([
    [
      'metric',
      '0.025',
      '0.012',
      /^No motor gets 8.82 N·s from 0.012 g. Are the masses in kg\? .* 0.012 kg\.$/,
    ],
    ['metric', '0.85', '0.42', /in oz\?/],
    ['metric', '25000', '12000', /Check both figures/],
    ['imperial', '25', '12', /from 12 oz. Are the masses in g\?/],
    ['imperial', '0.053', '0.026', /in (kg|lb)\?/],
  ] as const)(
    'in %s, masses of %s and %s are impossible for a C6',
    (units, totalMassG, propMassG, message) => {
      const typed = { ...motorForm(C6), totalMassG, propMassG };
      expect(errorsOf(motorSchema(createFormat(units, 'en-US')), typed)).toEqual(only('propMassG', message));
    },
  );

  test('masses in kg pass with their unit, and a stored motor without it is never green', () => {
    expect(motor({ totalMassG: '0.025 kg', propMassG: '0.012 kg' })).toEqual({});
    const stored = { ...C6, source: 'custom', totalMassG: 0.025, propMassG: 0.012 };
    expect(finding(kit({}, stored), 'impossible-motor')).toMatchObject({
      level: 'grave',
      doubtsMargin: true,
    });
  });

  test.each([
    ['C7-4', 'C7', '4'],
    ['c7 4', 'c7', '4'],
    ['G81-7T', 'G81T', '7'],
    ['Acme C4-04', 'Acme C4', '4'],
    ['D7-P', 'D7', 'P'],
    ['H101-14A', 'H101-14A', ''],
    ['Bench (2)', 'Bench (2)', ''],
  ])('made from the search %s, it is named %s with the delay %j', (query, designation, delays) => {
    expect(motorForm(undefined, query)).toMatchObject({ designation, delays });
  });

  test('a copy of a discontinued motor is not discontinued', () => {
    expect(customMotorOf('copy', schema.validateSync(motorForm(named('Estes E9')))).availability).toBe(
      'regular',
    );
  });

  test('every bundled motor can be saved as one', () => {
    expect(bundledMotors().filter((each) => !schema.isValidSync(motorForm(each)))).toEqual([]);
  });
});
