import * as fc from 'fast-check';
import { SEEDED } from '../fixtures/arbitraries';
import { createFormat, parseNumber } from '.';

describe.each(['en-US', 'de-DE', 'fr-FR', 'ar-EG'])('in %s', (locale) => {
  test.each([
    ['41.6', 41.6],
    ['41,6', 41.6],
    [' 41.6 ', 41.6],
    ['.5', 0.5],
    ['5.', 5],
    ['-10', -10],
    ['−10', -10],
    ['+3', 3],
    ['1/16', 0.0625],
    ['1 3/8', 1.375],
    ['1-3/8', 1.375],
    ['-1 3/8', -1.375],
    ['1⅜', 1.375],
    ['½', 0.5],
    ['0.125', 0.125],
    ['0,125', 0.125],
    ['1,200.5', 1200.5],
    ['1.200,5', 1200.5],
    ['1\u202f200', 1200],
    ['1’200.5', 1200.5],
    ['４１．６', 41.6],
    ['٤١٫٦', 41.6],
    ['1234.567', 1234.567],
  ])('%j is %d', (text, value) => {
    expect(parseNumber(text, locale)).toEqual({ ok: true, value });
  });

  test.each([
    ['', /Enter a number/],
    ['abc', /not a number/],
    ['12abc', /not a number/],
    ['1.2.3', /one decimal separator/],
    ['1/0', /divide by zero/],
    ['Infinity', /not a number/],
    ['1e3', /not a number/],
    ['0x10', /not a number/],
    ['1 2', /not a number/],
    ['--1', /not a number/],
    ['.', /not a number/],
    ['10²', /not a number/],
    ['9'.repeat(400), /too long/],
  ])('%j is refused', (text, reason) => {
    expect(parseNumber(text, locale)).toEqual({ ok: false, reason: expect.stringMatching(reason) });
  });
});

test.each([
  ['1,200', 'en-US', 1200],
  ['1,200', 'de-DE', 1.2],
  ['1.637', 'en-US', 1.637],
])('%s in %s is %d', (text, locale, value) => {
  expect(parseNumber(text, locale)).toEqual({ ok: true, value });
});

test('1.200 in German is ambiguous', () => {
  expect(parseNumber('1.200', 'de-DE')).toEqual({
    ok: false,
    reason: '“1.200” is ambiguous: type 1200 or 1,200.',
  });
});

test('any text gives a finite number or a reason', () => {
  const typed = fc.string({ unit: fc.constantFrom(...'0123456789.,/- ½e') });
  fc.assert(
    fc.property(typed, (text) => {
      const parsed = parseNumber(text, 'en-US');
      return parsed.ok ? Number.isFinite(parsed.value) : parsed.reason.length > 0;
    }),
    { ...SEEDED, numRuns: 3000 },
  );
});

const imperial = createFormat('imperial', 'en-US');

test.each([
  ['length', '2', 50.8],
  ['length', '1 3/8"', 34.925],
  ['length', '2 in.', 50.8],
  ['length', '41.6MM', 41.6],
  ['rail', '36 in', 914.4],
  ['rail', '6', 1828.8],
  ['mass', '1 lb', 453.59237],
  ['mass', '12 g', 12],
  ['mass', '3/4', 21.26214234375],
  ['mass', '1 lb 4 oz', 566.9904625],
  ['mass', '1lb. 4½oz', 581.1652240625],
  ['length', '1 ft 4 in', 406.4],
  ['length', "3'", 914.4],
  ['length', '5’-6 1/2”', 1689.1],
  ['length', '1’200 mm', 1200],
  ['altitude', '5,000', 1524],
  ['altitude', '-20 m', -20],
  ['temperature', '95', 35],
  ['temperature', '−40°', -40],
  ['temperature', '35 °C', 35],
  ['motorDiameter', '18', 18],
])('the %s %j is stored as %d', (quantity, text, value) => {
  expect(imperial.fromField(quantity, text)).toEqual({ ok: true, value: expect.closeTo(value, 9) });
});

test('a unit of another kind is refused', () => {
  const typed = [
    ['mass', '12 mm'],
    ['mass', '1 lb 4 in'],
    ['length', '1 lb 4 oz'],
    ['length', "5'6"],
    ['length', '3 constructor'],
  ];
  expect(typed.filter(([quantity, text]) => imperial.fromField(quantity, text).ok)).toEqual([]);
});

test('a light part never reads as 0', () => {
  const metric = createFormat('metric', 'en-US');
  expect([
    metric.show('mass', 0.04),
    imperial.show('mass', 0.04),
    metric.show('mass', 12.34),
    metric.change('mass', 0),
  ]).toEqual(['0.04 g', '0.0014 oz', '12.3 g', '0 g']);
});

test('a phone’s region decides the separators, whatever its language', () => {
  const format = createFormat('metric', 'en-US', { decimalSeparator: ',', digitGroupingSeparator: ' ' });
  expect([
    format.fromField('length', '1,250'),
    format.show('length', 1250.5),
    format.toField('length', 1.25),
  ]).toEqual([{ ok: true, value: 1.25 }, '1 250,5 mm', '1,25']);
});

test('imperial results are in, oz, ft and ft/s; motors stay in mm and N', () => {
  const shown = [
    ['length', 41.6],
    ['mass', 100],
    ['altitude', 1000],
    ['speed', 15],
    ['motorDiameter', 18],
    ['thrust', 4.74],
    ['length', -0.001],
  ];
  expect(shown.map(([quantity, value]) => imperial.show(quantity, value))).toEqual([
    '1.64 in',
    '3.53 oz',
    '3,281 ft',
    '49.2 ft/s',
    '18 mm',
    '4.7 N',
    '0 in',
  ]);
});

test('what a field shows reads back as the same number, in any locale', () => {
  const formats = ['en-US', 'de-DE', 'ar-EG'].map((locale) => createFormat('metric', locale));
  fc.assert(
    fc.property(fc.constantFrom(...formats), fc.integer({ min: -1e7, max: 1e7 }), (format, thousandths) => {
      expect(format.fromField('length', format.toField('length', thousandths / 1000))).toEqual({
        ok: true,
        value: thousandths / 1000,
      });
    }),
    SEEDED,
  );
});
