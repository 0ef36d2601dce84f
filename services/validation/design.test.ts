import * as fc from 'fast-check';
import { airframeOf } from '../airframe';
import { airframes, finSets, SEEDED } from '../fixtures/arbitraries';
import { metric, typedInto } from '../fixtures/builds';
import { errorsOf, only } from '../fixtures/form-errors';
import { aRocket } from '../fixtures/samples';
import shapes from '../fixtures/shapes.json';
import { centerOfPressure } from '../stability';
import { createFormat } from '../units';
import { cornerFault } from './corners';
import { designSchema } from './design';
import { blankFinSet, blankTransition, designForm, designFrom } from './design-form';
import { asCorners, sketchOf } from './design-sketch';
import { conflictPaths } from './fields';

const imperial = createFormat('imperial', 'en-US');
const CHECK = designForm(aRocket());

/** yup writes an index in brackets. */
const errors = (typed, format = metric) =>
  Object.fromEntries(
    Object.entries(errorsOf(designSchema(format), typedInto(CHECK, typed))).map(([path, message]) => [
      path.replace(/\[(\d)]/, '.$1'),
      message,
    ]),
  );
const fins = (typed) =>
  Object.fromEntries(Object.entries(typed).map(([name, value]) => [`finSets.0.${name}`, value]));
const step = (changes = {}) => ({
  ...blankTransition(CHECK),
  aftD: '30',
  length: '40',
  position: '300',
  ...changes,
});
const transitions = (...all) => ({ transitions: all.map(step) });
const secondSet = (changes) => ({
  'finSets.1': {
    ...blankFinSet(4),
    finRoot: '35',
    finTip: '10',
    finSpan: '25',
    finSweep: '25',
    finPosition: '130',
    ...changes,
  },
});
const points = (...all) => all.map(([x, y]) => ({ x, y }));
const outlined = (...all) => fins({ outline: 'corners', corners: points([0, 0], ...all) });

test.each([
  fins({ finTip: '0' }),
  fins({ finSweep: '0' }),
  fins({ finSweep: '-10' }),
  fins({ finSweep: '200' }),
  fins({ finTip: '70' }),
  fins({ finPosition: '100' }),
  fins({ finPosition: '530.01' }),
  fins({ outline: 'ellipse', finTip: 'abc', finSweep: '' }),
  { name: '🚀'.repeat(60) },
  transitions({ foreD: '42.1' }),
  transitions({ foreD: '30', aftD: '41.6' }),
  transitions({ position: '560' }),
  transitions({ aftD: '41.6' }),
  { bodyDiameter: '200', ...transitions({ foreD: '202' }) },
  transitions({ foreD: '30', aftD: '20', position: '340' }, {}),
  secondSet({}),
  secondSet({ finCount: 5, finPosition: '560' }),
  outlined([10, 38], [90, '1 1/2 in'], [40, 0]),
  { ...outlined([40, 50], [70, -5.8]), ...transitions({ position: '560' }) },
])('a design may have %j', (typed) => {
  expect(errors(typed)).toEqual({});
});

test.each([
  [fins({ finTip: '71' }), 'finSets.0.finTip', /longer than the root.*corners/],
  [fins({ finTip: '-1' }), 'finSets.0.finTip', /At least 0/],
  [fins({ finSpan: '0' }), 'finSets.0.finSpan', /more than 0/],
  [{ noseLength: '' }, 'noseLength', /Enter a number/],
  [fins({ finRoot: 'abc' }), 'finSets.0.finRoot', /not a number/],
  [fins({ finRoot: '' }), 'finSets.0.finRoot', /Enter a number/],
  [{ bodyLength: '10,001' }, 'bodyLength', /At most 10,000 mm/],
  [fins({ finPosition: '531' }), 'finSets.0.finPosition', /pass the tail. At most 530 mm/],
  [fins({ finPosition: '99' }), 'finSets.0.finPosition', /nose’s base/],
  [fins({ finRoot: '501' }), 'finSets.0.finRoot', /longer than the body/],
  [fins({ finThicknessMm: '21' }), 'finSets.0.finThicknessMm', /At most 20.8 mm/],
  [{ name: ' ' }, 'name', /Enter a name/],
  [{ name: 'x'.repeat(61) }, 'name', /At most 60/],
  [transitions({ foreD: '42.2' }), 'transitions.0.foreD', /must match the body/],
  [transitions({ position: '561' }), 'transitions.0.position', /pass the tail. At most 560 mm/],
  [transitions({ position: '99' }), 'transitions.0.position', /nose’s base/],
  [
    transitions({}, { foreD: '30', position: '339' }),
    'transitions.1.position',
    /overlaps transition 1, which ends at 340 mm/,
  ],
  [transitions({}, { position: '400' }), 'transitions.1.foreD', /tube behind transition 1, which is 30 mm/],
  [secondSet({ finPosition: '' }), 'finSets.1.finPosition', /Enter a number/],
  [outlined([70, 50], [20, 50], [70, 0]), 'finSets.0.corners', /^Corner 2: Its edge crosses/],
  [outlined([30, 0], [70, 0]), 'finSets.0.corners', /^Corner 2: The fin has no area/],
  [outlined([40, 50], [90, -4], [70, 0]), 'finSets.0.corners', /^Corner 3: It lies below the root/],
  [outlined([40, 50], [40, 50], [70, 0]), 'finSets.0.corners', /^Corner 3: It lies on/],
  [outlined([40, 50], [70, '5o'], [70, 0]), 'finSets.0.corners', /^Corner 3: That is not a number/],
  [outlined([40, 50], [-5, 0]), 'finSets.0.corners', /^Corner 3: The root must end behind/],
  [outlined([40, 50], [70, -20]), 'finSets.0.corners', /^Corner 3: The root must end on the body/],
  [
    outlined([20, 20], [60, 20], [60, 70], [62, 70], [62, 20], [70, 0]),
    'finSets.0.corners',
    /^Corner 4: .* sliver/,
  ],
  [
    { ...outlined([40, 50], [70, 0]), ...transitions({ aftD: '50', position: '560' }) },
    'finSets.0.corners',
    /^Corner 3: The root must end on the body, which there is 4.2 mm out/,
  ],
  [
    { ...outlined([-10, -4], [40, 50], [70, -5.8]), ...transitions({ position: '560' }) },
    'finSets.0.corners',
    /^Corner 2: The fin passes through the body/,
  ],
])('a design may not have %j', (typed, path, message) => {
  expect(errors(typed)).toEqual(only(path, message));
});

