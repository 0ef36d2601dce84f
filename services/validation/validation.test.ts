import { geometryOf } from '../airframe';
import { after, built, gains, named, part, point, reads, redesigned } from '../fixtures/builds';
import { errorsOf, only } from '../fixtures/form-errors';
import { anAirframe, ESTES_C6 } from '../fixtures/samples';
import { addComponent, weighComponent, weighWhole } from '../masses/edits';
import { weighedMotorOf } from '../masses/weighed-motor';
import { bundledMotor } from '../motors/library';
import { createFormat } from '../units';
import { correctionOf } from './corrections';
import { checkField } from './fields';
import { liftoffMassSchema, motorPositionSchema } from './flight-inputs';
import { componentSchema, looksLikeWholeRocket, measurementOf, weighInSchema } from './masses';
import { wholeSchema } from './whole-weigh-in';

const metric = createFormat('metric', 'en-US');
const imperial = createFormat('imperial', 'en-US');
const C6 = bundledMotor(ESTES_C6)!;

describe('a mass', () => {
  const build = built([['Whole', 100, 395]]);
  const whole = { build, component: named(build, 'Whole') };
  const typed = (massG, cgPositionMm) => ({
    name: 'Part',
    massG,
    cgPositionMm,
    partId: null,
    wasOnScale: false,
    stillBalances: false,
  });
  const component = (massG, cgPositionMm, weighed: any = { build }) =>
    errorsOf(componentSchema(metric, weighed), typed(massG, cgPositionMm));
  const weighIn = (changes) => ({
    massG: '',
    cgPositionMm: '',
    stillBalances: false,
    ...changes,
  });
  const schema = weighInSchema(metric, whole, 'weighed');
  const ofWhole = (massG, cgPositionMm, hasMotorIn = false) =>
    errorsOf(wholeSchema(metric, build.rocket, weighedMotorOf(C6, null)), {
      massG,
      cgPositionMm,
      hasMotorIn,
    });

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

  test('of the whole rocket is all that the scale shows, and balances on the rocket', () => {
    expect(ofWhole('100', '600')).toEqual({});
    expect(ofWhole('100', '601')).toEqual(only('cgPositionMm', /behind its tail/));
    expect(ofWhole('300', '')).toEqual(only('cgPositionMm', /where it balances/));
    expect(ofWhole('+4', '400')).toEqual(only('massG', /no sign/));
  });

  test('with the motor in leaves a rocket when that is taken off', () => {
    expect(ofWhole('100', '400', true)).toEqual({});
    expect(ofWhole('24', '400', true)).toEqual(only('massG', /motor’s own 24.1 g/));
    // (30 × 400 − 24.1 × 565) / 5.9 is ahead of the tip.
    expect(ofWhole('30', '400', true)).toEqual(only('cgPositionMm', /cannot balance there/));
  });

  test('on a past line is shown as it was measured, and saved untouched changes nothing', () => {
    const { id } = whole.component;
    const gained = after(
      build,
      weighWhole(point(110, 590)),
      weighComponent(id, gains(4)),
      weighComponent(id, reads(105, 'same')),
      addComponent(part(5, 700), true),
    );
    const cut = after(gained, redesigned({ bodyLength: '300', 'finSets.0.finPosition': '' }));
    const forms = gained.history
      .filter(({ kind }) => kind !== 'whole')
      .map((line) => {
        const { schema: ofLine, typed: shown, editOf } = correctionOf(line, cut, imperial);
        expect(after(cut, editOf(ofLine.validateSync(shown)))).toEqual(cut);
        return [shown.massG, shown.cgPositionMm, shown.wasOnScale];
      });
    expect(forms).toEqual([
      [100, 395, false],
      ['+0.1411', '', false],
      [105, '', false],
      [5, 700, true],
    ]);
  });

  test('that is most of the rocket asks for its balance point, in a weigh-in and in its own form', () => {
    expect(errorsOf(schema, weighIn({ massG: '300' }))).toEqual(only('cgPositionMm', /balance point/));
    expect(errorsOf(schema, weighIn({ massG: '300', stillBalances: true }))).toEqual({});
    expect(component('300', 395, whole)).toEqual(only('cgPositionMm', /balance point/));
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

test('the whole rocket is suspected by its name, or by its mass and balance', () => {
  const nose = built([['Nose', 20, 60]]);
  const sixty = built([
    ['Nose', 20, 60],
    ['Tube', 40, 350],
  ]);
  const suspected = (build, ...parts) => parts.map((each) => looksLikeWholeRocket(build, each));
  expect(suspected(sixty, part(95, 400, 'Alpha'), part(20, 50, 'Finished rocket'))).toEqual([true, true]);
  expect(suspected(sixty, part(95, 570), part(20, 300), part(95, 300, 'Camera'))).toEqual([
    false,
    false,
    false,
  ]);
  expect(suspected(nose, part(20, 140, 'Chute'), part(20, 250, 'Parachute'), part(50, 350, 'BT-60'))).toEqual(
    [false, false, false],
  );
});
