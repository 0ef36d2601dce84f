import * as fc from 'fast-check';
import { geometryOf } from '../airframe';
import { outlines, SEEDED } from '../fixtures/arbitraries';
import { expectLegible } from '../fixtures/legible';
import { anAirframe } from '../fixtures/samples';
import { cornerShapes, cornerSpotsOf, frameAround, nearestCorner, pointOf } from './corner-drawing';
import { finProfileOf } from './outline';

test('a touch on a drawn corner takes that corner, the root’s front too', () => {
  fc.assert(
    fc.property(outlines(), fc.nat(), (finOutline, which) => {
      const geometry = geometryOf(anAirframe({ finOutline }));
      const spots = cornerSpotsOf(geometry.finSets[0]);
      const frame = frameAround(spots, 286, 153);
      const at = which % spots.length;
      const [x, y] = pointOf(frame, spots[at]);
      expect(x > 0 && x < 286 && y > 0 && y < 153).toBe(true);
      expect(nearestCorner(frame, spots, [x, y])).toBe(at);
      const labels = cornerShapes(frame, geometry, at).filter(({ kind }) => kind === 'label');
      expectLegible({ ...frame, shapes: labels });
    }),
    SEEDED,
  );
});

test('a root that ends on a tail cone is drawn along the skin, and not through the tube', () => {
  const geometry = geometryOf(
    anAirframe({
      finOutline: [
        { x: 0, y: 0 },
        { x: 70, y: 40 },
        { x: 70, y: -10 },
      ],
      transition: { foreD: 41.6, aftD: 21.6, length: 30, position: 570 },
    }),
  );
  expect(finProfileOf(geometry.finSets[0], geometry).slice(-3)).toEqual([
    [600, 10.8],
    [570, 20.8],
    [530, 20.8],
  ]);
});
