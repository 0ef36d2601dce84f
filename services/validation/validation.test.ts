import * as fc from 'fast-check';
import { airframes, SEEDED } from '../fixtures/arbitraries';
import { errorsOf, only } from '../fixtures/form-errors';
import { aComponent, anAirframe, aRocket, ESTES_C6 } from '../fixtures/samples';
import { bundledMotor } from '../motors/library';
import { createFormat } from '../units';
import { checkField, conflictPaths } from './fields';
import { liftoffMassSchema, motorPositionSchema } from './flight-inputs';
import { componentSchema, weighInSchema } from './masses';
import { designForm, designOf, designSchema } from './rocket';

const metric = createFormat('metric', 'en-US');
const imperial = createFormat('imperial', 'en-US');
const C6 = bundledMotor(ESTES_C6)!;

const design = (changes, format = metric) =>
  errorsOf(designSchema(format), { ...designForm({ name: 'Check', ...anAirframe() }), ...changes });
const transition = (changes) => ({
  hasTransition: true,
  transition: { foreD: '41.6', aftD: '30', length: '40', position: '300', ...changes },
});

describe('a design', () => {
  test.each([
    { finTip: '0' },
    { finSweep: '0' },
    { finSweep: '-10' },
    { finSweep: '200' },
    { finTip: '70' },
    { finPosition: '100' },
    { name: '🚀'.repeat(60) },
    transition({ foreD: '42.1' }),
    transition({ foreD: '30', aftD: '41.6' }),
    transition({ position: '560' }),
    transition({ aftD: '41.6' }),
    { bodyDiameter: '200', ...transition({ foreD: '202' }) },
  ])('may have %j', (changes) => {
    expect(design(changes)).toEqual({});
  });

  test.each([
    [{ finTip: '71' }, 'finTip', /longer than the root/],
    [{ finTip: '-1' }, 'finTip', /At least 0/],
    [{ finSpan: '0' }, 'finSpan', /more than 0/],
    [{ noseLength: '' }, 'noseLength', /Enter a number/],
    [{ finRoot: 'abc' }, 'finRoot', /not a number/],
    [{ bodyLength: '10,001' }, 'bodyLength', /At most 10,000 mm/],
    [{ finPosition: '531' }, 'finPosition', /pass the tail. At most 530 mm/],
    [{ finPosition: '99' }, 'finPosition', /nose’s base/],
    [{ finRoot: '501' }, 'finRoot', /longer than the body/],
    [{ name: ' ' }, 'name', /Enter a name/],
    [{ name: 'x'.repeat(61) }, 'name', /At most 60/],
    [transition({ foreD: '42.2' }), 'transition.foreD', /must match the body/],
    [transition({ position: '561' }), 'transition.position', /pass the tail/],
    [transition({ position: '99' }), 'transition.position', /nose’s base/],
  ])('may not have %j', (changes, path, message) => {
    expect(design(changes)).toEqual(only(path, message));
  });

  test('a rule between two fields is found while other fields are still empty', () => {
    expect(conflictPaths(designSchema(metric), { ...designForm(), finRoot: '70', finTip: '80' })).toEqual([
      'finTip',
    ]);
  });

  test('flush in inches is flush, floating point or not', () => {
    expect(
      design({ noseLength: '6', bodyLength: '12', finRoot: '2', finTip: '1', finPosition: '16' }, imperial),
    ).toEqual({});
  });

  test('an empty fin position is flush with the tail', () => {
    const stored = { name: 'Check', ...anAirframe() };
    expect(
      designOf(designSchema(metric).validateSync({ ...designForm(stored), bodyLength: '600' }), stored)
        .finPosition,
    ).toBe(630);
  });

  test('saved untouched, it is the same to the last bit, in either unit system', () => {
    const formats = [metric, imperial];
    fc.assert(
      fc.property(airframes(0.1, 9999), fc.constantFrom(...formats), (airframe, format) => {
        const stored = { name: 'Any', ...airframe };
        expect(designOf(designSchema(format, stored).validateSync(designForm(stored)), stored)).toEqual(
          stored,
        );
      }),
      SEEDED,
    );
  });
});

describe('a mass', () => {
  const rocket = aRocket();
  const whole = aComponent(rocket, 'Whole', 100, 395);
  const build = { rocket, components: [whole], weighIns: [] };
  const component = (massG, cgPositionMm, stored?) =>
    errorsOf(componentSchema(metric, build, stored), {
      name: 'Part',
      massG,
      cgPositionMm,
      partId: null,
      stillBalances: false,
      isAlreadyWeighed: false,
    });
  const weighIn = (changes) => ({ massG: '', cgPositionMm: '', stillBalances: false, ...changes });
  const schema = weighInSchema(metric, build, whole, 100);

  test('may sit at the tip or a quarter of the length behind the tail, and weighs up to 100 kg', () => {
    expect([component('100000', '0'), component('0.1', '750')]).toEqual([{}, {}]);
    expect(component('0', '-1')).toEqual({ massG: 'Must be more than 0.', cgPositionMm: 'At least 0 mm.' });
    expect(component('100001', '4500')).toEqual({
      massG: 'At most 100,000 g.',
      cgPositionMm: 'That is far behind the tail, which is at 600 mm.',
    });
  });

  test('with a sign is a change', () => {
    const read = (massG) => schema.validateSync(weighIn({ massG, cgPositionMm: '400' })).massG;
    expect(['+200', '−2', '+ 1 oz', '200'].map(read)).toEqual([300, 98, expect.closeTo(128.35, 2), 200]);
    expect(errorsOf(schema, weighIn({ massG: '-100' }))).toEqual(only('massG', /more than 0/));
  });

  test('that is most of the rocket asks for its balance point, in a weigh-in and in its own form', () => {
    expect(errorsOf(schema, weighIn({ massG: '300' }))).toEqual(only('cgPositionMm', /balance point/));
    expect(errorsOf(schema, weighIn({ massG: '300', stillBalances: true }))).toEqual({});
    expect(component('300', 395, whole)).toEqual(only('cgPositionMm', /balance point/));
    expect(errorsOf(weighInSchema(metric, build, undefined, 100), weighIn({ massG: '300' }))).toEqual(
      only('cgPositionMm', /where it balances/),
    );
  });
});

test('a liftoff mass must exceed the motor’s', () => {
  expect(['', '24.2', '24.1'].map((typed) => checkField(liftoffMassSchema(metric, C6), typed))).toEqual([
    { value: null },
    { value: 24.2 },
    only('problem', /motor’s own 24.1 g/),
  ]);
});

test.each([
  ['200', /^$/],
  ['565', /18 mm motor in a 15 mm airframe/],
  ['40', /into the nose/],
  ['640', /behind the tail/],
])('an 18 mm motor at %s mm, ahead of a 15 mm tail', (typed, problem) => {
  const airframe = anAirframe({ transition: { foreD: 41.6, aftD: 15, length: 40, position: 500 } });
  expect((checkField(motorPositionSchema(metric, airframe, C6), typed) as any).problem ?? '').toMatch(
    problem,
  );
});
