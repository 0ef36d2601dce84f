// A builder works on a real rocket and tells the app twice: once with no slips, and once with slips that are later mended.
import * as fc from 'fast-check';
import { SEEDED } from '../fixtures/arbitraries';
import { built, dry, gains, metric, part, point, reads, verdict } from '../fixtures/builds';
import { designForm, redesignOf } from '../validation/design-form';
import {
  addComponent,
  confirmMasses,
  correctLine,
  deleteLine,
  moveComponent,
  removeComponent,
  weighComponent,
  weighWhole,
} from './edits';
import { readingsOf } from './reshape';

/** The check rocket on the bench. Its fins are flush, and give CNα 9.081 at 39.5 mm from the tail. */
class Bench {
  noseLength = 100;
  bodyLength = 500;
  /** `isKnown` is set while the app has the part's true figures. */
  parts: { id?: string; massG: number; at: number; isKnown?: boolean }[] = [];

  get tail() {
    return this.noseLength + this.bodyLength;
  }
  get whole() {
    const massG = this.parts.reduce((sum, each) => sum + each.massG, 0);
    return point(massG, this.parts.reduce((sum, each) => sum + each.massG * each.at, 0) / massG);
  }
  get calibers() {
    return (
      ((2 * 0.466 * this.noseLength + 9.081 * (this.tail - 39.5)) / 11.081 - this.whole.cgPositionMm) / 41.6
    );
  }

  resize(length, byMm) {
    const [nose, fins] = [this.noseLength, this.tail - 70];
    for (const each of this.parts) {
      const share = length === 'noseLength' ? each.at / nose : (each.at - nose) / (fins - nose);
      each.at += byMm * Math.min(1, Math.max(0, share));
    }
    this[length] += byMm;
  }
}

const retyped = (length, mm, cause) => (build, stamp) => {
  const form: any = designForm(build.rocket);
  const values = {
    ...form,
    [length]: mm,
    finSets: [{ ...form.finSets[0], finPosition: null, finThicknessMm: null }],
  };
  return readingsOf(build, redesignOf(values, build.rocket))
    .find((each) => each.cause === cause)!
    .apply(build, stamp);
};

