// The check rocket's CP is 467.75 mm, a caliber 41.6 mm, and so its balance limit 426.15 mm.
import { cgSourceText } from '../advice/cg-source';
import {
  after,
  built,
  cause,
  dry,
  gains,
  kinds,
  lastId,
  metric,
  named,
  near,
  part,
  point,
  reads,
  redesigned,
  verdict,
} from '../fixtures/builds';
import { ESTES_C6, ESTES_D12 } from '../fixtures/samples';
import { loadoutOf } from '../loadout';
import { bundledMotor } from '../motors/library';
import { massesOf } from './build';
import {
  addComponent,
  addNoseWeight,
  confirmComplete,
  correctLine,
  deleteLine,
  editComponent,
  forgetReshaping,
  moveComponent,
  removeComponent,
  weighAtLiftoff,
  weighComponent,
  weighWhole,
} from './edits';
import { loggedWeighIns } from './logged-weigh-ins';
import { withMassesInDoubt } from './lost-lines';
import { weighedMotorOf } from './weighed-motor';

const C6: any = bundledMotor(ESTES_C6);
// 130 g, with a moment of 47,100 g·mm.
const listed = built(
  [
    ['Nose', 20, 60],
    ['Tube', 50, 350],
    ['Chute', 15, 200],
    ['Fins', 20, 570],
    ['Mount', 25, 560],
  ],
  { finPosition: null },
);
const empty = built([], { finPosition: null });
const [NOSE, , CHUTE, FINS] = listed.history.map(({ id }) => id);
const WHOLE = weighWhole(point(150, 440));
const weighed = after(listed, WHOLE);

const edited = (name, measured) => (build, stamp) =>
  editComponent(named(build, name), measured)(build, stamp);
const confirmed = (build, stamp) => confirmComplete(dry(build)!)(build, stamp);
const logged = (build) =>
  loggedWeighIns(massesOf(build), metric).map(({ text, change }) => `${text} ${change}`);
const source = (build) => cgSourceText(massesOf(build), metric);

describe('a slip that is corrected leaves no trace', () => {
  test('in a part’s weigh-in before a whole one', () => {
    const slipped = after(listed, weighComponent(FINS, reads(52)));
    const corrected = after(
      slipped,
      WHOLE,
      weighComponent(FINS, reads(27)),
      correctLine(lastId(slipped), { massG: 25 }),
    );
    // (150 × 440 + 2 × 570) / 152
    expect([dry(corrected), verdict(corrected).label]).toEqual([near(152, 441.71), '0.63 cal Marginal']);
    expect(logged(corrected)).toEqual([
      'Fins weighed 25 g +5 g',
      'Whole rocket weighed 150 g +15 g',
      'Fins weighed 27 g +2 g',
    ]);
  });

  test('in a weigh-in before a move', () => {
    const added = after(listed, addComponent(part(25, 150, 'Camera')));
    const slipped = after(added, weighComponent(lastId(added), reads(52)));
    const deleted = after(slipped, edited('Camera', reads(52, 480)), deleteLine(lastId(slipped)));
    expect(named(deleted, 'Camera')).toMatchObject(point(25, 480));
  });

  test('in a whole weigh-in that was said to include a part', () => {
    const slipped = after(weighed, weighWhole(point(710, 440)));
    const deleted = after(slipped, addComponent(part(20, 150, 'Camera'), true), deleteLine(lastId(slipped)));
    // (66,000 + 20 × 150) / 170. The camera may have been there the first time too, so it is not green.
    expect([dry(deleted), cause(deleted)]).toEqual([near(170, 405.88), 'changes']);
  });

  test('in the figure that a gain was added to', () => {
    const slipped = after(listed, weighComponent(FINS, reads(52)));
    const corrected = after(
      slipped,
      weighComponent(FINS, gains(4)),
      correctLine(lastId(slipped), { massG: 25 }),
    );
    expect(named(corrected, 'Fins').massG).toBe(29);
  });

  test('in a first entry, a part that is removed again, or a shape that is put back', () => {
    const added = after(weighed, addComponent(part(5, 100)));
    expect(after(listed, edited('Fins', reads(200, 57)), edited('Fins', reads(20, 570))).history).toEqual(
      listed.history,
    );
    expect(after(added, removeComponent(lastId(added))).history).toEqual(weighed.history);
    expect(
      after(
        weighed,
        redesigned({ bodyLength: '5000' }),
        redesigned({ noseLength: '90' }),
        redesigned({ bodyLength: '500', noseLength: '100' }),
      ),
    ).toEqual(weighed);
  });
});

