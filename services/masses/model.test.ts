// A builder works on a real rocket that has been weighed whole, and tells the app as a builder does: with guessed
// masses, slips that are typed over, and weights that are never fitted.
import * as fc from 'fast-check';
import { adviseNoseWeight } from '../advice/nose-weight';
import { SEEDED } from '../fixtures/arbitraries';
import { after, built, gains, lastId, part, point, reads, verdict } from '../fixtures/builds';
import { anAirframe, ESTES_C6 } from '../fixtures/samples';
import { loadoutOf } from '../loadout';
import { bundledMotor } from '../motors/library';
import { massesOf } from './build';
import {
  addComponent,
  addNoseWeight,
  correctLine,
  deleteLine,
  forgetReshaping,
  moveComponent,
  redesign,
  removeComponent,
  weighComponent,
  weighWhole,
} from './edits';
import { weighedMotorOf } from './weighed-motor';

const C6: any = bundledMotor(ESTES_C6);

const REALLY_CHANGE_A_PART = ['glue', 'replace', 'move', 'remove'];
// prettier-ignore
const ACTS = [...REALLY_CHANGE_A_PART, 'add', 'measure', 'stray weigh-in', 'list what was there', 'weigh whole', 'take nose weight', 'add a tail cone', 'mistype the length'];

const balanceOf = (masses) => {
  const massG = masses.reduce((sum, each) => sum + each.massG, 0);
  return point(massG, masses.reduce((sum, each) => sum + each.massG * each.at, 0) / massG);
};

/** The check rocket on the bench. Its fins stay at 530 mm, where they give CNα 9.081 at 560.5 mm. */
class Bench {
  bodyLength = 500;
  hasCone = false;
  parts: { id?: string; massG: number; at: number; isFromTheStart?: boolean }[] = [];

  get motor() {
    return { massG: 24.1, at: 100 + this.bodyLength - 35 };
  }
  get design() {
    const transition = this.hasCone
      ? { foreD: 41.6, aftD: 30, length: 40, position: 60 + this.bodyLength }
      : null;
    return { name: 'Check rocket', ...anAirframe({ bodyLength: this.bodyLength, transition }) };
  }
  get calibers() {
    // The cone's CNα is 2 × ((30 / 41.6)² − 1), and it acts 18.92 mm behind its front.
    const cone = this.hasCone ? -0.9599 : 0;
    const cpMm = (2 * 46.6 + 9.081 * 560.5 + cone * (78.92 + this.bodyLength)) / (11.081 + cone);
    return (cpMm - balanceOf([...this.parts, this.motor]).cgPositionMm) / 41.6;
  }
}