function play({ start, isWeighedWhole, steps }) {
  const bench = new Bench();
  const apps = { clean: built([]), slipped: built([]) } as any;
  let mends: { kind: string; edit: any }[] = [];
  let serial = 0;

  const stamp = () => ({ id: `line ${++serial}`, now: new Date(0) });
  const mend = (isDue) => {
    for (const { edit } of mends.filter(isDue)) apps.slipped = edit(apps.slipped, stamp());
    mends = mends.filter((each, at) => !isDue(each, at));
  };
  /** Says one thing to both apps. With `wrong`, the second first hears that, and later gets `correction`. */
  const say = (edit, wrong?, correction?, kind = 'line') => {
    const said = stamp();
    if (edit) apps.clean = edit(apps.clean, said);
    apps.slipped = (wrong ?? edit)(apps.slipped, said);
    if (wrong) mends.push({ kind, edit: correction(said.id) });
    return said.id;
  };
  const sayFigures = (editOf, figures, isSlip) =>
    say(editOf(figures), isSlip ? editOf({ ...figures, massG: 3 * figures.massG }) : undefined, (id) =>
      correctLine(id, { massG: figures.massG }),
    );
  const list = (each, isChange, isSlip = false) => {
    each.id = sayFigures((figures) => addComponent(figures, isChange), part(each.massG, each.at), isSlip);
    each.isKnown = true;
  };

  for (const { massG, along, guess } of start) {
    const each: any = { massG, at: along * bench.tail };
    bench.parts.push(each);
    if (!isWeighedWhole) list(each, true);
    else if (guess) each.id = say(addComponent(part(guess, each.at)));
  }
  if (isWeighedWhole) say(weighWhole(bench.whole));
  let hasWhole = isWeighedWhole;

  for (const { act, which, massG, along, isSlip } of steps) {
    const listed = bench.parts.filter(({ id }) => id);
    const chosen = listed[which % listed.length];
    const at = along * bench.tail;
    if (act === 'add') list(bench.parts[bench.parts.push({ massG, at }) - 1], true, isSlip);
    else if (act === 'weigh whole') {
      sayFigures(weighWhole, bench.whole, isSlip);
      hasWhole = true;
    } else if (act === 'list what was there') {
      const unlisted = bench.parts.find(({ id }) => !id);
      mend(({ kind }) => kind === 'whole');
      if (unlisted) list(unlisted, false, isSlip);
    } else if (act === 'stray whole') say(null, weighWhole(point(massG, at)), deleteLine, 'whole');
    else if (act === 'camera under a stray whole') {
      const stray = say(null, weighWhole(point(massG, at)), deleteLine, 'whole');
      const id = say(
        addComponent(part(massG, at)),
        addComponent(part(massG, at), false),
        () => deleteLine(stray),
        'whole',
      );
      bench.parts.push({ id, massG, at, isKnown: true });
    } else if (act === 'mend') mend((_, index) => index === which % mends.length);
    else if (act === 'noseLength' || act === 'bodyLength') {
      mend(({ kind }) => kind === act);
      bench.resize(act, massG);
      const mm = bench[act];
      say(
        retyped(act, mm, 'changed'),
        isSlip ? retyped(act, mm + 90, 'changed') : undefined,
        () => retyped(act, mm, 'mistyped'),
        act,
      );
      // The resized part is heavier. The builder may weigh it and confirm, or leave the app in doubt.
      const resized = bench.parts[which % bench.parts.length];
      resized.massG += massG / 4;
      if (which % 3 === 0) resized.isKnown = false;
      else if (
        bench.parts.every(({ isKnown }) => isKnown) &&
        !bench.parts.some((each: any) => each.wasLeft)
      ) {
        say(weighComponent(resized.id!, reads(resized.massG)));
        say(confirmMasses('reshaped'));
      } else resized.isKnown = false;
      if (!resized.isKnown) {
        Object.assign(resized, { wasLeft: true });
        // A later confirmation would be untrue, and so would a change reckoned from these figures.
        for (const each of bench.parts) each.isKnown = false;
      }
    } else if (!chosen) continue;
    else if (act === 'glue') {
      chosen.massG += massG / 10;
      if (chosen.isKnown)
        sayFigures(
          (figures) => weighComponent(chosen.id!, figures),
          which % 2 ? reads(chosen.massG) : gains(massG / 10),
          isSlip,
        );
      else say(weighComponent(chosen.id!, { ...gains(massG / 10), cgPositionMm: null }));
    } else if (act === 'measure' && hasWhole) {
      sayFigures(
        (figures) => weighComponent(chosen.id!, figures, false),
        reads(chosen.massG, chosen.at),
        isSlip,
      );
      chosen.isKnown = true;
    } else if (act === 'stray weigh-in')
      say(null, weighComponent(chosen.id!, reads(massG, at), which % 2 === 0), deleteLine);
    else if (act === 'move' && chosen.isKnown) {
      chosen.at = at;
      say(moveComponent(chosen.id!, at), isSlip ? moveComponent(chosen.id!, at / 10) : undefined, (id) =>
        correctLine(id, { cgPositionMm: at }),
      );
    } else if (act === 'remove' && chosen.isKnown && bench.parts.length > 2) {
      bench.parts = bench.parts.filter((each) => each !== chosen);
      say(removeComponent(chosen.id!));
    }
  }
  mend(() => true);
  return { bench, ...apps };
}

const massG = fc.integer({ min: 5, max: 80 });
const along = fc.integer({ min: 5, max: 99 }).map((percent) => percent / 100);
// prettier-ignore
const ACTS = ['add', 'glue', 'measure', 'move', 'remove', 'weigh whole', 'list what was there', 'noseLength', 'bodyLength', 'stray weigh-in', 'stray whole', 'camera under a stray whole', 'mend'];

const histories = fc.record({
  start: fc.array(fc.record({ massG, along: along.map(Math.sqrt), guess: fc.option(massG, { freq: 3 }) }), {
    minLength: 3,
    maxLength: 5,
  }),
  isWeighedWhole: fc.boolean(),
  steps: fc.array(
    fc.record({ act: fc.constantFrom(...ACTS), which: fc.nat(1000), massG, along, isSlip: fc.boolean() }),
    { maxLength: 14, size: 'max' },
  ),
});

test('every history ends as it would have without its slips, and is green only if the real rocket is stable', () => {
  const seen = { green: 0, underOneCaliber: 0 };
  fc.assert(
    fc.property(histories, (history) => {
      const { bench, clean, slipped } = play(history);
      const { massG, cgPositionMm } = dry(clean)!;
      expect(dry(slipped)).toEqual(point(expect.closeTo(massG, 6), expect.closeTo(cgPositionMm, 6)));
      expect(slipped.rocket.finPosition).toBeCloseTo(bench.tail - 70, 6);
      const isGreen = [clean, slipped].some((build) => verdict(build).tone === 'stable');
      if (isGreen) expect(metric.fixed(bench.calibers, 2)).toBe(metric.fixed(Math.max(1, bench.calibers), 2));
      seen.green += Number(isGreen);
      seen.underOneCaliber += Number(bench.calibers < 1);
    }),
    { ...SEEDED, numRuns: 4000 },
  );
  expect(Math.min(seen.green, seen.underOneCaliber)).toBeGreaterThan(500);
});