describe('after a whole-rocket weigh-in', () => {
  test('a part counts by its difference since', () => {
    // (66,000 + 8 × 60) / 158; (66,000 + 50 × 100) / 200; (66,000 − 20 × 570) / 130; (66,000 + 15 × 100) / 150
    expect(dry(after(weighed, weighComponent(NOSE, reads(28))))).toEqual(near(158, 420.76));
    expect(dry(after(weighed, addComponent(part(50, 100))))).toEqual(near(200, 355));
    expect(dry(after(weighed, removeComponent(FINS)))).toEqual(near(130, 420));
    expect(dry(after(weighed, edited('Chute', reads(15, 300))))).toEqual(near(150, 450));
  });

  test('correcting or deleting an earlier line, or listing what was on the scale, changes nothing', () => {
    for (const edit of [
      correctLine(NOSE, { massG: 28 }),
      deleteLine(FINS),
      addComponent(part(50, 100), true),
    ])
      expect([dry(after(weighed, edit)), source(after(weighed, edit))]).toEqual([
        near(150, 440),
        'measured on Jan 1, 2027',
      ]);
  });

  test.each([
    ['a heavier nose', weighComponent(NOSE, reads(28)), 'Nose'],
    ['nose weight', addNoseWeight(point(20, 50)), 'Nose weight'],
    ['a part taken off the tail', removeComponent(FINS), 'Fins'],
    ['a part moved forward', moveComponent(CHUTE, 50), 'Chute'],
  ])('a rocket that is stable only thanks to %s is grey until it is balanced again', (_, edit, name) => {
    const helped = after(weighed, edit);
    const { label, tone, alarm, findings } = verdict(helped);
    expect([label, tone, alarm]).toEqual([
      expect.stringMatching(/Stable/),
      undefined,
      'Weigh and balance it',
    ]);
    expect(findings[0].detail).toContain(`: ${name}.`);
    expect(verdict(after(helped, weighWhole(dry(helped)!))).tone).toBe('stable');
  });

  test('a change that harms counts at once, and one that helps cannot make up for it', () => {
    // 6.15 mm ahead of the limit is 922 g·mm in hand. A gram at 570 mm costs 144 of that.
    const stable = after(listed, weighWhole(point(150, 420)), addNoseWeight(point(20, 50)));
    const tones = [6, 7].map((massG) => verdict(after(stable, weighComponent(FINS, gains(massG)))).tone);
    expect(tones).toEqual(['stable', undefined]);
  });

  test('the motor decides whether the rocket relies on a change', () => {
    // Dry, it has 2,422 g·mm in hand, and the C6 costs 24.1 × (565 − 426.15) = 3,346.
    const helped = after(listed, weighWhole(point(150, 410)), addNoseWeight(point(10, 50)));
    expect([cause(helped), cause(helped, C6)]).toEqual([null, 'changes']);
  });

  test('there is no margin once more has been taken away than there was', () => {
    const heavy = after(built([['Bay', 220, 100]]), WHOLE);
    for (const build of [
      after(heavy, removeComponent(heavy.history[0].id)),
      after(listed, weighComponent(FINS, gains(-25))),
    ])
      expect([dry(build), cause(build)]).toEqual([null, 'impossible']);
  });

  test('deleting it brings back the sum of the parts, and the doubt that it had cleared', () => {
    const settled = after(listed, redesigned({ 'finSets.0.finSpan': '80' }), WHOLE);
    const deleted = after(settled, deleteLine(lastId(settled)));
    expect([cause(settled), cause(deleted), dry(deleted)]).toEqual([null, 'reshaped', near(130, 362.31)]);
  });
});

describe('a whole weigh-in with the motor in', () => {
  const loaded = after(listed, weighWhole(point(174.1, 440), weighedMotorOf(C6, null)));

  test('gives what the scale showed, and the rocket without that motor for any other', () => {
    // (174.1 × 440 − 24.1 × 565) / 150
    expect([loadoutOf(loaded, C6).total, dry(loaded)]).toEqual([near(174.1, 440), near(150, 419.92)]);
    const D12: any = bundledMotor(ESTES_D12);
    expect(loadoutOf(loaded, D12).total!.massG).toBeCloseTo(150 + D12.totalMassG);
    expect(logged(loaded)).toEqual(['Whole rocket weighed 174.1 g with Estes C6 +20 g']);
  });

  test('is not turned green by typing the motor further forward', () => {
    const moved = { ...loaded, rocket: { ...loaded.rocket, motorPosition: 450 } };
    // 440 − 24.1 × 115 / 174.1 = 424.08
    expect(verdict(moved, C6)).toMatchObject({ label: '1.05 cal Stable', tone: undefined });
    const another = { ...C6, id: 'another', totalMassG: 25 };
    expect([cause(moved, C6), cause(moved, another)]).toEqual(['recessed', 'recessed']);
  });

  test('still gives what the scale showed once a mistyped length is corrected', () => {
    const slipped = after(
      empty,
      redesigned({ bodyLength: '700' }),
      weighWhole(point(174.1, 440), weighedMotorOf(C6, null)),
    );
    const corrected = after(slipped, redesigned({ bodyLength: '500' }), forgetReshaping);
    expect([loadoutOf(corrected, C6).total, dry(corrected)]).toEqual([near(174.1, 440), near(150, 419.92)]);
  });
});

