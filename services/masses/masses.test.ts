// The check rocket's CP is 467.75 mm, and a caliber 41.6 mm.
import {
  after,
  built,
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
import { ESTES_C6 } from '../fixtures/samples';
import { loadoutOf } from '../loadout';
import { bundledMotor } from '../motors/library';
import { correctionOf } from '../validation/corrections';
import { looksLikeWholeRocket, massesOf } from './build';
import {
  addComponent,
  addNoseWeight,
  confirmMasses,
  correctLine,
  deleteLine,
  editComponent,
  removeComponent,
  weighAtLiftoff,
  weighComponent,
  weighWhole,
} from './edits';
import { loggedWeighIns } from './logged-weigh-ins';
import { withMassesInDoubt } from './lost-lines';

const C6: any = bundledMotor(ESTES_C6);
const listed = built([
  ['Nose', 20, 60],
  ['Tube', 50, 350],
  ['Chute', 15, 200],
  ['Fins', 20, 570],
  ['Mount', 25, 560],
]);
const empty = built([]);
const [NOSE, , , FINS] = listed.history.map(({ id }) => id);
const WHOLE = weighWhole(point(150, 440));
const weighed = after(listed, WHOLE);

const edited = (name, measured, isChange?) => (build, stamp) =>
  editComponent(named(build, name), { name, partId: null, ...measured }, isChange)(build, stamp);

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
    expect(
      loggedWeighIns(massesOf(corrected), metric).map(({ text, change }) => `${text} ${change}`),
    ).toEqual(['Fins weighed 25 g +5 g', 'Whole rocket weighed 150 g +15 g', 'Fins weighed 27 g +2 g']);
  });

  test('in a weigh-in before a move', () => {
    const added = after(listed, addComponent(part(25, 150, 'Camera')));
    const slipped = after(added, weighComponent(lastId(added), reads(52)));
    const deleted = after(slipped, edited('Camera', reads(52, 480)), deleteLine(lastId(slipped)));
    expect(named(deleted, 'Camera')).toMatchObject(point(25, 480));
  });

  test('in a better measurement, whose answer stays with it', () => {
    const slipped = after(listed, weighComponent(FINS, reads(25)), WHOLE, edited('Fins', reads(53), false));
    const corrected = after(slipped, correctLine(lastId(slipped), { massG: 35 }));
    expect([dry(corrected), named(corrected, 'Fins').massG, verdict(corrected).label]).toEqual([
      near(150, 440),
      35,
      '0.67 cal Marginal',
    ]);
  });

  test('in a whole weigh-in that a part was listed under', () => {
    const slipped = after(weighed, weighWhole(point(710, 440)));
    const deleted = after(slipped, addComponent(part(20, 150, 'Camera'), false), deleteLine(lastId(slipped)));
    // (150 × 440 + 20 × 150) / 170. The camera may have been there the first time too, so it is not green yet.
    expect([dry(deleted), kinds(deleted)]).toEqual([near(170, 405.88), ['unanswered', 'no-motor']]);
    expect(verdict(after(deleted, confirmMasses('unanswered'))).tone).toBe('stable');
  });

  test('in the answer that a part was added since, though its next figure was never asked about', () => {
    const slipped = after(empty, WHOLE, addComponent(part(20, 60, 'Nose'), true));
    const corrected = (measured) =>
      after(
        slipped,
        weighComponent(lastId(slipped), measured),
        correctLine(lastId(slipped), { isChange: false }),
      );
    // 8 g more in the nose give 1.13 calibers. If 28 g was only the better figure, it has 0.67.
    expect([verdict(corrected(reads(28))), verdict(corrected(gains(8)))]).toMatchObject([
      { tone: undefined, alarm: 'Unclear what was weighed' },
      { tone: 'stable', label: '1.13 cal Stable' },
    ]);
    const build = corrected(reads(28));
    const { editOf } = correctionOf(build.history.at(-1), build, metric);
    const answered = after(build, editOf({ ...reads(28), stillBalances: false, isChange: false }));
    expect(verdict(answered)).toMatchObject({ label: '0.67 cal Marginal', alarm: null });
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

  test('in a first entry, which its own form corrects in place', () => {
    expect(after(listed, edited('Fins', reads(200, 57)), edited('Fins', reads(20, 570))).history).toEqual(
      listed.history,
    );
  });
});

