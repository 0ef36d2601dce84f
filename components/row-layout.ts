const FIRST_GUESS = 64;
const SAMPLE_ROWS = 8;

/** Where the rows of a list lie. One that has never been on screen is taken to be as tall as the first few. */
export class RowLayout {
  private heights = new Map<string, number>();
  private guess = FIRST_GUESS;
  private start = 0;
  /** The rows' offsets, as far as they have been asked for since the last change. */
  private known: { rows: ArrayLike<unknown>; offsets: number[] } | null = null;

  startAt(offset: number): void {
    this.start = offset;
    this.known = null;
  }

  measure(key: string, height: number): void {
    this.heights.set(key, height);
    // The guess then stays, since changing it would move all that lies below the rows not yet seen.
    if (this.heights.size <= SAMPLE_ROWS)
      this.guess = [...this.heights.values()].reduce((sum, each) => sum + each) / this.heights.size;
    this.known = null;
  }

  placeOf<T>(
    rows: ArrayLike<T>,
    keyOf: (row: T, index: number) => string,
    index: number,
  ): { index: number; offset: number; length: number } {
    if (this.known?.rows !== rows) this.known = { rows, offsets: [this.start] };
    const { offsets } = this.known;
    for (let at = offsets.length - 1; at <= index; at++)
      offsets.push(offsets[at] + (this.heights.get(keyOf(rows[at], at)) ?? this.guess));
    return { index, offset: offsets[index], length: offsets[index + 1] - offsets[index] };
  }
}