test('a motor position that a longer body has left behind is not green, until the scale has seen it', () => {
  const left = after(
    built([], { finPosition: null, motorPosition: 570 }),
    redesigned({ bodyLength: '700' }),
    weighWhole(point(105, 580)),
  );
  // The CP is 631.7. The CG is (105 × 580 + 24.1 × 570) / 129.1 = 578.1, or 614.5 with the motor flush.
  expect([verdict(left, C6).label, cause(left, C6)]).toEqual(['1.29 cal Stable', 'recessed']);
  expect(cause(after(left, weighWhole(point(129.1, 578.1), weighedMotorOf(C6, 570))), C6)).toBeNull();
});

describe('after a change of shape', () => {
  const positions = (build) =>
    massesOf(build).components.map(({ cgPositionMm }) => Number(cgPositionMm.toFixed(2)));
  const longer = after(listed, redesigned({ noseLength: '150', bodyLength: '715' }));

  test('masses keep their share of the nose or the tube, or their distance from the tail', () => {
    // The tube ahead of the fins grows from 430 to 645 mm, which is by half.
    expect(positions(longer)).toEqual([90, 525, 300, 835, 825]);
    expect([verdict(longer).tone, cause(longer)]).toEqual([undefined, 'reshaped']);
    expect(longer.history.slice(0, 5)).toEqual(listed.history);
  });

  test('a whole weigh-in’s balance point is estimated in the same way', () => {
    const stretched = after(weighed, redesigned({ bodyLength: '715' }));
    expect([dry(stretched), source(stretched)]).toEqual([
      near(150, 610),
      'estimated from the weigh-in of Jan 1, 2027 and later changes',
    ]);
  });

  test('a position that is typed afterwards stands as typed', () => {
    expect(positions(after(longer, addComponent(part(5, 400)), moveComponent(CHUTE, 210)))).toEqual([
      90, 525, 210, 835, 825, 400,
    ]);
  });

  test('“The rocket is the same” leaves every position as typed', () => {
    const same = after(listed, redesigned({ noseLength: '110', bodyLength: '520' }), forgetReshaping);
    expect([positions(same), cause(same)]).toEqual([[60, 350, 200, 570, 560], null]);
  });

  test('and says nothing of a change before the whole weigh-in', () => {
    const settled = after(longer, WHOLE);
    const same = after(settled, redesigned({ bodyLength: '720' }), forgetReshaping);
    expect([cause(same), cause(after(same, deleteLine(lastId(settled))))]).toEqual([null, 'reshaped']);
  });

  test('a part that was placed under a slip is in doubt, though the shape is put back', () => {
    const back = after(
      weighed,
      redesigned({ bodyLength: '700' }),
      addComponent(part(30, 580)),
      redesigned({ bodyLength: '500' }),
    );
    // (66,000 + 30 × 580) / 180
    expect([cause(back), dry(after(back, forgetReshaping))]).toEqual(['reshaped', near(180, 463.33)]);
  });

  test('a rocket with no masses yet has nothing to doubt', () => {
    expect(after(empty, redesigned({ bodyLength: '700' })).history).toEqual([]);
  });
});

describe('what is probably not the whole rocket', () => {
  const onWhole = after(empty, WHOLE);
  test.each([
    [
      'nose weight on a deleted weigh-in',
      after(onWhole, addNoseWeight(point(6, 50)), deleteLine(lastId(onWhole))),
      'front-heavy',
    ],
    ['balanced at 17 mm', after(empty, weighWhole(point(150, 17))), 'front-heavy'],
    [
      'parts that end short of the last quarter',
      built([
        ['One', 20, 60],
        ['Two', 50, 449],
      ]),
      'no-tail',
    ],
    ['a tube alone', built([['Body tube', 50, 350]]), 'no-tail'],
  ])('is in doubt until it is confirmed: %s', (_, build, expected) => {
    expect([verdict(build).tone, cause(build)]).toEqual([undefined, expected]);
    expect(verdict(after(build, confirmed)).tone).toBe('stable');
  });

  test('is not one component that stands for the rocket, nor a short list beside a whole weigh-in', () => {
    expect(
      [built([['Airframe', 100, 350]]), after(built([['Chute', 15, 200]]), WHOLE)].map((each) => cause(each)),
    ).toEqual([null, null]);
  });

  test('is in doubt again when the confirmed masses change', () => {
    const all = after(empty, addComponent(part(20, 60)), weighWhole(point(150, 110)), confirmed);
    expect(cause(after(all, deleteLine(all.history[1].id)))).toBe('front-heavy');
  });
});

