import { geometryOf } from '../airframe';
import { cornerSpotsOf } from '../diagram/corner-drawing';
import { metric, typedInto } from '../fixtures/builds';
import { aRocket } from '../fixtures/samples';
import { withRootBackAt, withRootFrontAt, withRootLength } from './corner-edits';
import { designSchema } from './design';
import { blankFinSet, designForm, designFrom } from './design-form';
import { asCorners } from './design-sketch';

const finOutline = [
  [0, 0],
  [40, 50],
  [70, 50],
  [70, 0],
].map(([x, y]) => ({ x, y }));
const CURVED_TAIL = {
  bodyLength: 540,
  transition: { foreD: 41.6, aftD: 25.6, length: 40, position: 600, curved: true },
};

const formOf = (changes) => designForm(aRocket({ finOutline, ...changes }));
const edited = (form, edit, to, index = 0) =>
  typedInto(form, { [`finSets.${index}`]: { ...form.finSets[index], ...edit(form, index, to, metric) } });
/** Of the design as it would be saved: from the nose tip, and from the axis. */
const spotsOf = (form, index = 0) =>
  cornerSpotsOf(geometryOf(designFrom(designSchema(metric).validateSync(form))).finSets[index]).map((spot) =>
    spot.map((mm) => Number(mm.toFixed(4))),
  );
const TIP = [
  [570, 70.8],
  [600, 70.8],
];

test.each([
  [530, 510],
  [null, ''],
])('the root’s front moves alone, from a position of %p', (finPosition, afterwards) => {
  const form = edited(formOf({ finPosition }), withRootFrontAt, 510);
  expect(spotsOf(form)).toEqual([[510, 20.8], ...TIP, [600, 20.8]]);
  expect(form.finSets[0].finPosition).toBe(afterwards);
});

test.each([
  [withRootBackAt, 580],
  [withRootLength, '50'],
])('the root’s back moves alone, on a set that ends at the tail', (edit, to) => {
  expect(spotsOf(edited(formOf({ finPosition: null }), edit, to))).toEqual([
    [530, 20.8],
    ...TIP,
    [580, 20.8],
  ]);
});

test('a root that is typed key by key keeps its front', () => {
  const form = ['', '6', '6x', '65'].reduce(
    (each, text) => edited(each, withRootLength, text),
    formOf({ finPosition: null }),
  );
  expect(spotsOf(form)).toEqual([[530, 20.8], ...TIP, [595, 20.8]]);
});

test('both ends of the root slide along a curved tail, and stop at its end', () => {
  // The parabola has lost a quarter of its 8 mm halfway along, and a sixteenth at a quarter.
  const halfway = edited(formOf({ ...CURVED_TAIL, finPosition: null }), withRootBackAt, 620);
  expect(spotsOf(halfway)).toEqual([[530, 20.8], ...TIP, [620, 18.8]]);
  const onTail = edited(edited(halfway, withRootBackAt, 900), withRootFrontAt, 610);
  expect(spotsOf(onTail)).toEqual([[610, 20.3], ...TIP, [640, 12.8]]);
});

test('the root’s front stops at the nose, and short of the root’s back', () => {
  expect([20, 700].map((to) => withRootFrontAt(formOf({}), 0, to, metric).finPosition)).toEqual([100, 599]);
});

test('a further set starts just ahead of the first, and has a position once its root is dragged', () => {
  const added = typedInto(formOf({}), { 'finSets.1': blankFinSet() });
  const form = typedInto(added, {
    'finSets.1.corners': asCorners(added, 1, metric),
    'finSets.1.outline': 'corners',
  });
  expect(withRootLength(form, 1, '60', metric).finPosition).toBe('');
  // A quarter of the diameter ahead of 530, with a root of two diameters.
  const spots = spotsOf(edited(form, withRootBackAt, 525, 1), 1);
  expect([spots[0], spots[3]]).toEqual([
    [436.4, 20.8],
    [525, 20.8],
  ]);
});

test('no position is made up while the body’s lengths are empty', () => {
  const form = typedInto(designForm(), { 'finSets.0.corners': finOutline, 'finSets.0.outline': 'corners' });
  expect(withRootBackAt(form, 0, 380, metric).finPosition).toBe('');
});
