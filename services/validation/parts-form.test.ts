import { after, built, cause, dry, metric, near, point, redesigned, typedInto } from '../fixtures/builds';
import { errorsOf } from '../fixtures/form-errors';
import { massesOf } from '../masses/build';
import { forgetReshaping, weighWhole } from '../masses/edits';
import { correctionOf } from './corrections';
import { partsEdit, partsForm, partsSchema } from './parts-form';

const empty = built([], { finPosition: null });
const saved = (build, typed = {}) =>
  after(build, partsEdit(build, partsSchema(metric, build).validateSync(typedInto(partsForm(build), typed))));
const errors = (build, typed) => errorsOf(partsSchema(metric, build), typedInto(partsForm(build), typed));
const listed = saved(empty, {
  'parts.0.massG': '20',
  'parts.2.massG': '30',
  'parts.3.massG': '10',
  'parts.4.massG': '10',
});

test('the usual parts are placed from the shape, and one without a mass is left out', () => {
  // The fin's centroid is (70² + 70 × 30 + 30² + 40 × (70 + 2 × 30)) / (3 × 100) = 43.7 mm behind its front at 530.
  expect(massesOf(listed).components.map(({ name, cgPositionMm }) => [name, cgPositionMm])).toEqual([
    ['Nose cone', 75],
    ['Body tube', 350],
    ['Motor mount', 558],
    ['Fins', 574],
  ]);
  expect([dry(listed), cause(listed)]).toEqual([near(70, 333.14), null]);
});

test('saved untouched, it changes nothing', () => {
  expect(saved(listed)).toEqual(listed);
  const weighed = after(listed, weighWhole(point(80, 350)));
  expect(saved(weighed)).toEqual(weighed);
});

test('after a change of shape it shows the estimates, and saving them clears the doubt', () => {
  const longer = after(listed, redesigned({ bodyLength: '715' }));
  const checked = saved(longer, { 'parts.1.massG': '43' });
  // (20 × 75 + 43 × 458 + 10 × 773 + 10 × 789) / 83
  expect([cause(longer), cause(checked), dry(checked)]).toEqual(['reshaped', null, near(83, 443.54)]);
});

test('positions that were left as given follow a mistyped length when that is corrected', () => {
  const masses = {
    'parts.0.massG': '20',
    'parts.2.massG': '30',
    'parts.3.massG': '10',
    'parts.4.massG': '10',
  };
  const slipped = saved(after(empty, redesigned({ bodyLength: '400' })), masses);
  const corrected = after(slipped, redesigned({ bodyLength: '500' }), forgetReshaping);
  expect([dry(corrected), cause(corrected)]).toEqual([near(70, 333.14), null]);
});

test('and the correction of such a line keeps them so, unless the position is typed over', () => {
  const fins = listed.history.at(-1);
  const { schema, typed, editOf } = correctionOf(fins, listed, metric);
  const placeAfter = (changes) =>
    after(listed, editOf(schema.validateSync({ ...typed, ...changes }))).history.at(-1).cgPositionMm;
  expect([typed.cgPositionMm, placeAfter({ massG: '12' }), placeAfter({ cgPositionMm: '570' })]).toEqual([
    574,
    'Fins',
    570,
  ]);
});

test('it does not clear that doubt for a rocket that was weighed whole', () => {
  expect(cause(saved(after(listed, weighWhole(point(80, 350)), redesigned({ bodyLength: '715' }))))).toBe(
    'reshaped',
  );
});

test('it clears the doubt about lost masses', () => {
  expect(saved({ ...listed, history: [...listed.history, { kind: 'lost', id: 'lost' }] })).toEqual(listed);
});

test('it names the field at fault', () => {
  expect(errors(empty, { 'parts.0.massG': '20' })).toEqual({ 'parts[4].massG': 'Enter a mass.' });
  expect(errors(empty, { 'parts.4.massG': '9', 'parts.1.massG': '9', 'parts.1.cgPositionMm': '' })).toEqual({
    'parts[1].cgPositionMm': 'Enter a position.',
  });
  expect(errors(listed, { 'parts.1.massG': '' })).toEqual({ 'parts[1].massG': 'Enter a mass.' });
  expect(errors(listed, { 'parts.1.massG': '+4' })).toEqual({
    'parts[1].massG': 'Type its whole mass, with no sign.',
  });
});
