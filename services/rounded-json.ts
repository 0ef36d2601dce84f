/** For comparing measurements, which floating point would otherwise tell apart. */
export const roundedJson = (value: unknown, digits: number): string =>
  JSON.stringify(value, (_, each: unknown) => (typeof each === 'number' ? each.toFixed(digits) : each));
