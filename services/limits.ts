export const MAX_NAME_CHARS = 60;
export const MAX_STEP_CHARS = 300;
export const MAX_NOTE_CHARS = 20_000;
export const MAX_CURVE_POINTS = 1_000;
export const MAX_PHOTOS_PER_PICK = 50;
export const MAX_TRANSITIONS = 4;
export const MAX_FIN_SETS = 4;
export const MAX_FINS_AROUND = 8;
export const MAX_CORNERS = 64;
export const MAX_LENGTH_MM = 10_000;
/** The longest nose and the longest body, end to end. */
export const MAX_POSITION_MM = 2 * MAX_LENGTH_MM;
export const MAX_MASS_G = 100_000;
export const MAX_QUANTITY = 1_000_000;
export const MIN_CD = 0.01;
export const MAX_CD = 5;
export const MAX_FLIGHT_S = 600;

/** Forgives floating point in comparisons: 6 in + 12 in is not exactly 18 in once each is in mm. */
export const TOLERANCE_MM = 1e-6;