test('more than eight fins side by side are refused', () => {
  expect(errors(secondSet({ finCount: 6, finPosition: '560' }))['finSets.1.finCount']).toMatch(
    /too many. At most 8/,
  );
  // A tenth of the shorter root: 8 fins, and 0.3 more.
  expect(errors(secondSet({ finCount: 8, finPosition: '498.5' }))['finSets.1.finCount']).toMatch(/At most 8/);
  expect(errors(secondSet({ finCount: 8, finPosition: '495' }))).toEqual({});
});

test('of two corners whose edges cross, the one being edited is at fault', () => {
  expect(cornerFault(points([0, 0], [70, 50], [20, 50], [70, 0]), metric, 2)!.at).toBe(2);
});

test('a rule between two fields is found while other fields are still empty', () => {
  expect(
    conflictPaths(designSchema(metric), typedInto(designForm(), fins({ finRoot: '70', finTip: '80' }))),
  ).toEqual(['finSets.0.finTip']);
});

test('flush in inches is flush, floating point or not', () => {
  expect(
    errors(
      { noseLength: '6', bodyLength: '12', ...fins({ finRoot: '2', finTip: '1', finPosition: '16' }) },
      imperial,
    ),
  ).toEqual({});
});

test('a limit that is named can be typed', () => {
  // 530 mm is 20.866 in, and 100 mm is 3.937 in.
  expect(errors(fins({ finPosition: '21' }), imperial)).toEqual(
    only('finSets.0.finPosition', /At most 20.86 in/),
  );
  expect(errors(fins({ finPosition: '3' }), imperial)).toEqual(only('finSets.0.finPosition', /at 3.94 in/));
  expect(['20.86', '3.94'].map((finPosition) => errors(fins({ finPosition }), imperial))).toEqual([{}, {}]);
});

test('corners start from the outline that is there, a long tip too', () => {
  expect(asCorners(typedInto(CHECK, fins({ finTip: '80' })), 0, metric)).toEqual(
    points([0, 0], [40, 50], [120, 50], [70, 0]),
  );
  const ellipse = asCorners(typedInto(CHECK, fins({ outline: 'ellipse' })), 0, metric);
  expect([ellipse.length, ellipse[6], cornerFault(ellipse, metric)]).toEqual([13, { x: 35, y: 50 }, null]);
});

test.each<any>(shapes)('$name passes the form, and keeps its CP', ({ airframe }) => {
  const typed = JSON.parse(JSON.stringify(designForm({ name: 'Kit', ...airframe })), (key, value) =>
    typeof value === 'number' && key !== 'finCount' ? String(value) : value,
  );
  const design = designFrom(designSchema(metric).validateSync(typed));
  expect(centerOfPressure(design).cpMm).toBeCloseTo(centerOfPressure(airframe).cpMm, 9);
});

test('saved untouched, a design is the same to the last bit, in either unit system', () => {
  const several = fc
    .array(finSets, { minLength: 1, maxLength: 2 })
    .map(([first, ...moreFins]) => ({ ...first, moreFins }));
  fc.assert(
    fc.property(
      fc.oneof(airframes(0.1, 9999), several),
      fc.constantFrom(metric, imperial),
      (airframe, format) => {
        const design = { name: 'Kit', ...airframeOf(aRocket(airframe)) };
        expect(designFrom(designSchema(format).validateSync(designForm(design)))).toEqual(design);
      },
    ),
    SEEDED,
  );
});

test('an empty form with every kind of part can be drawn', () => {
  const form = designForm();
  const full = {
    ...form,
    transitions: [blankTransition(form), blankTransition(form)],
    finSets: [blankFinSet(), blankFinSet()],
  };
  expect(centerOfPressure(sketchOf(full, metric)).cpMm).toBeGreaterThan(0);
});
