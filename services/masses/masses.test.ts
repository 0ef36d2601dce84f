import * as fc from 'fast-check';
import { findingsOf } from '../advice/findings';
import { airframes, between, SEEDED } from '../fixtures/arbitraries';
import { aLoadout, aComponent, anAirframe, aRocket, ESTES_C6, nextId } from '../fixtures/samples';
import { bundledMotor } from '../motors/library';
import { createFormat } from '../units';
import { designForm, designOf, designSchema } from '../validation/rocket';
import { dryMassOf, looksLikeWholeRocket, needsBalancePoint } from './build';
import {
  addComponent,
  addNoseWeight,
  alreadyWeighed,
  confirmMasses,
  correctWeighIn,
  correctWholeWeighIn,
  editComponent,
  historyOf,
  removeComponent,
  weighComponent,
  weighWhole,
} from './edits';
import { reshape } from './reshape';

const metric = createFormat('metric', 'en-US');
let minutes = 0;
const after = (build, ...edits) =>
  edits.reduce((each, edit) => edit(each, { id: nextId(), now: new Date(2027, 0, 1, 0, minutes++) }), build);

function built(parts, changes = {}) {
  const rocket = aRocket(changes);
  return {
    rocket,
    components: parts.map(([massG, at]) => aComponent(rocket, 'Part', massG, at)),
    weighIns: [],
  };
}

const point = (massG, cgPositionMm) => ({ massG, cgPositionMm });
const near = (massG, cgPositionMm) => point(expect.closeTo(massG, 6), expect.closeTo(cgPositionMm, 6));
const part = (massG, at, name = 'Part') => ({ name, partId: null, ...point(massG, at) });
const dry = ({ rocket, components }) => dryMassOf(rocket, components);
const kinds = ({ rocket, components }) =>
  findingsOf(aLoadout(rocket, components, null), null).map(({ kind }) => kind);
const positions = ({ components }) => components.map(({ cgPositionMm }) => cgPositionMm);
const onFirst =
  (edit, ...values) =>
  (build, stamp) =>
    edit(build.components[0], ...values)(build, stamp);

/** Through the form, as the editor does it. */
const retyped = (build, typed, cause: any = 'rebuilt') =>
  reshape(
    build,
    designOf(
      designSchema(metric, build.rocket).validateSync({ ...designForm(build.rocket), ...typed }),
      build.rocket,
    ),
    cause,
  );