describe('after a whole-rocket weigh-in', () => {
  test('a change counts by its own mass and moment', () => {
    // (66,000 + 8 × 60) / 158; (66,000 + 50 × 100) / 200; (66,000 − 20 × 570) / 130; (66,000 + 15 × 100) / 150
    expect(dry(after(weighed, weighComponent(NOSE, reads(28), true)))).toEqual(near(158, 420.76));
    expect(dry(after(weighed, addComponent(part(50, 100))))).toEqual(near(200, 355));
    expect(dry(after(weighed, removeComponent(FINS)))).toEqual(near(130, 420));
    expect(dry(after(weighed, edited('Chute', reads(15, 300))))).toEqual(near(150, 450));
  });

  test('describing better what was on the scale changes nothing', () => {
    for (const edit of [
      weighComponent(NOSE, reads(28, 70), false),
      addComponent(part(50, 100), false),
      removeComponent(FINS, false),
      edited('Chute', reads(15, 300), false),
    ])
      expect(dry(after(weighed, edit))).toEqual(near(150, 440));
  });

  test('a better figure for what has changed since does change the rocket', () => {
    const camera = after(weighed, addComponent(part(20, 100, 'Camera')));
    expect(dry(after(camera, weighComponent(lastId(camera), reads(50), false)))).toEqual(near(200, 355));
    expect(
      dry(after(weighed, weighComponent(FINS, reads(27)), weighComponent(FINS, reads(29), false)))!.massG,
    ).toBe(159);
    // A gain of 4 g stays one, whatever the fins weighed before.
    expect(
      dry(after(weighed, weighComponent(FINS, gains(4)), weighComponent(FINS, reads(29), false)))!.massG,
    ).toBe(154);
  });

  test('a gain counts either way, and the answer is about the balance point given with it', () => {
    const painted = (isChange) =>
      after(weighed, edited('Tube', { ...gains(4), cgPositionMm: 300 }, isChange));
    // (66,000 + 54 × 300 − 50 × 350) / 154; (66,000 + 4 × 300) / 154
    expect([dry(painted(true)), dry(painted(false))]).toEqual([near(154, 420.13), near(154, 436.36)]);
    // (66,000 + 40 × 570) / 190
    expect(dry(after(weighed, weighComponent(FINS, gains(40), false)))).toEqual(near(190, 467.37));
  });

  test('there is no margin once more has been taken away than there was', () => {
    const heavy = after(built([['Bay', 220, 100]]), WHOLE);
    expect(kinds(after(heavy, removeComponent(heavy.history[0].id)))).toContain('impossible-mass');
    expect(kinds(after(listed, weighComponent(FINS, gains(-25))))).toContain('impossible-mass');
  });

  test('deleting it brings back the sum of the parts, and the doubt that it had cleared', () => {
    const settled = after(listed, redesigned({ 'finSets.0.finSpan': '80' }), WHOLE);
    const deleted = after(settled, deleteLine(lastId(settled)));
    expect([kinds(settled).includes('reshaped'), kinds(deleted).includes('reshaped')]).toEqual([false, true]);
    // 47,100 / 130
    expect(dry(deleted)).toEqual(near(130, 362.31));
  });
});

describe('what is probably not the whole rocket is in doubt until it is confirmed', () => {
  const onWhole = after(empty, WHOLE);
  const onChute = after(built([['Chute', 15, 200]]), WHOLE);
  test.each([
    [
      'nose weight on a deleted weigh-in',
      after(onWhole, addNoseWeight(point(6, 50)), deleteLine(lastId(onWhole))),
    ],
    ['a bay on a deleted weigh-in', after(onWhole, addComponent(part(60, 380)), deleteLine(lastId(onWhole)))],
    [
      'a gain on a deleted weigh-in',
      after(onWhole, weighWhole({ ...point(4, 420), isRelative: true }), deleteLine(lastId(onWhole))),
    ],
    [
      'a bay on a deleted weigh-in, whose one listed part is off the rocket',
      after(
        onChute,
        removeComponent(onChute.history[0].id),
        addComponent(part(60, 380)),
        deleteLine(lastId(onChute)),
      ),
    ],
    [
      'a list without the fins that a deleted weigh-in had counted',
      after(weighed, removeComponent(FINS, false), deleteLine(lastId(weighed))),
    ],
    ['only a nose', built([['Nose', 20, 60]])],
    [
      'only a nose that reaches past the front fifth',
      built([['Nose', 60, 170]], { noseLength: 250, bodyLength: 350 }),
    ],
    ['balanced at 17 mm', after(empty, weighWhole(point(150, 17)))],
  ])('%s', (_, build) => {
    expect(verdict(build)).toMatchObject({ tone: undefined, alarm: 'Probably not the whole rocket' });
    expect(verdict(after(build, confirmMasses('partial'))).tone).toBe('stable');
  });

  test('and a confirmation does not outlast the masses that it was given for', () => {
    const confirmed = after(
      empty,
      addComponent(part(20, 60)),
      weighWhole(point(150, 110)),
      confirmMasses('partial'),
    );
    expect(kinds(after(confirmed, deleteLine(confirmed.history[1].id)))).toContain('partial');
  });

  test('as is a rocket that may have lost lines to damaged storage', () => {
    const { history } = withMassesInDoubt({ history: { id: listed.history } } as any, ['id']);
    const damaged = { ...listed, history: history.id };
    expect([
      verdict(listed).tone,
      verdict(damaged).tone,
      verdict(after(damaged, confirmMasses('lost'))).tone,
    ]).toEqual(['stable', undefined, 'stable']);
  });
});

