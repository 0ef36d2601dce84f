import { STABLE_FROM, type CenterOfPressure } from './stability';

/** The loaded rocket must balance here, or further forward. */
export interface BalanceLimit {
  positionMm: number;
  setBy: 'one-caliber' | 'breeze';
}

export function balanceLimitOf({ cpMm, breezeCpMm }: CenterOfPressure, caliberMm: number): BalanceLimit {
  const oneCaliberMm = cpMm - STABLE_FROM * caliberMm;
  return breezeCpMm < oneCaliberMm
    ? { positionMm: breezeCpMm, setBy: 'breeze' }
    : { positionMm: oneCaliberMm, setBy: 'one-caliber' };
}