describe('a change of length', () => {
  const three = built(
    [
      [50, 50],
      [100, 315],
      [200, 570],
    ],
    { motorPosition: 560, finPosition: 520 },
  );
  const reducer = { foreD: 41.6, aftD: 30, length: 50, position: 300 };

  test('carries the masses, fins and motor along', () => {
    const longer = retyped(
      built(
        [
          [50, 50],
          [100, 310],
          [200, 570],
        ],
        { motorPosition: 560, finPosition: 520 },
      ),
      { noseLength: '150', bodyLength: '700' },
    );
    // Halfway along the nose; halfway between nose and fins; 30 mm from the tail.
    expect(positions(longer)).toEqual([75, 460, 820]);
    expect(longer.rocket).toMatchObject({ finPosition: 770, motorPosition: 810 });
  });

  test('leaves them if it was a correction, and a retyped position stands', () => {
    const corrected = retyped(three, { noseLength: '150' }, 'mistyped');
    expect([positions(corrected), corrected.rocket.weighedAirframe]).toEqual([[50, 315, 570], null]);
    expect(retyped(three, { bodyLength: '700', finPosition: '520' }).rocket.finPosition).toBe(520);
  });

  test('keeps a boat tail at the tail, and another transition by the nose', () => {
    const placed = (position, typed) =>
      retyped(built([], { transition: { ...reducer, position } }), typed).rocket.transition!.position;
    expect(placed(550, { bodyLength: '700' })).toBe(750);
    expect(placed(550, { transition: { ...reducer, position: 550, length: '80' } })).toBe(520);
    expect(placed(300, { bodyLength: '700', noseLength: '120' })).toBe(320);
  });

  test('is a finding until the masses are confirmed, weighed again, or the shape is back', () => {
    const changed = retyped(three, { finSpan: '80' });
    expect(kinds(changed)).toContain('reshaped');
    expect(kinds(retyped(three, { noseLength: '150', finSpan: '80' }, 'mistyped'))).toContain('reshaped');
    expect(kinds(after(changed, onFirst(weighComponent, point(51, null))))).toContain('reshaped');
    for (const settled of [
      confirmMasses(changed),
      after(changed, weighWhole(point(360, 400))),
      retyped(changed, { finSpan: '50' }),
    ])
      expect(kinds(settled)).not.toContain('reshaped');
    const weighed = after(changed, weighWhole(point(360, 400)));
    expect(kinds(after(weighed, correctWholeWeighIn(weighed.rocket.wholeWeighIns[0], null)))).toContain(
      'reshaped',
    );
  });

  test('of the nose keeps everything behind it at the same distance from the tail', () => {
    const shares = fc.array(between(0.001, 1.2), { minLength: 1, maxLength: 5 });
    fc.assert(
      fc.property(airframes(10, 2000), shares, between(0.1, 1000), (airframe, along, longerMm) => {
        const places = along.map((share) => airframe.noseLength + share * airframe.bodyLength);
        const parts = built(
          places.map((at) => [10, at]),
          { ...airframe, motorPosition: places[0] },
        );
        const before = after(
          parts,
          weighWhole(point(90, places[0])),
          onFirst(weighComponent, point(12, places.at(-1))),
        );
        const fromTail = (build) => {
          const { noseLength, bodyLength, finPosition, motorPosition, transition } = build.rocket;
          const all = [
            finPosition,
            motorPosition,
            transition?.position ?? finPosition,
            dry(build)!.cgPositionMm,
            ...positions(build),
            build.weighIns[0].previousCgPositionMm,
          ];
          return all.map((at) => noseLength + bodyLength - at);
        };
        const longer = retyped(before, { noseLength: (airframe.noseLength + longerMm).toFixed(6) });
        expect(fromTail(longer)).toEqual(fromTail(before).map((mm) => expect.closeTo(mm, 5)));
      }),
      SEEDED,
    );
  });
});

describe('a whole-rocket weigh-in', () => {
  const weighed = after(
    built([
      [30, 100],
      [60, 400],
    ]),
    weighWhole(point(100, 350)),
  );

  test('replaces the sum, and later changes count by their own mass and moment', () => {
    expect(dry(weighed)).toEqual(near(100, 350));
    expect(dry(after(weighed, addComponent(part(25, 50))))).toEqual(near(125, 290));
    expect(dry(after(weighed, removeComponent(weighed.components[1].id)))).toEqual(near(40, 275));
    expect(dry(after(weighed, onFirst(weighComponent, point(55, null))))).toEqual(near(125, 300));
  });

  test('is not changed by listing, or correcting, what was on the scale', () => {
    expect(dry(after(weighed, alreadyWeighed(addComponent(part(25, 50)))))).toEqual(near(100, 350));
    const later = after(
      built([[30, 100]]),
      onFirst(weighComponent, point(13, null)),
      weighWhole(point(100, 350)),
    );
    expect(dry(after(later, onFirst(correctWeighIn, later.weighIns[0], point(31, null))))).toEqual(
      near(100, 350),
    );
  });

  test('gives no margin once more has been taken away than it held', () => {
    const wrong = after(built([[120, 100]]), weighWhole(point(100, 350)));
    expect(kinds(after(wrong, removeComponent(wrong.components[0].id)))).toContain('impossible-mass');
  });

  test('can be corrected or deleted', () => {
    const [whole] = weighed.rocket.wholeWeighIns;
    expect(dry(after(weighed, correctWholeWeighIn(whole, point(110, 340))))).toEqual(near(110, 340));
    expect(dry(after(weighed, correctWholeWeighIn(whole, null)))).toEqual(near(90, 300));
  });

  test('is suspected in a new part with the name, or the mass and balance, of the whole', () => {
    const parts = built([
      [30, 100],
      [60, 400],
    ]);
    const suspects = [
      part(95, 310),
      part(20, 50, 'Finished rocket'),
      part(95, 570),
      part(20, 300, 'Rocket camera'),
    ];
    expect(suspects.map((each) => looksLikeWholeRocket(parts, each))).toEqual([true, true, false, false]);
  });
});