/** Yields the real margin and the app's build after each step. */
function* play({ start, steps }) {
  const bench = new Bench();
  let app = built([]);
  const say = (...edits) => (app = after(app, ...edits));
  let isSameSinceWeighed = true;
  /** A part whose listed mass was wrong at the whole weigh-in has really changed since. */
  let restsOnAGuess = false;
  let guessedIds: string[] = [];

  const listedMassG = (id) => massesOf(app).components.find((each) => each.id === id)!.massG;
  const weigh = (hasMotorIn) => {
    const masses = hasMotorIn ? [...bench.parts, bench.motor] : bench.parts;
    say(weighWhole(balanceOf(masses), hasMotorIn ? weighedMotorOf(C6, null) : null));
    [isSameSinceWeighed, restsOnAGuess] = [true, false];
    guessedIds = bench.parts.flatMap(({ id, massG }) =>
      id && Math.abs(listedMassG(id) - massG) > 1e-6 ? id : [],
    );
  };

  for (const { massG, along, guess } of start) {
    const id = guess && lastId(say(addComponent(part(massG * guess, along * 600))));
    bench.parts.push({ id, massG, at: along * 600, isFromTheStart: true });
  }
  weigh(false);

  for (const { act, which, massG, along, isSlip } of steps) {
    const listed = bench.parts.filter(({ id }) => id);
    const chosen: any = listed[which % listed.length];
    const at = along * 600;
    if (act === 'weigh whole') {
      if (isSlip) say(weighWhole(point(10 * massG, at)));
      weigh(which % 2 === 0);
    } else if (act === 'add') {
      const id = lastId(say(addComponent(part(isSlip ? 10 * massG : massG, at))));
      if (isSlip) say(which % 2 ? correctLine(id, { massG }) : weighComponent(id, reads(massG, at)));
      bench.parts.push({ id, massG, at });
    } else if (act === 'list what was there') {
      const unlisted = bench.parts.find(({ id, isFromTheStart }) => isFromTheStart && !id);
      if (unlisted) unlisted.id = lastId(say(addComponent(part(unlisted.massG, unlisted.at), true)));
    } else if (act === 'take nose weight') {
      const advice = adviseNoseWeight(loadoutOf(app, C6), 0.1);
      if (!advice?.possible) continue;
      say(addNoseWeight(advice.weight));
      // With a slip, it is never fitted.
      if (!isSlip) bench.parts.push({ massG: advice.weight.massG, at: 50 });
    } else if (act === 'add a tail cone') {
      if (bench.hasCone) continue;
      Object.assign(bench, { hasCone: true, bodyLength: bench.bodyLength + 40 });
      bench.parts.push({ massG: massG / 4, at: 80 + bench.bodyLength });
      say(redesign(bench.design));
      isSameSinceWeighed = false;
    } else if (act === 'mistype the length') {
      say(redesign({ ...bench.design, bodyLength: bench.bodyLength + 10 * massG }));
      if (isSlip) weigh(which % 2 === 0);
      say(redesign(bench.design));
      if (isSameSinceWeighed) say(forgetReshaping);
    } else if (!chosen) continue;
    else if (act === 'glue') {
      chosen.massG += massG / 10;
      say(weighComponent(chosen.id, gains(massG / 10)));
    } else if (act === 'measure' || act === 'replace') {
      if (isSlip) say(weighComponent(chosen.id, gains(10 * massG)));
      if (act === 'replace') chosen.massG = massG;
      say(weighComponent(chosen.id, reads(chosen.massG, 'same')));
    } else if (act === 'stray weigh-in')
      say(deleteLine(lastId(say(weighComponent(chosen.id, reads(massG, at))))));
    else if (act === 'move') say(moveComponent(chosen.id, (chosen.at = at)));
    else if (act === 'remove' && bench.parts.length > 2) {
      bench.parts = bench.parts.filter((each) => each !== chosen);
      say(removeComponent(chosen.id));
    }
    restsOnAGuess ||= guessedIds.includes(chosen?.id) && REALLY_CHANGE_A_PART.includes(act);
    yield { calibers: bench.calibers, app, restsOnAGuess };
  }
}

const massG = fc.integer({ min: 5, max: 60 });
const along = fc.integer({ min: 5, max: 99 }).map((percent) => percent / 100);

const histories = (guesses) =>
  fc.record({
    start: fc.array(fc.record({ massG, along: along.map(Math.sqrt), guess: fc.constantFrom(...guesses) }), {
      minLength: 3,
      maxLength: 5,
    }),
    steps: fc.array(
      fc.record({ act: fc.constantFrom(...ACTS), which: fc.nat(1000), massG, along, isSlip: fc.boolean() }),
      { maxLength: 12, size: 'max' },
    ),
  });

/** `guesses` are listed masses as multiples of the true ones. Null is a part that is not listed. */
function tally(guesses, numRuns) {
  const seen = { green: 0, underOneCaliber: 0, falseGreenOnAGuess: 0 };
  fc.assert(
    fc.property(histories(guesses), (history) => {
      for (const { calibers, app, restsOnAGuess } of play(history)) {
        const isGreen = verdict(app, C6).tone === 'stable';
        // The bench's constants are good to a thousandth of a caliber.
        const isFalseGreen = isGreen && calibers < 0.999;
        expect(isFalseGreen && !restsOnAGuess).toBe(false);
        seen.green += Number(isGreen);
        seen.underOneCaliber += Number(calibers < 1);
        seen.falseGreenOnAGuess += Number(isFalseGreen);
      }
    }),
    { ...SEEDED, numRuns },
  );
  expect(Math.min(seen.green, seen.underOneCaliber)).toBeGreaterThan(numRuns);
  return seen;
}

test('with its parts listed truly or not at all, a rocket under one caliber is never green', () => {
  expect(tally([1, null], 1000).falseGreenOnAGuess).toBe(0);
});

test('with guessed masses, it is green only if a part that was listed wrongly has itself changed, and then rarely', () => {
  const { falseGreenOnAGuess, underOneCaliber } = tally([0.5, 0.8, 1, 1.25, 2, 10, null], 2000);
  expect(falseGreenOnAGuess / underOneCaliber).toBeLessThan(0.01);
});
