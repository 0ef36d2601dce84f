import { configureStore } from '@reduxjs/toolkit';
import * as fc from 'fast-check';
import { rankForMount, tryMotor } from '@/services/advice/ranking';
import { remediesFor } from '@/services/advice/remedies';
import { between, SEEDED } from '@/services/fixtures/arbitraries';
import { aComponent, aRocket, recordsWith } from '@/services/fixtures/samples';
import { bundledMotors } from '@/services/motors/library';
import { DEFAULT_SETTINGS } from '@/services/records';
import { createFormat } from '@/services/units';
import { recordsReducer } from '../records-reducer';
import { selectLoadout } from '../rockets/selectors';
import { applyRemedy } from './thunks';

const storeWith = (records): any =>
  configureStore({
    reducer: { records: recordsReducer },
    preloadedState: { records },
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });

test('every offered remedy, once taken, gives the count that it promised', () => {
  const offered = { railLength: 0, largestClass: 0, electronicEjection: 0, level: 0, lacksMargin: 0 };
  const cases = fc.record({
    mountDiameterMm: fc.constantFrom(13, 18, 24, 29, 38),
    wider: between(1.1, 2.6),
    heft: between(0.02, 0.2),
    cgShare: between(0.45, 0.75),
    railLength: fc.constantFrom(600, 900, 1000),
    largestClass: fc.constantFrom(null, 'C', 'G'),
    guideHeightMm: fc.option(fc.nat(300)),
    level: fc.constantFrom(0, 0, 1),
    units: fc.constantFrom('metric' as const, 'imperial' as const),
  });
  fc.assert(
    fc.property(cases, ({ wider, heft, cgShare, level, units, ...inputs }) => {
      const d = inputs.mountDiameterMm * wider;
      const rocket = aRocket({
        ...inputs,
        bodyDiameter: d,
        noseLength: 3 * d,
        bodyLength: 13 * d,
        finRoot: 2 * d,
        finTip: d,
        finSweep: d,
        finSpan: 1.2 * d,
        finPosition: 14 * d,
      });
      const records = recordsWith({
        rockets: [rocket],
        components: [aComponent(rocket, 'Airframe', (heft * d ** 3) / 25, cgShare * 16 * d)],
        settings: { ...DEFAULT_SETTINGS, level },
      });
      const countIn = (state) =>
        rankForMount(selectLoadout(state, rocket.id)!, bundledMotors()).recommended.length;
      const shortOfMarginIn = (state) =>
        bundledMotors()
          .filter(({ diameterMm }) => diameterMm === inputs.mountDiameterMm)
          .map((motor) => tryMotor(selectLoadout(state, rocket.id)!, motor).objections.join())
          .filter((objections) => /^((unstable|marginal|breeze),?)+$/.test(objections)).length;
      const offers = remediesFor(
        selectLoadout({ records }, rocket.id)!,
        bundledMotors(),
        createFormat(units, 'en-US'),
      );
      for (const { change, count, lacksMargin } of offers) {
        const store = storeWith(records);
        store.dispatch(applyRemedy(rocket.id, change));
        const counted = lacksMargin ? shortOfMarginIn : countIn;
        expect(counted(store.getState())).toBe(count);
        expect(count).toBeGreaterThan(counted({ records }));
        if (lacksMargin) offered.lacksMargin++;
        for (const lever of Object.keys(change)) offered[lever]++;
      }
    }),
    { ...SEEDED, numRuns: 120 },
  );
  expect(Object.entries(offered).filter(([, times]) => times === 0)).toEqual([]);
});
