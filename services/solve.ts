const MOST_STEPS = 60;

/**
 * Where a function crosses zero between two ends, to within `tolerance` of its value; null if it does not.
 * This is false position with the Illinois step, which needs few calls where the function is nearly straight.
 */
export function zeroBetween(
  valueAt: (x: number) => number,
  from: number,
  to: number,
  tolerance: number,
): number | null {
  let [kept, latest] = [from, to].map((x) => ({ x, value: valueAt(x) }));
  if (kept.value * latest.value > 0) return null;
  for (let step = 0; step < MOST_STEPS && Math.abs(latest.value) > tolerance; step++) {
    const x = latest.x - (latest.value * (latest.x - kept.x)) / (latest.value - kept.value);
    const value = valueAt(x);
    kept = value * latest.value < 0 ? latest : { ...kept, value: kept.value / 2 };
    latest = { x, value };
  }
  return Math.abs(latest.value) <= tolerance ? latest.x : null;
}

/** Where a function with one peak is highest, to within `tolerance`. A level stretch is taken to lie past the peak. */
export function peakBetween(
  valueAt: (x: number) => number,
  from: number,
  to: number,
  tolerance: number,
): number {
  while (to - from > tolerance) {
    const middle = (from + to) / 2;
    if (valueAt(middle + tolerance / 4) > valueAt(middle - tolerance / 4)) from = middle;
    else to = middle;
  }
  return (from + to) / 2;
}
