// A typed position stays as typed, and an empty one follows the end of the tube.
import { geometryOf, isSameShape } from '../airframe';
import { metric, typedInto } from '../fixtures/builds';
import { anAirframe, aRocket, ESTES_C6 } from '../fixtures/samples';
import { loadoutOf } from '../loadout';
import { PREVIEW } from '../masses/build';
import { redesign } from '../masses/edits';
import { bundledMotor } from '../motors/library';
import { newRocket } from '../new-rocket';
import { stabilityOf } from '../stability';
import { designSchema } from './design';
import { designForm, designFrom } from './design-form';
import { unplacedRootOf } from './design-sketch';

const saved = (rocket, typed) =>
  newRocket(designFrom(designSchema(metric).validateSync(typedInto(designForm(rocket), typed))));
const finsAt = (airframe) => geometryOf(airframe).finSets[0].fromMm;
const cone = (position, length = 40) => ({ foreD: 41.6, aftD: 30, length, position, curved: false });
const marginAt = (rocket, cgPositionMm) => stabilityOf(rocket, [{ massG: 100, cgPositionMm }])!.calibers;

test.each([530, null])('fins at %p stay off a tail cone that is added behind them', (finPosition) => {
  const rocket = saved(aRocket({ finPosition }), { bodyLength: '540', transitions: [cone('600')] });
  // The cone's CNα is −0.960 at 618.9 mm, which brings the CP from 467.75 to 453.3 mm.
  expect([finsAt(rocket), marginAt(rocket, 435)]).toEqual([530, expect.closeTo(0.44, 2)]);
});

test('typed fins stay when the body’s length is corrected', () => {
  const rocket = saved(saved(aRocket(), { bodyLength: '540' }), { bodyLength: '520' });
  expect([rocket.finPosition, marginAt(rocket, 440)]).toEqual([
    530,
    expect.closeTo((467.75 - 440) / 41.6, 2),
  ]);
});

test.each([530, null])(
  'fins at %p stay when the cone is lengthened, or removed with its length',
  (finPosition) => {
    const rocket = aRocket({ finPosition, bodyLength: 540, transition: cone(600) });
    expect(finsAt(saved(rocket, { bodyLength: '570', 'transitions.0.length': '70' }))).toBe(530);
    expect(finsAt(saved(rocket, { bodyLength: '500', transitions: [] }))).toBe(530);
  },
);

test('typed fins stay when the cone is removed and the body keeps its length', () => {
  expect(finsAt(saved(aRocket({ bodyLength: 540, transition: cone(600) }), { transitions: [] }))).toBe(530);
});

test('a typed motor position stays too, and a body that ends ahead of the motor does not hold it', () => {
  const rocket = aRocket({ finPosition: null, motorPosition: 560 });
  const placedAfter = (bodyLength) => {
    const design = designFrom(
      designSchema(metric).validateSync(typedInto(designForm(rocket), { bodyLength })),
    );
    return loadoutOf(redesign(design)({ rocket, history: [] }, PREVIEW), bundledMotor(ESTES_C6)!).placed;
  };
  expect(['600', '400'].map(placedAfter)).toMatchObject([
    { cgPositionMm: 560, misfit: null },
    { cgPositionMm: 560, misfit: { cause: 'outside' } },
  ]);
});

test('a typed transition and a typed root stay when the nose, the body and the root change', () => {
  const typed = { noseLength: '130', bodyLength: '700', 'finSets.0.finRoot': '90' };
  expect(saved(aRocket({ transition: cone(300) }), typed)).toMatchObject({
    finPosition: 530,
    transition: { position: 300 },
  });
});

test('a body that would leave a typed part behind its tail is refused', () => {
  expect(() => saved(aRocket(), { bodyLength: '480' })).toThrow(
    /would pass the tail. At most 510 mm. Or leave it empty/,
  );
});

test('an empty position is stored as empty, and follows the tail', () => {
  const rocket = saved(saved(aRocket(), { 'finSets.0.finPosition': '' }), { bodyLength: '540' });
  expect([rocket.finPosition, finsAt(rocket)]).toEqual([null, 570]);
  expect(isSameShape(rocket, anAirframe({ bodyLength: 540, finPosition: 570 }))).toBe(true);
});

test.each([
  ['a reducer far ahead', [cone(300)], 530],
  ['a boat tail', [cone(560)], 490],
  ['a boat tail and a nozzle', [cone(550)], 480],
  ['a boat tail in two steps', [cone(520), { ...cone(560), foreD: 30, aftD: 20 }], 450],
  ['a transition that changes nothing', [{ ...cone(560), aftD: 41.6 }], 530],
  ['a body that is all taper', [cone(100, 500)], 530],
])('with %s, an empty position is at the end of the last tube', (_, transitions, expectedMm) => {
  expect(finsAt(saved(aRocket({ finPosition: null }), { transitions }))).toBe(expectedMm);
});

test('an empty position is not guessed where the last tube holds most of the root, but not all', () => {
  expect(() => saved(aRocket({ finPosition: null }), { transitions: [cone(524.9)] })).toThrow(
    /Type where the root starts/,
  );
});

test('the empty field shows no figure until the lengths that give it are typed', () => {
  const form = typedInto(designForm(), { noseLength: '100', bodyLength: '500' });
  expect(unplacedRootOf(form, 0, metric)).toBeNull();
  expect(unplacedRootOf(typedInto(form, { 'finSets.0.finRoot': '70' }), 0, metric)).toEqual({
    fromMm: 530,
    toMm: 600,
  });
});
