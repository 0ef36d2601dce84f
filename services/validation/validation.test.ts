import { geometryOf } from '../airframe';
import { after, built, gains, named, point, reads, redesigned } from '../fixtures/builds';
import { errorsOf, only } from '../fixtures/form-errors';
import { anAirframe, ESTES_C6 } from '../fixtures/samples';
import { weighComponent, weighWhole } from '../masses/edits';
import { bundledMotor } from '../motors/library';
import { createFormat } from '../units';
import { correctionOf } from './corrections';
import { checkField } from './fields';
import { liftoffMassSchema, motorPositionSchema } from './flight-inputs';
import { componentSchema, measurementOf, weighInSchema } from './masses';

const metric = createFormat('metric', 'en-US');
const imperial = createFormat('imperial', 'en-US');
const C6 = bundledMotor(ESTES_C6)!;

describe('a mass', () => {
  const build = built([['Whole', 100, 395]]);
  const whole = { build, component: named(build, 'Whole'), beforeG: 100 };
  const typed = (massG, cgPositionMm) => ({
    name: 'Part',
    massG,
    cgPositionMm,
    partId: null,
    stillBalances: false,
  });
  const component = (massG, cgPositionMm, weighed: any = { build, beforeG: null }) =>
    errorsOf(componentSchema(metric, weighed), typed(massG, cgPositionMm));
  const weighIn = (changes) => ({
    massG: '',
    cgPositionMm: '',
    stillBalances: false,
    isChange: true,
    ...changes,
  });
  const schema = weighInSchema(metric, whole, 'weighed');
  const wholeSchema = weighInSchema(metric, { ...whole, component: undefined }, 'whole');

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

  test('with a sign is a change in the component’s own form too', () => {
    const values = componentSchema(metric, whole).validateSync(typed('+4', 395));
    expect([values.massG, measurementOf(values, whole)]).toMatchObject([104, { massG: 4, isRelative: true }]);
  });

  test('of the whole rocket cannot balance behind the tail', () => {
    expect(errorsOf(wholeSchema, weighIn({ massG: '100', cgPositionMm: '601' }))).toEqual(
      only('cgPositionMm', /behind its tail/),
    );
  });

  test('on a past line is shown as it was measured, and saved untouched changes nothing', () => {
    const { id } = whole.component;
    const gained = after(
      build,
      weighWhole(point(110, 590)),
      weighComponent(id, gains(4)),
      weighComponent(id, reads(105, 'same'), false),
    );
    const cut = after(gained, redesigned({ bodyLength: '300' }));
    const forms = gained.history.map((line) => {
      const { weighed, typed: shown, editOf } = correctionOf(line, cut, imperial);
      expect(after(cut, editOf(weighInSchema(imperial, weighed, line.kind).validateSync(shown)))).toEqual(
        cut,
      );
      return [shown.massG, shown.cgPositionMm, shown.isChange];
    });
    expect(forms).toEqual([
      [100, 395, true],
      [110, 590, true],
      ['+0.1411', '', true],
      [105, '', false],
    ]);
  });

  test('that is most of the rocket asks for its balance point, in a weigh-in and in its own form', () => {
    expect(errorsOf(schema, weighIn({ massG: '300' }))).toEqual(only('cgPositionMm', /balance point/));
    expect(errorsOf(schema, weighIn({ massG: '300', stillBalances: true }))).toEqual({});
    expect(component('300', 395, whole)).toEqual(only('cgPositionMm', /balance point/));
    expect(errorsOf(wholeSchema, weighIn({ massG: '300' }))).toEqual(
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
  expect(
    (checkField(motorPositionSchema(metric, geometryOf(airframe), C6), typed) as any).problem ?? '',
  ).toMatch(problem);
});