describe('“The masses are right”, said of thicker fins', () => {
  const thicker = after(listed, redesigned({ 'finSets.0.finThicknessMm': '12' }));
  const CONFIRM = confirmMasses('reshaped');

  test('lapses if the weigh-in of those fins is deleted', () => {
    const heavy = after(thicker, weighComponent(FINS, reads(90)));
    // (47,100 + 70 × 570) / 200 = 435
    expect(verdict(after(heavy, CONFIRM))).toMatchObject({ label: '0.79 cal Marginal', alarm: null });
    expect(verdict(after(heavy, CONFIRM, deleteLine(lastId(heavy))))).toMatchObject({
      tone: undefined,
      alarm: 'Shape changed since weighing',
    });
  });

  test('does not clear an older doubt, when the whole weigh-in that had cleared it is deleted', () => {
    const settled = after(thicker, weighWhole(point(200, 435)));
    const sanded = after(settled, redesigned({ 'finSets.0.finEdge': 'rounded' }), CONFIRM);
    expect(kinds(after(sanded, deleteLine(lastId(settled))))).toContain('reshaped');
  });

  test('outlasts what is done to the parts afterwards', () => {
    const confirmed = after(thicker, addComponent(part(5, 560, 'Fillets')), CONFIRM);
    for (const edit of [edited('Fillets', reads(6)), edited('Fillets', reads(5, 565)), removeComponent(NOSE)])
      expect(kinds(after(confirmed, edit))).not.toContain('reshaped');
  });
});

describe('a component that is most of the rocket', () => {
  const one = built([['Rocket', 100, 395]]);
  const { id } = one.history[0];

  test('is in doubt past 5 % from its last balancing, also in small steps', () => {
    const steps = (balance) =>
      after(one, edited('Rocket', reads(104, balance)), edited('Rocket', reads(108)));
    expect([null, 'same'].map((balance) => kinds(steps(balance)).includes('unbalanced'))).toEqual([
      true,
      false,
    ]);
  });

  test('and again if the weigh-in that balanced it is deleted', () => {
    const twice = after(one, weighComponent(id, reads(300, 531.7)), weighComponent(id, reads(305)));
    expect(kinds(twice)).not.toContain('unbalanced');
    expect(kinds(after(twice, deleteLine(twice.history[1].id)))).toContain('unbalanced');
  });
});

describe('a liftoff mass', () => {
  const liftoffG = (build) => loadoutOf(build, C6).liftoffMassG;
  const airframe = built([['Airframe', 75.9, 330]]);

  test('typed before any other mass gives way to the first, and says so', () => {
    const typed = after(empty, weighAtLiftoff(100 - 24.1));
    for (const first of [addComponent(part(75.9, 330)), weighWhole(point(75.9, 330))])
      expect([liftoffG(typed), liftoffG(after(typed, first)), kinds(after(typed, first), C6)]).toEqual([
        expect.closeTo(100),
        expect.closeTo(100),
        ['liftoff-replaced'],
      ]);
  });

  test('follows later parts, and past 5 % is a finding', () => {
    expect(liftoffG(after(airframe, weighAtLiftoff(95.9), addComponent(part(80, 100))))).toBeCloseTo(200);
    const isFound = (extraG) =>
      kinds(after(airframe, weighAtLiftoff(75.9 + extraG)), C6).includes('extra-mass');
    expect([5, 5.1, -5.1].map(isFound)).toEqual([false, true, true]);
  });

  test('follows a part that is taken off, and goes with the last', () => {
    // 132 − 20 + 24.1
    expect(liftoffG(after(listed, weighAtLiftoff(132), removeComponent(NOSE)))).toBeCloseTo(136.1);
    expect(liftoffG(after(airframe, weighAtLiftoff(78), removeComponent(airframe.history[0].id)))).toBeNull();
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

test('the whole rocket is suspected by its name, or by its mass and balance', () => {
  const nose = built([['Nose', 20, 60]]);
  const sixty = built([
    ['Nose', 20, 60],
    ['Tube', 40, 350],
  ]);
  const suspected = (build, ...parts) => parts.map((each) => looksLikeWholeRocket(build, each));
  expect(suspected(sixty, part(95, 400, 'Alpha'), part(20, 50, 'Finished rocket'))).toEqual([true, true]);
  expect(suspected(sixty, part(95, 570), part(20, 300), part(95, 300, 'Camera'))).toEqual([
    false,
    false,
    false,
  ]);
  expect(suspected(nose, part(20, 140, 'Chute'), part(20, 250, 'Parachute'), part(50, 350, 'BT-60'))).toEqual(
    [false, false, false],
  );
});