describe('a component that is most of the rocket', () => {
  const one = built([[100, 395]]);
  const needs = (build, massG) => needsBalancePoint(build, build.components[0], massG);

  test('needs its balance point past 5 %, also in small steps', () => {
    expect([
      needs(one, 105),
      needs(one, 105.1),
      needs(one, 94),
      needs(
        built([
          [20, 580],
          [100, 300],
        ]),
        220,
      ),
    ]).toEqual([false, true, true, false]);
    expect(needs(after(one, onFirst(weighComponent, point(104, null))), 108)).toBe(true);
    expect(needs(after(one, onFirst(weighComponent, point(104, 395))), 108)).toBe(false);
  });

  test('is a finding if the weigh-in that gave it is deleted', () => {
    const twice = after(
      one,
      onFirst(weighComponent, point(300, 531.7)),
      onFirst(weighComponent, point(305, null)),
    );
    expect(kinds(twice)).not.toContain('unbalanced');
    expect(kinds(after(twice, onFirst(correctWeighIn, twice.weighIns[0], null)))).toContain('unbalanced');
  });
});

test('through any edits, the history agrees with the component', () => {
  const step = fc.record({
    act: fc.constantFrom('weigh', 'edit', 'correct', 'delete'),
    massG: fc.integer({ min: 1, max: 4 }),
    at: fc.option(fc.nat(600)),
    which: fc.nat(),
  });
  fc.assert(
    fc.property(fc.array(step, { maxLength: 12 }), (steps) => {
      let build = built([
        [2, 300],
        [50, 100],
      ]);
      for (const { act, massG, at, which } of steps) {
        const past = build.weighIns[which % build.weighIns.length];
        const typed = part(massG, at ?? build.components[0].cgPositionMm);
        if (act === 'weigh') build = after(build, onFirst(weighComponent, point(massG, at)));
        else if (act === 'edit') build = after(build, onFirst(editComponent, typed));
        else if (past)
          build = after(build, onFirst(correctWeighIn, past, act === 'delete' ? null : point(massG, at)));

        const [component] = build.components;
        const history = historyOf(build, component.id);
        if (act === 'edit') expect(component).toMatchObject(typed);
        expect(history.at(-1)?.massG ?? component.massG).toBe(component.massG);
        expect(history.slice(1).map((each) => each.previousMassG)).toEqual(
          history.slice(0, -1).map((each) => each.massG),
        );
        expect(
          history.findLast((each) => each.cgPositionMm !== null)?.cgPositionMm ?? component.cgPositionMm,
        ).toBe(component.cgPositionMm);
      }
    }),
    SEEDED,
  );
});

test('deleting the only weigh-in brings back what was first entered', () => {
  const weighed = after(built([[100, 395]]), onFirst(weighComponent, point(300, 531.7)));
  expect(after(weighed, onFirst(correctWeighIn, weighed.weighIns[0], null)).components[0]).toMatchObject(
    point(100, 395),
  );
});

test('nose weight taken twice is one component', () => {
  const { components } = after(built([[100, 395]]), addNoseWeight(point(3, 50)), addNoseWeight(point(1, 70)));
  expect(components.slice(1)).toMatchObject([{ name: 'Nose weight', ...near(4, 55) }]);
});

test('a weighed liftoff mass follows parts and motors, and past 5 % is a finding', () => {
  const loadout = (extraG, ...parts) => {
    const { rocket, components } = built([[75.9, 330], ...parts], { ...anAirframe(), liftoffExtraG: extraG });
    return aLoadout(rocket, components, bundledMotor(ESTES_C6)!);
  };
  expect(loadout(20, [80, 100]).liftoffMassG).toBeCloseTo(200);
  expect(loadout(-80).liftoffMassG).toBeCloseTo(100);
  expect(
    [5, 5.1, -5.1].map((extraG) =>
      findingsOf(loadout(extraG), null).some(({ kind }) => kind === 'extra-mass'),
    ),
  ).toEqual([false, true, true]);
});
