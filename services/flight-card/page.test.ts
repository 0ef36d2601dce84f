import { readFileSync } from 'node:fs';
import fontkit from '@pdf-lib/fontkit';
import * as fc from 'fast-check';
import { flightOf } from '../advice/verdict';
import { build, findingsIn, imperial, kit, levelOne, metric, motors } from '../fixtures/advice-samples';
import { SEEDED } from '../fixtures/arbitraries';
import { theLargestRocket } from '../fixtures/largest-card';
import { aLoadout } from '../fixtures/samples';
import { flightCardOf } from './card';
import { htmlOf } from './html';
import { pageOf } from './page';

const TODAY = new Date(2027, 0, 10).toISOString();

const fontOf = (weight) =>
  fontkit.create(
    readFileSync(`node_modules/@expo-google-fonts/ibm-plex-sans/${weight}/IBMPlexSans_${weight}.ttf`),
  );
const FONTS = { regular: fontOf('400Regular'), bold: fontOf('600SemiBold') };

const cardOf = (loadout, runs: any[] = [], format = metric) =>
  flightCardOf(loadout, flightOf(loadout), runs, TODAY, format);
const linesOf = (card): any[] => pageOf(card, metric).marks.filter(({ kind }) => kind === 'line');
const unspaced = (text) => text.replace(/\s/g, '');

/** Measured in the font itself, every line lies within the margins of Letter and A4, and touches no other. */
function expectToFit(card) {
  const lines = linesOf(card);
  const boxes = lines.map(({ text, x, y, size, weight }) => {
    const glyphs = FONTS[weight].glyphsForString(text);
    const ems = glyphs.reduce((sum, { advanceWidth }) => sum + advanceWidth / 1000, 0);
    return { text, left: x, right: x + ems * size - 0.01, top: y - 0.78 * size, bottom: y + 0.2 * size };
  });
  expect(boxes.filter((a) => a.left < 40 || a.right > 572 || a.top < 30 || a.bottom > 760)).toEqual([]);
  const touches = (a, b) =>
    a !== b && a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
  expect(boxes.filter((a) => boxes.some((b) => touches(a, b)))).toEqual([]);

  const written = unspaced(lines.map(({ text }) => text).join(''));
  const due = [
    card.name,
    ...card.verdict.findings.map(({ brief, detail }) => `${brief}.${detail}`),
    ...card.sections.flatMap(({ facts }) => facts.map((fact) => fact.join(''))),
    ...card.checklists,
  ];
  expect(due.filter((text) => !written.includes(unspaced(text)))).toEqual([]);
  return Math.min(...lines.map(({ size }) => size));
}

const anyFlight = fc
  .record({
    motor: fc.option(fc.constantFrom(...motors), { freq: 20 }),
    massG: fc.constantFrom(30, 100, 400, 2000, 20_000),
    cgMm: fc.integer({ min: 50, max: 590 }),
    bodyDiameter: fc.constantFrom(25, 41.6, 100),
    mountDiameterMm: fc.constantFrom(null, 29),
    largestClass: fc.constantFrom(null, 'C'),
    electronicEjection: fc.boolean(),
    delay: fc.constantFrom(null, '0', '3', '14', 'P'),
    level: fc.constantFrom(0, 3),
  })
  .map(({ motor, massG, cgMm, level, ...changes }) => build(changes, massG, cgMm, motor, level));

function largestCard() {
  const { rocket, history, motor, runs } = theLargestRocket(700, TODAY);
  return cardOf(aLoadout(rocket, history, motor), runs);
}

test('an ordinary card is set in ordinary type', () => {
  expect(linesOf(cardOf(kit())).find(({ text }) => text === 'Liftoff mass').size).toBeGreaterThanOrEqual(10);
});

test('any flight fits the page, in either system of units', () => {
  fc.assert(
    fc.property(anyFlight, fc.constantFrom(metric, imperial), (loadout, format) => {
      expect(expectToFit(cardOf(loadout, [], format))).toBeGreaterThanOrEqual(7);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('the largest rocket fits, with the longest names and a dozen findings', () => {
  const card = largestCard();
  expect(card.verdict.findings.length).toBeGreaterThanOrEqual(10);
  expect(expectToFit(card)).toBeGreaterThanOrEqual(5.5);
});

test('and still fits with the findings of every other flight too, though no rocket can have them all', () => {
  const card = largestCard();
  const found = [
    ...card.verdict.findings,
    ...fc.sample(anyFlight, { ...SEEDED, numRuns: 400 }).flatMap((each) => findingsIn(each)),
  ];
  found.sort((a, b) => a.detail.length - b.detail.length);
  const findings = [...new Map(found.map((finding) => [finding.kind, finding])).values()];
  expect(findings.length).toBeGreaterThanOrEqual(25);
  expectToFit({ ...card, verdict: { ...card.verdict, findings } });
});

test('the margin says where its CG comes from, and is never plain Stable while in doubt', () => {
  expect(cardOf(kit()).headlines[0]).toMatchObject({
    detail: 'Stable, with C6',
    note: 'CG estimated from 1 part',
  });
  // It balances in its front fifth, so it is probably not the whole rocket.
  expect(cardOf(build({}, 100, 80)).headlines[0].detail).toBe('In doubt, without motor');
});

test('a level that the flier holds is a row, and one that the flier lacks is a finding too', () => {
  const [held, lacked] = [1, 0].map((level) => cardOf(levelOne({}, undefined, level)));
  for (const { sections } of [held, lacked])
    expect(sections[1].facts).toContainEqual(['High power', 'Level 1: class H motor']);
  const aboutLevel = ({ verdict }) =>
    verdict.findings.map(({ brief }) => brief).filter((brief) => /Level/.test(brief));
  expect([aboutLevel(held), aboutLevel(lacked)]).toEqual([[], ['Needs Level 1']]);
});

test('a name stays text in a phone’s page, which has no length in `vw`', () => {
  const card = cardOf(kit({ name: '</text><script>火箭 🚀' }));
  const html = htmlOf(pageOf(card, metric), card.fileName);
  expect(html).toContain('&#60;/text&#62;&#60;script&#62;火箭 🚀</text>');
  expect(html).not.toMatch(/<script|\dvw/);
});