test('a rocket that may have lost lines is in doubt until it is weighed whole', () => {
  const { history } = withMassesInDoubt({ history: { id: listed.history } } as any, ['id']);
  const damaged = { ...listed, history: history.id };
  expect([listed, damaged, after(damaged, WHOLE)].map((each) => cause(each))).toEqual([null, 'lost', null]);
});

describe('a component that is most of the rocket', () => {
  const one = built([['Rocket', 100, 395]]);
  const { id } = one.history[0];

  test('is in doubt past 5 % from its last balancing, also in small steps', () => {
    const steps = (balance) =>
      after(one, edited('Rocket', reads(104, balance)), edited('Rocket', reads(108)));
    expect([null, 'same'].map((balance) => cause(steps(balance)))).toEqual(['unbalanced', null]);
  });

  test('and again if the weigh-in that balanced it is deleted', () => {
    const twice = after(one, weighComponent(id, reads(300, 531.7)), weighComponent(id, reads(305)));
    expect([cause(twice), cause(after(twice, deleteLine(twice.history[1].id)))]).toEqual([
      null,
      'unbalanced',
    ]);
  });
});

describe('a liftoff mass', () => {
  const liftoffG = (build) => loadoutOf(build, C6).liftoffMassG;
  const airframe = built([['Airframe', 80, 330]]);

  test('ends when any other mass is entered, and says so until the next edit', () => {
    const typed = after(listed, weighAtLiftoff(133));
    const ends = [
      addComponent(part(5, 330)),
      weighComponent(FINS, gains(5)),
      weighWhole(point(135, 330)),
    ].map((edit) => after(typed, edit));
    expect(ends.map(liftoffG)).toEqual(Array(3).fill(expect.closeTo(135 + 24.1)));
    expect(liftoffG(after(typed, edited('Fins', reads(25))))).toBeCloseTo(135 + 24.1);
    expect(liftoffG(after(typed, removeComponent(CHUTE)))).toBeCloseTo(115 + 24.1);
    expect(liftoffG(after(typed, moveComponent(CHUTE, 210)))).toBeCloseTo(133 + 24.1);
    expect([ends[0], after(ends[0], WHOLE)].map((each) => kinds(each).includes('override-ended'))).toEqual([
      true,
      false,
    ]);
  });

  test('flies a rocket that has no other mass', () => {
    expect(liftoffG(after(empty, weighAtLiftoff(75.9)))).toBeCloseTo(100);
  });

  test('is a doubt past 5 % of the dry mass, whatever the motor', () => {
    for (const motor of [null, C6, bundledMotor(ESTES_D12)])
      expect(
        [4, 4.1, -4.1].map((extraG) => cause(after(airframe, weighAtLiftoff(80 + extraG)), motor)),
      ).toEqual([null, 'override', 'override']);
  });

  test('stays what the scale showed when an earlier slip is corrected, and leaves no trace when cleared', () => {
    const slipped = after(built([['Airframe', 57.9, 330]]), weighAtLiftoff(77.9));
    expect(liftoffG(after(slipped, correctLine(slipped.history[0].id, { massG: 75.9 })))).toBeCloseTo(102);
    expect(after(airframe, weighAtLiftoff(1), weighAtLiftoff(80), weighAtLiftoff(null))).toEqual(airframe);
  });
});

test('nose weight taken twice is one component', () => {
  const { components } = massesOf(after(listed, addNoseWeight(point(3, 50)), addNoseWeight(point(1, 50))));
  expect(components.slice(5)).toMatchObject([{ name: 'Nose weight', ...point(4, 50) }]);
});

test('a sum of parts names its nose weight', () => {
  expect(source(after(listed, addNoseWeight(point(6, 50))))).toBe(
    'estimated from 6 parts, among them 6 g of nose weight',
  );
});

test('a duplicate’s CG is not said to be measured', () => {
  expect(source(after(weighed, correctLine(lastId(weighed), { isCopied: true })))).toMatch(
    /^estimated from its original/,
  );
});

test('the CG says where it comes from', () => {
  expect([empty, listed, weighed, after(weighed, weighComponent(FINS, gains(1)))].map(source)).toEqual([
    null,
    'estimated from 5 parts',
    'measured on Jan 1, 2027',
    'estimated from the weigh-in of Jan 1, 2027 and later changes',
  ]);
});
