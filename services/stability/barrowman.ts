// Barrowman's method: a slender rocket, well below the speed of sound, at a small angle of attack.
// Every CNα is per radian and refers to the body diameter. docs/method.md gives the reasons for the corrections.
import type { Airframe, NoseType, Transition } from '../records';
import { diameterAt, frustumsOf, noseBaseDiameter } from '../airframe';

export interface PartPressure {
  name: 'Nose' | 'Transition' | 'Fins';
  cnAlpha: number;
  cpMm: number;
}

type Lift = Omit<PartPressure, 'name'>;

export interface CenterOfPressure {
  cpMm: number;
  /** At 5° of attack, where the tube itself gives lift. */
  breezeCpMm: number;
  parts: PartPressure[];
  /** The CP without corrections, for checking a hand calculation. */
  textbookCpMm: number;
  /** What separates the two, each as a phrase. */
  corrections: string[];
}

interface Assumptions {
  noseBaseDiameter: number;
  diameterAtFins: number;
  finEfficiency: number;
}

const NOSE_CP_SHARE: Record<NoseType, number> = {
  conical: 0.666,
  ogive: 0.466,
  parabolic: 0.5,
  elliptical: 0.333,
};

// Crowded fins shade each other. These are OpenRocket's factors for fin-fin interference, in its FinSetCalc.
const FIN_EFFICIENCY: Partial<Record<number, number>> = { 5: 0.948, 6: 0.913, 7: 0.854, 8: 0.81 };

const nosePressure = (airframe: Airframe, baseDiameter: number): PartPressure => ({
  name: 'Nose',
  cnAlpha: 2 * (baseDiameter / airframe.bodyDiameter) ** 2,
  cpMm: NOSE_CP_SHARE[airframe.noseType] * airframe.noseLength,
});

const transitionPressure = (
  { foreD, aftD, length, position }: Transition,
  diameter: number,
): PartPressure => ({
  name: 'Transition',
  cnAlpha: 2 * ((aftD / diameter) ** 2 - (foreD / diameter) ** 2),
  cpMm: position + (length / 3) * (1 + 1 / (1 + foreD / aftD)),
});

function finPressure(airframe: Airframe, { diameterAtFins, finEfficiency }: Assumptions): PartPressure {
  const { finCount, finRoot: root, finTip: tip, finSpan: span, finSweep: sweep } = airframe;
  const radius = diameterAtFins / 2;
  const chords = root + tip;
  const midChordLine = Math.hypot(span, sweep + (tip - root) / 2);
  const finsAlone =
    (4 * finCount * (span / airframe.bodyDiameter) ** 2) / (1 + Math.hypot(1, (2 * midChordLine) / chords));
  return {
    name: 'Fins',
    cnAlpha: finEfficiency * (1 + radius / (span + radius)) * finsAlone,
    cpMm:
      airframe.finPosition + (sweep * (root + 2 * tip)) / (3 * chords) + (chords - (root * tip) / chords) / 6,
  };
}

const partsOf = (airframe: Airframe, assumptions: Assumptions): PartPressure[] => [
  nosePressure(airframe, assumptions.noseBaseDiameter),
  ...(airframe.transition ? [transitionPressure(airframe.transition, airframe.bodyDiameter)] : []),
  finPressure(airframe, assumptions),
];

const BREEZE_RAD = (5 * Math.PI) / 180;
const GALEJS_K = 1.1;

/** Galejs's body lift, which grows with the side view's area and acts at its centroid: a share from each stretch. */
const bodyLift = (airframe: Airframe): Lift[] =>
  frustumsOf(airframe).map(({ position, length, foreD, aftD }) => {
    const areaRatio = (length * (foreD + aftD)) / 2 / ((Math.PI / 4) * airframe.bodyDiameter ** 2);
    return {
      cnAlpha: (GALEJS_K * areaRatio * Math.sin(BREEZE_RAD) ** 2) / BREEZE_RAD,
      cpMm: position + (length * (foreD + 2 * aftD)) / (3 * (foreD + aftD) || 1),
    };
  });

const combinedCp = (parts: Lift[]): number =>
  parts.reduce((sum, part) => sum + part.cnAlpha * part.cpMm, 0) /
  parts.reduce((sum, part) => sum + part.cnAlpha, 0);

export function centerOfPressure(airframe: Airframe): CenterOfPressure {
  const { bodyDiameter, finCount } = airframe;
  const textbook: Assumptions = {
    noseBaseDiameter: bodyDiameter,
    diameterAtFins: bodyDiameter,
    finEfficiency: 1,
  };
  const actual: Assumptions = {
    noseBaseDiameter: noseBaseDiameter(airframe),
    diameterAtFins: diameterAt(airframe, airframe.finPosition + airframe.finRoot / 2),
    finEfficiency: FIN_EFFICIENCY[finCount] ?? 1,
  };
  const reasons: [keyof Assumptions, string][] = [
    ['finEfficiency', `${finCount} fins shade each other`],
    ['diameterAtFins', 'the fins stand on a tube of another diameter'],
    ['noseBaseDiameter', 'the nose’s base has the transition’s fore diameter'],
  ];
  const parts = partsOf(airframe, actual);
  return {
    cpMm: combinedCp(parts),
    breezeCpMm: combinedCp([...parts, ...bodyLift(airframe)]),
    parts,
    textbookCpMm: combinedCp(partsOf(airframe, textbook)),
    corrections: reasons
      .filter(([key]) => Math.abs(actual[key] - textbook[key]) > 1e-6)
      .map(([, why]) => why),
  };
}
