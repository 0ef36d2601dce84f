import * as fc from 'fast-check';
import { placedPartsOf } from '../airframe';
import { airframes, between, SEEDED } from '../fixtures/arbitraries';
import {
  after,
  built,
  dry,
  kinds,
  named,
  near,
  point,
  readingsAfter,
  reads,
  redesigned,
  verdict,
} from '../fixtures/builds';
import { massesOf } from './build';
import { confirmMasses, weighComponent, weighWhole } from './edits';
import { readingsDiffer } from './reshape';

const positions = (build) =>
  massesOf(build).components.map(({ cgPositionMm }) => Number(cgPositionMm.toFixed(6)));
const places = ({ rocket }) => placedPartsOf(rocket).map(({ fromMm }) => Number(fromMm.toFixed(6)));
const reducer = (position, length = 50) => ({ transition: { foreD: 41.6, aftD: 30, length, position } });
const THREE = [
  ['Nose', 50, 50],
  ['Tube', 100, 310],
  ['Tail', 200, 570],
];
const three = built(THREE, { motorPosition: 560, finPosition: 520 });

describe('a rocket that changed', () => {
  test('carries its masses, fins and motor along', () => {
    const longer = after(three, redesigned({ noseLength: '150', bodyLength: '700' }));
    // Halfway along the nose; halfway between nose and fins; 30 mm from the tail.
    expect([positions(longer), places(longer), longer.rocket.motorPosition]).toEqual([
      [75, 460, 820],
      [770],
      810,
    ]);
  });

  test('asks which tube was cut, and a bay stays in its transition', () => {
    const long = built([['Bay', 700, 950]], { bodyLength: 1500, finPosition: 1530, ...reducer(900, 100) });
    const readings = readingsAfter(long, { bodyLength: '1200' });
    expect(readings.map(({ tube }) => tube && `${tube.ahead} to ${tube.behind}`)).toEqual([
      'Nose to Transition',
      'Transition to Fins',
      undefined,
    ]);
    expect(
      readings.map(({ apply }) => after(long, apply)).map((build) => [...places(build), ...positions(build)]),
    ).toEqual([
      [600, 1230, 650],
      [900, 1230, 950],
      [900, 1230, 950],
    ]);
  });

  test('does not offer a tube that is shorter than the cut', () => {
    expect(readingsAfter(three, { bodyLength: '450' }).map(({ cause, tube }) => [cause, tube])).toEqual([
      ['changed', undefined],
    ]);
  });

  test('keeps a retyped position as typed, with what lies under that root', () => {
    const moved = after(three, redesigned({ 'finSets.0.finPosition': '470' }));
    expect([places(moved), positions(moved), moved.rocket.motorPosition]).toEqual([
      [470],
      [50, 310, 520],
      560,
    ]);
    expect(places(after(three, redesigned({ bodyLength: '700', 'finSets.0.finPosition': '520' })))).toEqual([
      520,
    ]);
  });

  test('keeps a boat tail at the tail, whatever its own length', () => {
    const boat = built([], { finPosition: 440, ...reducer(550) });
    expect(places(after(boat, redesigned({ bodyLength: '700' })))).toEqual([750, 640]);
    expect(places(after(boat, redesigned({ 'transitions.0.length': '80' })))).toEqual([520, 440]);
  });

  test('in its nose keeps all else at its distance from the tail', () => {
    const shares = fc.array(between(0.001, 1.2), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(airframes(10, 2000), shares, between(0.1, 1000), (airframe, along, longerMm) => {
        const at = along.map((share) => airframe.noseLength + share * airframe.bodyLength);
        const before = after(
          built(
            at.map((mm) => ['Part', 10, mm]),
            { ...airframe, motorPosition: at[0] },
          ),
          weighWhole(point(90, at[0])),
        );
        const fromTail = (build) =>
          [...places(build), build.rocket.motorPosition, dry(build)!.cgPositionMm, ...positions(build)].map(
            (mm) => build.rocket.noseLength + build.rocket.bodyLength - mm,
          );
        const longer = after(before, redesigned({ noseLength: (airframe.noseLength + longerMm).toFixed(6) }));
        expect(fromTail(longer)).toEqual(fromTail(before).map((mm) => expect.closeTo(mm, 4)));
      }),
      SEEDED,
    );
  });
});

