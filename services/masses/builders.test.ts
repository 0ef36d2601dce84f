// Whole stories, as builders tell them. Each ends with the real rocket's margin, worked out by hand, or is not green.
import { adviseNoseWeight } from '../advice/nose-weight';
import { EXAMPLE_ROCKET } from '../example-rocket';
import {
  after,
  built,
  cause,
  dry,
  gains,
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
import {
  addComponent,
  addNoseWeight,
  correctLine,
  forgetReshaping,
  redesign,
  weighAtLiftoff,
  weighComponent,
  weighWhole,
} from './edits';

const C6: any = bundledMotor(ESTES_C6);
const reshaped = (changes) => (build, stamp) => redesign({ ...build.rocket, ...changes })(build, stamp);
const weighing = (name, measured) => (build, stamp) =>
  weighComponent(named(build, name).id, measured)(build, stamp);
const example = (finSpan, count = 5) =>
  built(
    EXAMPLE_ROCKET.components
      .slice(0, count)
      .map(({ name, massG, cgPositionMm }) => [name, massG, cgPositionMm]),
    { ...EXAMPLE_ROCKET.design, finSpan },
  );

// The check rocket's nose gives CNα 2 at 46.6 mm, and its fins 9.081 at 560.5 mm.
describe('fins typed at 530 mm', () => {
  const CONE = { foreD: 41.6, aftD: 30, length: 40, position: 600 };
  const coned = after(built([['Airframe', 100, 430]]), reshaped({ bodyLength: 540, transition: CONE }));

  test('stay off a tail cone that is added behind them', () => {
    // The cone gives −0.960 at 618.9, so the CP is 453.4: (453.4 − 435) / 41.6.
    expect(verdict(after(coned, weighWhole(point(108, 435)))).label).toBe('0.44 cal Unstable');
  });

  test('stay when the body’s length is corrected', () => {
    const corrected = after(
      built([], { bodyLength: 540 }),
      weighWhole(point(100, 440)),
      redesigned({ bodyLength: '520' }),
    );
    expect(verdict(corrected).tone).not.toBe('stable');
    // (467.75 − 440) / 41.6
    expect(verdict(after(corrected, forgetReshaping)).label).toBe('0.67 cal Marginal');
  });

  test('stay when the cone is lengthened or removed', () => {
    const edits = [
      redesigned({ bodyLength: '570', 'transitions.0.length': '70' }),
      reshaped({ bodyLength: 500, transition: null }),
    ];
    expect(edits.map((edit) => loadoutOf(after(coned, edit), null).geometry.finSets[0].fromMm)).toEqual([
      530, 530,
    ]);
  });
});

test('advised nose weight that is never fitted is named, and not green', () => {
  // The check rocket at 2.5 times the size: CP 1,169.4, and (1,169.4 − 1,097.6) / 104 = 0.69.
  const shape = {
    noseLength: 250,
    bodyDiameter: 104,
    bodyLength: 1250,
    finRoot: 175,
    finTip: 75,
    finSpan: 125,
    finSweep: 100,
    finPosition: 1325,
  };
  const marginal = after(built([], shape), weighWhole(point(1300, 1097.6)));
  const advice: any = adviseNoseWeight(loadoutOf(marginal, null), 0.1);
  // To 1,039.4 mm: 1,300 × 58.2 / 914.4
  expect([verdict(marginal).label, advice.weight.massG]).toEqual([
    '0.69 cal Marginal',
    expect.closeTo(82.8, 0),
  ]);
  const { label, tone, findings } = verdict(after(marginal, addNoseWeight(advice.weight)));
  expect([label, tone, findings[0].detail]).toEqual([
    '1.25 cal Stable',
    undefined,
    expect.stringContaining('Nose weight'),
  ]);
});

// With a 26 mm span the example's fins give CNα 5.938 at 415.0 mm, and its nose 2 at 41.9: a CP of 321.0 mm.
describe('the example with a 26 mm span and a C6', () => {
  test('forgets +20, a slip for +2, once the nose is weighed as 14', () => {
    const build = after(
      example(26),
      weighWhole(point(49, 245)),
      weighing('Nose cone', gains(20)),
      weighing('Nose cone', reads(14)),
    );
    // (49 × 245 + 2 × 58 + 24.1 × 415) / 75.1 = 294.6
    expect([dry(build), verdict(build, C6).label]).toEqual([near(51, 237.67), '0.78 cal Marginal']);
  });

  test('is not green on 2 g of clay in a nose that was listed 3 g light', () => {
    const build = after(example(26), weighWhole(point(60, 250)), weighing('Nose cone', reads(17)));
    expect(verdict(build, C6)).toMatchObject({ label: '1.10 cal Stable', tone: undefined });
    // (60 × 250 + 2 × 58 + 24.1 × 415) / 86.1 = 291.7
    expect(verdict(after(build, correctLine(named(build, 'Nose cone').id, { massG: 15 })), C6).label).toBe(
      '0.87 cal Marginal',
    );
  });
});

test('a retainer that was typed as 50 g for 5 is not green when an 8 g one is fitted', () => {
  const listed = built([
    ['Nose', 20, 60],
    ['Airframe', 70, 500],
    ['Retainer', 50, 590],
  ]);
  const build = after(listed, weighWhole(point(100, 445)), weighing('Retainer', reads(8)));
  expect([verdict(build).tone, cause(build)]).toEqual([undefined, 'changes']);
  // (44,500 + 3 × 590) / 103 = 449.2
  const corrected = after(build, correctLine(named(build, 'Retainer').id, { massG: 5 }));
  expect([dry(corrected), verdict(corrected).label]).toEqual([near(103, 449.22), '0.45 cal Unstable']);
});

test('the example with a 24 mm span is not green on its nose, parachute and tube alone', () => {
  expect([verdict(example(24, 3), C6).tone, cause(example(24, 3))]).toEqual([undefined, 'no-tail']);
  // With its mount and fins the CG is 21,990 / 73.1 = 300.8, and the CP 310.9.
  expect(verdict(example(24), C6).label).toBe('0.30 cal Unstable');
});

test('ballast that a typed liftoff mass already included is counted once', () => {
  const build = after(
    built([['Airframe', 624 - 24.1, 400]]),
    weighAtLiftoff(639 - 24.1),
    addComponent(part(15, 300, 'Ballast')),
  );
  expect(loadoutOf(build, C6).liftoffMassG).toBeCloseTo(639);
});
