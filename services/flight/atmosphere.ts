const SEA_LEVEL_DENSITY = 1.225;
const SEA_LEVEL_SOUND_MS = 340.29;
const LAPSE_PER_M = 2.2558e-5;
const TROPOPAUSE_M = 11_000;

// The power function would be most of a step's cost. Interpolating every 20 m is within 1e-6 kg/m³ of it.
const ROW_M = 20;
const LAST_ROW = Math.ceil(1 / LAPSE_PER_M / ROW_M);
const DENSITIES = Float64Array.from(
  { length: LAST_ROW + 1 },
  (_, row) => SEA_LEVEL_DENSITY * Math.max(0, 1 - LAPSE_PER_M * row * ROW_M) ** 4.256,
);

/** In kg/m³, for an altitude of 0 or more. The formula ends at 44.3 km; above that it is 0. */
export function airDensity(altitudeM: number): number {
  const place = altitudeM * (1 / ROW_M);
  if (place >= LAST_ROW) return 0;
  const row = place | 0;
  return DENSITIES[row] + (place - row) * (DENSITIES[row + 1] - DENSITIES[row]);
}

export const speedOfSound = (altitudeM: number): number =>
  SEA_LEVEL_SOUND_MS * Math.sqrt(1 - LAPSE_PER_M * Math.min(altitudeM, TROPOPAUSE_M));
