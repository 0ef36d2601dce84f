// Where a fin meets the body. Heights are from the skin at the root's front, as a fin's corners are.
import type { Corner } from '../records';
import { bendsWithin, diameterAt, meanAlong, type Segment } from './body';
import type { RootHeights } from './planform';
import type { Span } from './record';

/** The skin's height at a distance behind the root's front. */
export const skinAt = (segments: readonly Segment[], rootFrontMm: number, x: number): number =>
  (diameterAt(segments, rootFrontMm + x) - diameterAt(segments, rootFrontMm)) / 2;

/** At the root's middle. It is the mean over a tenth of the root, so that a sheer step there makes none in the CP. */
export function radiusUnder(segments: readonly Segment[], { fromMm, toMm }: Span): number {
  const [middleMm, reachMm] = [(fromMm + toMm) / 2, (toMm - fromMm) / 20];
  const middle = { fromMm: middleMm - reachMm, toMm: middleMm + reachMm };
  return meanAlong(segments, middle, (from, to) => diameterAt(segments, (from + to) / 2) / 2);
}

/** The root of a fin that is given as corners. It follows the skin, but no lower than its own two corners. */
export function rootOnSkin(
  segments: readonly Segment[],
  root: Span,
  back: Corner,
): RootHeights & { backToFront: Corner[] } {
  const heightAt = (positionMm: number): number =>
    Math.max(skinAt(segments, root.fromMm, positionMm - root.fromMm), Math.min(0, back.y));
  const backToFront = [
    { x: back.x, y: heightAt(root.toMm) },
    ...bendsWithin(segments, root)
      .reverse()
      .map((positionMm) => ({ x: positionMm - root.fromMm, y: heightAt(positionMm) })),
  ];
  const heights = [0, ...backToFront.map(({ y }) => y)];
  return {
    backToFront,
    lowest: Math.min(...heights),
    highest: Math.max(...heights),
    // Each tube or taper counts from its lowest point, by its share of the root.
    spanFrom: meanAlong(segments, root, (from, to) => Math.min(heightAt(from), heightAt(to))),
  };
}
