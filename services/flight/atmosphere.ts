// The standard atmosphere, started from the field's own pressure and temperature.
import type { Site } from '../records';

export const SEA_LEVEL: Site = { elevationM: 0, temperatureC: null };

const ZERO_C_K = 273.15;
const STANDARD_K = 288.15;
const STANDARD_DENSITY = 1.225;
const STANDARD_SOUND_MS = 340.29;
// 6.5 K a kilometre, in the specification's digits.
const LAPSE_K_PER_M = 2.2558e-5 * STANDARD_K;
const DENSITY_EXPONENT = 4.256;
const TROPOPAUSE_M = 11_000;

// The power function would be most of a step's cost. Interpolating every 20 m is within 1e-6 kg/m³ of it.
const ROW_M = 20;
/** Above this there is no air to speak of. */
export const CEILING_M = 60_000;

/** Altitudes are above the pad. */
export interface Air {
  /** kg/m³ */
  densityAt(altitudeM: number): number;
  soundMsAt(altitudeM: number): number;
  /** Kinematic, in m²/s. */
  viscosityAt(altitudeM: number): number;
}

export const standardTemperatureC = (elevationM: number): number =>
  STANDARD_K - LAPSE_K_PER_M * elevationM - ZERO_C_K;

function tabulate({ elevationM, temperatureC }: Site): Air {
  const standardK = standardTemperatureC(elevationM) + ZERO_C_K;
  const padK = temperatureC === null ? standardK : temperatureC + ZERO_C_K;
  const padDensity = (STANDARD_DENSITY * (standardK / STANDARD_K) ** DENSITY_EXPONENT * standardK) / padK;
  const coolsUntilM = TROPOPAUSE_M - elevationM;
  const kelvinAt = (altitudeM: number): number => padK - LAPSE_K_PER_M * Math.min(altitudeM, coolsUntilM);
  const scaleHeightM = kelvinAt(Infinity) / (LAPSE_K_PER_M * (DENSITY_EXPONENT + 1));
  const exactDensityAt = (altitudeM: number): number =>
    padDensity *
    (kelvinAt(altitudeM) / padK) ** DENSITY_EXPONENT *
    Math.exp(-Math.max(0, altitudeM - coolsUntilM) / scaleHeightM);

  const lastRow = CEILING_M / ROW_M;
  const densities = Float64Array.from({ length: lastRow + 1 }, (_, row) => exactDensityAt(row * ROW_M));
  return {
    densityAt(altitudeM) {
      const place = altitudeM * (1 / ROW_M);
      if (place >= lastRow) return 0;
      const row = place | 0;
      return densities[row] + (place - row) * (densities[row + 1] - densities[row]);
    },
    soundMsAt: (altitudeM) => STANDARD_SOUND_MS * Math.sqrt(kelvinAt(altitudeM) / STANDARD_K),
    viscosityAt(altitudeM) {
      // Sutherland's law, with the constants of the 1976 standard atmosphere.
      const kelvin = kelvinAt(altitudeM);
      return (1.458e-6 * kelvin ** 1.5) / (kelvin + 110.4) / exactDensityAt(altitudeM);
    },
  };
}

let last: { site: Site; air: Air } | undefined;

/** All rockets share one field, so one remembered table is enough. */
export function airAt(site: Site = SEA_LEVEL): Air {
  if (last?.site.elevationM !== site.elevationM || last.site.temperatureC !== site.temperatureC)
    last = { site: { ...site }, air: tabulate(site) };
  return last.air;
}
