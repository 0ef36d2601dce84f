import type { BalanceLimit } from '../balance-limit';
import type { Format } from '../units';

// A limit of exactly 426.1 mm can compute as 426.09999999999997.
const ROUNDING = 1e-9;

/** Rounded towards the nose, so that a rocket which balances at the printed figure is within the limit. */
export function balanceLimitText({ positionMm }: BalanceLimit, format: Format): string {
  const { size, digits } = format.unit('length');
  const stepMm = size / 10 ** digits;
  return format.show('length', Math.floor(positionMm / stepMm + ROUNDING) * stepMm);
}
