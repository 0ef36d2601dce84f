import {
  metric,
  named,
  H225,
  build,
  kit,
  school,
  levelOne,
  finding,
  kindsOf,
  recommendedFor,
  cardFacts,
} from '../fixtures/advice-samples';
import { tryMotor } from './ranking';
import { trialText } from './trial-text';

describe('with electronics', () => {
  const electronic = { electronicEjection: true, railLength: 1800 };

  test('no booster is recommended, and the plugged version is preferred', () => {
    const titles = recommendedFor(build({ ...electronic, mountDiameterMm: 18 }, 40, 280));
    expect(titles).toEqual(expect.arrayContaining(['Klima D3-P', 'Klima C6-P']));
    expect(titles.filter((title) => title!.endsWith('-0'))).toEqual([]);
    expect(kindsOf(kit({ ...electronic, delay: '0' }))).toEqual(['booster']);
  });

  test('a single-use motor’s early charge rules it out, and nobody is told to remove it', () => {
    const early = kit({ ...electronic, mountDiameterMm: 24, delay: '3' }, named('Estes D12'));
    expect(kindsOf(early)).toEqual(['delay-off']);
    expect(finding(early, 'delay-off').detail).toContain('may not be taken out');
  });

  test('a reload’s early charge is left out, and the row and the card say so', () => {
    const trial = tryMotor(levelOne(electronic), H225, '5');
    expect(trial.isRecommended).toBe(true);
    expect(trialText(trial, metric).remarks).toContainEqual({ text: 'Leave the charge out', level: 'note' });
    expect(cardFacts(trial.loadout).Ejection).toBe('Electronic; charge left out');
  });
});

test('a delay that must be set says so, and how long it may be as sold', () => {
  const loadout = levelOne({ delay: '9' });
  expect(cardFacts(loadout)).toMatchObject({
    Motor: 'Cesaroni 273H225-14A at 9 s',
    'Total impulse': '273.2 N·s, class H',
    Ejection: expect.stringMatching(/^Set to 9 s delay/),
  });
  expect(finding(loadout, 'set-delay')).toMatchObject({
    brief: 'Set the delay to 9 s',
    detail: expect.stringContaining('as long as 14 s'),
  });
  const mustSet = (title, delay) => kindsOf(school({ delay }, named(title))).includes('set-delay');
  expect([
    mustSet('AeroTech F22J', '5'),
    mustSet('AeroTech F22J', '7'),
    mustSet('AeroTech G80T', '7'),
    mustSet('Estes F15', '4'),
  ]).toEqual([true, false, true, false]);
});

test('a plugged motor’s warning names the way out for a flier with no electronics', () => {
  expect(finding(kit({}, named('Quest D5-P')), 'no-ejection').detail).toContain(
    'choose a motor with a delay',
  );
});

test('the check rocket at 60 g is not offered a Quest A6-4, which would open at about 12 m', () => {
  const loadout = build({ mountDiameterMm: 18 }, 60, 330);
  const trial = tryMotor(loadout, named('Quest A6'));
  expect([trial.objections, recommendedFor(loadout).includes('Quest A6-4')]).toEqual([['ejects-low'], false]);
  expect(finding(trial.loadout, 'ejects-low').detail).toMatch(
    /^If the delay runs 1 s long, the rocket may hit the ground/,
  );
});
