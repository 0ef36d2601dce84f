import {
  metric,
  motors,
  C6,
  named,
  build,
  kit,
  school,
  finding,
  kindsOf,
  recommendedFor,
  cardFacts,
  custom,
  curveOf,
} from '../fixtures/advice-samples';
import { flightCardOf } from '../flight-card/card';
import { motorTitle } from '../motors/specs';
import { motorForm } from '../validation/motor';
import { flightLevelOf, motorLevelOf } from './level';
import { tryMotor } from './ranking';
import { trialText } from './trial-text';
import { flightOf } from './verdict';

describe('the level', () => {
  test.each([
    ['Estes C6', 0, []],
    ['AeroTech G80T', 0, []],
    ['AeroTech G77R/L', 0, []],
    ['Cesaroni 110G250-14A', 1, ['thrust']],
    ['AeroTech G125T', 1, ['thrust']],
    ['AeroTech G72DM-14A', 1, ['thrust', 'sparky']],
    ['Cesaroni 60F50-13A', 1, ['sparky']],
    ['AeroTech H128W', 1, ['class']],
    ['Cesaroni 765J330-16A', 2, ['class']],
    ['AeroTech L1150R', 2, ['class']],
    ['AeroTech M1939W', 3, ['class']],
  ])('%s needs %d', (title, needed, reasons) => {
    expect(motorLevelOf(named(title))).toEqual({ needed, reasons });
  });

  test('39 bundled motors of class G or under are high power', () => {
    expect(motors.filter((motor) => motor.impulseClass <= 'G' && motorLevelOf(motor).needed)).toHaveLength(
      39,
    );
  });

  test('a liftoff mass over 1,500 g, 125 g of propellant or a hybrid needs Level 1', () => {
    expect([1475, 1477].map((massG) => flightLevelOf(build({}, massG, 330, C6)).needed)).toEqual([0, 1]);
    expect(motorLevelOf({ ...C6, propMassG: 126, isHybrid: true }).reasons).toEqual(['propellant', 'hybrid']);
  });

  test('a school rocket limited to class G is recommended no high-power G until its flier has Level 1', () => {
    const highPower = (level) =>
      recommendedFor(school({ largestClass: 'G' }, null, level)).filter((title) =>
        /G250|G125T|G72DM/.test(title!),
      );
    expect(highPower(0)).toEqual([]);
    expect(highPower(1)).toHaveLength(3);
  });

  test('the row, the header and the card say which level and why', () => {
    const G72 = named('AeroTech G72DM-14A');
    expect(trialText(tryMotor(school(), G72), metric).remarks).toEqual([
      { text: 'Needs Level 1: average thrust over 80 N, sparky motor', level: 'grave' },
    ]);
    expect(trialText(tryMotor(school({}, null, 1), G72), metric).remarks).toContainEqual({
      text: 'Level 1',
      level: 'note',
    });
    const loadout = school({}, named('Cesaroni 110G250-14A'));
    const { verdict } = flightCardOf(loadout, flightOf(loadout), [], '2027-01-01T10:00:00.000Z', metric);
    expect(verdict.alarm).toBe('Needs Level 1');
    expect(verdict.findings[0].detail).toContain('average thrust over 80 N');
  });

  test.each([
    [267, 'AeroTech G125T', 'choose another motor'],
    [1600, 'AeroTech G80T', 'make the rocket lighter'],
    [1600, 'AeroTech G125T', 'make the rocket lighter and choose another motor'],
  ])('the way out for %d g on an %s is to %s', (massG, title, wayOut) => {
    const { detail } = finding(build({}, massG, 300, named(title)), 'over-level');
    expect(detail).toContain(`Unless you are certified for it, ${wayOut}.`);
  });
});

describe('a custom motor is held to the curve that is flown', () => {
  test('a C6 whose curve gives 13 N·s is over a limit of C', () => {
    const mistyped = custom(C6, { curve: curveOf([0, 0], [0.2, 13], [2, 0]) });
    expect(finding(kit({ largestClass: 'C' }, mistyped), 'over-class').detail).toContain('class D');
    expect(cardFacts(kit({}, mistyped))['Total impulse']).toBe('13 N·s, class D');
  });

  test('a G whose curve is an H needs Level 1, and so does 150 N with a long, faint tail', () => {
    const G40 = named('AeroTech G40W');
    expect(motorLevelOf(custom(G40, { curve: curveOf([0, 0], [1, 70], [5, 0]) })).reasons).toEqual(['class']);
    const tailed = custom(G40, { curve: curveOf([0, 0], [0.01, 150], [0.6, 150], [0.61, 1], [5, 0]) });
    expect(motorLevelOf(tailed).reasons).toEqual(['thrust']);
    expect(motorLevelOf({ ...tailed, avgThrustN: 19 }).reasons).toEqual(['thrust']);
  });

  test('a copy needs what its original does, and stays sparky when its curve is edited', () => {
    const differing = motors.filter(
      (motor) =>
        motor.impulseClass <= 'H' && motorLevelOf(custom(motor, {})).needed !== motorLevelOf(motor).needed,
    );
    expect(differing.map(motorTitle)).toEqual([]);
    const edited = custom(named('AeroTech G72DM-14A'), { curve: curveOf([0, 0], [1, 70], [3, 0]) });
    expect(motorLevelOf(edited).reasons).toEqual(['sparky']);
  });

  test('one named C6-RC keeps the delays typed', () => {
    const motor = custom(C6, { designation: 'C6-RC', delays: '3, 5' });
    expect([motorForm(motor).delays, kindsOf(kit({ railLength: 1500 }, motor))]).toEqual(['3, 5', []]);
  });
});