describe('a mistyped length', () => {
  test('leaves every position that was typed', () => {
    const short = built([['Rocket', 150, 405]], { bodyLength: 470, finPosition: 490 });
    const corrected = after(short, redesigned({ bodyLength: '500' }, 'mistyped'));
    // CP (2 × 46.6 + 9.081 × 520.5) / 11.081 = 434.97
    expect([places(corrected), verdict(corrected)]).toMatchObject([
      [490],
      { label: '0.72 cal Marginal', alarm: null },
    ]);
    const typed = built([], { bodyLength: 470, finPosition: 490, motorPosition: 520, ...reducer(300) });
    const alike = after(typed, redesigned({ bodyLength: '500' }, 'mistyped', 70));
    expect([places(alike), alike.rocket.motorPosition]).toEqual([[300, 490], 520]);
  });

  test('moves what ended flush with the tail', () => {
    const flush = built(THREE, { motorPosition: 565, ...reducer(550) });
    const corrected = after(flush, redesigned({ bodyLength: '530' }, 'mistyped', 70));
    expect([places(corrected), corrected.rocket.motorPosition, positions(corrected)]).toEqual([
      [580, 560],
      595,
      [50, 310, 570],
    ]);
  });

  test('takes back what the wrong figure had moved', () => {
    const outcome = (build) => [places(build), positions(build), build.rocket.motorPosition];
    const slip = after(three, redesigned({ bodyLength: '800' }));
    expect(outcome(after(slip, redesigned({ bodyLength: '600' }, 'mistyped')))).toEqual([
      [620],
      [50, 360, 670],
      660,
    ]);
    const back = after(slip, redesigned({ bodyLength: '500' }, 'mistyped'));
    expect([outcome(back), kinds(back)]).toEqual([outcome(three), kinds(three)]);
    const moved = after(
      three,
      redesigned({ 'finSets.0.finPosition': '150' }),
      redesigned({ 'finSets.0.finPosition': '510' }, 'mistyped'),
    );
    expect(positions(moved)).toEqual([50, 310, 560]);
  });

  test('may be older than the last change, and then leaves the fins where that put them', () => {
    const short = built([], { bodyLength: 470, finPosition: 490 });
    const outcomes = (build, bodyLength) =>
      readingsAfter(build, { bodyLength })
        .filter(({ cause }) => cause === 'mistyped')
        .map(({ since, apply }) => [
          since,
          ...places(after(build, apply)),
          verdict(after(build, apply)).label,
        ]);
    const tried = after(
      short,
      redesigned({ bodyLength: '600' }),
      redesigned({ bodyLength: '470' }),
      weighWhole(point(150, 405)),
    );
    expect(outcomes(tried, '500')).toEqual([
      ['last-change', 520, '1.31 cal Stable'],
      ['start', 490, '0.72 cal Marginal'],
    ]);
    // 100 mm were added to the wrong figure. CP (2 × 46.6 + 9.081 × 620.5) / 11.081 = 516.92
    const longer = after(short, redesigned({ bodyLength: '570' }), weighWhole(point(170, 485)));
    expect(outcomes(longer, '600')).toContainEqual(['start', 590, '0.77 cal Marginal']);
  });

  test('is one answer where it makes no difference how old it is', () => {
    const flush = after(built([]), redesigned({ bodyLength: '570' }), weighWhole(point(170, 485)));
    expect(readingsAfter(flush, { bodyLength: '600' }).map(({ cause, since }) => [cause, since])).toEqual([
      ['changed', undefined],
      ['mistyped', undefined],
    ]);
  });

  test('is still a doubt if a later cut was worked out from it, or another dimension changed too', () => {
    const cut = after(three, redesigned({ bodyLength: '450' }), confirmMasses('reshaped'));
    expect(kinds(after(cut, redesigned({ noseLength: '110' }, 'mistyped')))).toContain('reshaped');
    expect(
      kinds(after(three, redesigned({ noseLength: '150', 'finSets.0.finSpan': '80' }, 'mistyped'))),
    ).toContain('reshaped');
  });
});

test('Save has something to ask only where the answer moves something', () => {
  const asks = (build, typed) => readingsDiffer(build, readingsAfter(build, typed));
  const plain = built(THREE);
  expect([asks(plain, { noseLength: '150' }), asks(plain, { 'finSets.0.finPosition': '500' })]).toEqual([
    true,
    true,
  ]);
  expect([
    asks(plain, { 'finSets.0.finRoot': '90' }),
    asks(plain, { name: 'Other' }),
    asks(built([]), { bodyLength: '600' }),
  ]).toEqual([false, false, false]);
});

describe('a changed shape is in doubt', () => {
  test.each([{ 'finSets.0.finSpan': '80' }, { 'finSets.0.finThicknessMm': '12' }, { noseType: 'vonKarman' }])(
    'after %j',
    (typed) => {
      expect(kinds(after(three, redesigned(typed)))).toContain('reshaped');
    },
  );

  test('until it is weighed whole, confirmed, or back as it was', () => {
    const changed = after(three, redesigned({ noseLength: '150' }));
    expect(kinds(after(changed, weighComponent(named(changed, 'Nose').id, reads(51))))).toContain('reshaped');
    for (const edit of [
      weighWhole(point(360, 400)),
      confirmMasses('reshaped'),
      redesigned({ noseLength: '100' }),
    ])
      expect(kinds(after(changed, edit))).not.toContain('reshaped');
  });

  test('but not by going back, if a mass changed in between', () => {
    const back = after(
      three,
      redesigned({ noseLength: '150' }),
      weighComponent(three.history[0].id, reads(75)),
      redesigned({ noseLength: '100' }),
    );
    expect(kinds(back)).toContain('reshaped');
  });

  test('and there and back again leaves a whole weigh-in as it was', () => {
    const back = after(
      three,
      weighWhole(point(400, 420)),
      redesigned({ bodyLength: '700' }),
      redesigned({ bodyLength: '500' }),
    );
    expect([dry(back), kinds(back).includes('reshaped')]).toEqual([near(400, 420), false]);
  });
});
